import { type IsoDate, toDay } from '@chagok/scheduler';
import { memo, type ReactNode } from 'react';
import { colors, tones } from '@/constants/theme';
import { BarShape } from './BarShape';
import { type Geometry, xOf } from './geometry';
import { GlidingView } from './GlidingView';

/** Plain values, so that a bar which an edit leaves alone is not drawn again. */
interface Props {
  row: number;
  start: IsoDate;
  /** From `workPattern`. */
  days: string;
  waitWidth: number;
  color: string;
  isDone: boolean;
  isRisky: boolean;
  isHeld: boolean;
  glideMs: number;
  geometry: Geometry;
}

/** Puts a bar on its dates, and glides it to new ones. */
export const Bar = memo(function Bar(props: Props): ReactNode {
  const { row, start, days, waitWidth, color, isDone, isRisky, isHeld, glideMs, geometry } = props;
  const { dayWidth, rowHeight, barTop, barHeight } = geometry;

  return (
    <GlidingView
      testID={`bar-${row + 1}`}
      style={{
        position: 'absolute',
        top: row * rowHeight + barTop,
        width: days.length * dayWidth,
        height: barHeight,
        transform: [{ translateX: xOf(geometry, toDay(start)) }],
        transitionProperty: 'transform',
        transitionDuration: `${glideMs}ms`,
        transitionTimingFunction: 'ease-out',
      }}
    >
      <BarShape
        days={days}
        waitWidth={waitWidth}
        color={color}
        isDone={isDone}
        ring={isRisky ? tones.caution.text : isHeld ? colors.active : undefined}
        geometry={geometry}
      />
    </GlidingView>
  );
});
