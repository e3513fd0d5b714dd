import { photoPathOf } from '@chagok/contract';
import type { ScheduleChange } from '@chagok/scheduler';
import { visibleRecords } from '@/lib/store/applyWrite';
import { type DeviceState, filterMap } from '@/lib/store/deviceState';
import type { Excerpt, RecordRef } from '@/lib/store/kept';
import { isCreate, isDelete, planIdOf, type QueuedWrite, refOf } from '@/lib/store/queuedWrite';
import type { Write } from '@/lib/store/write';
import {
  ENTERED_FIELDS,
  excerptsOf,
  excerptsOfChange,
  keyOfRef,
  lackedBy,
  valuesOf,
} from './excerpts';
import { finderOf, widerFinderOf } from './finder';
import { keepDeleted, keepFields, type Keeping, type Stamps, subjectOf } from './keep';
import { withDraftCutTo } from './takeBackSaves';

// What was entered on this device for a record that has gone from beneath it.

type Test = (ref: RecordRef) => boolean;

/** Whether the server has a record or is to get it. A queued save does not vouch for its old rows. */
function existenceIn(state: DeviceState): Test {
  const queued = new Map<string, boolean>();
  for (const { write, rejection } of state.queue) {
    const ref = refOf(write);
    if (!ref || rejection?.code === 'deleted') continue;
    if (isCreate(write) || isDelete(write)) queued.set(keyOfRef(ref), isCreate(write));
    if (write.type !== 'saveSchedule') continue;
    for (const id of write.change.removed) queued.set(`process/${id}`, false);
    for (const { id } of write.change.added) queued.set(`process/${id}`, true);
  }
  // A save that is taken back leaves its new processes in the draft.
  for (const { change } of state.drafts.values()) {
    for (const { id } of change?.added ?? []) queued.set(`process/${id}`, true);
  }
  const has = ({ kind, id }: RecordRef): boolean =>
    kind === 'user' ||
    (queued.get(keyOfRef({ kind, id })) ?? (state.confirmed[kind].has(id) || state.unread.has(id)));
  return (ref) => has(ref) && (!ref.planId || has({ kind: 'plan', id: ref.planId }));
}

function unsentPhotos(before: DeviceState, state: DeviceState): Excerpt[] {
  const waiting = state.queue.flatMap(({ write }) =>
    write.type === 'uploadPhoto' ? [photoPathOf(write.id)] : [],
  );
  if (waiting.length === 0) return [];
  const [findBefore, find] = [finderOf(before), finderOf(state)];
  return [...visibleRecords('defect', before).values()].flatMap(({ id, planId, photoPaths }) => {
    const ref = { kind: 'defect', id, planId } as const;
    const unsent = { photoPaths: photoPaths.filter((path) => waiting.includes(path)) };
    return findBefore(ref) ? { ...ref, values: lackedBy(find(ref), unsent) } : [];
  });
}

/** `forms` are the writes that open forms would make. */
export function keepOrphanedEdits(
  state: DeviceState,
  before: DeviceState,
  forms: readonly Write[],
  keeping: Keeping,
): DeviceState {
  const [existed, exists] = [existenceIn(before), existenceIn(state)];
  const isGone: Test = (ref) => existed(ref) && !exists(ref);
  const isOrphan = (write: Write): boolean =>
    [refOf(write), { kind: 'plan', id: planIdOf(write) ?? '' } as const].some(
      (ref) => ref && isGone(ref),
    );
  // A quote or a payment outlasts its process, so it is shown and also sent.
  const isCostOfGone = (it: Excerpt): boolean =>
    it.kind !== 'process' && isGone(subjectOf(it, keeping.find));
  const lostWith = (write: Write): Excerpt[] =>
    excerptsOf(write).filter((it) => isOrphan(write) || isCostOfGone(it));

  const isLeft = ({ write }: QueuedWrite): boolean =>
    write.type === 'uploadPhoto' || !isOrphan(write);
  const next = { ...state, queue: state.queue.filter(isLeft) };
  const entered = [...state.queue.map(({ write }) => write), ...forms].flatMap(lostWith);
  return keepDeleted(next, [...unsentPhotos(before, next), ...entered], keeping);
}

/** Another device has brought back a process that this draft adds too, and its details stand. */
function keepDoubled(state: DeviceState, drafted: Excerpt, keeping: Keeping): DeviceState {
  const stored = state.confirmed.process.get(drafted.id);
  const values = stored ? lackedBy(stored, valuesOf(drafted.values, ENTERED_FIELDS.process)) : {};
  return keepFields(state, 'superseded', { ...drafted, values }, keeping);
}

/** Takes out of a plan's draft, and keeps, what was chosen for processes that are gone. */
function keepOrphanedChoices(state: DeviceState, planId: string, keeping: Keeping): DeviceState {
  const change = state.drafts.get(planId)?.change;
  const find = finderOf(state);
  if (!change || !find({ kind: 'plan', id: planId })) return state;
  const isThere = (id: string): boolean =>
    find({ kind: 'process', id }) !== undefined ||
    state.unread.has(id) ||
    change.added.some((it) => it.id === id);
  const changed = filterMap(new Map(Object.entries(change.changed)), isThere);
  if (changed.size === Object.keys(change.changed).length) return state;
  const rest: ScheduleChange = { ...change, changed: Object.fromEntries(changed) };
  const gone = excerptsOfChange(planId, change).filter(
    (it) => it.kind === 'process' && !isThere(it.id),
  );
  return keepDeleted(withDraftCutTo(state, planId, rest), gone, keeping);
}

/** A discarded save takes with it the processes that only it held, from beneath any draft. */
export function keepUnderminedDrafts(
  state: DeviceState,
  before: DeviceState,
  stamps: Stamps,
): DeviceState {
  const keeping = { ...stamps, find: widerFinderOf(before) };
  return [...state.drafts.keys()].reduce((all, id) => keepOrphanedChoices(all, id, keeping), state);
}

export function keepOrphanedDrafts(
  state: DeviceState,
  before: DeviceState,
  keeping: Keeping,
): DeviceState {
  const find = finderOf(state);
  const isDeletedHere = (id: string): boolean =>
    before.queue.some(({ write }) => write.type === 'deletePlan' && write.planId === id);

  return [...state.drafts].reduce((all, [planId, { change }]) => {
    if (!change || state.unread.has(planId)) return all;
    if (!find({ kind: 'plan', id: planId })) {
      return isDeletedHere(planId)
        ? all
        : keepDeleted(all, excerptsOfChange(planId, change), keeping);
    }
    const isNew = change !== before.drafts.get(planId)?.change;
    const doubled = change.added.filter(({ id }) => isNew || !before.confirmed.process.has(id));
    const next = excerptsOfChange(planId, {
      ...change,
      plan: {},
      added: doubled,
      changed: {},
    }).reduce((each, it) => keepDoubled(each, it, keeping), all);
    return keepOrphanedChoices(next, planId, keeping);
  }, state);
}
