import { existsSync } from 'node:fs';
import { appendFile, chmod, mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import { sql } from 'kysely';
import { openPostgres, openSqlite, type Database } from '../database/openDatabase';
import { failWith } from '../PlainError';
import type { StorageSettings } from '../settings';
import type { FileStore } from './FileStore';
import { folderStore } from './folderStore';

export interface Storage {
  db: Database;
  files: FileStore;
}

export function sqliteFile({ dataDir }: StorageSettings): string {
  return join(dataDir, 'chagok.db');
}

/** SQLite would follow the umask. It gives its other files the mode of the database. */
async function makePrivate(file: string): Promise<void> {
  if (!existsSync(file)) await appendFile(file, '', { mode: 0o600 });
  for (const path of [file, `${file}-wal`, `${file}-shm`].filter(existsSync)) {
    await chmod(path, 0o600);
  }
}

async function openDatabase(settings: StorageSettings): Promise<Database> {
  if (!settings.databaseUrl) {
    await mkdir(settings.dataDir, { recursive: true, mode: 0o700 });
    await makePrivate(sqliteFile(settings));
    return openSqlite(sqliteFile(settings));
  }
  const db = openPostgres(settings.databaseUrl);
  await sql`select 1`.execute(db);
  return db;
}

async function openFiles({ s3, dataDir }: StorageSettings): Promise<FileStore> {
  // The SDK takes 20 MB, so it loads only where it is used.
  if (s3) return (await import('./s3Store')).s3Store(s3);
  const root = join(dataDir, 'photos');
  await mkdir(root, { recursive: true, mode: 0o700 });
  return folderStore(root);
}

/** Opens the database, not yet migrated, and the photo store. A failure names its setting. */
export async function openStorage(settings: StorageSettings): Promise<Storage> {
  const folder = `DATA_DIR (${settings.dataDir}) cannot be used`;
  const files = await openFiles(settings).catch(
    failWith(
      settings.s3 ? 'S3_BUCKET cannot be opened with this S3_ENDPOINT and these keys' : folder,
    ),
  );
  const db = await openDatabase(settings).catch(
    failWith(settings.databaseUrl ? 'The database at DATABASE_URL cannot be opened' : folder),
  );
  return { db, files };
}
