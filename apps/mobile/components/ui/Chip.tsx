import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors, radius, space, tones } from '@/constants/theme';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { View } from './View';

interface Props {
  label: string;
  onPress: () => void;
  selected?: boolean;
  role?: 'button' | 'radio' | 'checkbox';
}

/** Drawn 34 high inside a 44-point target. */
export function Chip({ label, onPress, selected = false, role = 'button' }: Props): ReactNode {
  return (
    <Touchable
      role={role}
      aria-checked={role === 'button' ? undefined : selected}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.chip, selected && styles.selected]}>
        <Text variant="label" ink={selected ? 'text' : 'neutral'}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

export const chipRow = StyleSheet.create({
  wrap: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
}).wrap;

const styles = StyleSheet.create({
  target: { justifyContent: 'center', maxWidth: '100%' },
  chip: {
    minHeight: 34,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.md,
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: radius.round,
    backgroundColor: colors.panel,
  },
  selected: {
    borderWidth: 2,
    paddingHorizontal: space.md - 1,
    borderColor: colors.primary,
    backgroundColor: tones.note.fill,
  },
});
