import { useMemo } from 'react';
import { dayAt, type DayRange, type Geometry } from './geometry';

const WEEK = 7;

/**
 * The days to draw the axis and shading for. With `ahead` it runs on for a screen either way, in
 * whole weeks, so that it seldom changes and a fling finds its days already there.
 */
export function useVisibleDays(
  x: number,
  width: number,
  geometry: Geometry,
  ahead: boolean,
): DayRange {
  const step = ahead ? WEEK : 1;
  const reach = ahead ? width : geometry.dayWidth;
  const first = Math.floor(dayAt(geometry, x - reach) / step) * step;
  const last = Math.ceil(dayAt(geometry, x + width + reach) / step) * step;
  return useMemo(() => ({ first, last }), [first, last]);
}
