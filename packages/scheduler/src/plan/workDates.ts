import type { ScheduledProcess } from '@chagok/contract';
import { catalogueEntry } from '../catalogue';
import { datesFrom, type IsoDate, toDate, toDay } from '../days';
import { crewCalendar, type CrewDays, type WorkCalendar } from '../workCalendar';

/** The days with a crew on site. The first and last always count, as a pin may be on an off day. */
export function workDates(
  process: Pick<ScheduledProcess, 'start' | 'end'> & CrewDays,
  calendar: WorkCalendar,
): IsoDate[] {
  const { start, end } = process;
  const crew = crewCalendar(process, calendar);
  return datesFrom(start, end).filter(
    (date) => date === start || date === end || crew.isWorkDay(toDay(date)),
  );
}

/** Between ordering its item and fitting it. A second visit orders nothing. */
export function leadDaysOf({ code, secondVisit }: ScheduledProcess): number {
  return secondVisit ? 0 : (catalogueEntry(code)?.orderLeadDays ?? 0);
}

/** The last work day on which a made-to-order item can be ordered; null for other work. */
export function orderByDate(process: ScheduledProcess, calendar: WorkCalendar): IsoDate | null {
  const leadDays = leadDaysOf(process);
  return leadDays ? toDate(calendar.lastWorkDay(toDay(process.start) - leadDays)) : null;
}

/** Its day to order by, for as long as that is still to be done. */
export function openOrderDate(process: ScheduledProcess, calendar: WorkCalendar): IsoDate | null {
  return process.status === 'todo' && !process.orderedOn ? orderByDate(process, calendar) : null;
}

function distinctWorkDates(
  processes: readonly ScheduledProcess[],
  calendar: WorkCalendar,
): IsoDate[] {
  return [...new Set(processes.flatMap((process) => workDates(process, calendar)))].sort();
}

/** A day shared by two trades counts once. */
export function totalWorkDays(
  processes: readonly ScheduledProcess[],
  calendar: WorkCalendar,
): number {
  return distinctWorkDates(processes, calendar).length;
}

/** The days that the building's notice has to list. */
export function noisyDates(
  processes: readonly ScheduledProcess[],
  calendar: WorkCalendar,
): IsoDate[] {
  const noisy = processes.filter(({ code }) => catalogueEntry(code)?.noisy);
  return distinctWorkDates(noisy, calendar);
}
