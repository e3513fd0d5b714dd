import type { ScheduledProcess } from '@chagok/contract';
import { datesBetween, type IsoDate, toDay } from '../days';
import type { WorkCalendar } from '../workCalendar';
import { policyOf, type Schedule } from './schedule';
import { workDates } from './workDates';

/** The days without any crew that lead up to a process. */
export interface Gap {
  /** The process whose wait it has to sit out on some of them. It need not be the row above. */
  heldBy: ScheduledProcess | null;
  /** Weekends, holidays and off days. */
  offDates: IsoDate[];
  /** Work days on which the process could have been there. */
  freeDates: IsoDate[];
}

/** The gap above each row, by process id. A row that follows or joins the one above has none. */
export function gapsOf(schedule: Schedule, calendar: WorkCalendar): Map<string, Gap> {
  const { processes } = schedule;
  const busy = new Set(processes.flatMap((it) => workDates(it, calendar)));
  const sitsOut = policyOf(schedule).waitsOf(schedule);
  const gaps = new Map<string, Gap>();
  processes.forEach((process, index) => {
    const above = processes[index - 1];
    if (!above) return;
    const between = datesBetween(above.end, process.start);
    const lastBusy = between.map((date) => busy.has(date)).lastIndexOf(true);
    const empty = between.slice(lastBusy + 1);
    const [first] = empty;
    if (!first) return;

    const heldBy = processes
      .filter((it) => it.end < process.start && it.waitUntil > first && sitsOut(process, it))
      .reduce<ScheduledProcess | null>(
        (last, it) => (last && last.waitUntil > it.waitUntil ? last : it),
        null,
      );
    const isWorkDay = (date: IsoDate): boolean => calendar.isWorkDay(toDay(date));
    gaps.set(process.id, {
      heldBy,
      offDates: empty.filter((date) => !isWorkDay(date)),
      freeDates: empty.filter((date) => isWorkDay(date) && date >= (heldBy?.waitUntil ?? date)),
    });
  });
  return gaps;
}
