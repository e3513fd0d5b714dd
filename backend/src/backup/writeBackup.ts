import { mkdir, readdir, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { sql } from 'kysely';
import { lastMigration } from '../database/migrate';
import { inSnapshot, type Database } from '../database/openDatabase';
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

const PAGE_ROWS = 2000;

async function writeTable(
  db: Database,
  folder: string,
  table: string,
  key: string[],
): Promise<number> {
  const columns = sql.join(key.map((column) => sql.ref(column)));
  const all = anySchema(db).selectFrom(table).selectAll().orderBy(columns).limit(PAGE_ROWS);
  const after = (row: Row): typeof all =>
    all.where(sql<boolean>`(${columns}) > (${sql.join(key.map((column) => row[column]))})`);

  let count = 0;
  async function* lines(): AsyncGenerator<string> {
    let last: Row | undefined;
    do {
      const page: Row[] = await (last ? after(last) : all).execute();
      count += page.length;
      last = page.at(-1);
      yield page.map((row) => `${JSON.stringify(row)}\n`).join('');
    } while (last);
  }
  await writeFile(rowsFile(folder, table), lines(), { mode: 0o600, flush: true });
  return count;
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
  const manifest: Manifest = { format: 1, createdAt, migration, rows, goneFileKeys };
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

/** How many of the photos that the backup lacks were not deleted by their owners, but lost. */
export async function countLostPhotos(db: Database, { goneFileKeys }: Manifest): Promise<number> {
  if (goneFileKeys.length === 0) return 0;
  const gone = new Set(goneFileKeys);
  const photos = await db.selectFrom('photos').select('fileKey').execute();
  return photos.filter(({ fileKey }) => gone.has(fileKey)).length;
}
