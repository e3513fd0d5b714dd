import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors, space } from '@/constants/theme';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { View } from './View';

interface Props<Tab extends string> {
  tabs: readonly Tab[];
  labelOf: (tab: Tab) => string;
  active: Tab;
  onChange: (tab: Tab) => void;
}

export function UnderlineTabs<Tab extends string>(props: Props<Tab>): ReactNode {
  const { tabs, labelOf, active, onChange } = props;
  return (
    <View role="tablist" style={styles.strip}>
      {tabs.map((tab) => (
        <Touchable
          key={tab}
          role="tab"
          aria-selected={tab === active}
          onPress={() => onChange(tab)}
          style={[styles.tab, tab === active && styles.active]}
        >
          <Text
            variant={tab === active ? 'strong' : 'body'}
            ink={tab === active ? 'text' : 'secondary'}
          >
            {labelOf(tab)}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingHorizontal: space.xs,
    backgroundColor: colors.panel,
    borderBottomWidth: 1,
    borderBottomColor: colors.line,
  },
  tab: {
    justifyContent: 'center',
    paddingHorizontal: space.md,
    borderBottomWidth: 2,
    borderBottomColor: colors.transparent,
  },
  active: { borderBottomColor: colors.primary },
});
