import { chmodSync, cpSync, readdirSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { describe, expect, test } from 'vitest';
import { memoryStore } from '../src/storage/memoryStore';
import { requireSharedPhotos } from '../src/storage/requireSharedPhotos';
import { furnishedBackend, startBackend } from './support/backend';
import { tempFolder } from './support/storage';

test.each(['empty', 'used'])(
  'in a data folder that is %s, only its user can read the database',
  async (state) => {
    const DATA_DIR = tempFolder();
    if (state === 'used') {
      cpSync(new URL('fixtures/0.1.0/data', import.meta.url), DATA_DIR, { recursive: true });
      chmodSync(join(DATA_DIR, 'chagok.db'), 0o644);
    }
    chmodSync(DATA_DIR, 0o755);

    await furnishedBackend({ storage: { DATA_DIR } });

    const files = readdirSync(DATA_DIR).filter((name) => name.startsWith('chagok.db'));
    expect(files.map((name) => statSync(join(DATA_DIR, name)).mode & 0o777)).toEqual([
      0o600, 0o600, 0o600,
    ]);
  },
);

describe('the photo store of a shared database', () => {
  test('is the first one used, also when instances start together', async () => {
    const storage = await startBackend();

    await Promise.all([storage, storage].map(requireSharedPhotos));

    await expect(requireSharedPhotos({ ...storage, files: memoryStore() })).rejects.toThrow(
      'elsewhere',
    );
  });

  test('is the one that holds its photos, whichever starts first', async () => {
    const storage = await furnishedBackend();

    await expect(requireSharedPhotos({ ...storage, files: memoryStore() })).rejects.toThrow(
      'elsewhere',
    );

    await expect(requireSharedPhotos(storage)).resolves.toBeUndefined();
  });
});
