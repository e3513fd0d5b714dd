import {
  DETAIL_FIELDS,
  FACT_FIELDS,
  PROCESS_DEFAULTS,
  type ProcessPatch,
  type ScheduledProcess,
} from '@chagok/contract';
import { daysBetween } from '../days';
import { spanOf } from './progress';
import type { Schedule } from './schedule';

export type EnteredField = Exclude<keyof ProcessPatch, 'name' | 'paidKrw'>;

export interface Move {
  before: ScheduledProcess;
  after: ScheduledProcess;
}

export interface ScheduleComparison {
  /** Processes whose start or end differs. */
  moved: Move[];
  added: ScheduledProcess[];
  removed: ScheduledProcess[];
  /** Calendar days by which the finish is later; negative if earlier. */
  finishShift: number;
}

export function compareSchedules(from: Schedule, to: Schedule): ScheduleComparison {
  const unmatched = new Map(from.processes.map((process) => [process.id, process]));
  const moved: Move[] = [];
  const added: ScheduledProcess[] = [];
  for (const after of to.processes) {
    const before = unmatched.get(after.id);
    unmatched.delete(after.id);
    if (!before) added.push(after);
    else if (before.start !== after.start || before.end !== after.end)
      moved.push({ before, after });
  }
  const oldSpan = spanOf(from.processes);
  const newSpan = spanOf(to.processes);
  const finishShift = oldSpan && newSpan ? daysBetween(oldSpan.end, newSpan.end) : 0;
  return { moved, added, removed: [...unmatched.values()], finishShift };
}

/** Its name says which work it is, and what was paid stays behind as payments. */
const ENTERED_FIELDS = [...DETAIL_FIELDS, ...FACT_FIELDS].filter(
  (field): field is EnteredField => field !== 'name' && field !== 'paidKrw',
);

export function enteredFields(process: ScheduledProcess): EnteredField[] {
  return ENTERED_FIELDS.filter((field) => process[field] !== PROCESS_DEFAULTS[field]);
}

/** Whether anything that the user entered would go with this process. */
export function hasDetails(process: ScheduledProcess): boolean {
  return enteredFields(process).length > 0;
}
