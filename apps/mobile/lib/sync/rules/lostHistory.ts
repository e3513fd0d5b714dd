import {
  type Changes,
  pickFields,
  type Plan,
  PLAN_CHOICE_FIELDS,
  type PlanProcess,
  PROCESS_DEFAULTS,
  PROTOCOL_VERSION,
  RECORD_KINDS,
  type RecordKind,
} from '@chagok/contract';
import { changeBetween } from '@chagok/scheduler';
import { visibleRecords } from '@/lib/store/applyWrite';
import type { DeviceState } from '@/lib/store/deviceState';
import type { Excerpt, RecordRef } from '@/lib/store/kept';
import type { QueuedWrite } from '@/lib/store/queuedWrite';
import type { Write } from '@/lib/store/write';
import {
  ENTERED_FIELDS,
  hasValues,
  keyOfRef,
  lackedBy,
  processExcerpt,
  valuesOf,
  writeOf,
} from './excerpts';
import { planNameOf } from './finder';
import { keepDeleted, type Keeping } from './keep';
import { asSent, type Listed, listed, recordsIn } from './news';

// The server has gone back in time. What it lost returns to the queue, where it stays on screen
// and waits for the user's word.

interface Histories {
  /** The account as this device knew it. */
  mine: Listed[];
  server: DeviceState['confirmed'];
  /** Whether the server has changed or deleted a record since the histories parted. */
  isTouched(ref: RecordRef): boolean;
  isDeleted(ref: RecordRef): boolean;
}

function listAll(records: (kind: RecordKind) => ReadonlyMap<string, object>): Listed[] {
  return RECORD_KINDS.flatMap((kind) =>
    [...records(kind).values()].map((it) => listed(kind, { ...it })),
  );
}

function historiesOf(before: DeviceState, state: DeviceState, sinceFork: Changes): Histories {
  const all = listAll((kind) => visibleRecords(kind, asSent(before)));
  const plans = new Set(all.filter(({ kind }) => kind === 'plan').map(({ id }) => id));
  const deleted = new Set(sinceFork.deleted.map(keyOfRef));
  const touched = new Set(recordsIn(sinceFork).map(keyOfRef));
  return {
    mine: all.filter(({ id, planId }) => (!planId || plans.has(planId)) && !state.unread.has(id)),
    server: state.confirmed,
    isTouched: (ref) => touched.has(keyOfRef(ref)),
    isDeleted: (ref) => deleted.has(keyOfRef(ref)) || deleted.has(`plan/${ref.planId}`),
  };
}

function enteredOn({ record, ...ref }: Listed): Excerpt {
  if (ref.kind === 'process') return processExcerpt(ref.planId ?? '', { ...record, id: ref.id });
  const more = ref.kind === 'plan' ? PLAN_CHOICE_FIELDS : [];
  return { ...ref, values: valuesOf(record, [...ENTERED_FIELDS[ref.kind], ...more]) };
}

function lostRecord(it: Listed, { server, isTouched }: Histories): Write[] {
  const { record, ...ref } = it;
  if (ref.kind === 'share' || ref.kind === 'user') return [];
  const stored = server[ref.kind].get(ref.id);
  if (!stored && ref.kind !== 'process') return [writeOf('create', enteredOn(it))];
  const values = lackedBy(stored ?? PROCESS_DEFAULTS, valuesOf(record, ENTERED_FIELDS[ref.kind]));
  const { photoPaths } = lackedBy(record, valuesOf(stored ?? {}, ['photoPaths']));
  const patch = photoPaths && !isTouched(it) ? { ...values, removedPhotos: photoPaths } : values;
  return hasValues({ values: patch }) ? [writeOf('update', { ...ref, values: patch })] : [];
}

function lostSchedule(plan: Plan, histories: Histories, { newId }: Keeping): Write[] {
  const { mine, server, isTouched, isDeleted } = histories;
  const { id: planId, revision, status } = plan;
  const stored = server.plan.get(planId);
  if (revision === planId || revision === stored?.revision) return [];

  const own = mine
    .filter((it) => it.kind === 'process' && it.planId === planId && !isDeleted(it))
    // The payments are sent again too.
    .map(({ record }) => ({ ...(record as PlanProcess), paidKrw: 0 }));
  const old = [...server.process.values()].filter((it) => it.planId === planId);
  const newer = old.filter(
    ({ id }) => isTouched({ kind: 'process', id }) && !own.some((it) => it.id === id),
  );
  const choices = pickFields(plan, PLAN_CHOICE_FIELDS);
  const schedule = { ...choices, processes: [...own, ...newer].sort((a, b) => a.rank - b.rank) };
  const from = { ...pickFields(stored ?? plan, PLAN_CHOICE_FIELDS), processes: old };
  // On no known revision, the save is stale, and comes back as a draft on top of the newer one.
  const baseRevision = isTouched({ kind: 'plan', id: planId })
    ? newId()
    : (stored?.revision ?? planId);
  const body = { ...schedule, baseRevision, revision, status };
  return [{ type: 'saveSchedule', planId, body, change: changeBetween(from, schedule) }];
}

/** What the server still has from before the histories parted, and this device saw deleted. */
function lostDeletions({ mine, server, isTouched }: Histories): Write[] {
  const known = new Set(mine.map(keyOfRef));
  const all = listAll((kind) => server[kind]);
  const busyPlans = new Set(all.filter(isTouched).map(({ planId }) => planId));
  return all
    .filter((it) => it.kind !== 'process' && !known.has(keyOfRef(it)) && !isTouched(it))
    .filter(({ kind, planId }) =>
      kind === 'plan' ? !busyPlans.has(planId) : !planId || known.has(`plan/${planId}`),
    )
    .map((it) => writeOf('delete', enteredOn(it)));
}

export function withholdLost(
  state: DeviceState,
  before: DeviceState,
  sinceFork: Changes,
  keeping: Keeping,
): DeviceState {
  const histories = historiesOf(before, state, sinceFork);
  const { mine, isDeleted } = histories;
  const living = mine.filter((it) => !isDeleted(it));
  const recordsOf = (isProcess: boolean): Write[] =>
    living
      .filter(({ kind }) => (kind === 'process') === isProcess)
      .flatMap((it) => lostRecord(it, histories));
  // A copy made by an earlier release lacks whole kinds of record, which nobody deleted.
  const isWhole = before.protocol === PROTOCOL_VERSION && before.unread.size === 0;
  const writes = [
    ...(isWhole ? lostDeletions(histories) : []),
    ...recordsOf(false),
    ...living
      .filter(({ kind }) => kind === 'plan')
      .flatMap(({ record }) => lostSchedule(record as Plan, histories, keeping)),
    ...recordsOf(true),
  ];

  const first = (state.queue[0]?.order ?? 0) - writes.length;
  const withheld = writes.map((write, index): QueuedWrite => ({
    id: keeping.newId(),
    order: first + index,
    queuedAt: keeping.now,
    write,
    about: { planName: planNameOf('planId' in write ? write.planId : undefined, keeping.find) },
    // A revoked link must not open again while the user thinks.
    ...(write.type === 'revokeShare'
      ? { state: 'waiting' }
      : { state: 'rejected', rejection: { code: 'server_lost' } }),
  }));
  const next = { ...state, queue: [...withheld, ...state.queue] };
  return keepDeleted(next, mine.filter(isDeleted).map(enteredOn), keeping);
}
