import type { RecordKind } from '@chagok/contract';
import { visibleRecords } from '@/lib/store/applyWrite';
import type { DeviceState } from '@/lib/store/deviceState';
import type { Excerpt, RecordRef, Values } from '@/lib/store/kept';
import { JOB_FIELDS, valuesOf } from './excerpts';

/** A record as the user sees it. */
export type Finder = (ref: RecordRef) => Values | undefined;

/** Each kind is worked out when it is first asked for. */
export function finderOf(state: DeviceState): Finder {
  const kinds = new Map<RecordKind, ReadonlyMap<string, Values>>();
  const recordsOf = (kind: RecordKind): ReadonlyMap<string, Values> => {
    const records = kinds.get(kind) ?? visibleRecords(kind, state);
    kinds.set(kind, records);
    return records;
  };
  return ({ kind, id, planId }) => {
    if (kind === 'user') return state.user;
    if (planId && !recordsOf('plan').has(planId)) return undefined;
    return recordsOf(kind).get(id);
  };
}

/** Also finds what the user has removed and the server still has, and what is only drafted. */
export function widerFinderOf(state: DeviceState): Finder {
  const find = finderOf(state);
  return (ref) => {
    const drafted = state.drafts.get(ref.planId ?? '')?.change?.added;
    return (
      find(ref) ??
      (ref.kind === 'user' ? undefined : state.confirmed[ref.kind].get(ref.id)) ??
      (ref.kind === 'process' ? drafted?.find(({ id }) => id === ref.id) : undefined)
    );
  };
}

const NAMING_FIELDS: Record<RecordRef['kind'], readonly string[]> = {
  user: [],
  plan: ['name'],
  process: JOB_FIELDS,
  expense: ['category', 'amountKrw', 'date', 'memo'],
  defect: ['type', 'location'],
  share: [],
  offDay: ['date'],
  quote: ['crewName', 'processId'],
  payment: ['label', 'processId'],
  tick: ['key'],
  call: JOB_FIELDS,
};

/** A quote, a payment or a tick is also named by its process. */
export function namingOf({ kind, planId }: RecordRef, record: Values, find: Finder): Values {
  const naming = valuesOf(record, NAMING_FIELDS[kind]);
  // A tick's key names its process, if it has one.
  const id = naming.processId ?? (naming.key as string | undefined)?.split(':')[1];
  const job = typeof id === 'string' && (find({ kind: 'process', id, planId }) ?? record.job);
  return job ? { ...naming, ...valuesOf(job, JOB_FIELDS) } : naming;
}

export function named(excerpt: Excerpt, find: Finder): Excerpt {
  const naming = namingOf(excerpt, find(excerpt) ?? excerpt.values, find);
  return { ...excerpt, naming: { ...excerpt.naming, ...naming } };
}

export function planNameOf(planId: string | undefined, find: Finder): string | undefined {
  return planId && (find({ kind: 'plan', id: planId })?.name as string | undefined);
}
