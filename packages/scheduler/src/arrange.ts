import { type Day, type IsoDate, toDate, toDay } from './days';
import type { WorkCalendar } from './workCalendar';

export interface Wait {
  waitDays: number;
  waitIsCalendar: boolean;
}

export interface Dates {
  start: IsoDate;
  end: IsoDate;
  /** The first day on which work that needs this process may start. */
  waitUntil: IsoDate;
}

export interface ProcessInput extends Wait {
  id: string;
  rank: number;
  workDays: number;
  /** The ids of all prerequisites. */
  mustFollow: readonly string[];
  pinnedStart: IsoDate | null;
  /** The dates of finished work, which are facts and are not worked out again. */
  keptDates?: Dates;
}

export type Arranged<Process = ProcessInput> = Process & Dates;

/** A process that has its dates, as day numbers. */
export interface Placed {
  process: ProcessInput;
  end: Day;
  waitUntil: Day;
}

export interface EarliestStart {
  day: Day;
  cause: 'planStart' | 'previous' | 'wait';
  other?: ProcessInput;
}

/** The rule of the whole app: how early a process without a pin may start, and what holds it. */
export function earliestStart(
  process: ProcessInput,
  earlier: readonly Placed[],
  planStart: Day,
): EarliestStart {
  const previous = earlier[earlier.length - 1];
  if (!previous) return { day: planStart, cause: 'planStart' };

  let earliest: EarliestStart = {
    day: previous.end + 1,
    cause: 'previous',
    other: previous.process,
  };
  for (const placed of earlier) {
    const { process: other, waitUntil } = placed;
    if (waitUntil <= earliest.day || other.waitDays === 0) continue;
    // An older wait outlasts the previous process only after an early pin, and binds only
    // the work that needs it: wiring may use the waterproofing's curing days, tiling may not.
    if (placed === previous || process.mustFollow.includes(other.id)) {
      earliest = { day: waitUntil, cause: 'wait', other };
    }
  }
  return earliest;
}

export function waitUntilAfter(end: Day, wait: Wait, calendar: WorkCalendar): Day {
  return wait.waitIsCalendar ? end + wait.waitDays : calendar.addWorkDays(end, wait.waitDays);
}

export function byRank<Process extends { rank: number }>(processes: readonly Process[]): Process[] {
  return [...processes].sort((first, second) => first.rank - second.rank);
}

/** The processes in rank order, each with its dates. */
export function arrange<Process extends ProcessInput>(
  { startDate, processes }: { startDate: IsoDate; processes: readonly Process[] },
  calendar: WorkCalendar,
): Arranged<Process>[] {
  const planStart = toDay(startDate);
  const earlier: Placed[] = [];

  return byRank(processes).map((process) => {
    const { keptDates, pinnedStart } = process;
    const fixedStart = keptDates?.start ?? pinnedStart;
    const start = fixedStart
      ? toDay(fixedStart)
      : calendar.firstWorkDay(earliestStart(process, earlier, planStart).day);
    const end = keptDates
      ? toDay(keptDates.end)
      : calendar.addWorkDays(start, process.workDays - 1);
    const waitUntil = keptDates
      ? toDay(keptDates.waitUntil)
      : waitUntilAfter(end, process, calendar);

    earlier.push({ process, end, waitUntil });
    const dates = { start: toDate(start), end: toDate(end), waitUntil: toDate(waitUntil) };
    // A spread that gains new fields is several times slower in V8.
    return Object.assign({}, process, dates);
  });
}
