import type { ScheduledProcess } from '@chagok/contract';
import { type IsoDate, laterOf, toDate, toDay } from '../days';
import { isStarted, withOverruns } from '../rules/dated';
import { makeRoom } from '../rules/makeRoom';
import type { WorkCalendar } from '../workCalendar';
import { editSchedule } from './editSchedule';
import { findRisks, type Risk } from './risks';
import { rowsFromTheTop } from './rowsFromTheTop';
import { policyOf, type Schedule } from './schedule';
import { pinEdit, type ScheduleEdit } from './scheduleEdit';

export interface PinFix {
  /** As it was before the fix. */
  process: ScheduledProcess;
  date: IsoDate;
}

export interface Fixes {
  pins: PinFix[];
  /** Sets them all, as one undo step. */
  edits: ScheduleEdit[];
}

/** The crew's first day, from today and from its present start on, that gives it no warning. */
export function earliestSafeStart(
  schedule: Schedule,
  process: ScheduledProcess,
  calendar: WorkCalendar,
  today: IsoDate,
): IsoDate {
  const from = toDay(laterOf(process.start, today));
  const asOfToday = withOverruns(schedule, calendar, today);
  return toDate(policyOf(schedule).safeStart(asOfToday, process, from, calendar));
}

/** Whether starting later would clear it. A reordering is fixed by restoring the order instead. */
export function isFixableByPin({ settled, cause, process }: Risk): boolean {
  return !settled && cause.type === 'pin' && !isStarted(process);
}

const editOf = ({ process, date }: PinFix): ScheduleEdit => pinEdit(process.id, date);

function fixInOrder(schedule: Schedule, calendar: WorkCalendar, today: IsoDate): Fixes {
  // Saved dates may await a review. The first pin answers them, and has the rest arranged anew.
  const first = findRisks(schedule, calendar, today).find(isFixableByPin)?.process;
  if (!first) return { pins: [], edits: [] };
  const pins = [{ process: first, date: earliestSafeStart(schedule, first, calendar, today) }];
  const arranged = editSchedule(schedule, pins.map(editOf), calendar, today);
  const firstIndex = schedule.processes.indexOf(first);
  for (const row of rowsFromTheTop(arranged, calendar, today)) {
    if (row.index > firstIndex && row.risks().some(isFixableByPin)) {
      const process = schedule.processes[row.index] as ScheduledProcess;
      pins.push({ process, date: row.pin(row.earliestSafeStart()) });
    }
  }
  return { pins, edits: pins.map(editOf) };
}

function fixFlexible(schedule: Schedule, calendar: WorkCalendar, today: IsoDate): Fixes {
  const risks = findRisks(schedule, calendar, today).filter(isFixableByPin);
  const fixable = new Set(risks.map(({ process }) => process.id));
  const moved = makeRoom(withOverruns(schedule, calendar, today), fixable, calendar, today);
  const pins = moved.flatMap(({ id, pinnedStart: date }) => {
    const process = schedule.processes.find((it) => it.id === id);
    return process && date ? { process, date } : [];
  });
  if (pins.length === 0) return { pins, edits: [] };
  const starts = Object.fromEntries(moved.map(({ id, start }) => [id, start]));
  const newPins = pins.filter(({ process }) => !process.pinnedStart);
  return { pins, edits: [{ type: 'place', starts }, ...newPins.map(editOf)] };
}

/** The pins that clear every fixable risk and keep the work in its order. */
export function fixAll(schedule: Schedule, calendar: WorkCalendar, today: IsoDate): Fixes {
  const fix = schedule.arrangement === 'flexible' ? fixFlexible : fixInOrder;
  return fix(schedule, calendar, today);
}
