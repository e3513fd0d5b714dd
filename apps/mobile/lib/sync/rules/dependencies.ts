import { photoPathOf } from '@chagok/contract';
import {
  isCreate,
  isWithheld,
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
  const removed = later.type === 'updateDefect' ? later.body.removedPhotos : undefined;
  if (removed?.some((path) => photoPathsOf(earlier).includes(path))) return true;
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

/** The later writes that are discarded with these. */
export function dependentsOf(
  queue: readonly QueuedWrite[],
  roots: readonly QueuedWrite[],
): QueuedWrite[] {
  const family = new Set(roots);
  for (const queued of queue) {
    if (family.has(queued) || queued.state === 'accepted') continue;
    const isBuiltOn = ({ order, write }: QueuedWrite): boolean =>
      order < queued.order && buildsOn(queued.write, write);
    if ([...family].some(isBuiltOn)) family.add(queued);
  }
  return [...family].slice(roots.length);
}

export type Group = [QueuedWrite, ...QueuedWrite[]];

/** The writes that are set aside. Those withheld for one reason are answered together. */
export function setAsideGroups(queue: readonly QueuedWrite[]): Group[] {
  const groups = new Map<string, Group>();
  for (const queued of queue) {
    if (!queued.rejection) continue;
    const key = isWithheld(queued) ? queued.rejection.code : queued.id;
    if (!groups.get(key)?.push(queued)) groups.set(key, [queued]);
  }
  return [...groups.values()];
}
