import type { ScheduledProcess } from '@chagok/contract';
import { type IsoDate, toDate, toDay } from '../days';
import { isStarted } from '../rules/dated';
import type { WorkCalendar } from '../workCalendar';
import { editSchedule } from './editSchedule';
import { findRisks, type Risk } from './risks';
import { policyOf, type Schedule } from './schedule';

export interface PinFix {
  /** As it was before the fix. */
  process: ScheduledProcess;
  date: IsoDate;
}

/** The crew's first day, from today and from its present start on, that gives it no warning. */
export function earliestSafeStart(
  schedule: Schedule,
  process: ScheduledProcess,
  calendar: WorkCalendar,
  today: IsoDate,
): IsoDate {
  const from = Math.max(toDay(today), toDay(process.start));
  return toDate(policyOf(schedule).safeStart(schedule, process, from, calendar));
}

/** Whether starting later would clear it. A reordering is fixed by restoring the order instead. */
export function isFixableByPin({ settled, cause, process }: Risk): boolean {
  return !settled && cause.type === 'pin' && !isStarted(process);
}

/** The pins, to be set in turn, that clear every fixable risk.  */
export function fixAll(schedule: Schedule, calendar: WorkCalendar, today: IsoDate): PinFix[] {
  const fixes: PinFix[] = [];
  let fixed = schedule;
  let risks = findRisks(fixed, calendar);
  for (const process of policyOf(schedule).fixingOrder(schedule)) {
    const { id } = process;
    const risk = risks.find((it) => it.process.id === id && isFixableByPin(it));
    if (!risk) continue;
    const date = earliestSafeStart(fixed, risk.process, calendar, today);
    fixes.push({ process, date });
    fixed = editSchedule(fixed, [{ type: 'pin', id, date }], calendar, today);
    risks = findRisks(fixed, calendar);
  }
  return fixes;
}
