import type { ScheduledProcess } from '@chagok/contract';
import { datesFrom, type Risk, type WorkCalendar, workDates } from '@chagok/scheduler';
import type { ScheduleView } from '@/lib/schedule/scheduleView';
import { extentOf, type Geometry } from './geometry';

export interface ChartRow {
  row: number;
  process: ScheduledProcess;
  /** The process as it is stored, if its dates there are different. */
  saved: ScheduledProcess | undefined;
  isRisky: boolean;
}

export function rowsOf(
  processes: readonly ScheduledProcess[],
  risks: readonly Risk[],
  stored: ScheduleView['stored'],
): ChartRow[] {
  const storedById = new Map(stored.processes.map((process) => [process.id, process]));
  const risky = new Set(risks.filter(({ settled }) => !settled).map(({ process }) => process.id));
  return processes.map((process, row) => {
    const saved = storedById.get(process.id);
    const isMoved = saved?.start !== process.start || saved.end !== process.end;
    return { row, process, saved: isMoved ? saved : undefined, isRisky: risky.has(process.id) };
  });
}

/** A `#` for each day that its crew is on site and a `-` for each day between, such as `##--#`. */
export function workPattern(process: ScheduledProcess, calendar: WorkCalendar): string {
  const worked = new Set(workDates(process, calendar));
  return datesFrom(process.start, process.end)
    .map((date) => (worked.has(date) ? '#' : '-'))
    .join('');
}

/** The first row on screen and the one after the last, with a row to spare on each side. */
export function rowsInView(y: number, rowHeight: number, height: number): [number, number] {
  return [Math.max(0, Math.floor(y / rowHeight) - 1), Math.ceil((y + height) / rowHeight) + 1];
}

/** The fresh rows that are on screen, and the others as they were last drawn, if they were. */
export function freshInView(
  fresh: readonly ChartRow[],
  stale: readonly ChartRow[],
  [from, to]: [number, number],
): ChartRow[] {
  const staleById = new Map(stale.map((it) => [it.process.id, it]));
  return fresh.flatMap((it) =>
    it.row >= from && it.row < to ? it : (staleById.get(it.process.id) ?? []),
  );
}

/** Which way a bar lies from the screen, or null if some of it is showing. */
export function sideOf(
  process: ScheduledProcess,
  x: number,
  geometry: Geometry,
  width: number,
): 'left' | 'right' | null {
  const { left, right } = extentOf(geometry, process);
  if (right <= x) return 'left';
  return left >= x + width ? 'right' : null;
}
