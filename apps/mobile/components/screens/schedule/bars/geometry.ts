import type { ScheduledProcess } from '@chagok/contract';
import { type Day, type IsoDate, spanOf, toDay } from '@chagok/scheduler';
import { size, space } from '@/constants/theme';
import type { ScheduleView } from '@/lib/schedule/scheduleView';

/** Both ends included. */
export interface DayRange {
  first: Day;
  last: Day;
}

export interface Viewport {
  width: number;
  height: number;
  /** How much the user has enlarged text. */
  textScale: number;
}

/** Where days and rows are drawn. Positions come from day numbers, so no clock change moves them. */
export interface Geometry {
  firstDay: Day;
  /** The left edge of `firstDay`. */
  inset: number;
  dayWidth: number;
  rowHeight: number;
  barTop: number;
  barHeight: number;
  textScale: number;
}

const DAY_WIDTH = 20;
const MAX_DAY_WIDTH = 48;
const LABEL_LINE = 19;
const BAR_HEIGHT = 18;
const ROW_PADDING = 5;
/** A wait that ends on the very next morning covers no whole day, but should still show. */
const MIN_WAIT_WIDTH = 5;

export function xOf({ firstDay, inset, dayWidth }: Geometry, day: Day): number {
  return inset + (day - firstDay) * dayWidth;
}

export function dayAt({ firstDay, inset, dayWidth }: Geometry, x: number): Day {
  return firstDay + Math.floor((x - inset) / dayWidth);
}

/** The hatching stops where `waitUntil` begins, as the next process may start on that day. */
export function waitWidth(end: IsoDate, waitUntil: IsoDate, dayWidth: number): number {
  const days = toDay(waitUntil) - toDay(end) - 1;
  return days < 0 ? 0 : Math.max(days * dayWidth, Math.min(MIN_WAIT_WIDTH, dayWidth / 2));
}

/** From the start of a process's bar to the end of its wait. */
export function extentOf(
  geometry: Geometry,
  { start, end, waitUntil }: ScheduledProcess,
): { left: number; right: number } {
  const right = xOf(geometry, toDay(end) + 1) + waitWidth(end, waitUntil, geometry.dayWidth);
  return { left: xOf(geometry, toDay(start)), right };
}

/** The days that hold the plan: its draft, its saved dates and its move-in. */
export function planRange({ schedule, stored }: ScheduleView): DayRange {
  const span = spanOf([...schedule.processes, ...stored.processes]);
  const dates = span ? [span.start, span.waitUntil] : [schedule.startDate];
  const days = [...dates, ...(schedule.moveInDate ? [schedule.moveInDate] : [])].map(toDay);
  return { first: Math.min(...days), last: Math.max(...days) };
}

/** A column for each day, wider than the screen. */
export function scrollingGeometry(firstDay: Day, textScale: number): Geometry {
  const barTop = ROW_PADDING + Math.round(LABEL_LINE * textScale);
  const barHeight = Math.round(BAR_HEIGHT * textScale);
  return {
    firstDay,
    inset: 0,
    dayWidth: Math.round(DAY_WIDTH * textScale),
    rowHeight: Math.max(size.touch, barTop + barHeight + ROW_PADDING),
    barTop,
    barHeight,
    textScale,
  };
}

/** Every day across the screen. Rows keep their height, so that a thumb can still tap one. */
export function fittedGeometry(range: DayRange, width: number, textScale: number): Geometry {
  const inset = space.lg;
  const days = range.last - range.first + 1;
  const dayWidth = Math.min(MAX_DAY_WIDTH * textScale, (width - 2 * inset) / days);
  return { ...scrollingGeometry(range.first, textScale), inset, dayWidth };
}

/** The unbroken stretches of days that pass the test. */
export function runsIn({ first, last }: DayRange, test: (day: Day) => boolean): DayRange[] {
  const runs: DayRange[] = [];
  for (let day = first; day <= last; day++) {
    if (!test(day)) continue;
    const run = runs[runs.length - 1];
    if (run?.last === day - 1) run.last = day;
    else runs.push({ first: day, last: day });
  }
  return runs;
}
