import { mkdir, readdir, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { lastMigration } from '../database/migrate';
import { inSnapshot, type Database } from '../database/openDatabase';
import { inOrder } from '../database/pages';
import { PlainError } from '../PlainError';
import type { Storage } from '../storage/openStorage';
import {
  anySchema,
  BACKED_UP_TABLES,
  copyPhotos,
  manifestFile,
  photosOf,
  rowsFile,
  type Manifest,
  type Row,
} from './backupFormat';

async function writeTable(
  db: Database,
  folder: string,
  table: string,
  key: string[],
): Promise<number> {
  const read = (after: Row | undefined): Promise<Row[]> =>
    anySchema(db).selectFrom(table).selectAll().$call(inOrder(key, { after })).execute();

  let count = 0;
  async function* lines(): AsyncGenerator<string> {
    let last: Row | undefined;
    do {
      const page: Row[] = await read(last);
      count += page.length;
      last = page.at(-1);
      yield page.map((row) => `${JSON.stringify(row)}\n`).join('');
    } while (last);
  }
  await writeFile(rowsFile(folder, table), lines(), { mode: 0o600, flush: true });
  return count;
}

/** The keys of those photos that the database still lists. */
async function stillListed(db: Database, fileKeys: string[]): Promise<string[]> {
  if (fileKeys.length === 0) return [];
  const photos = await db.selectFrom('photos').select('fileKey').execute();
  const listed = new Set(photos.map(({ fileKey }) => fileKey));
  return fileKeys.filter((fileKey) => listed.has(fileKey));
}

async function writeAll(
  { db, files }: Storage,
  folder: string,
  migration: string,
): Promise<Manifest> {
  const createdAt = new Date().toISOString();
  const present = (await db.introspection.getTables()).map(({ name }) => name);
  const rows: Manifest['rows'] = {};
  await inSnapshot(db, async (trx) => {
    for (const [table, key] of Object.entries(BACKED_UP_TABLES)) {
      if (present.includes(table)) rows[table] = await writeTable(trx, folder, table, key);
    }
  });

  // Files are copied after the snapshot, so that a slow store holds up no writer.
  const goneFileKeys = await copyPhotos(folder, files, photosOf(folder));
  const lostFileKeys = await stillListed(db, goneFileKeys);
  const manifest: Manifest = { format: 1, createdAt, migration, rows, goneFileKeys, lostFileKeys };
  await writeFile(manifestFile(folder), JSON.stringify(manifest, null, 2), { flush: true });
  return manifest;
}

/** Copies one moment of the data into a new or empty folder. Servers may keep running. */
export async function writeBackup(storage: Storage, folder: string): Promise<Manifest> {
  const migration = await lastMigration(storage.db);
  if (!migration) throw new PlainError('The database holds no Chagok data to back up.');
  await mkdir(folder, { recursive: true, mode: 0o700 });
  if ((await readdir(folder)).length > 0) {
    throw new PlainError(`${folder} is not empty. A backup needs a new or empty folder.`);
  }
  try {
    return await writeAll(storage, folder, migration);
  } catch (error) {
    for (const name of await readdir(folder)) await rm(join(folder, name), { recursive: true });
    throw error;
  }
}
