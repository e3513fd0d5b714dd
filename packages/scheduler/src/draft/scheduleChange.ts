import {
  CHOICE_FIELDS,
  pickFields,
  PLAN_CHOICE_FIELDS,
  type PlanChoices,
  PROCESS_DEFAULTS,
  type ProcessChoices,
  type ScheduledProcess,
} from '@chagok/contract';
import type { IsoDate } from '../days';
import { hasDetails } from '../plan/compareSchedules';
import { pickedProcess } from '../plan/order';
import { rearrange, type Schedule, withOwnDates } from '../plan/schedule';
import { isStarted } from '../rules/dated';
import type { WorkCalendar } from '../workCalendar';

type Fields = Partial<ProcessChoices & { start: IsoDate }>;

/**
 * What the user chose, and the starts that they saw unstarted work move to. It holds no facts. It
 * is plain JSON, and can be laid on a newer schedule than the one that it was made on.
 */
export interface ScheduleChange {
  plan: Partial<PlanChoices>;
  /** Whole, since their details travel with them. */
  added: ScheduledProcess[];
  removed: string[];
  changed: Record<string, Fields>;
}

export const NO_CHANGE: ScheduleChange = { plan: {}, added: [], removed: [], changed: {} };

export function isEmptyChange({ plan, added, removed, changed }: ScheduleChange): boolean {
  return [Object.keys(plan), added, removed, Object.keys(changed)].every((it) => it.length === 0);
}

type Choice = keyof ProcessChoices;

/** Values that follow the catalogue until their flag says that the user set them. */
const OVERRIDES: readonly (readonly [flag: Choice, ...values: Choice[]])[] = [
  ['workDaysEdited', 'workDays'],
  ['waitEdited', 'waitDays', 'waitIsCalendar'],
];
const PLAIN_CHOICES = CHOICE_FIELDS.filter((field) => !OVERRIDES.flat().includes(field));

function chosenFields(before: ScheduledProcess, after: ScheduledProcess): Fields {
  const differs = (field: Choice): boolean =>
    before[field] !== after[field] && String(before[field]) !== String(after[field]);
  const moved = !isStarted(after) && after.start !== before.start ? { start: after.start } : {};
  if (!CHOICE_FIELDS.some(differs)) return moved;
  const overrides = OVERRIDES.filter(
    ([flag, ...values]) => differs(flag) || (after[flag] && values.some(differs)),
  );
  return {
    ...pickFields(after, [...PLAIN_CHOICES.filter(differs), ...overrides.flat()]),
    ...moved,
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

/** The change with none of its starts before the one that is given for that process. */
export function withStartsFrom<Change extends ScheduleChange>(
  change: Change,
  earliest: ReadonlyMap<string, IsoDate>,
): Change {
  const changed = Object.entries(change.changed).map(([id, fields]) => {
    const start = earliest.get(id) ?? '';
    return [id, fields.start && fields.start < start ? { ...fields, start } : fields];
  });
  return { ...change, changed: Object.fromEntries(changed) };
}

/** Both devices may have picked one trade. Neither side's choices or typed details are dropped. */
function withAdded(processes: ScheduledProcess[], added: ScheduledProcess): ScheduledProcess[] {
  const same = processes.find(({ id }) => id === added.id);
  const twin = added.secondVisit ? undefined : pickedProcess(processes, added.code);
  const existing = same ?? twin;
  if (!existing) return [...processes, added];
  if (!same && hasDetails(added)) return [...processes, { ...added, secondVisit: true }];

  const untouched = { ...existing, ...PROCESS_DEFAULTS, start: added.start };
  const choices = chosenFields(same ?? untouched, added);
  return processes.map((it) => (it === existing ? { ...it, ...choices } : it));
}

/** Lays a change on a schedule, and moves nothing else. Edits to a process that is gone are left out. */
export function withChange(
  schedule: Schedule,
  { plan, added, removed, changed }: ScheduleChange,
): Schedule {
  const amended = (process: ScheduledProcess): ScheduledProcess => ({
    ...process,
    ...changed[process.id],
  });
  const kept = schedule.processes.filter(({ id }) => !removed.includes(id)).map(amended);
  return { ...schedule, ...plan, processes: added.map(amended).reduce(withAdded, kept) };
}

/**
 * A schedule with a change on it. In order, the dates follow from the choices. Flexible dates are
 * the very ones that the user saw, and where they clash with a newer save, that is a warning.
 */
export function applyChange(
  schedule: Schedule,
  change: ScheduleChange,
  calendar: WorkCalendar,
  today?: IsoDate,
): Schedule {
  const changed = withChange(schedule, change);
  return changed.arrangement === 'flexible'
    ? withOwnDates(changed, calendar)
    : rearrange(changed, calendar, { today });
}
