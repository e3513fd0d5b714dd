import { photoPathOf } from '@chagok/contract';
import { composeChanges, EMPTY_DRAFT, NO_CHANGE } from '@chagok/scheduler';
import { visibleRecords } from '@/lib/store/applyWrite';
import { type DeviceState, filterMap } from '@/lib/store/deviceState';
import { isWithheld, type QueuedWrite, type Rejection } from '@/lib/store/queuedWrite';
import type { Commit, Write } from '@/lib/store/write';
import { dependentsOf, setAsideGroups } from './dependencies';
import { finderOf } from './finder';
import { canRestore, type Stamps, withoutAnswered } from './keep';
import { keepUnderminedDrafts } from './orphans';

// The write may have left the queue meanwhile, when the user has deleted its record.
function replace(
  state: DeviceState,
  id: string,
  replacement: (queued: QueuedWrite) => QueuedWrite[],
): DeviceState {
  return { ...state, queue: state.queue.flatMap((it) => (it.id === id ? replacement(it) : [it])) };
}

export function asWaiting(queued: QueuedWrite): QueuedWrite {
  return {
    ...queued,
    state: 'waiting',
    rejection: undefined,
    isResent: queued.isResent || isWithheld(queued),
  };
}

/** A refresh brings nothing for a photo, so its write is done with at once. */
export function accept(state: DeviceState, id: string, cursor?: string): DeviceState {
  return replace(state, id, (queued) =>
    queued.write.type === 'uploadPhoto' ? [] : [{ ...queued, state: 'accepted', cursor }],
  );
}

export function setAside(state: DeviceState, id: string, rejection: Rejection): DeviceState {
  return replace(state, id, (queued) => [{ ...queued, state: 'rejected', rejection }]);
}

/** The user's answer to a review: the state without it, and what is committed on top of that. */
export interface Answer {
  state: DeviceState;
  commit: Commit;
}

function groupOf({ queue }: DeviceState, id: string): QueuedWrite[] {
  return setAsideGroups(queue).find((group) => group.some((queued) => queued.id === id)) ?? [];
}

function withoutKept(state: DeviceState, id: string): DeviceState {
  return { ...state, kept: filterMap(state.kept, (other) => other !== id) };
}

/** Sends writes again, or does what was kept for. */
export function retry(state: DeviceState, id: string): Answer {
  const kept = state.kept.get(id);
  if (!kept) {
    const group = new Set(groupOf(state, id));
    const queue = state.queue.map((queued) => (group.has(queued) ? asWaiting(queued) : queued));
    return { state: { ...state, queue }, commit: {} };
  }
  if (!canRestore(kept, state, finderOf(state))) return { state, commit: {} };
  const { write, change, planId = '' } = kept;
  const draft = state.drafts.get(planId) ?? EMPTY_DRAFT;
  const drafts = change && {
    [planId]: { ...draft, change: composeChanges(draft.change ?? NO_CHANGE, change) },
  };
  return { state: withoutKept(state, id), commit: { writes: write && [write], drafts } };
}

/** Takes a photo that will never arrive off its defect. */
function withoutPhoto({ write }: QueuedWrite, state: DeviceState): Write[] {
  if (write.type !== 'uploadPhoto') return [];
  const path = photoPathOf(write.id);
  return [...visibleRecords('defect', state).values()]
    .filter(({ photoPaths }) => photoPaths.includes(path) && photoPaths.length > 1)
    .map(({ id, planId }) => ({
      type: 'updateDefect',
      planId,
      id,
      body: { removedPhotos: [path] },
    }));
}

/**
 * A kept value that is back only because the server lost what replaced it. It is written anew, or
 * another device that sends the lost edit again would overwrite it with nothing shown.
 */
function uncoveredValues(state: DeviceState): Write[] {
  const open = withoutAnswered(state).kept;
  return [...state.kept.values()].flatMap(({ id, reason, write }) =>
    write && reason !== 'removalUndone' && !open.has(id) ? [write] : [],
  );
}

/** Lets go of what was kept, or of writes that are set aside with those that build on them. */
export function discard(state: DeviceState, id: string, stamps: Stamps): Answer {
  const group = groupOf(state, id);
  const discarded = new Set([...group, ...dependentsOf(state.queue, group)]);
  const queue = state.queue.filter((queued) => !discarded.has(queued));
  const next = { ...withoutKept(state, id), queue };
  const isLost = group[0]?.rejection?.code === 'server_lost';
  const writes = isLost ? uncoveredValues(next) : group.flatMap((it) => withoutPhoto(it, next));
  return { state: keepUnderminedDrafts(next, state, stamps), commit: { writes } };
}
