import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { layout } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { colors } from '@/constants/theme';

interface Props {
  title: string;
  /** A figure at the right of the title. */
  aside?: string;
  selected: boolean;
  onPress: () => void;
  children: ReactNode;
}

export function OfferChoice({ title, aside, selected, onPress, children }: Props): ReactNode {
  return (
    <Touchable
      role="radio"
      aria-checked={selected}
      onPress={onPress}
      style={[layout.card, styles.choice, selected && styles.selected]}
    >
      <Icon
        name={selected ? 'radio-button-on' : 'radio-button-off'}
        size={20}
        ink={selected ? 'text' : 'secondary'}
      />
      <View style={[layout.fill, layout.tight]}>
        <View style={layout.wrap}>
          <Text variant="rowTitle" style={[layout.grow, layout.shrink]}>
            {title}
          </Text>
          {aside ? (
            <Text variant="label" ink="good">
              {aside}
            </Text>
          ) : null}
        </View>
        {children}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  choice: { flexDirection: 'row' },
  selected: { borderColor: colors.primary, backgroundColor: colors.page },
});
