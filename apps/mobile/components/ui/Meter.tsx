import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors, radius, tones } from '@/constants/theme';
import { View } from './View';

/** Draws a share that the text beside it states. Past the whole, it turns red. */
export function Meter({ share }: { share: number }): ReactNode {
  const width = `${Math.min(1, share) * 100}%` as const;
  return (
    <View aria-hidden style={styles.track}>
      <View style={[styles.fill, share > 1 && styles.over, { width }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: radius.round, backgroundColor: colors.line, overflow: 'hidden' },
  fill: { height: 4, backgroundColor: colors.primary },
  over: { backgroundColor: tones.bad.text },
});
