import { LIMITS } from '@chagok/contract';
import { currentWork, type IsoDate, toDay } from '@chagok/scheduler';
import { useMemo, useState } from 'react';
import type { ScheduleView } from '@/lib/schedule/scheduleView';
import {
  type DayRange,
  fittedGeometry,
  type Geometry,
  planRange,
  scrollingGeometry,
  type Viewport,
  xOf,
} from './geometry';
import type { Offset } from './useChartScroll';

export interface ChartFrame {
  /** Changes when positions lose their meaning, so that nothing glides or stays scrolled. */
  key: string;
  geometry: Geometry;
  /** The days that the chart has to reach. */
  range: DayRange;
  /** Where it opens: on the work that is due or next. */
  home: Offset;
}

/** Room before the plan to drag a bar into. */
const LEAD_DAYS = 28;

export function useChartFrame(
  view: ScheduleView,
  today: IsoDate,
  viewport: Viewport,
  isFitted: boolean,
): ChartFrame {
  const { processes, startDate } = view.schedule;
  const { first, last } = planRange(view);

  // The left edge stays where it is through edits, or every bar would slide with it.
  const earliest = Math.min(first, toDay(today));
  const wanted = Math.min(earliest, Math.max(earliest - LEAD_DAYS, toDay(LIMITS.firstDate)));
  const [firstDay, setFirstDay] = useState(wanted);
  if (firstDay - wanted > LEAD_DAYS / 2 || firstDay > earliest) setFirstDay(wanted);

  // Every bar and label is redrawn when the geometry's identity changes, so it rests on numbers.
  const { width, height, textScale } = viewport;
  const scrolling = useMemo(() => scrollingGeometry(firstDay, textScale), [firstDay, textScale]);
  const fitted = useMemo(
    () => fittedGeometry({ first, last }, width, textScale),
    [first, last, width, textScale],
  );

  const current = currentWork(processes, today)[0] ?? processes.at(-1);
  const row = current ? processes.indexOf(current) : 0;
  const lastY = processes.length * scrolling.rowHeight - height;
  const y = Math.max(0, Math.min(lastY, (row - 1) * scrolling.rowHeight));
  if (isFitted)
    return { key: 'fitted', geometry: fitted, range: { first, last }, home: { x: 0, y } };
  return {
    key: `${firstDay} ${textScale} ${startDate}`,
    geometry: scrolling,
    range: { first: firstDay, last: Math.max(last, toDay(today)) },
    home: { x: current ? xOf(scrolling, toDay(current.start) - 1) : 0, y },
  };
}
