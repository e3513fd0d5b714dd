import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors, radius, space } from '@/constants/theme';
import { type Ink, Text } from './Text';
import { View } from './View';

export interface Figure {
  label: string;
  value: string;
  ink?: Ink;
}

/** Grey figure tiles. Each is as wide as its figure needs, so they wrap and never clip. */
export function Tiles({ figures }: { figures: Figure[] }): ReactNode {
  return (
    <View style={styles.tiles}>
      {figures.map(({ label, value, ink }) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label} ${value}`}
          style={styles.tile}
        >
          <Text variant="caption" ink="secondary">
            {label}
          </Text>
          <Text variant="heading" ink={ink}>
            {value}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  tile: {
    flexGrow: 1,
    maxWidth: '100%',
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.md,
    backgroundColor: colors.recessed,
  },
});
