import { Directory, File, Paths } from 'expo-file-system';

const folder = (): Directory => new Directory(Paths.cache, 'exports');

/** Every file that is made for another app goes here, so that signing out can erase it. */
export function writeExport(name: string, content: string | Uint8Array): File {
  folder().create({ idempotent: true, intermediates: true });
  const file = new File(folder(), name);
  file.create({ overwrite: true });
  file.write(content);
  return file;
}

/** expo-print has a folder of its own, and release 0.1.0 left its calendar files loose. */
const EXPORTED = /^(exports|Print|chagok-.*\.ics)$/;

export function eraseExportedFiles(): void {
  for (const entry of Paths.cache.list()) if (EXPORTED.test(entry.name)) entry.delete();
}
