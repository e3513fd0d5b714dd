import type { IsoDate, WorkCalendar } from '@chagok/scheduler';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { View } from '@/components/ui/View';
import { colors } from '@/constants/theme';
import { type DayRange, type Geometry, runsIn, xOf } from './geometry';
import { markersIn } from './markers';
import { ticksIn } from './ticks';

export interface BackdropProps {
  /** The days near the screen. Nothing is drawn for the rest, however long the plan. */
  days: DayRange;
  today: IsoDate;
  moveIn: IsoDate | null;
  geometry: Geometry;
  calendar: WorkCalendar;
}

/** Narrower than this, shaded weekends would be a blur, and lines at the axis's marks stand in. */
const MIN_SHADED_DAY_WIDTH = 2;
const MARKER_WIDTH = 2;

export function Backdrop({ days, today, moveIn, geometry, calendar }: BackdropProps): ReactNode {
  const { dayWidth } = geometry;
  const isShaded = dayWidth >= MIN_SHADED_DAY_WIDTH;
  const stripes = isShaded
    ? runsIn(days, (day) => !calendar.isWorkDay(day))
    : ticksIn(days, geometry).days.map((day) => ({ first: day, last: day }));

  return (
    <>
      {stripes.map(({ first, last }) => (
        <View
          key={first}
          style={[
            styles.column,
            isShaded ? styles.off : styles.rule,
            { left: xOf(geometry, first), width: isShaded ? (last - first + 1) * dayWidth : 1 },
          ]}
        />
      ))}
      {markersIn(days, today, moveIn).map(({ day, label, color }) => (
        <View
          key={label}
          style={[
            styles.column,
            styles.marker,
            { left: xOf(geometry, day + 0.5) - MARKER_WIDTH / 2, backgroundColor: color },
          ]}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  column: { position: 'absolute', top: 0, bottom: 0 },
  off: { backgroundColor: colors.recessed },
  rule: { backgroundColor: colors.line },
  marker: { width: MARKER_WIDTH, opacity: 0.4 },
});
