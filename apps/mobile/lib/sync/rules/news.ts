import {
  type Changes,
  PROCESS_DEFAULTS,
  RECORD_KINDS,
  RECORD_LISTS,
  savedProcess,
} from '@chagok/contract';
import type { DeviceState } from '@/lib/store/deviceState';
import type { Excerpt, RecordRef, Values } from '@/lib/store/kept';
import { isCreate, isDelete, isWithheld } from '@/lib/store/queuedWrite';
import { dependentsOf } from './dependencies';
import {
  ENTERED_FIELDS,
  excerptsOf,
  hasValues,
  keyOfRef,
  lackedBy,
  mergeExcerpts,
  TYPED_CHOICES,
  valuesOf,
} from './excerpts';
import { finderOf } from './finder';

/** Pins and crews' days are entered too, though a save carries them. Lengths also follow the area. */
const PROCESS_NEWS = [
  ...ENTERED_FIELDS.process,
  ...TYPED_CHOICES.filter((field) => field !== 'workDays' && field !== 'waitDays'),
];

export interface Listed extends RecordRef {
  record: Values;
}

export function listed(kind: RecordRef['kind'], record: Values): Listed {
  const id = (record.token ?? record.id) as string;
  return { kind, id, planId: kind === 'plan' ? id : (record.planId as string | undefined), record };
}

export function recordsIn(changes: Changes): Listed[] {
  return RECORD_KINDS.flatMap((kind) => changes[RECORD_LISTS[kind]].map((it) => listed(kind, it)));
}

/** The state with only the writes that the server has taken. */
export function asSent(state: DeviceState): DeviceState {
  return { ...state, queue: state.queue.filter((queued) => queued.state === 'accepted') };
}

/**
 * What other devices entered, among these changes. A write whose reply was lost can be among them
 * too, so a value that this device's queue holds is no news.
 */
export function newsIn(changes: Changes, before: DeviceState): Excerpt[] {
  const queue = before.queue.filter((queued) => !isWithheld(queued));
  const findSent = finderOf(asSent(before));
  const findNew = finderOf({
    ...before,
    queue: queue.filter(({ write }) => isCreate(write) || write.type === 'saveSchedule'),
  });
  const unanswered = new Map<string, Values[]>();
  for (const { write, state } of queue) {
    if (state === 'accepted' || isDelete(write)) continue;
    for (const it of excerptsOf(write)) {
      unanswered.set(keyOfRef(it), [...(unanswered.get(keyOfRef(it)) ?? []), it.values]);
    }
  }

  return recordsIn(changes)
    .map(({ record, ...ref }) => {
      const { kind, id } = ref;
      const confirmed = kind === 'user' ? undefined : before.confirmed[kind].get(id);
      const known = findSent(ref) ?? findNew(ref) ?? confirmed;
      const fresh =
        kind === 'process'
          ? lackedBy(known ?? PROCESS_DEFAULTS, valuesOf(record, PROCESS_NEWS))
          : lackedBy(known, valuesOf(record, ENTERED_FIELDS[kind]));
      const own = unanswered.get(keyOfRef(ref)) ?? [];
      return { ...ref, values: own.reduce((left, values) => lackedBy(values, left), fresh) };
    })
    .filter(hasValues);
}

/** What another device saved, and a stale save or one chained on it has kept off the screen. */
export function newsBeneath(staleId: string, { queue, confirmed }: DeviceState): Excerpt[] {
  const stale = queue.filter(({ id, write }) => id === staleId && write.type === 'saveSchedule');
  const saves = [...stale, ...dependentsOf(queue, stale)].flatMap(({ write }) =>
    write.type === 'saveSchedule' ? [write] : [],
  );
  const hidden = saves.flatMap(({ planId, body }, index) => {
    const removed = saves.slice(0, index + 1).flatMap(({ change }) => change.removed);
    return [...confirmed.process.values()]
      .filter((it) => it.planId === planId && !removed.includes(it.id))
      .map((process): Excerpt => {
        const sent = body.processes.find(({ id }) => id === process.id);
        const entered = lackedBy(PROCESS_DEFAULTS, valuesOf(process, PROCESS_NEWS));
        const values = lackedBy(sent && savedProcess(process, sent), entered);
        return { kind: 'process', id: process.id, planId, values };
      });
  });
  return mergeExcerpts(hidden.filter(hasValues));
}
