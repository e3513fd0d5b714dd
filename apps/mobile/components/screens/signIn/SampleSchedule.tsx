import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, processColors, radius, space } from '@/constants/theme';

/** In tenths of the width. */
const BARS = [
  { start: 0, work: 2, wait: 0 },
  { start: 2, work: 1.5, wait: 1.5 },
  { start: 5, work: 2, wait: 1 },
  { start: 8, work: 2, wait: 0 },
];

/** Decoration: the Bars view in small, each process starting when the wait before it ends. */
export function SampleSchedule(): ReactNode {
  return (
    <View aria-hidden style={styles.bars}>
      {BARS.map(({ start, work, wait }, index) => (
        <View
          key={start}
          style={[styles.bar, { left: `${start * 10}%`, width: `${(work + wait) * 10}%` }]}
        >
          <View style={[styles.work, { flex: work, backgroundColor: processColors[index] }]} />
          <View style={{ flex: wait }} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bars: { gap: space.sm, marginTop: space.lg },
  bar: { height: 14, flexDirection: 'row', borderRadius: radius.xs, backgroundColor: colors.line },
  work: { borderRadius: radius.xs },
});
