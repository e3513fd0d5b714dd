import type { WorkCalendar } from '@chagok/scheduler';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { View } from '@/components/ui/View';
import { useReducedMotion } from '@/lib/feedback/useReducedMotion';
import { processColor } from '@/lib/schedule/processColor';
import { Bar } from './Bar';
import { type Geometry, waitWidth } from './geometry';
import { type ChartRow, workPattern } from './rows';
import { SavedBar } from './SavedBar';

interface Props {
  rows: readonly ChartRow[];
  /** Bars outside these rows jump, as nobody would see them glide. */
  inView: [number, number];
  heldId: string | undefined;
  geometry: Geometry;
  calendar: WorkCalendar;
}

const GLIDE_MS = 220;
/** The held bar has to keep up with the finger. */
const HELD_GLIDE_MS = 60;
/** With narrower days a drag is smooth by itself, and each step would only restart every glide. */
const MIN_GLIDING_DAY_WIDTH = 12;

/** The drawing alone. Taps and screen readers are answered by the rows beneath it. */
export function BarLayer({
  rows,
  inView: [from, to],
  heldId,
  geometry,
  calendar,
}: Props): ReactNode {
  const isStill =
    useReducedMotion() || (heldId !== undefined && geometry.dayWidth < MIN_GLIDING_DAY_WIDTH);
  return (
    <View aria-hidden style={styles.layer}>
      {rows.map(({ row, saved }) =>
        saved ? (
          <SavedBar
            key={saved.id}
            row={row}
            start={saved.start}
            end={saved.end}
            geometry={geometry}
          />
        ) : null,
      )}
      {rows.map(({ row, process, isRisky }) => (
        <Bar
          key={process.id}
          row={row}
          start={process.start}
          days={workPattern(process, calendar)}
          waitWidth={waitWidth(process.end, process.waitUntil, geometry.dayWidth)}
          color={processColor(process)}
          isDone={process.status === 'done'}
          isRisky={isRisky}
          isHeld={process.id === heldId}
          glideMs={
            isStill || row < from || row >= to
              ? 0
              : process.id === heldId
                ? HELD_GLIDE_MS
                : GLIDE_MS
          }
          geometry={geometry}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
