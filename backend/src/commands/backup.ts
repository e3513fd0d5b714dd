import { existsSync } from 'node:fs';
import type { Manifest } from '../backup/backupFormat';
import { readManifest, restoreBackup, type RestoreOptions } from '../backup/restoreBackup';
import { writeBackup } from '../backup/writeBackup';
import { failWith, PlainError } from '../PlainError';
import type { StorageSettings } from '../settings';
import { openStorage, sqliteFile } from '../storage/openStorage';

function contents({ rows: { users, plans, photos = 0 }, goneFileKeys }: Manifest): string {
  const gone = goneFileKeys.length;
  const counts = `accounts: ${users}, plans: ${plans}, photos: ${photos - gone}`;
  return gone > 0 ? `${counts}, photos left out: ${gone}` : counts;
}

export async function backup(settings: StorageSettings, folder: string): Promise<void> {
  if (!settings.databaseUrl && !existsSync(sqliteFile(settings))) {
    throw new PlainError(`DATA_DIR (${settings.dataDir}) holds no Chagok data to back up.`);
  }
  const storage = await openStorage(settings);
  const manifest = await writeBackup(storage, folder).catch(failWith('The backup failed'));
  const lost = manifest.lostFileKeys.length;
  await storage.db.destroy();
  console.log(`Backed up to ${folder} (${contents(manifest)}).`);
  if (lost > 0) {
    throw new PlainError(
      `The backup lacks ${lost} photos whose files were not found whole. Check DATA_DIR and S3_BUCKET.`,
    );
  }
}

export async function restore(
  settings: StorageSettings,
  folder: string,
  options: RestoreOptions,
): Promise<void> {
  // Read first, so that a mistyped folder creates no database.
  await readManifest(folder);
  const storage = await openStorage(settings);
  const manifest = await restoreBackup(storage, folder, options).catch(
    failWith('Nothing was restored'),
  );
  await storage.db.destroy();
  console.log(`Restored the backup of ${manifest.createdAt} (${contents(manifest)}).`);
}
