import { type Day, toDay } from '@chagok/scheduler';
import { useEffect, useEffectEvent, useRef } from 'react';
import type { Geometry, Viewport } from './geometry';
import { type ChartRow, sideOf } from './rows';
import type { Offset } from './useChartScroll';

interface Options {
  rows: readonly ChartRow[];
  rest: Offset | null;
  geometry: Geometry;
  viewport: Viewport;
  reveal: (day: Day) => void;
}

/** With a smaller share of its rows' bars on screen, the chart looks empty. */
const ENOUGH_BARS = 0.3;

/**
 * Bars run down and to the right, so scrolling down loses them. This brings them back, unless the
 * user had gone to other dates on purpose.
 */
export function useFollowBars({ rows, rest, geometry, viewport, reveal }: Options): void {
  const before = useRef<Offset | null>(null);

  const onRest = useEffectEvent((now: Offset) => {
    const rowsAt = (y: number): ChartRow[] =>
      rows.slice(
        Math.max(0, Math.round(y / geometry.rowHeight)),
        Math.round((y + viewport.height) / geometry.rowHeight),
      );
    const shareShown = ({ x, y }: Offset): number =>
      rowsAt(y).filter((it) => !sideOf(it.process, x, geometry, viewport.width)).length /
      rowsAt(y).length;
    const last = before.current;
    before.current = now;
    const [top] = rowsAt(now.y);
    if (!top || !last || last.y === now.y || Math.abs(last.x - now.x) >= 1) return;
    if (shareShown(last) > 0 && shareShown(now) < ENOUGH_BARS) reveal(toDay(top.process.start));
  });
  useEffect(() => {
    if (rest) onRest(rest);
  }, [rest]);
}
