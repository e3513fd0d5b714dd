import type { ScheduledProcess } from '@chagok/contract';
import { daysBetween, toDate, toDay } from '../days';
import type { Warning } from '../findWarnings';
import { crewCalendar } from '../workCalendar';
import { firstClearStart, isStarted, startingOn } from './dated';
import { byDate } from './keptOrder';
import { followersOf, siteOf, worstObstacle } from './obstacles';
import type { Policy } from './policy';
import { pushLater } from './pushLater';
import { breachOf, needs, waitKeepsOut } from './siteRules';

/** At most one of each kind: the one that lasts longest. */
function warningsOn(process: ScheduledProcess, processes: readonly ScheduledProcess[]): Warning[] {
  const worst = new Map<string, Warning>();
  for (const other of processes) {
    const breach = other !== process && breachOf(process, other);
    if (!breach) continue;
    const { kind } = breach;
    const daysEarly = daysBetween(process.start, breach.until);
    if (daysEarly >= (worst.get(kind)?.daysEarly ?? 0)) {
      worst.set(kind, { processId: process.id, kind, otherId: other.id, daysEarly });
    }
  }
  return [...worst.values()];
}

/** By the dates, which stay put, under the rules of a real site. */
export const flexible: Policy = {
  sorted: byDate,

  place: pushLater,

  warnings: ({ processes }) => processes.flatMap((process) => warningsOn(process, processes)),

  waitsOf: () => (process, other) => needs(process, other) || waitKeepsOut(other, process),

  safeStart(schedule, process, from, calendar) {
    const site = siteOf(schedule);
    const followers = followersOf(process, site.order);
    const others = schedule.processes.filter((it) => it.id !== process.id);
    const staying = others.filter(
      (it) => !followers.has(it.id) || isStarted(it) || it.start < process.start,
    );
    const pinned = others.filter((it) => it.pinnedStart);
    const safe = firstClearStart(
      process,
      from,
      calendar,
      (candidate) =>
        worstObstacle(candidate, staying, site)?.from ??
        pinned.map((it) => breachOf(candidate, it)).find(Boolean)?.until,
    );
    return toDay(safe.start);
  },

  explain(schedule, process, calendar, today = '') {
    const crew = crewCalendar(process, calendar);
    let dayBefore = toDay(process.start) - 1;
    while (!crew.isWorkDay(dayBefore)) dayBefore -= 1;
    const sooner = startingOn(process, dayBefore, calendar);
    const ahead = schedule.processes.filter(
      (it) => it.id !== process.id && it.start <= process.start,
    );

    const obstacle = worstObstacle(sooner, ahead, siteOf(schedule));
    if (obstacle && obstacle.from <= process.start) return obstacle;
    const { freeFrom } = process;
    if (freeFrom && sooner.start < freeFrom) return { cause: 'crewFree', from: freeFrom };
    const { startDate } = schedule;
    if (sooner.start < startDate && startDate <= process.start)
      return { cause: 'planStart', from: startDate };
    return { cause: toDate(dayBefore) < today && today <= process.start ? 'passed' : 'kept' };
  },
};
