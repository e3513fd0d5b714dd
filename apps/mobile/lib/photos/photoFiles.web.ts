import type { PhotoSize } from '@chagok/contract';
import { clear, createStore, del, get, set } from 'idb-keyval';

// Bytes are stored instead of Blobs, which Safari's private windows refuse.
const waiting = createStore('chagok-waiting-photos', 'photos');
const copies = createStore('chagok-photo-copies', 'photos');

const asJpeg = (bytes: ArrayBuffer): Blob => new Blob([bytes], { type: 'image/jpeg' });

export function saveWaitingPhoto(id: string, jpeg: ArrayBuffer): Promise<void> {
  return set(id, jpeg, waiting);
}

export async function photoPart(id: string): Promise<Blob | null> {
  const bytes =
    (await get<ArrayBuffer>(id, waiting)) ?? (await get<ArrayBuffer>([id, 'full'], copies));
  return bytes ? asJpeg(bytes) : null;
}

export function removePhotoFile(id: string): Promise<void> {
  return del(id, waiting);
}

export function savePhotoCopy(id: string, size: PhotoSize, jpeg: ArrayBuffer): Promise<void> {
  return set([id, size], jpeg, copies);
}

export async function keepUploadedPhoto(id: string): Promise<void> {
  const bytes = await get<ArrayBuffer>(id, waiting);
  if (bytes) await savePhotoCopy(id, 'full', bytes);
}

export function removePhotoCopies(): Promise<void> {
  return clear(copies);
}

export async function localPhotoUri(id: string, size: PhotoSize): Promise<string | null> {
  const copy = await get<ArrayBuffer>([id, size], copies);
  const photo = copy ? asJpeg(copy) : await photoPart(id);
  return photo && URL.createObjectURL(photo);
}

export function releasePhotoUri(uri: string): void {
  URL.revokeObjectURL(uri);
}
