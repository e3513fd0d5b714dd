import {
  pickFields,
  PLAN_CHOICE_FIELDS,
  type PlanChoices,
  type ScheduledProcess,
} from '@chagok/contract';
import { amendProcess } from '../plan/amendProcess';
import { hasDetails } from '../plan/compareSchedules';
import { pickedProcess } from '../plan/editSchedule';
import { rearrange, type Schedule } from '../plan/schedule';
import type { WorkCalendar } from '../workCalendar';

type Fields = Partial<ScheduledProcess>;

/**
 * What the user chose, without the dates that follow from it. It is plain JSON, and can be laid on
 * a newer schedule than the one that it was made on.
 */
export interface ScheduleChange {
  plan: Partial<PlanChoices>;
  /** Whole, since their details travel with them. */
  added: ScheduledProcess[];
  removed: string[];
  changed: Record<string, Fields>;
}

/** Applying this only arranges the schedule again, which is what a review does. */
export const NO_CHANGE: ScheduleChange = { plan: {}, added: [], removed: [], changed: {} };

export function isEmptyChange({ plan, added, removed, changed }: ScheduleChange): boolean {
  return [Object.keys(plan), added, removed, Object.keys(changed)].every((it) => it.length === 0);
}

function chosenFields(before: ScheduledProcess, after: ScheduledProcess): Fields {
  const { rank, pinnedStart, start, end, status } = after;
  const { workDays, workDaysEdited, waitDays, waitIsCalendar, waitEdited } = after;
  const workDaysDiffer =
    workDaysEdited !== before.workDaysEdited || (workDaysEdited && workDays !== before.workDays);
  const waitDiffers =
    waitEdited !== before.waitEdited ||
    (waitEdited && (waitDays !== before.waitDays || waitIsCalendar !== before.waitIsCalendar));
  const startDiffers = status !== 'todo' && start !== before.start;
  return {
    ...(rank !== before.rank && { rank }),
    ...(pinnedStart !== before.pinnedStart && { pinnedStart }),
    ...(workDaysDiffer && { workDays, workDaysEdited }),
    ...(waitDiffers && { waitDays, waitIsCalendar, waitEdited }),
    ...(startDiffers && { start }),
    ...(status === 'done' && (workDaysDiffer || end !== before.end) && { end }),
  };
}

/** The change that turns one schedule into another. */
export function changeBetween(from: Schedule, to: Schedule): ScheduleChange {
  const unmatched = new Map(from.processes.map((process) => [process.id, process]));
  const added: ScheduledProcess[] = [];
  const changed: Record<string, Fields> = {};
  for (const after of to.processes) {
    const before = unmatched.get(after.id);
    unmatched.delete(after.id);
    const fields = before && chosenFields(before, after);
    if (!fields) added.push(after);
    else if (Object.keys(fields).length > 0) changed[after.id] = fields;
  }
  const plan = pickFields(
    to,
    PLAN_CHOICE_FIELDS.filter((field) => to[field] !== from[field]),
  );
  return { plan, added, removed: [...unmatched.keys()], changed };
}

/** One change with the effect of the first and then the second. */
export function composeChanges(first: ScheduleChange, second: ScheduleChange): ScheduleChange {
  const readded = new Set(second.added.map(({ id }) => id));
  const changed = { ...first.changed };
  for (const id of [...readded, ...second.removed]) delete changed[id];
  for (const [id, fields] of Object.entries(second.changed)) {
    changed[id] = { ...changed[id], ...fields };
  }
  const kept = first.added.filter(({ id }) => !second.removed.includes(id) && !readded.has(id));
  return {
    plan: { ...first.plan, ...second.plan },
    added: [...kept, ...second.added],
    removed: [...new Set([...first.removed, ...second.removed])].filter((id) => !readded.has(id)),
    changed,
  };
}

/** Both devices may have picked one trade. Neither side's choices or typed details are dropped. */
function withAdded(
  processes: ScheduledProcess[],
  added: ScheduledProcess,
  calendar: WorkCalendar,
): ScheduledProcess[] {
  const same = processes.find(({ id }) => id === added.id);
  const twin = added.secondVisit ? undefined : pickedProcess(processes, added.code);
  const existing = same ?? twin;
  if (!existing) return [...processes, added];
  if (!same && hasDetails(added)) return [...processes, { ...added, secondVisit: true }];

  const untouched = { ...existing, pinnedStart: null, workDaysEdited: false, waitEdited: false };
  const choices = chosenFields(same ?? untouched, added);
  return processes.map((it) => (it === existing ? amendProcess(it, choices, calendar) : it));
}

/** Lays a change on a schedule and arranges it. Edits to a process that is gone are left out. */
export function applyChange(
  schedule: Schedule,
  { plan, added, removed, changed }: ScheduleChange,
  calendar: WorkCalendar,
): Schedule {
  const amended = (process: ScheduledProcess): ScheduledProcess => {
    const fields = changed[process.id];
    return fields ? amendProcess(process, fields, calendar) : process;
  };
  const kept = schedule.processes.filter(({ id }) => !removed.includes(id)).map(amended);
  const processes = added.map(amended).reduce((all, it) => withAdded(all, it, calendar), kept);
  return rearrange({ ...schedule, ...plan, processes }, calendar);
}
