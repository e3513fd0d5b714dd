import { photoPathOf } from '@chagok/contract';
import type { AccountData } from '@/lib/store/accountData';
import type { DeviceState } from '@/lib/store/deviceState';
import type { QueuedWrite, Rejection } from '@/lib/store/queuedWrite';
import type { Write } from '@/lib/store/write';
import { dependentsOf } from './dependencies';
import { tidy } from './tidy';

// The write may have left the queue meanwhile, when the user has deleted its record.
function replace(
  state: DeviceState,
  id: string,
  replacement: (queued: QueuedWrite) => QueuedWrite[],
): DeviceState {
  return { ...state, queue: state.queue.flatMap((it) => (it.id === id ? replacement(it) : [it])) };
}

export function asWaiting(queued: QueuedWrite): QueuedWrite {
  return { ...queued, state: 'waiting', rejection: undefined };
}

/** A refresh brings nothing for a photo, so its write is done with at once. */
export function accept(state: DeviceState, id: string): DeviceState {
  return replace(state, id, (queued) =>
    queued.write.type === 'uploadPhoto' ? [] : [{ ...queued, state: 'accepted' }],
  );
}

export function setAside(state: DeviceState, id: string, rejection: Rejection): DeviceState {
  return tidy(replace(state, id, (queued) => [{ ...queued, state: 'rejected', rejection }]));
}

export function retry(state: DeviceState, id: string): DeviceState {
  return replace(state, id, (queued) => [queued.rejection ? asWaiting(queued) : queued]);
}

/** Takes a write that is set aside out of the queue, with those that build on it. */
export function discard(state: DeviceState, id: string): DeviceState {
  const root = state.queue.find((queued) => queued.id === id);
  if (!root?.rejection) return state;
  const discarded = new Set([root, ...dependentsOf(state.queue, root)]);
  return tidy({ ...state, queue: state.queue.filter((queued) => !discarded.has(queued)) });
}

/** Takes a photo that will never arrive off its defect, unless that would leave it with none. */
export function writesAfterDiscarding(discarded: Write, data: AccountData): Write[] {
  if (discarded.type !== 'uploadPhoto') return [];
  const path = photoPathOf(discarded.id);
  return data.plans
    .flatMap(({ defects }) => defects)
    .filter(({ photoPaths }) => photoPaths.includes(path) && photoPaths.length > 1)
    .map(({ id, planId, photoPaths }) => ({
      type: 'updateDefect',
      planId,
      id,
      body: { photoPaths: photoPaths.filter((other) => other !== path) },
    }));
}
