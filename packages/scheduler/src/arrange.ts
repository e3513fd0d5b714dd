import { type Day, type IsoDate, toDate, toDay } from './days';
import { type CrewCalendar, crewCalendar, type CrewDays, type WorkCalendar } from './workCalendar';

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

export interface ProcessInput extends Wait, CrewDays {
  id: string;
  rank: number;
  workDays: number;
  /** The ids of all prerequisites. */
  mustFollow: readonly string[];
  pinnedStart: IsoDate | null;
  /** The crew's first free day. */
  freeFrom?: IsoDate | null;
  /** The dates of started work, which are not worked out again. */
  keptDates?: Dates;
  /** Where it stands now, which it keeps once that day has passed. */
  start?: IsoDate;
  /** The next process also waits for the one before this, however early this one is. */
  standsAside?: boolean;
  /** A short visit. It holds back only what needs it, or may not share its day. */
  dropsIn?: boolean;
  /** The ids of those that it may share a day with. */
  sharesDayWith?: readonly string[];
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
  cause: 'planStart' | 'previous' | 'wait' | 'sameDay' | 'crewFree';
  other?: ProcessInput;
}

export function placed(process: ProcessInput, { end, waitUntil }: Dates): Placed {
  return { process, end: toDay(end), waitUntil: toDay(waitUntil) };
}

/** The row above holds a process, and so does each row above one that stands aside. */
function afterPrevious(
  process: ProcessInput,
  earlier: readonly Placed[],
  planStart: Day,
): EarliestStart {
  let earliest: EarliestStart = { day: -Infinity, cause: 'planStart' };
  for (let index = earlier.length - 1; index >= 0; index -= 1) {
    const { process: other, end, waitUntil } = earlier[index] as Placed;
    if (other.dropsIn && process.sharesDayWith?.includes(other.id)) continue;
    if (end >= earliest.day) earliest = { day: end + 1, cause: 'previous', other };
    if (waitUntil > earliest.day) earliest = { day: waitUntil, cause: 'wait', other };
    if (!other.standsAside) return earliest;
  }
  return planStart > earliest.day ? { day: planStart, cause: 'planStart' } : earliest;
}

/** The rule of a plan in order: how early a process without a pin may start, and what holds it. */
export function earliestStart(
  process: ProcessInput,
  earlier: readonly Placed[],
  started: readonly Placed[],
  planStart: Day,
): EarliestStart {
  let earliest = afterPrevious(process, earlier, planStart);
  // An older wait outlasts the previous process only after an early pin, and binds only
  // the work that needs it: wiring may use the waterproofing's curing days, tiling may not.
  for (const { process: other, waitUntil } of earlier) {
    const mayHold = waitUntil > earliest.day && (other.waitDays > 0 || other.dropsIn);
    if (mayHold && process.mustFollow.includes(other.id)) {
      earliest = { day: waitUntil, cause: other.dropsIn ? 'sameDay' : 'wait', other };
    }
  }
  // What is really curing binds the work that needs it, in whatever order the rows stand.
  for (const { process: other, end, waitUntil } of started) {
    const day = Math.max(end + 1, waitUntil);
    if (other.rank > process.rank && day > earliest.day && process.mustFollow.includes(other.id)) {
      earliest = { day, cause: other.waitDays > 0 ? 'wait' : 'previous', other };
    }
  }
  const freeFrom = process.freeFrom ? toDay(process.freeFrom) : -Infinity;
  return freeFrom > earliest.day ? { day: freeFrom, cause: 'crewFree' } : earliest;
}

/** Work may stay on a day that has passed, but is never given one. */
export function notInThePast(
  day: Day,
  present: IsoDate | undefined,
  today: Day,
  crew: CrewCalendar,
): Day {
  if (day >= today) return day;
  const stays = present ? toDay(present) : today;
  return day <= stays && stays < today ? stays : crew.firstWorkDay(today);
}

export function waitUntilAfter(end: Day, wait: Wait, calendar: WorkCalendar): Day {
  return wait.waitIsCalendar ? end + wait.waitDays : calendar.addWorkDays(end, wait.waitDays);
}

export function byRank<Process extends { rank: number }>(processes: readonly Process[]): Process[] {
  return [...processes].sort((first, second) => first.rank - second.rank);
}

export function startedOf(processes: readonly ProcessInput[]): Placed[] {
  const started: Placed[] = [];
  for (const it of processes) if (it.keptDates) started.push(placed(it, it.keptDates));
  return started;
}

/** The processes in rank order, each with its dates. */
export function arrange<Process extends ProcessInput>(
  {
    startDate,
    processes,
    today,
  }: { startDate: IsoDate; processes: readonly Process[]; today?: IsoDate },
  calendar: WorkCalendar,
): Arranged<Process>[] {
  const planStart = toDay(startDate);
  const firstOpenDay = today ? toDay(today) : -Infinity;
  const started = startedOf(processes);
  const earlier: Placed[] = [];

  function startOf(process: Process, crew: CrewCalendar): Day {
    if (process.pinnedStart) return toDay(process.pinnedStart);
    const day = crew.firstWorkDay(earliestStart(process, earlier, started, planStart).day);
    return notInThePast(day, process.start, firstOpenDay, crew);
  }

  return byRank(processes).map((process) => {
    const { keptDates } = process;
    if (keptDates) {
      earlier.push(placed(process, keptDates));
      return { ...process, ...keptDates };
    }
    const crew = crewCalendar(process, calendar);
    const start = startOf(process, crew);
    const end = crew.addWorkDays(start, process.workDays - 1);
    const waitUntil = waitUntilAfter(end, process, calendar);

    earlier.push({ process, end, waitUntil });
    const dates = { start: toDate(start), end: toDate(end), waitUntil: toDate(waitUntil) };
    // A spread that gains new fields is several times slower in V8.
    return Object.assign({}, process, dates);
  });
}
