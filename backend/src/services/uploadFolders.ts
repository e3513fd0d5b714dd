import { mkdtemp, readdir, rm, stat } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { HOUR } from '../clock';

const PREFIX = 'chagok-upload-';

const remove = (folder: string): Promise<void> => rm(folder, { recursive: true, force: true });

/** Lends a private path for an upload as it was sent, and erases it afterwards. */
export async function withUploadFile<T>(work: (file: string) => Promise<T>): Promise<T> {
  const folder = await mkdtemp(join(tmpdir(), PREFIX));
  return work(join(folder, 'photo')).finally(() => remove(folder));
}

/** A crash leaves uploads behind with their EXIF. Another process's live ones are far younger. */
export async function clearAbandonedUploads(): Promise<void> {
  const names = (await readdir(tmpdir())).filter((name) => name.startsWith(PREFIX));
  // One may be gone by now, or belong to another user of the machine.
  await Promise.allSettled(
    names.map(async (name) => {
      const folder = join(tmpdir(), name);
      if (Date.now() - (await stat(folder)).mtimeMs > HOUR) await remove(folder);
    }),
  );
}
