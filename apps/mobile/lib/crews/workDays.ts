import type { ScheduledProcess } from '@chagok/contract';
import { daysBetween, type IsoDate, type WorkCalendar, workDates } from '@chagok/scheduler';
import type { Format } from '@/lib/i18n/format';

export interface Run {
  start: IsoDate;
  end: IsoDate;
}

/** Joins the days that follow one another. The dates are in order. */
export function runsOf(dates: readonly IsoDate[]): Run[] {
  const runs: Run[] = [];
  for (const date of dates) {
    const last = runs.at(-1);
    if (last && daysBetween(last.end, date) === 1) last.end = date;
    else runs.push({ start: date, end: date });
  }
  return runs;
}

/** `Thu 9 Sep – Fri 10 Sep, Mon 13 Sep`. A range never covers a day with no crew. */
export function daysText(
  dates: readonly IsoDate[],
  format: Format,
  time: string | null = null,
): string {
  const days = runsOf(dates)
    .map(({ start, end }) => format.range(start, end))
    .join(', ');
  return time ? format.t('crews.daysAt', { days, time }) : days;
}

/** The days that the crew is on site, and the time of its visit. */
export function onSiteText(
  process: ScheduledProcess,
  calendar: WorkCalendar,
  format: Format,
): string {
  return daysText(workDates(process, calendar), format, process.visitTime);
}

const USUAL_START = '09:00';

/** By first day, then by the time of a visit. In a flexible plan, rank says nothing of this. */
export function inDateOrder(processes: readonly ScheduledProcess[]): ScheduledProcess[] {
  const when = ({ start, visitTime }: ScheduledProcess): string =>
    start + (visitTime ?? USUAL_START);
  return [...processes].sort((first, second) => when(first).localeCompare(when(second)));
}
