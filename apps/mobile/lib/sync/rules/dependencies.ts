import { photoPathOf } from '@chagok/contract';
import {
  isCreate,
  photoPathsOf,
  planIdOf,
  type QueuedWrite,
  targetOf,
} from '@/lib/store/queuedWrite';
import type { Write } from '@/lib/store/write';

/** Photos are sent beside the edits, so that a slow upload holds none of them up. */
export type LaneName = 'edits' | 'photos';

function laneOf({ type }: Write): LaneName {
  return type === 'uploadPhoto' ? 'photos' : 'edits';
}

/** Whether the later write means nothing without the earlier one. */
function buildsOn(later: Write, earlier: Write): boolean {
  if (isCreate(earlier)) return [targetOf(later), planIdOf(later)].includes(targetOf(earlier));
  if (earlier.type !== 'saveSchedule' || planIdOf(later) !== earlier.planId) return false;
  if (later.type === 'updateProcess') return earlier.change.added.some(({ id }) => id === later.id);
  return later.type === 'saveSchedule';
}

function setsSameField(later: Write, earlier: Write): boolean {
  if (later.type !== earlier.type || targetOf(later) !== targetOf(earlier)) return false;
  return (
    'body' in later && 'body' in earlier && Object.keys(later.body).some((it) => it in earlier.body)
  );
}

function mustFollow(later: Write, earlier: Write): boolean {
  // The server clears a photo that no defect names, so its defect goes first.
  if (later.type === 'uploadPhoto' && photoPathsOf(earlier).includes(photoPathOf(later.id))) {
    return true;
  }
  return buildsOn(later, earlier) || setsSameField(later, earlier);
}

/** The waiting writes, in order, that need not wait for a write that is set aside. */
export function sendable(queue: readonly QueuedWrite[]): QueuedWrite[] {
  const held: Write[] = [];
  return queue.filter(({ write, state }) => {
    if (state === 'accepted') return false;
    const isHeld = state === 'rejected' || held.some((earlier) => mustFollow(write, earlier));
    if (isHeld) held.push(write);
    return !isHeld;
  });
}

export function nextToSend(queue: readonly QueuedWrite[], lane: LaneName): QueuedWrite | undefined {
  const ready = sendable(queue);
  return ready.find(
    ({ write }, index) =>
      laneOf(write) === lane &&
      !ready.slice(0, index).some((earlier) => mustFollow(write, earlier.write)),
  );
}

/** The later writes that are discarded with this one. */
export function dependentsOf(queue: readonly QueuedWrite[], root: QueuedWrite): QueuedWrite[] {
  const family = [root];
  for (const queued of queue) {
    if (queued.order <= root.order || queued.state === 'accepted') continue;
    if (family.some(({ write }) => buildsOn(queued.write, write))) family.push(queued);
  }
  return family.slice(1);
}
