import { mkdir, open, readFile, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import type { FileStore } from './FileStore';

/** A new file's name is durable only once its folder is flushed. Windows has no such call. */
async function flushFolder(path: string): Promise<void> {
  if (process.platform === 'win32') return;
  const folder = await open(path);
  await folder.sync().finally(() => folder.close());
}

export function folderStore(root: string): FileStore {
  // Names are random, so their first two characters spread the files evenly.
  const pathOf = (name: string): string => join(root, name.slice(0, 2), name);
  return {
    async put(name, bytes) {
      const path = pathOf(name);
      const isNewFolder = await mkdir(dirname(path), { recursive: true, mode: 0o700 });
      await writeFile(path, bytes, { flush: true, mode: 0o600 });
      await flushFolder(dirname(path));
      if (isNewFolder) await flushFolder(root);
    },
    get: (name) =>
      readFile(pathOf(name)).catch((error: NodeJS.ErrnoException) => {
        if (error.code !== 'ENOENT') throw error;
        return undefined;
      }),
    remove: (name) => rm(pathOf(name), { force: true }),
  };
}
