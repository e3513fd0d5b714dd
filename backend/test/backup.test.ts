import { existsSync, readdirSync, rmSync, truncateSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { BACKED_UP_TABLES } from '../src/backup/backupFormat';
import { restoreBackup } from '../src/backup/restoreBackup';
import { writeBackup } from '../src/backup/writeBackup';
import { Client } from '../testing/client';
import { newExpense } from '../testing/samples';
import { addDefect } from '../testing/furnish';
import { furnishedBackend, runCommand, startBackend } from './support/backend';
import { newStorage, photoFilesIn, tempFolder } from './support/storage';

test.each([
  ['the embedded default', async () => ({ DATA_DIR: tempFolder() }), newStorage],
  ['the configured storage', newStorage, async () => ({ DATA_DIR: tempFolder() })],
])('a backup of %s, taken while serving, restores whole into the other', async (_, from, to) => {
  const { owner, storage, defect, share } = await furnishedBackend({ storage: await from() });
  const [folder, target] = [join(tempFolder(), '백업 1'), await to()];
  const account = await owner.ok('GET', '/changes');

  expect(await runCommand(['backup', folder], storage)).toEqual({
    code: 0,
    output: expect.stringContaining('plans: 1, photos: 1'),
  });
  expect((await runCommand(['restore', folder], target)).code).toBe(0);

  const { api, visitor } = await startBackend({ storage: target });
  const sameDevice = new Client(api, owner.token);
  expect(await sameDevice.ok('GET', '/changes')).toEqual(account);
  // A cursor from before the backup is still good, and one from after it is not.
  expect((await sameDevice.call('GET', `/changes?cursor=${account.cursor}`)).status).toBe(204);
  await owner.ok('PATCH', '/me', { notificationsOn: true });
  await sameDevice.ok('PATCH', '/me', { notificationsOn: false });
  const { cursor } = await owner.ok('GET', '/changes');
  expect(await sameDevice.ok('GET', `/changes?cursor=${cursor}`)).toMatchObject({ full: true });
  expect(await sameDevice.ok('GET', defect.photoPaths[0])).toEqual(
    await owner.ok('GET', defect.photoPaths[0]),
  );
  expect((await visitor.call('GET', `/s/${share.token}`)).status).toBe(200);
});

test('every row comes back, past the size of a page', async () => {
  const source = await furnishedBackend();
  const { userId } = source.plan;
  const tombstones = Array.from({ length: 4500 }, (_, id) => ({
    userId,
    kind: id % 2 ? 'expense' : 'defect',
    id: `${id}`,
    version: 1,
  }));
  await source.db.insertInto('tombstones').values(tombstones).execute();
  const [folder, target] = [tempFolder(), await startBackend()];

  await writeBackup(source, folder);
  await restoreBackup(target, folder);

  const [before, after] = [await source.rows(), await target.rows()];
  for (const table of Object.keys(BACKED_UP_TABLES).filter((name) => name !== 'users')) {
    expect(after[table], table).toEqual(before[table]);
  }
});

test('a backup taken during writes holds one moment', async () => {
  const source = await furnishedBackend();
  const versionBefore = (await source.db.selectFrom('users').select('version').executeTakeFirst())
    .version;
  const [folder, target] = [tempFolder(), await startBackend()];
  let isWriting = true;
  const writing = (async () => {
    while (isWriting)
      await source.owner.ok('POST', `/plans/${source.plan.id}/expenses`, newExpense());
  })();

  await runCommand(['backup', folder], source.storage);
  isWriting = false;
  await writing;
  const { rows } = await restoreBackup(target, folder);

  const { version } = await target.db.selectFrom('users').select('version').executeTakeFirst();
  expect(rows.expenses - 1).toBe(version - versionBefore);
});

test('a photo deleted during the backup is left out, and one that was lost is reported', async () => {
  const source = await furnishedBackend();
  const { owner, plan, defect, files } = source;
  const deleting = {
    ...files,
    get: (name) =>
      owner.ok('DELETE', `/plans/${plan.id}/defects/${defect.id}`).then(() => files.get(name)),
  };
  const [folder, target] = [tempFolder(), await startBackend()];

  expect((await writeBackup({ ...source, files: deleting }, folder)).lostFileKeys).toEqual([]);
  await restoreBackup(target, folder);
  expect((await target.rows()).photos).toEqual([]);

  await addDefect(owner, plan.id);
  for (const name of await source.photoFiles()) await files.remove(name.split('/').at(-1));
  const [lacking, storage] = [tempFolder(), await newStorage()];
  expect(await runCommand(['backup', lacking], source.storage)).toEqual({
    code: 1,
    output: expect.stringContaining('were not found'),
  });
  expect(await runCommand(['restore', lacking], storage)).toEqual({
    code: 1,
    output: expect.stringContaining('is missing'),
  });
  expect(await runCommand(['restore', lacking, '--skip-missing-photos'], storage)).toEqual({
    code: 0,
    output: expect.stringContaining('plans: 1, photos: 0, photos left out: 1'),
  });
});

test('neither command overwrites anything', async () => {
  const [source, inUse] = [await furnishedBackend(), await furnishedBackend()];
  const [folder, before, files] = [
    tempFolder(),
    await inUse.rows(),
    await photoFilesIn(inUse.storage),
  ];
  await writeBackup(source, folder);

  await expect(writeBackup(inUse, folder)).rejects.toThrow('is not empty');
  await expect(restoreBackup(inUse, folder)).rejects.toThrow('never overwrites');

  expect(await inUse.rows()).toEqual(before);
  expect(await inUse.photoFiles()).toEqual(files);
});

function cutPhoto(folder, length) {
  const name = readdirSync(folder, { recursive: true }).find((path) => path.endsWith('.full.jpg'));
  truncateSync(join(folder, name), length);
}

test.each([
  ['its manifest', (folder) => rmSync(join(folder, 'manifest.json')), /not a finished/],
  [
    'rows',
    (folder) => writeFileSync(join(folder, 'expenses.jsonl'), ''),
    /expenses.jsonl should have 1/,
  ],
  [
    'its photos',
    (folder) => rmSync(join(folder, 'photos'), { recursive: true }),
    /photo .* is missing/,
  ],
  ['the bytes of a photo', (folder) => cutPhoto(folder, 0), /missing or cut short/],
  ['the end of a photo', (folder) => cutPhoto(folder, 100), /missing or cut short/],
])('a backup that has lost %s restores nothing', async (_, damage, message) => {
  const [folder, target] = [tempFolder(), await startBackend()];
  await writeBackup(await furnishedBackend(), folder);
  damage(folder);

  await expect(restoreBackup(target, folder)).rejects.toThrow(message);

  expect((await target.rows()).users).toEqual([]);
});

test('a mistyped DATA_DIR gives no empty backup', async () => {
  const [DATA_DIR, folder] = [join(tempFolder(), 'dtaa'), tempFolder()];

  expect(await runCommand(['backup', folder], { DATA_DIR })).toEqual({
    code: 1,
    output: expect.stringContaining('holds no Chagok data'),
  });
  expect([existsSync(DATA_DIR), readdirSync(folder)]).toEqual([false, []]);
});
