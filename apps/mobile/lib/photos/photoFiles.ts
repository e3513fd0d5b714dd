import type { PhotoSize } from '@chagok/contract';
import { Directory, File, Paths } from 'expo-file-system';

// Addresses are worked out on each use, because iOS moves the app's folders when it updates.
const waitingFolder = (): Directory => new Directory(Paths.document, 'photos');
const copiesFolder = (): Directory => new Directory(Paths.cache, 'photos');

function fileIn(folder: Directory, name: string): File {
  folder.create({ idempotent: true, intermediates: true });
  return new File(folder, `${name}.jpg`);
}

/** A photo that is not uploaded yet. The system never purges it. */
export function waitingFile(id: string): File {
  return fileIn(waitingFolder(), id);
}

/** A copy for display, which can be fetched again. */
export function copyFile(id: string, size: PhotoSize): File {
  return fileIn(copiesFolder(), `${id}-${size}`);
}

/** The upload's `photo` part, or null if the file is gone. */
export async function photoPart(id: string): Promise<Blob | null> {
  const file = [waitingFile(id), copyFile(id, 'full')].find(({ exists }) => exists);
  // React Native's FormData takes a file by its address, which the DOM's types do not know.
  return file ? ({ uri: file.uri, name: file.name, type: 'image/jpeg' } as unknown as Blob) : null;
}

export async function removePhotoFile(id: string): Promise<void> {
  const file = waitingFile(id);
  if (file.exists) file.delete();
}

export async function keepUploadedPhoto(id: string): Promise<void> {
  const [file, copy] = [waitingFile(id), copyFile(id, 'full')];
  if (file.exists && !copy.exists) await file.move(copy);
}

export async function savePhotoCopy(id: string, size: PhotoSize, jpeg: ArrayBuffer): Promise<void> {
  copyFile(id, size).write(new Uint8Array(jpeg));
}

export async function removePhotoCopies(): Promise<void> {
  const folder = copiesFolder();
  if (folder.exists) folder.delete();
}

/** An address for `Image`, or null if this device does not have the photo. */
export async function localPhotoUri(id: string, size: PhotoSize): Promise<string | null> {
  return (
    [copyFile(id, size), waitingFile(id), copyFile(id, 'full')].find(({ exists }) => exists)?.uri ??
    null
  );
}

/** Only the web build has anything to give back. */
export function releasePhotoUri(_uri: string): void {}
