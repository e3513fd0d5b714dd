import { datesFrom, type IsoDate, toDay, type WorkCalendar, workDates } from '@chagok/scheduler';
import type { ReactNode } from 'react';
import Animated from 'react-native-reanimated';
import { colors, tones } from '@/constants/theme';
import { BarShape } from './BarShape';
import { type Geometry, waitWidth, xOf } from './geometry';

/** Plain values, so that a bar which an edit leaves alone is not drawn again. */
interface Props {
  row: number;
  start: IsoDate;
  end: IsoDate;
  waitUntil: IsoDate;
  color: string;
  isDone: boolean;
  isRisky: boolean;
  isHeld: boolean;
  glideMs: number;
  geometry: Geometry;
  calendar: WorkCalendar;
}

function daysOf(start: IsoDate, end: IsoDate, calendar: WorkCalendar): string {
  const worked = new Set(workDates({ start, end }, calendar));
  return datesFrom(start, end)
    .map((date) => (worked.has(date) ? '#' : '-'))
    .join('');
}

/** Puts a bar on its dates, and glides it to new ones. */
export function Bar(props: Props): ReactNode {
  const { row, start, end, waitUntil, color, isDone, isRisky, isHeld, glideMs } = props;
  const { geometry, calendar } = props;
  const { dayWidth, rowHeight, barTop, barHeight } = geometry;
  const days = daysOf(start, end, calendar);

  return (
    <Animated.View
      testID={`bar-${row + 1}`}
      style={{
        position: 'absolute',
        top: row * rowHeight + barTop,
        width: days.length * dayWidth,
        height: barHeight,
        transform: [{ translateX: xOf(geometry, toDay(start)) }],
        transitionProperty: 'transform',
        transitionDuration: glideMs,
        transitionTimingFunction: 'ease-out',
      }}
    >
      <BarShape
        days={days}
        waitWidth={waitWidth(end, waitUntil, dayWidth)}
        color={color}
        isDone={isDone}
        ring={isRisky ? tones.caution.text : isHeld ? colors.active : undefined}
        geometry={geometry}
      />
    </Animated.View>
  );
}
