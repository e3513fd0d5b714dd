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
import { undoBlindDeletes } from './crossings';
import { dependentsOf } from './dependencies';
import { excerptsOf } from './excerpts';
import { widerFinderOf } from './finder';
import { keepDeleted, type Stamps, withoutAnswered } from './keep';
import { newsBeneath } from './news';
import { takeBackSaves } from './takeBackSaves';

function without(state: DeviceState, dropped: ReadonlySet<QueuedWrite>): DeviceState {
  return dropped.size === 0
    ? state
    : { ...state, queue: state.queue.filter((it) => !dropped.has(it)) };
}

/** A lost save is never sent to be found stale, yet it can hide a newer one from a plan's delete. */
function withBlindDeletesUndone(state: DeviceState, stamps: Stamps): DeviceState {
  return state.queue.reduce((all, { id, write, rejection }) => {
    if (write.type !== 'saveSchedule' || rejection?.code !== 'server_lost') return all;
    if (write.body.baseRevision === all.confirmed.plan.get(write.planId)?.revision) return all;
    const keeping = { ...stamps, find: widerFinderOf(all) };
    const undone = undoBlindDeletes(all, newsBeneath(id, all), keeping);
    return undone === all ? all : takeBackSaves(undone, id, 'offeredAsDraft');
  }, state);
}

/**
 * A delete answers the writes to its record that are set aside. Waiting ones are still sent, as the
 * delete may yet come back for review.
 */
function withoutDeleted(state: DeviceState): DeviceState {
  const { queue } = state;
  if (!queue.some(({ rejection }) => rejection)) return state;
  const dropped = new Set<QueuedWrite>();
  for (const deletion of queue.filter((it) => isDelete(it.write) && it.state === 'waiting')) {
    const id = targetOf(deletion.write);
    const answered = queue.filter(
      ({ write, order, rejection }) =>
        rejection && order < deletion.order && [targetOf(write), planIdOf(write)].includes(id),
    );
    // Only a create that the backend itself refused is sure to have left nothing to delete.
    const mayExist = answered.some(
      ({ write, rejection }) =>
        isCreate(write) && /^(refused|old_copy)$/.test(rejection?.code ?? ''),
    );
    for (const queued of [...answered, ...dependentsOf(queue, answered)]) {
      if (queued !== deletion || !mayExist) dropped.add(queued);
    }
  }
  return without(state, dropped);
}

/** A write to a deleted record can never go through, so it is kept instead. */
function withDeletedKept(state: DeviceState, stamps: Stamps): DeviceState {
  const refused = state.queue.filter(({ rejection }) => rejection?.code === 'deleted');
  if (refused.length === 0) return state;
  const family = [...refused, ...dependentsOf(state.queue, refused)].sort(
    (a, b) => a.order - b.order,
  );
  const keeping = { ...stamps, find: widerFinderOf(state) };
  return family.reduce(
    (all, { write, about: { naming, planName } }) => {
      const excerpts = excerptsOf(write).map((it) => ({ naming, ...it }));
      return keepDeleted(all, excerpts, keeping, planName);
    },
    without(state, new Set(family)),
  );
}

/** A photo is sent while a defect names it, or may again if a delete comes back for review. */
function withoutUnusedPhotos(state: DeviceState): DeviceState {
  const { queue, confirmed } = state;
  const uploads = queue.filter(({ write }) => write.type === 'uploadPhoto');
  if (uploads.length === 0 || state.cursor === null) return state;
  const named = new Set([
    ...[...confirmed.defect.values()].flatMap(({ photoPaths }) => photoPaths),
    ...queue.flatMap(({ write }) => photoPathsOf(write)),
  ]);
  const isUsed = ({ write }: QueuedWrite): boolean => named.has(photoPathOf(targetOf(write)));
  return without(state, new Set(uploads.filter((it) => !isUsed(it))));
}

function withoutStrayDrafts(state: DeviceState): DeviceState {
  // Without the server's copy, a plan that is not here may well exist.
  if (state.cursor === null) return state;
  const plans = visibleRecords('plan', state);
  const exists = (id: string): boolean =>
    plans.has(id) || state.confirmed.plan.has(id) || state.unread.has(id);
  return {
    ...state,
    drafts: filterMap(state.drafts, exists),
    notices: filterMap(state.notices, exists),
  };
}

/** Clears away what belongs to something deleted, once whatever was entered for it is kept. */
export function tidy(state: DeviceState, stamps: Stamps): DeviceState {
  const settled = withDeletedKept(withoutDeleted(withBlindDeletesUndone(state, stamps)), stamps);
  return withoutAnswered(withoutStrayDrafts(withoutUnusedPhotos(settled)));
}
