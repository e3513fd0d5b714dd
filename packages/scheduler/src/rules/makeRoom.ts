import type { ScheduledProcess } from '@chagok/contract';
import { type IsoDate, laterOf, toDay } from '../days';
import type { Schedule } from '../plan/schedule';
import { crewCalendar, type WorkCalendar } from '../workCalendar';
import { isStarted } from './dated';
import { followersOf, obstacleOf, onFirstValidDay, siteOf } from './obstacles';
import { breachOf } from './siteRules';

type Process = ScheduledProcess;

/**
 * "Fix all" in a flexible plan: the work that moves, on its new dates. Pins make way too, in one
 * pass, because a push that had to go round them would change the order of the work.
 */
export function makeRoom(
  schedule: Schedule,
  warned: ReadonlySet<string>,
  calendar: WorkCalendar,
  today: IsoDate,
): Process[] {
  const site = siteOf(schedule);
  const { order } = site;
  const settled = order.processes.filter(isStarted);
  const waiting = order.processes.filter((it) => !isStarted(it));
  const moved: Process[] = [];

  function placed(process: Process): Process {
    const { id, start, pinnedStart } = process;
    const isFree = !pinnedStart && start >= today;
    // A booking gives way to a broken rule or a changed order, but not to "one crew a day".
    const isPushed = moved.some((other) =>
      isFree
        ? obstacleOf(process, other, site)
        : breachOf(process, other) ||
          breachOf(other, process) ||
          (start < other.start && order.staysAfter(process, other)),
    );
    // A warning may have gone with work that has moved already.
    const isWarned =
      warned.has(id) &&
      (!crewCalendar(process, calendar).isWorkDay(toDay(start)) ||
        [...settled, ...waiting].some((it) => breachOf(process, it)));
    if (!isPushed && !isWarned) return process;

    const getsPin = !isFree || !isPushed;
    const followers = followersOf(process, order);
    const staying = waiting.filter(
      (it) => (getsPin || it.pinnedStart) && (!followers.has(it.id) || it.start < start),
    );
    const from = toDay(laterOf(start, today));
    const candidate = { ...process, pinnedStart: getsPin ? start : null };
    const next = onFirstValidDay(candidate, from, [...settled, ...staying], site, calendar);
    if (next.start === start) return process;
    const result = { ...next, pinnedStart: getsPin ? next.start : null };
    moved.push(result);
    return result;
  }

  for (let next = waiting.shift(); next; next = waiting.shift()) settled.push(placed(next));
  return moved;
}
