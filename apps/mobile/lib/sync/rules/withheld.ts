import { type Changes, PROCESS_DEFAULTS } from '@chagok/contract';
import type { DeviceState } from '@/lib/store/deviceState';
import type { Excerpt } from '@/lib/store/kept';
import { isCreate, isDelete, isWithheld, type QueuedWrite, refOf } from '@/lib/store/queuedWrite';
import { actionOf } from '@/lib/store/write';
import {
  ENTERED_FIELDS,
  excerptsOf,
  keyOfRef,
  lackedBy,
  mergeExcerpts,
  replacedBy,
  valuesOf,
} from './excerpts';
import { keepFields, type Keeping } from './keep';
import { recordsIn } from './news';

/** This copy of the app's data came out of a phone's backup, so its queue may be long out of date. */
export function withholdQueue(state: DeviceState): DeviceState {
  const withhold = (queued: QueuedWrite): QueuedWrite =>
    queued.state === 'waiting' && queued.write.type !== 'uploadPhoto'
      ? { ...queued, state: 'rejected', rejection: { code: 'old_copy' } }
      : queued;
  return { ...state, queue: state.queue.map(withhold) };
}

/**
 * A withheld write is older than anything that the server has been sent since. It leaves the queue
 * when its record changes there, and those of its values that the server lacks are kept. So does
 * a create that is being sent again, which the server would take for a repeat and ignore.
 */
export function yieldWithheld(state: DeviceState, changes: Changes, keeping: Keeping): DeviceState {
  const withheld = state.queue.filter(
    (it) => isWithheld(it) || (it.isResent && isCreate(it.write)),
  );
  if (withheld.length === 0) return state;
  const changed = new Map(recordsIn(changes).map((it) => [keyOfRef(it), it.record]));
  const deleted = new Set(changes.deleted.map(keyOfRef));

  const isOvertaken = ({ write, order }: QueuedWrite): boolean => {
    const ref = refOf(write);
    if (!ref) return false;
    if (write.type !== 'saveSchedule') {
      return (isDelete(write) ? deleted : changed).has(keyOfRef(ref));
    }
    const revision = state.confirmed.plan.get(write.planId)?.revision;
    return withheld.some(
      (it) =>
        it.order >= order && it.write.type === write.type && it.write.body.revision === revision,
    );
  };
  const overtaken = new Set(withheld.filter(isOvertaken));
  const entered = [...overtaken].flatMap(({ write }) =>
    write.type === 'saveSchedule' ? [] : excerptsOf(write),
  );
  return mergeExcerpts(entered).reduce<DeviceState>(
    (all, it) => {
      const values = lackedBy(
        changed.get(keyOfRef(it)),
        valuesOf(it.values, ENTERED_FIELDS[it.kind]),
      );
      return keepFields(all, 'superseded', { ...it, values }, keeping);
    },
    { ...state, queue: state.queue.filter((queued) => !overtaken.has(queued)) },
  );
}

/**
 * What an edit that is being sent again would overwrite, on a record that has been written since.
 * That is no news if another device chose to keep the very value that the restore brought back.
 */
export function beneathResent({ queue }: DeviceState, changes: Changes): Excerpt[] {
  const resent = queue
    .filter(({ isResent, write }) => isResent && actionOf(write) === 'update')
    .flatMap(({ write }) => excerptsOf(write));
  const patches = new Map(mergeExcerpts(resent).map((it) => [keyOfRef(it), it.values]));
  return recordsIn(changes).flatMap(({ record, ...ref }) => {
    const patch = patches.get(keyOfRef(ref));
    if (!patch) return [];
    const entered = ref.kind === 'process' ? lackedBy(PROCESS_DEFAULTS, record) : record;
    return { ...ref, values: replacedBy(patch, entered) };
  });
}
