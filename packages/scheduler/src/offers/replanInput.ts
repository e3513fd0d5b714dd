import type { ScheduledProcess } from '@chagok/contract';
import { addDays, earlierOf, type IsoDate, laterOf, toDay } from '../days';
import type { Schedule } from '../plan/schedule';
import { leadDaysOf } from '../plan/workDates';
import type { ReplanInput, ReplanProcess } from '../replan/types';
import { isStarted, withOverruns } from '../rules/dated';
import { byDate, keptOrder } from '../rules/keptOrder';
import { needs, sharesDay, waitKeepsOut, worksBeside } from '../rules/siteRules';
import { isShort } from '../rules/trades';
import { crewCalendar, type WorkCalendar } from '../workCalendar';

export interface ReplanRequest {
  goal: ReplanInput['goal'];
  today: IsoDate;
  /** The pins that stay even for `fewestMoves`, such as the one just set. */
  keptPins?: readonly string[];
}

/** The later of the crew's first free day and the day by which its item could arrive. */
function notBefore(process: ScheduledProcess, today: IsoDate): IsoDate | null {
  const { orderedOn, start, freeFrom } = process;
  const leadDays = orderedOn ? 0 : leadDaysOf(process);
  if (!leadDays) return freeFrom;
  return laterOf(earlierOf(addDays(today, leadDays), start), freeFrom ?? undefined);
}

/** A schedule of either arrangement under the flexible rules, as `replan` takes it. */
export function replanInput(
  schedule: Schedule,
  { goal, today, keptPins = [] }: ReplanRequest,
  calendar: WorkCalendar,
): ReplanInput {
  const all = byDate(withOverruns(schedule, calendar, today).processes);
  const order = keptOrder(all);

  const processes = all.map((process): ReplanProcess => {
    const { id, workDays, waitDays, waitIsCalendar, worksSaturdays, start, end, waitUntil } =
      process;
    const others = all.filter((it) => it !== process);
    const ids = (holds: (other: ScheduledProcess) => boolean): string[] =>
      others.filter(holds).map((it) => it.id);

    const isOnDayOff =
      process.worksDaysOff || !crewCalendar(process, calendar).isWorkDay(toDay(start));
    const pinStays = goal === 'soonest' || isOnDayOff || keptPins.includes(id);
    const fixed = isStarted(process) || start < today || (process.pinnedStart !== null && pinStays);
    return {
      id,
      workDays,
      waitDays,
      waitIsCalendar,
      worksSaturdays,
      start,
      fixed,
      ...(fixed && { keptDates: { start, end, waitUntil } }),
      notBefore: notBefore(process, today),
      unavailable: process.awayDates,
      short: isShort(process),
      mustFollow: ids((it) => needs(process, it) && !worksBeside(process, it)),
      staysAfter: ids((it) =>
        needs(process, it) ? worksBeside(process, it) : order.staysAfter(process, it),
      ),
      sharesDayWith: ids((it) => sharesDay(process, it, schedule.sharesDays)),
      waitKeepsOut: ids((it) => waitKeepsOut(process, it)),
    };
  });
  return { goal, startDate: laterOf(schedule.startDate, today), processes };
}
