import { photoPathOf } from '@chagok/contract';
import { visibleRecords } from '@/lib/store/applyWrite';
import { type DeviceState, filterMap } from '@/lib/store/deviceState';
import {
  isCreate,
  isDelete,
  photoPathsOf,
  planIdOf,
  type QueuedWrite,
  targetOf,
} from '@/lib/store/queuedWrite';

/**
 * A delete makes the earlier writes to its record pointless. A waiting create is still sent, as it
 * may be on its way, and the server must know the id to keep it deleted.
 */
function withoutDeleted(queue: readonly QueuedWrite[]): readonly QueuedWrite[] {
  const dropped = new Set<QueuedWrite>();
  const deletes = new Map<string, QueuedWrite>();
  for (const queued of [...queue].reverse()) {
    const { write, state } = queued;
    if (state === 'accepted') continue;
    const deletion = deletes.get(planIdOf(write) ?? '') ?? deletes.get(targetOf(write));
    if (!deletion) {
      if (isDelete(write)) deletes.set(targetOf(write), queued);
      continue;
    }
    const isItsCreate = isCreate(write) && targetOf(write) === targetOf(deletion.write);
    if (isItsCreate && state === 'waiting') continue;
    dropped.add(queued);
    // A create that the backend itself refused has left nothing to delete.
    if (isItsCreate && queued.rejection?.code !== 'refused') dropped.add(deletion);
  }
  return dropped.size === 0 ? queue : queue.filter((queued) => !dropped.has(queued));
}

function withoutUnusedPhotos(state: DeviceState): readonly QueuedWrite[] {
  const { queue } = state;
  if (!queue.some(({ write }) => write.type === 'uploadPhoto')) return queue;
  const named = new Set([
    ...[...visibleRecords('defect', state).values()].flatMap(({ photoPaths }) => photoPaths),
    ...queue.flatMap(({ write, rejection }) => (rejection ? photoPathsOf(write) : [])),
  ]);
  const plans = visibleRecords('plan', state);
  const kept = queue.filter(
    ({ write }) =>
      write.type !== 'uploadPhoto' || (plans.has(write.planId) && named.has(photoPathOf(write.id))),
  );
  return kept.length === queue.length ? queue : kept;
}

/** Drops the writes, photos, drafts and notices that belong to something deleted. */
export function tidy(untidy: DeviceState): DeviceState {
  const state = { ...untidy, queue: withoutDeleted(untidy.queue) };
  const queue = withoutUnusedPhotos(state);
  // Without the server's copy, a plan that is not here may well exist.
  if (state.cursor === null) return { ...state, queue };
  const plans = visibleRecords('plan', state);
  const drafts = filterMap(state.drafts, (planId) => plans.has(planId));
  const notices = filterMap(state.notices, (planId) => plans.has(planId));
  return { ...state, queue, drafts, notices };
}
