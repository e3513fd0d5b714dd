import type { ScheduledProcess } from '@chagok/contract';
import { weakMapMemoize } from 'reselect';
import { addDays, type Day, type IsoDate } from '../days';
import type { Schedule } from '../plan/schedule';
import type { WorkCalendar } from '../workCalendar';
import { firstClearStart, isStarted } from './dated';
import { type KeptOrder, keptOrder } from './keptOrder';
import { entersWait, handOverDate, isClearOf, meet, needs, sharesDay } from './siteRules';

type Process = ScheduledProcess;

/** What decides where the app may put work. */
export interface Site {
  order: KeptOrder;
  sharesDays: boolean;
}

// Every row of a view asks about the same schedule.
export const siteOf = weakMapMemoize(({ processes, sharesDays }: Schedule): Site => ({
  order: keptOrder(processes),
  sharesDays,
}));

export interface Obstacle {
  cause: 'wait' | 'previous' | 'sameDay' | 'flatTaken';
  other: Process;
  /** No start before this gets past it. */
  from: IsoDate;
}

/** Why the app would not put a process on these dates, as far as one other goes. */
export function obstacleOf(
  process: Process,
  other: Process,
  { order, sharesDays }: Site,
): Obstacle | null {
  if (isClearOf(process, other)) return null;
  if (needs(process, other)) {
    const from = handOverDate(process, other);
    const cause = other.waitDays > 0 ? 'wait' : from > other.end ? 'previous' : 'sameDay';
    if (process.start < from) return { cause, other, from };
  } else if (needs(other, process) && !isStarted(other) && process.start <= other.start) {
    // Going later would only make it worse for the other.
    return null;
  }
  if (entersWait(process, other)) return { cause: 'wait', other, from: other.waitUntil };
  if (meet(process, other) && !sharesDay(process, other, sharesDays)) {
    return { cause: 'flatTaken', other, from: addDays(other.end, 1) };
  }
  if (process.start < other.start && order.staysAfter(process, other)) {
    return { cause: 'sameDay', other, from: other.start };
  }
  return entersWait(other, process)
    ? { cause: 'flatTaken', other, from: addDays(process.start, 1) }
    : null;
}

/** The obstacle that lasts longest. */
export function worstObstacle(
  process: Process,
  others: readonly Process[],
  site: Site,
): Obstacle | undefined {
  let worst: Obstacle | undefined;
  for (const other of others) {
    const obstacle = obstacleOf(process, other, site);
    if (obstacle && (!worst || obstacle.from > worst.from)) worst = obstacle;
  }
  return worst;
}

export function onFirstValidDay(
  process: Process,
  from: Day,
  others: readonly Process[],
  site: Site,
  calendar: WorkCalendar,
): Process {
  return firstClearStart(process, from, calendar, (it) => worstObstacle(it, others, site)?.from);
}

/** Everything that has to stay behind a process, directly or through others. */
export function followersOf(process: Process, order: KeptOrder): Set<string> {
  const chain = [process];
  for (const other of order.processes) {
    if (chain.some((it) => needs(other, it) || order.staysAfter(other, it))) chain.push(other);
  }
  return new Set(chain.slice(1).map(({ id }) => id));
}
