import { type Day, toDate } from '@chagok/scheduler';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from '@/components/ui/Text';
import { colors, radius, space } from '@/constants/theme';
import { useFormat } from '@/lib/i18n/useFormat';
import { type Geometry, xOf } from './geometry';
import type { TickUnit } from './ticks';

interface Props {
  day: Day;
  unit: TickUnit;
  isOff: boolean;
  /** Picks out today, move-in or the held bar's day. */
  fill: string | undefined;
  geometry: Geometry;
}

/** One label of the axis: a weekday over its date, or the start of a longer stretch. */
export const Tick = memo(function Tick({ day, unit, isOff, fill, geometry }: Props): ReactNode {
  const { t, pattern } = useFormat();
  const label = pattern(toDate(day), t(`bars.pattern.${unit}`));
  const left = xOf(geometry, day);
  if (unit !== 'day') {
    return (
      <Text ink="secondary" style={[styles.tick, styles.coarse, { left }]}>
        {label}
      </Text>
    );
  }
  return (
    <Text
      ink={fill ? 'onPrimary' : isOff ? 'secondary' : 'text'}
      style={[
        styles.tick,
        styles.day,
        isOff && styles.off,
        fill ? [styles.filled, { backgroundColor: fill }] : null,
        { left, width: geometry.dayWidth },
      ]}
    >
      {label}
    </Text>
  );
});

const styles = StyleSheet.create({
  tick: { position: 'absolute', fontSize: 11, lineHeight: 14 },
  day: { bottom: 0, paddingVertical: space.xxs, textAlign: 'center', letterSpacing: -0.4 },
  off: { backgroundColor: colors.recessed },
  filled: { borderRadius: radius.xs, overflow: 'hidden' },
  coarse: { top: space.md, paddingLeft: 3, borderLeftWidth: 1, borderLeftColor: colors.outline },
});
