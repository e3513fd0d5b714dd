import { LIMITS } from '@chagok/contract';
import { currentWork, type IsoDate, toDay } from '@chagok/scheduler';
import { useState } from 'react';
import { useFormat } from '@/lib/i18n/useFormat';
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
const ORIGIN = { x: 0, y: 0 };

export function useChartFrame(
  view: ScheduleView,
  today: IsoDate,
  viewport: Viewport,
  isFitted: boolean,
): ChartFrame {
  const { processName } = useFormat();
  const { processes } = view.schedule;
  const { first, last } = planRange(view);

  // The left edge stays where it is through edits, or every bar would slide with it.
  const earliest = Math.min(first, toDay(today));
  const wanted = Math.min(earliest, Math.max(earliest - LEAD_DAYS, toDay(LIMITS.firstDate)));
  const [firstDay, setFirstDay] = useState(wanted);
  if (firstDay - wanted > LEAD_DAYS / 2 || firstDay > earliest) setFirstDay(wanted);

  const scrolling = scrollingGeometry(firstDay, viewport.textScale);
  if (isFitted) {
    const geometry = fittedGeometry({ first, last }, processes.map(processName), viewport);
    return { key: 'fitted', geometry, range: { first, last }, home: ORIGIN };
  }

  const current = currentWork(processes, today)[0] ?? processes[processes.length - 1];
  const lastY = processes.length * scrolling.rowHeight - viewport.height;
  const home = current && {
    x: xOf(scrolling, toDay(current.start) - 1),
    y: Math.max(0, Math.min(lastY, (processes.indexOf(current) - 1) * scrolling.rowHeight)),
  };
  return {
    key: `${firstDay} ${viewport.textScale}`,
    geometry: scrolling,
    range: { first: firstDay, last: Math.max(last, toDay(today)) },
    home: home ?? ORIGIN,
  };
}
