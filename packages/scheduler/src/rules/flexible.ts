import type { ScheduledProcess } from '@chagok/contract';
import { daysBetween, toDate, toDay } from '../days';
import type { Warning } from '../findWarnings';
import type { Schedule } from '../plan/schedule';
import { crewCalendar } from '../workCalendar';
import { isStarted, startingOn } from './dated';
import { byDate, keptOrder } from './keptOrder';
import { followersOf, onFirstValidDay, type Site, worstObstacle } from './obstacles';
import type { Policy } from './policy';
import { pushLater } from './pushLater';
import { breachOf, needs, waitKeepsOut } from './siteRules';

// Every row of a view asks about the same schedule.
const sites = new WeakMap<Schedule, Site>();

function siteOf(schedule: Schedule): Site {
  const { processes, sharesDays } = schedule;
  const site = sites.get(schedule) ?? { order: keptOrder(processes), sharesDays };
  sites.set(schedule, site);
  return site;
}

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

  fixingOrder: ({ processes }) => keptOrder(processes).processes,

  safeStart(schedule, process, from, calendar) {
    const site = siteOf(schedule);
    const followers = followersOf(process, site.order);
    const staying = schedule.processes.filter(
      (it) =>
        it.id !== process.id &&
        (!followers.has(it.id) || isStarted(it) || it.start < process.start),
    );
    return toDay(onFirstValidDay(process, from, staying, site, calendar).start);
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
