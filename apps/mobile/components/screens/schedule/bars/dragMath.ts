import { LIMITS } from '@chagok/contract';
import { type IsoDate, toDate, toDay } from '@chagok/scheduler';

const EDGE = 44;
const EDGE_POINTS_PER_SECOND = 280;
/** A finger that means to stay still moves about this much. */
const WOBBLE = 4;

/** The whole days that a bar has been carried. */
export function daysCarried(distance: number, dayWidth: number): number {
  return Math.abs(distance) < WOBBLE ? 0 : Math.round(distance / dayWidth);
}

/** A fitted plan of decades lets a short drag reach past the dates that can be stored. */
export function dateAfter(start: IsoDate, days: number): IsoDate {
  const day = Math.max(toDay(LIMITS.firstDate), toDay(start) + days);
  return toDate(Math.min(toDay(LIMITS.lastDate), day));
}

/**
 * How fast to scroll, in points a second, with the finger at `x`. A bar that was picked up near
 * an edge scrolls nothing until it is carried further towards that edge.
 */
export function edgeSpeed(x: number, pickedUpAt: number, width: number): number {
  const pastLeft = Math.min(EDGE, pickedUpAt - WOBBLE) - x;
  const pastRight = x - Math.max(width - EDGE, pickedUpAt + WOBBLE);
  const depth = pastRight > 0 ? pastRight : Math.min(0, -pastLeft);
  return Math.max(-1, Math.min(1, depth / EDGE)) * EDGE_POINTS_PER_SECOND;
}
