import type { Changes, Plan } from '@chagok/contract';
import { type IsoDate, withStartsFrom, type ScheduleChange } from '@chagok/scheduler';
import type { DeviceState } from '@/lib/store/deviceState';
import type { QueuedWrite } from '@/lib/store/queuedWrite';

/** A flexible plan moves nothing by itself, so unsaved dates could pull this work back. */
function delayedIn(planId: string, state: DeviceState, before: DeviceState): Map<string, IsoDate> {
  const delayed = [...state.confirmed.process.values()].filter(
    (it) => it.planId === planId && it.start > (before.confirmed.process.get(it.id) ?? it).start,
  );
  return new Map(delayed.map(({ id, start }) => [id, start]));
}

function withDelays(state: DeviceState, planId: string, before: DeviceState): DeviceState {
  const delayed = delayedIn(planId, state, before);
  if (delayed.size === 0) return state;
  const follow = <Change extends ScheduleChange>(it: Change): Change => withStartsFrom(it, delayed);
  // A save that is still to be sent is stale, and comes back as a draft.
  const queue = state.queue.map((queued): QueuedWrite => {
    const { write } = queued;
    return write.type === 'saveSchedule' && write.planId === planId
      ? { ...queued, write: { ...write, change: follow(write.change) } }
      : queued;
  });
  const draft = state.drafts.get(planId);
  if (!draft) return { ...state, queue };
  const { change, undo, redo } = draft;
  const followed = {
    change: change && follow(change),
    undo: undo.map(follow),
    redo: redo.map(follow),
  };
  return { ...state, queue, drafts: new Map(state.drafts).set(planId, followed) };
}

/** Tells of each schedule that another device has saved, and has unsaved dates follow its delays. */
export function noteSavesElsewhere(
  state: DeviceState,
  before: DeviceState,
  { plans }: Changes,
): DeviceState {
  const ownRevisions = before.queue.map(
    ({ write }) => write.type === 'saveSchedule' && write.body.revision,
  );
  const isSavedElsewhere = ({ id, status, revision }: Plan): boolean => {
    const known = before.confirmed.plan.get(id)?.revision ?? revision;
    return status === 'saved' && known !== revision && !ownRevisions.includes(revision);
  };
  return plans.filter(isSavedElsewhere).reduce((all, { id, arrangement }) => {
    const notices = new Map(all.notices).set(id, all.notices.get(id) ?? 'savedElsewhere');
    return { ...(arrangement === 'flexible' ? withDelays(all, id, before) : all), notices };
  }, state);
}
