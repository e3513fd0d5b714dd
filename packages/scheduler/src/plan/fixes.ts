import type { ScheduledProcess } from '@chagok/contract';
import { type IsoDate, toDate, toDay } from '../days';
import type { WorkCalendar } from '../workCalendar';
import { editSchedule } from './editSchedule';
import { findRisks, type Risk } from './risks';
import { type Schedule, withPrerequisites } from './schedule';

export interface PinFix {
  /** As it was before the fix. */
  process: ScheduledProcess;
  date: IsoDate;
}

/** The first work day, from today on, on which this process clashes with none before it. */
export function earliestSafeStart(
  processes: readonly ScheduledProcess[],
  id: string,
  calendar: WorkCalendar,
  today: IsoDate,
): IsoDate {
  const index = processes.findIndex((process) => process.id === id);
  const mustFollow = withPrerequisites(processes)[index]?.mustFollow ?? [];
  const bounds = processes
    .slice(0, index)
    .flatMap((other) => [
      toDay(other.end) + 1,
      ...(mustFollow.includes(other.id) ? [toDay(other.waitUntil)] : []),
    ]);
  return toDate(calendar.firstWorkDay(Math.max(toDay(today), ...bounds)));
}

/** Whether starting later would clear it. A reordering is fixed by restoring the order instead. */
export function isFixableByPin({ settled, cause, process }: Risk): boolean {
  return !settled && cause.type === 'pin' && process.status === 'todo';
}

/** The pins that clear every fixable risk, found in one pass through the order. */
export function fixAll(schedule: Schedule, calendar: WorkCalendar, today: IsoDate): PinFix[] {
  const fixes: PinFix[] = [];
  let fixed = schedule;
  let risks = findRisks(fixed.processes);
  for (const process of schedule.processes) {
    const { id } = process;
    if (!risks.some((risk) => risk.process.id === id && isFixableByPin(risk))) continue;
    const date = earliestSafeStart(fixed.processes, id, calendar, today);
    fixes.push({ process, date });
    fixed = editSchedule(fixed, [{ type: 'pin', id, date }], calendar);
    risks = findRisks(fixed.processes);
  }
  return fixes;
}
