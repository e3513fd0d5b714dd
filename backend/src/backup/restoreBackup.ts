import { readFile } from 'node:fs/promises';
import { lastMigration, migrate, MIGRATION_NAMES } from '../database/migrate';
import type { Database } from '../database/openDatabase';
import { PlainError } from '../PlainError';
import type { Storage } from '../storage/openStorage';
import {
  anySchema,
  copyPhotos,
  manifestFile,
  manifestSchema,
  photosOf,
  readRows,
  type Manifest,
} from './backupFormat';

export interface RestoreOptions {
  /** Accepts a backup whose photos are not all whole, and leaves those out. */
  skipMissingPhotos?: boolean;
}

export async function readManifest(folder: string): Promise<Manifest> {
  const manifest = await readFile(manifestFile(folder), 'utf8')
    .then((text) => manifestSchema.parse(JSON.parse(text)))
    .catch(() => {
      throw new PlainError(
        `${folder} is not a finished Chagok backup: it has no valid manifest.json.`,
      );
    });
  if (!MIGRATION_NAMES.includes(manifest.migration)) {
    throw new PlainError('This backup is from a newer Chagok. Upgrade before restoring it.');
  }
  return manifest;
}

async function requireEmpty(db: Database, manifest: Manifest): Promise<void> {
  const migration = await lastMigration(db);
  if (!migration) return;
  const user = await db.selectFrom('users').select('id').limit(1).executeTakeFirst();
  if (user || migration > manifest.migration) {
    throw new PlainError(
      'The database is already in use, and restore never overwrites. Point DATA_DIR or DATABASE_URL at a new one.',
    );
  }
}

async function loadTable(trx: Database, folder: string, table: string): Promise<number> {
  let count = 0;
  for await (const rows of readRows(folder, table)) {
    await anySchema(trx).insertInto(table).values(rows).execute();
    count += rows.length;
  }
  return count;
}

/** Loads a backup into unused storage. Its rows appear all at once, or not at all. */
export async function restoreBackup(
  { db, files }: Storage,
  folder: string,
  { skipMissingPhotos }: RestoreOptions = {},
): Promise<Manifest> {
  const manifest = await readManifest(folder);
  await requireEmpty(db, manifest);
  await migrate(db, manifest.migration);

  const deleted = new Set(manifest.goneFileKeys);
  for (const fileKey of manifest.lostFileKeys) deleted.delete(fileKey);

  const goneFileKeys = await db.transaction().execute(async (trx) => {
    for (const [table, count] of Object.entries(manifest.rows)) {
      if ((await loadTable(trx, folder, table)) !== count) {
        throw new PlainError(`The backup is damaged: ${table}.jsonl should have ${count} rows.`);
      }
    }
    const gone = await copyPhotos(folder, photosOf(folder), files);
    const lost = gone.filter((fileKey) => !deleted.has(fileKey));
    if (lost.length > 0 && !skipMissingPhotos) {
      throw new PlainError(
        `The backup is damaged: photo ${lost[0]} is missing or cut short (${lost.length} in all). Nothing was restored. Use another backup, or add --skip-missing-photos.`,
      );
    }
    for (const fileKey of gone) {
      await trx.deleteFrom('photos').where('fileKey', '=', fileKey).execute();
    }
    return gone;
  });
  await migrate(db);
  return { ...manifest, goneFileKeys };
}
