import { buildServer } from '../buildServer';
import { migrate } from '../database/migrate';
import { createDemo } from '../demo/createDemo';
import { failWith, PlainError } from '../PlainError';
import { publicSetting, type Settings } from '../settings';
import { createStandIn } from '../standIn';
import { openStorage } from '../storage/openStorage';
import { requireSharedPhotos } from '../storage/requireSharedPhotos';
import { listen } from './listen';

function requireSafeSignIn(settings: Settings): void {
  const exposedBy = publicSetting(settings);
  if (exposedBy && !settings.kakao) {
    throw new PlainError(
      `${exposedBy} lets other machines in, so KAKAO_CLIENT_ID must be set: without Kakao, anyone could sign in under any name.`,
    );
  }
  if (exposedBy && !settings.publicUrl) {
    throw new PlainError(
      'PUBLIC_URL must be set to the address that users open, because HOST is public.',
    );
  }
}

export async function serve(settings: Settings): Promise<void> {
  requireSafeSignIn(settings);
  const storage = await openStorage(settings);
  await migrate(storage.db).catch(
    failWith('The database cannot be migrated (a newer Chagok may have used it)'),
  );
  if (settings.databaseUrl) await requireSharedPhotos(storage);
  const api = await buildServer({
    ...settings,
    ...storage,
    log: { level: settings.logLevel ?? 'info' },
  });
  console.log(`Chagok is running at ${await listen(api, settings)}`);

  if (!settings.kakao) console.log('There are no Kakao keys, so sign-in is local to this machine.');
  else if (!settings.kakao.adminKey) {
    api.log.warn('KAKAO_ADMIN_KEY is not set: deleted accounts stay linked to Kakao until it is');
  }
}

export async function serveDemo(settings: Settings): Promise<void> {
  const exposedBy = publicSetting(settings);
  if (exposedBy) throw new PlainError(`The demo serves this machine only, so unset ${exposedBy}.`);
  const { publicUrl, webDir, logLevel = 'warn' } = settings;
  const api = await createDemo({ publicUrl, webDir, log: { level: logLevel } });
  console.log(`Chagok's demo is running at ${await listen(api, settings)}`);
  console.log('It opens on a sample plan, and stores nothing.');
}

export async function serveStandIn(settings: Settings): Promise<void> {
  const { publicUrl, webDir, logLevel = 'warn' } = settings;
  const { api } = await createStandIn({ publicUrl, webDir, log: { level: logLevel } });
  console.log(`Chagok's stand-in is running at ${await listen(api, settings)}`);
  console.log('It keeps everything in memory, and anyone who can reach it can sign in.');
}
