import { cpSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { Client } from '../testing/client';
import { refusal, runCommand, startBackend } from './support/backend';
import { newStorage, tempFolder } from './support/storage';

const FIXTURES = fileURLToPath(new URL('fixtures', import.meta.url));

describe.each(readdirSync(FIXTURES).filter((name) => /^\d/.test(name)))(
  'data of release %s',
  (release) => {
    const folder = join(FIXTURES, release);

    async function expectWhole(storage) {
      const { token, writeId, deletedExpense, account } = JSON.parse(
        readFileSync(join(folder, 'expected.json'), 'utf8'),
      );
      const { api, visitor } = await startBackend({ storage });
      const owner = new Client(api, token);
      const plan = `/plans/${account.plans[0].id}`;
      const photo = await visitor.ok(
        'GET',
        `/s/${account.shares[0].token}${account.defects[0].photoPaths[0]}`,
      );

      expect((await sharp(photo).metadata()).width).toBe(64);
      expect(await owner.call('POST', `${plan}/expenses`, deletedExpense)).toMatchObject(
        refusal(404, 'deleted'),
      );
      expect((await owner.call('PATCH', plan, { name: 'a repeat' }, writeId)).status).toBe(200);
      expect(await owner.ok('GET', '/changes')).toMatchObject({
        ...account,
        cursor: expect.any(String),
      });
      expect((await owner.ok('PATCH', plan, { name: 'new' })).name).toBe('new');
    }

    test('its data folder opens whole', async () => {
      const DATA_DIR = tempFolder();
      cpSync(join(folder, 'data'), DATA_DIR, { recursive: true });

      await expectWhole({ DATA_DIR });
    });

    test('its backup restores whole', async () => {
      const storage = await newStorage();
      expect((await runCommand(['restore', join(folder, 'backup')], storage)).code).toBe(0);

      await expectWhole(storage);
    });
  },
);
