import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors, space } from '@/constants/theme';
import { layout } from './layout';
import { Text } from './Text';
import { View } from './View';

interface Props {
  title: string;
  hint?: string;
  children?: ReactNode;
}

export function EmptyState({ title, hint, children }: Props): ReactNode {
  return (
    <View style={[styles.empty, layout.hairline]}>
      <Text variant="rowTitle">{title}</Text>
      {hint ? <Text ink="secondary">{hint}</Text> : null}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  empty: {
    alignItems: 'flex-start',
    gap: space.sm,
    paddingVertical: space.lg,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.line,
  },
});
