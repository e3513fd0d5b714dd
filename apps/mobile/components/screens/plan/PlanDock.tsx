import { useLocalSearchParams } from 'expo-router';
import { type BottomTabBarProps, Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { View } from '@/components/ui/View';
import { colors, size, space } from '@/constants/theme';

const ITEMS = [
  { name: 'schedule', icon: 'calendar' },
  { name: 'budget', icon: 'wallet' },
  { name: 'defects', icon: 'construct' },
] as const;

function DockBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <View role="tablist" style={[styles.dock, { paddingBottom: insets.bottom }]}>
      {ITEMS.map(({ name, icon }) => {
        const active = state.routes[state.index]?.name === name;
        const ink = active ? 'text' : 'secondary';
        return (
          <Touchable
            key={name}
            role="tab"
            aria-selected={active}
            onPress={() => navigation.navigate(name, { id })}
            style={styles.item}
          >
            <Icon name={active ? icon : `${icon}-outline`} size={22} ink={ink} />
            <Text variant={active ? 'pill' : 'caption'} ink={ink} style={styles.label}>
              {t(`common.dock.${name}`)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

export function PlanDock(): ReactNode {
  return (
    <Tabs
      backBehavior="none"
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <DockBar {...props} />}
    >
      {ITEMS.map(({ name }) => (
        <Tabs.Screen key={name} name={name} />
      ))}
    </Tabs>
  );
}

const styles = StyleSheet.create({
  dock: {
    flexDirection: 'row',
    backgroundColor: colors.panel,
    borderTopWidth: 1,
    borderTopColor: colors.line,
  },
  item: {
    flex: 1,
    minHeight: size.dock,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xxs,
  },
  label: { fontSize: 11, lineHeight: 14 },
});
