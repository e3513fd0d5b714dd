import type { ScheduledProcess } from '@chagok/contract';
import { type IsoDate, toDate } from '../days';
import { shifted } from '../rules/pushLater';
import type { WorkCalendar } from '../workCalendar';
import { editSchedule } from './editSchedule';
import { findRisks } from './risks';
import type { Schedule } from './schedule';
import type { EditOf, ScheduleEdit } from './scheduleEdit';

export interface PinMove {
  process: ScheduledProcess;
  from: IsoDate;
  to: IsoDate;
}

export interface PinsAlong {
  moves: PinMove[];
  /** The plan's edit together with those moves. */
  edits: ScheduleEdit[];
}

function clashingIn(schedule: Schedule, calendar: WorkCalendar): Set<string> {
  const clashes = findRisks(schedule, calendar).filter(({ kind }) => kind !== 'noise');
  return new Set(clashes.map(({ process }) => process.id));
}

/**
 * How the pins would follow a later start. One that the start passes moves by as many work days.
 * Any other is a booking that stays, unless the work before it now runs into it.
 */
export function withPinsAlong(
  before: Schedule,
  edit: EditOf<'plan'>,
  calendar: WorkCalendar,
  today: IsoDate,
): PinsAlong {
  const { startDate = before.startDate } = edit;
  if (startDate <= before.startDate) return { moves: [], edits: [edit] };
  const pinned = before.processes.flatMap((process) =>
    process.status === 'todo' && process.pinnedStart ? { process, from: process.pinnedStart } : [],
  );
  const pin = (id: string, date: IsoDate | null): ScheduleEdit => ({ type: 'pin', id, date });

  // With the pins lifted, the rest keeps its order instead of working round them.
  const edits = [...pinned.map(({ process }) => pin(process.id, null)), edit];
  let after = editSchedule(before, edits, calendar, today);
  const moves: PinMove[] = [];
  const clashed = clashingIn(before, calendar);
  for (const { process, from } of pinned) {
    const { id } = process;
    // A clash that the user had accepted moves along as a whole.
    const hadClash = clashed.has(id);
    const follows = from < startDate || (hadClash && moves.length > 0);
    const wanted = follows ? toDate(shifted(from, before.startDate, startDate, calendar)) : from;
    const place = after.processes.findIndex((it) => it.id === id);
    const unpinned = after.processes[place]?.start ?? wanted;
    const tried = editSchedule(after, [pin(id, wanted)], calendar, today);
    const fits = (): boolean =>
      tried.processes[place]?.id === id && !clashingIn(tried, calendar).has(id);
    const to = hadClash || wanted >= unpinned || fits() ? wanted : unpinned;

    if (to !== from) moves.push({ process, from, to });
    edits.push(pin(id, to));
    after = to === wanted ? tried : editSchedule(after, [pin(id, to)], calendar, today);
  }
  return { moves, edits };
}
