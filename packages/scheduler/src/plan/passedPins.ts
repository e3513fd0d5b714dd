import type { ScheduledProcess } from '@chagok/contract';
import { type IsoDate, toDate } from '../days';
import { isStarted } from '../rules/dated';
import { shifted } from '../rules/pushLater';
import { breachOf } from '../rules/siteRules';
import type { WorkCalendar } from '../workCalendar';
import { editSchedule } from './editSchedule';
import { findRisks, type Risk } from './risks';
import { rowsFromTheTop } from './rowsFromTheTop';
import type { Schedule } from './schedule';
import { type EditOf, pinEdit, type ScheduleEdit } from './scheduleEdit';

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

/** The date for the pin of a process that would start on `free` without one, if it has a pin. */
type ChoosePin = (id: string, free: IsoDate, fits: (date: IsoDate) => boolean) => IsoDate | null;

const isClash = ({ kind }: Risk): boolean => kind !== 'noise';

/** Gives the edits that make the plan's edit, with each pin on the date that is chosen for it. */
type Repin = (
  before: Schedule,
  edit: EditOf<'plan'>,
  choose: ChoosePin,
  calendar: WorkCalendar,
  today: IsoDate,
) => ScheduleEdit[];

const repinInOrder: Repin = (before, edit, choose, calendar, today) => {
  const edits: ScheduleEdit[] = [edit];
  for (const row of rowsFromTheTop(editSchedule(before, edits, calendar, today), calendar, today)) {
    const date = choose(row.id, row.pin(null), (tried) => {
      row.pin(tried);
      return !row.risks().some(isClash);
    });
    row.pin(date);
    if (date) edits.push(pinEdit(row.id, date));
  }
  return edits;
};

/** Each pin may push the work after it, so the plan is arranged again for each. */
const repinFlexible: Repin = (before, edit, choose, calendar, today) => {
  const pinned = before.processes.filter((it) => it.pinnedStart && !isStarted(it));
  // With the pins lifted, the rest keeps its order instead of working round them.
  const lifts = pinned.map(({ id }) => pinEdit(id, null));
  let after = editSchedule(before, [...lifts, edit], calendar, today);

  for (const { id } of pinned) {
    const { processes } = after;
    const place = processes.findIndex((it) => it.id === id);
    const pinnedTo = (date: IsoDate | null): Schedule =>
      editSchedule(after, [pinEdit(id, date)], calendar, today);
    let fitted: Schedule | undefined;
    const date = choose(id, processes[place]?.start ?? today, (wanted) => {
      if (wanted < (processes[place - 1]?.start ?? wanted)) return false;
      const tried = pinnedTo(wanted);
      const process = tried.processes[place];
      const fits =
        process?.id === id &&
        !tried.processes.some((it) => it !== process && breachOf(process, it));
      if (fits) fitted = tried;
      return fits;
    });
    after = fitted ?? pinnedTo(date);
  }
  const starts = Object.fromEntries(after.processes.map(({ id, start }) => [id, start]));
  return [edit, { type: 'place', starts }];
};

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
  const moves: PinMove[] = [];
  if (startDate <= before.startDate) return { moves, edits: [edit] };
  const clashes = findRisks(before, calendar).filter(isClash);

  const choose: ChoosePin = (id, free, fits) => {
    const process = before.processes.find((it) => it.id === id);
    const from = process?.pinnedStart;
    if (!from) return null;
    // A clash that the user had accepted moves along as a whole.
    const hadClash = clashes.some((it) => it.process === process);
    const follows = from < startDate || (hadClash && moves.length > 0);
    const wanted = follows ? toDate(shifted(from, before.startDate, startDate, calendar)) : from;
    const to = hadClash || wanted >= free || fits(wanted) ? wanted : free;
    if (to !== from) moves.push({ process, from, to });
    return to;
  };
  const repin = before.arrangement === 'flexible' ? repinFlexible : repinInOrder;
  return { moves, edits: repin(before, edit, choose, calendar, today) };
}
