import {
  CHOICE_FIELDS,
  defectFieldsSchema,
  DETAIL_FIELDS,
  expenseFieldsSchema,
  FACT_FIELDS,
  ITEM_FIELDS_SCHEMAS,
  planDetailsSchema,
  PROCESS_DEFAULTS,
} from '@chagok/contract';
import type { ScheduleChange } from '@chagok/scheduler';
import isEqual from 'fast-deep-equal';
import { type Excerpt, photoPathsIn, type RecordRef, type Values } from '@/lib/store/kept';
import { refOf } from '@/lib/store/queuedWrite';
import type { Write } from '@/lib/store/write';

/** What a user enters on each kind of record, and a patch can set. */
export const ENTERED_FIELDS: Record<RecordRef['kind'], readonly string[]> = {
  user: ['notificationsOn'],
  plan: [...planDetailsSchema.keyof().options, 'moveInDate'],
  process: [...DETAIL_FIELDS.filter((field) => field !== 'paidKrw'), ...FACT_FIELDS],
  expense: expenseFieldsSchema.keyof().options,
  defect: defectFieldsSchema.keyof().options,
  share: [],
  offDay: ['date', 'label'],
  quote: ITEM_FIELDS_SCHEMAS.quote.keyof().options,
  payment: ITEM_FIELDS_SCHEMAS.payment.keyof().options,
  tick: ITEM_FIELDS_SCHEMAS.tick.keyof().options,
  call: ITEM_FIELDS_SCHEMAS.call.keyof().options,
};

/** The other choices follow from these, or mean nothing without the rest of the schedule. */
export const TYPED_CHOICES = CHOICE_FIELDS.filter(
  (field) => !/^(rank|acceptedWarnings|waitIsCalendar|sharesDayWith)$|Edited$/.test(field),
);

/** What names a process. */
export const JOB_FIELDS = ['code', 'name', 'secondVisit'];

export function valuesOf(record: object, fields: readonly string[]): Values {
  return Object.fromEntries(Object.entries(record).filter(([field]) => fields.includes(field)));
}

export function hasValues({ values }: Pick<Excerpt, 'values'>): boolean {
  return Object.keys(values).length > 0;
}

/** The values that `record` does not have. The three facts count as one, and photos each by itself. */
export function lackedBy(record: object | undefined, values: Values): Values {
  const known = (record ?? {}) as Values;
  const facts: readonly string[] = 'actualStart' in values ? FACT_FIELDS : [];
  const differs = (field: string): boolean =>
    field in values && !isEqual(known[field], values[field]);
  const lacked = Object.entries(values).flatMap(([field, value]): [string, unknown][] => {
    if (field !== 'photoPaths') {
      return (facts.includes(field) ? facts.some(differs) : differs(field)) ? [[field, value]] : [];
    }
    const had = (known.photoPaths ?? []) as string[];
    const paths = (value as string[]).filter((path) => !had.includes(path));
    return paths.length > 0 ? [[field, paths]] : [];
  });
  return Object.fromEntries(lacked);
}

/** Those of `theirs` that a patch would overwrite with something else. Photos are never among them. */
export function replacedBy(patch: Values, theirs: Values): Values {
  const { photoPaths, ...fields } = patch;
  const setsFacts = 'actualStart' in theirs && FACT_FIELDS.some((field) => field in patch);
  return lackedBy(
    patch,
    valuesOf(theirs, [...Object.keys(fields), ...(setsFacts ? FACT_FIELDS : [])]),
  );
}

/** What was entered on a process, leaving out what every new one has. */
export function processExcerpt(planId: string, process: Values & { id: string }): Excerpt {
  const entered = valuesOf(process, [...ENTERED_FIELDS.process, ...TYPED_CHOICES]);
  return { kind: 'process', id: process.id, planId, values: lackedBy(PROCESS_DEFAULTS, entered) };
}

export function excerptsOfChange(planId: string, change: ScheduleChange): Excerpt[] {
  const changed = Object.entries(change.changed).map(([id, fields]): Excerpt => ({
    kind: 'process',
    id,
    planId,
    values: valuesOf(fields, TYPED_CHOICES),
  }));
  const plan: Excerpt = { kind: 'plan', id: planId, planId, values: change.plan };
  const added = change.added.map((process) => ({
    ...processExcerpt(planId, process),
    naming: valuesOf(process, JOB_FIELDS),
  }));
  return [plan, ...added, ...changed].filter(hasValues);
}

/** What the user entered with this write. */
export function excerptsOf(write: Write): Excerpt[] {
  if (write.type === 'saveSchedule') return excerptsOfChange(write.planId, write.change);
  const ref = refOf(write);
  if (!ref || !('body' in write)) return [];
  const { id, addedPhotos, ...values } = write.body as Values;
  return [{ ...ref, values: addedPhotos ? { ...values, photoPaths: addedPhotos } : values }];
}

function laidOver(earlier: Excerpt | undefined, later: Excerpt): Excerpt {
  if (!earlier) return later;
  const removed = (later.values.removedPhotos ?? []) as string[];
  const photoPaths = [...new Set([...photoPathsIn(earlier), ...photoPathsIn(later)])].filter(
    (path) => !removed.includes(path),
  );
  const values = { ...earlier.values, ...later.values };
  return {
    ...later,
    naming: later.naming ?? earlier.naming,
    values: 'photoPaths' in values ? { ...values, photoPaths } : values,
  };
}

/** A first payment has its process's id, so an id alone does not name a record. */
export function keyOfRef({ kind, id }: RecordRef): string {
  return `${kind}/${id}`;
}

/** One excerpt for each record, with its final values. */
export function mergeExcerpts(excerpts: readonly Excerpt[]): Excerpt[] {
  const merged = new Map<string, Excerpt>();
  for (const it of excerpts) merged.set(keyOfRef(it), laidOver(merged.get(keyOfRef(it)), it));
  return [...merged.values()];
}

const WRITE_NAMES = {
  user: 'User',
  plan: 'Plan',
  process: 'Process',
  expense: 'Expense',
  defect: 'Defect',
  offDay: 'OffDay',
} as const;

/** The write that creates, patches or deletes a record with these values. */
export function writeOf(action: 'create' | 'update' | 'delete', excerpt: Excerpt): Write {
  const { kind, id, planId, values } = excerpt;
  if (kind === 'share') return { type: 'revokeShare', planId: planId ?? '', token: id };
  const { photoPaths, ...fields } = values;
  const name = kind in WRITE_NAMES ? WRITE_NAMES[kind as keyof typeof WRITE_NAMES] : 'Item';
  const bodies = {
    create: { body: { ...values, id } },
    update: { id, body: photoPaths ? { ...fields, addedPhotos: photoPaths } : fields },
    delete: { id },
  };
  // The union of writes cannot be built from its parts without a cast.
  return {
    type: action + name,
    planId,
    ...(name === 'Item' && { kind }),
    ...bodies[action],
  } as Write;
}
