import type { ScheduledProcess } from '@chagok/contract';
import {
  addDays,
  datesBetween,
  type IsoDate,
  toDay,
  weekdayOf,
  type WorkCalendar,
  workDates,
} from '@chagok/scheduler';
import { inDateOrder, type Run, runsOf } from '@/lib/crews/workDays';

/** A run of days within one week. */
export interface Strip extends Run {
  process: ScheduledProcess;
  isWait: boolean;
  /** Strips that share a day lie beneath one another. */
  lane: number;
}

export interface Week {
  sunday: IsoDate;
  strips: Strip[];
  lanes: number;
  /** More than one stands for a pause, which is drawn as a single line. */
  count: number;
}

/** A short job still reads as a calendar. */
const FEWEST_WEEKS = 4;

export function columnOf(date: IsoDate): number {
  return (weekdayOf(toDay(date)) + 1) % 7;
}

function sundayOf(date: IsoDate): IsoDate {
  return addDays(date, -columnOf(date));
}

function emptyWeek(sunday: IsoDate, count = 1): Week {
  return { sunday, strips: [], lanes: count > 1 ? 0 : 1, count };
}

export function scheduleWeeks(
  processes: readonly ScheduledProcess[],
  calendar: WorkCalendar,
): Week[] {
  const busy = new Map<IsoDate, Week>();
  function place(process: ScheduledProcess, dates: IsoDate[], isWait: boolean): void {
    for (const sunday of new Set(dates.map(sundayOf))) {
      const week = busy.get(sunday) ?? emptyWeek(sunday);
      busy.set(sunday, week);
      for (const run of runsOf(dates.filter((date) => sundayOf(date) === sunday))) {
        const met = week.strips.filter(({ start, end }) => start <= run.end && run.start <= end);
        let lane = 0;
        while (met.some((strip) => strip.lane === lane)) lane += 1;
        week.strips.push({ ...run, process, isWait, lane });
        week.lanes = Math.max(week.lanes, lane + 1);
      }
    }
  }
  const inOrder = inDateOrder(processes);
  for (const process of inOrder) place(process, workDates(process, calendar), false);
  for (const process of inOrder) place(process, datesBetween(process.end, process.waitUntil), true);

  const weeks: Week[] = [];
  const nextSunday = ({ sunday, count }: Week): IsoDate => addDays(sunday, 7 * count);
  for (const [, week] of [...busy].sort(([first], [second]) => first.localeCompare(second))) {
    const last = weeks.at(-1);
    const pause = last ? (toDay(week.sunday) - toDay(nextSunday(last))) / 7 : 0;
    if (last && pause > 0) weeks.push(emptyWeek(nextSunday(last), pause));
    weeks.push(week);
  }
  for (let last = weeks.at(-1); last && weeks.length < FEWEST_WEEKS; last = weeks.at(-1)) {
    weeks.push(emptyWeek(nextSunday(last)));
  }
  return weeks;
}
