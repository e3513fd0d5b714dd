import type { ScheduledProcess } from '@chagok/contract';
import { type IsoDate, toDate, toDay } from '../days';
import type { WorkCalendar } from '../workCalendar';
import { editSchedule } from './editSchedule';
import type { Schedule } from './schedule';

export interface PinMove {
  process: ScheduledProcess;
  from: IsoDate;
  to: IsoDate;
}

function workDaysFrom(from: IsoDate, to: IsoDate, calendar: WorkCalendar): number {
  let count = 0;
  for (let day = toDay(from); day < toDay(to); day += 1) count += Number(calendar.isWorkDay(day));
  return count;
}

/**
 * How the pins would follow a later start. One that the start passes moves by as many work days.
 * Any other is a booking that stays, unless the work before it now runs into it.
 */
export function pinsAfterStart(
  before: Schedule,
  startDate: IsoDate,
  calendar: WorkCalendar,
): PinMove[] {
  if (startDate <= before.startDate) return [];
  const shift = workDaysFrom(before.startDate, startDate, calendar);
  const unpinnedStart = (schedule: Schedule, id: string): IsoDate | undefined =>
    editSchedule(schedule, [{ type: 'pin', id, date: null }], calendar).processes.find(
      (process) => process.id === id,
    )?.start;

  const moves: PinMove[] = [];
  let after = editSchedule(before, [{ type: 'plan', startDate }], calendar);
  for (const process of before.processes) {
    const { id, status, pinnedStart: from } = process;
    if (from === null || status !== 'todo') continue;
    const shifted = toDate(calendar.addWorkDays(toDay(from), shift));
    const wasEarly = from < (unpinnedStart(before, id) ?? from);
    // A pin that the user had set early keeps its place among the rest.
    const earliest = wasEarly ? startDate : (unpinnedStart(after, id) ?? from);
    const wanted = from < startDate || (wasEarly && moves.length > 0) ? shifted : from;
    const to = wanted > earliest ? wanted : earliest;
    if (to === from) continue;
    moves.push({ process, from, to });
    after = editSchedule(after, [{ type: 'pin', id, date: to }], calendar);
  }
  return moves;
}
