import { photoIdOf } from '@chagok/contract';
import type { DeviceState } from '@/lib/store/deviceState';
import { keptPhotoIds } from '@/lib/store/kept';
import { photoPathsOf, uploadIdsOf } from '@/lib/store/queuedWrite';

export interface PhotoFiles {
  /** The photo at full size, whether it waits or is a copy. Null if this device has neither. */
  part(id: string): Promise<Blob | null>;
  /** The server has it now, so the waiting file becomes a copy. */
  keepUploaded(id: string): Promise<void>;
  /** Removes the waiting file. */
  remove(id: string): Promise<void>;
}

/** The photos that may exist on this device alone. */
export function neededPhotoIds({ queue, kept }: DeviceState): string[] {
  const named = queue.flatMap(({ write }) => photoPathsOf(write)).map(photoIdOf);
  return [...uploadIdsOf(queue), ...named, ...keptPhotoIds(kept.values())];
}

export function removeSettledPhotos(
  photos: PhotoFiles,
  state: DeviceState,
  before: DeviceState,
): void {
  if (state.queue === before.queue && state.kept === before.kept) return;
  const needed = new Set(neededPhotoIds(state));
  for (const id of new Set(neededPhotoIds(before))) {
    // A file left behind costs only its space.
    if (!needed.has(id)) photos.remove(id).catch(() => undefined);
  }
}

/** Those of the server's missing photos that this device can send. */
export async function sparePhotoIds(
  photos: PhotoFiles,
  missing: readonly string[],
  { queue }: DeviceState,
): Promise<string[]> {
  const waiting = new Set(uploadIdsOf(queue));
  const spare: string[] = [];
  for (const id of missing) {
    if (!waiting.has(id) && (await photos.part(id).catch(() => null))) spare.push(id);
  }
  return spare;
}
