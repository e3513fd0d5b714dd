import type { ScheduledProcess } from '@chagok/contract';
import { type Day, type IsoDate, laterOf, toDay } from '../days';
import type { Schedule } from '../plan/schedule';
import type { WorkCalendar } from '../workCalendar';
import { isAccepted } from './acceptance';
import { crewCanStart, isStarted } from './dated';
import { byDate, defaultOrder, keptOrder } from './keptOrder';
import { followersOf, obstacleOf, onFirstValidDay, type Site } from './obstacles';
import type { Occasion } from './policy';
import { breachOf, needs } from './siteRules';

// What moves in a flexible plan. Crews have been told their dates, so work moves only when
// something has just got in its way, and then only later.

type Process = ScheduledProcess;

/** By the dates from before the edit, with a new or moved process at its place. */
function intendedOrder(
  processes: readonly Process[],
  earlier: ReadonlyMap<string, Process>,
  { newId, moved }: Occasion,
): Process[] {
  const byId = new Map(processes.map((it) => [it.id, it]));
  const sorted = byDate(
    processes.map((it) => ({ ...it, start: earlier.get(it.id)?.start ?? it.start })),
  );
  const subject = byId.get(newId ?? moved?.id ?? '');
  const others = sorted.flatMap(({ id }) => (id === subject?.id ? [] : (byId.get(id) ?? [])));
  if (!subject) return others;
  const belongsAfter = defaultOrder(processes);
  const precedes = others.map((it) => needs(subject, it) || belongsAfter(subject, it));
  others.splice(moved?.index ?? precedes.lastIndexOf(true) + 1, 0, subject);
  return others;
}

/** As many work days after the plan's new start as it was after the old one. */
export function shifted(start: IsoDate, from: IsoDate, to: IsoDate, calendar: WorkCalendar): Day {
  const offset = calendar.workDaysBetween(toDay(from), toDay(start));
  return calendar.addWorkDays(calendar.firstWorkDay(toDay(to)), offset);
}

export function pushLater(
  schedule: Schedule,
  calendar: WorkCalendar,
  occasion: Occasion,
): Process[] {
  const { today = '', before, isReview, newId, moved } = occasion;
  const { startDate, sharesDays } = schedule;
  const earlier = new Map(before.processes.map((it) => [it.id, it]));
  const order = keptOrder(intendedOrder(schedule.processes, earlier, occasion));
  const site: Site = { order, sharesDays };
  const siteBefore: Site = { order, sharesDays: before.sharesDays };
  const firstOpenDay = toDay(laterOf(startDate, today));
  const startChanged = startDate !== before.startDate;

  const isFree = (process: Process): boolean =>
    !isStarted(process) &&
    (process.id === moved?.id ||
      (!process.pinnedStart && (startChanged || process.start >= today)));

  function hasGotInTheWay(other: Process, process: Process): boolean {
    if (!obstacleOf(process, other, site)) return false;
    // An early pin never moves what it needs.
    if (needs(other, process) && !isStarted(other)) return false;
    const was = earlier.get(other.id);
    if (!was || other.id === moved?.id) return true;
    // What really happened binds on review too, when there is no edit to compare with.
    const breach = isReview && isStarted(other) && breachOf(process, other);
    if (breach && !isAccepted({ kind: breach.kind, process, other })) return true;
    if (other.start < was.start && process.start < other.start) return false;
    const { start, end, waitUntil, waitDays } = process;
    // Its own growth never moves a process, and a clash that was there before stays.
    const itself = { ...(earlier.get(process.id) ?? process), start, end, waitUntil, waitDays };
    return other.waitUntil > was.waitUntil || !obstacleOf(itself, was, siteBefore);
  }

  const settled = order.processes.filter((it) => !isFree(it));
  const waiting = order.processes.filter(isFree);

  function placed(process: Process): Process {
    const from = (day: Day, others = settled): Process =>
      onFirstValidDay(process, day, others, site, calendar);
    const inGapFrom = (day: Day): Process => {
      const followers = followersOf(process, order);
      return from(day, [...settled, ...waiting.filter(({ id }) => !followers.has(id))]);
    };
    if (process.id === newId) return inGapFrom(firstOpenDay);
    if (process.id === moved?.id) {
      const passed = before.processes[moved.index] ?? process;
      const first = from(Math.max(firstOpenDay, toDay(passed.start)));
      return { ...first, pinnedStart: process.pinnedStart && first.start };
    }
    if (startChanged) {
      return from(
        Math.max(firstOpenDay, shifted(process.start, before.startDate, startDate, calendar)),
      );
    }
    const canStart = crewCanStart(process, calendar);
    if (!canStart && earlier.get(process.id)?.pinnedStart) {
      // Only its pin held it on a day off. Unpinning moves no other crew if that can be helped.
      const inGap = inGapFrom(toDay(process.start));
      if (![...settled, ...waiting].some((it) => hasGotInTheWay(inGap, it))) return inGap;
    }
    const stays = canStart && !settled.some((it) => hasGotInTheWay(it, process));
    return stays ? process : from(toDay(process.start));
  }

  for (let next = waiting.shift(); next; next = waiting.shift()) settled.push(placed(next));
  return byDate(settled);
}
