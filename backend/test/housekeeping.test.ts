import { randomUUID } from 'node:crypto';
import { mkdirSync, readdirSync, utimesSync } from 'node:fs';
import { join } from 'node:path';
import { expect, onTestFinished, test, vi } from 'vitest';
import { DAY } from '../src/clock';
import { plainJpeg } from '../testing/samples';
import { send } from '../testing/signIn';
import { furnishedBackend } from './support/backend';
import { START } from './support/fakeKakao';
import { tempFolder } from './support/storage';

async function tidyBackend() {
  const backend = await furnishedBackend();
  async function after(days) {
    backend.clock.advance(days * DAY);
    await backend.api.housekeeping.round();
  }
  return { ...backend, after };
}

test('a photo that no defect names goes 30 days after it was last named', async () => {
  const { owner, plan, defect, after, photoFiles } = await tidyBackend();
  const [replaced] = defect.photoPaths;
  const upload = async () => (await owner.upload(await plainJpeg())).body.path;
  const [stray, kept] = [await upload(), await upload()];
  const statuses = () =>
    Promise.all(
      [stray, replaced, kept].map(async (path) => (await owner.call('GET', path)).status),
    );

  await after(29);
  await owner.ok('PATCH', `/plans/${plan.id}/defects/${defect.id}`, { photoPaths: [kept] });
  expect(await statuses()).toEqual([200, 200, 200]);
  await after(2);
  expect(await statuses()).toEqual([404, 200, 200]);
  await after(29);
  expect(await statuses()).toEqual([404, 404, 200]);
  expect(await photoFiles()).toHaveLength(2);
});

test('an expired link is cleared, and devices are told', async () => {
  const { owner, share, rows, after } = await tidyBackend();
  const { cursor } = await owner.ok('GET', '/changes');

  await after(6);
  expect((await owner.call('GET', `/changes?cursor=${cursor}`)).status).toBe(204);
  await after(1);

  expect((await rows()).shares).toEqual([]);
  expect((await owner.ok('GET', `/changes?cursor=${cursor}`)).deleted).toEqual([
    { kind: 'share', id: share.token },
  ]);
});

test('abandoned sign-ins, idle sessions and old write ids are cleared, and plans are not', async () => {
  const { api, owner, rows, after } = await tidyBackend();
  await send(api, START);
  await owner.call('PATCH', '/me', {}, randomUUID());
  const counts = async () => {
    const { signIns, sessions, writes, plans } = await rows();
    return [signIns, sessions, writes, plans].map(({ length }) => length);
  };

  for (const [days, expected] of [
    [0, [1, 1, 1, 1]],
    [1, [0, 1, 1, 1]],
    [180, [0, 0, 1, 1]],
    [185, [0, 0, 0, 1]],
  ]) {
    await after(days);
    expect(await counts()).toEqual(expected);
  }
});

test('an upload leaves no original behind, and one that a crash left is cleared', async () => {
  const { owner, after } = await tidyBackend();
  const temp = tempFolder();
  vi.stubEnv('TMPDIR', temp);
  onTestFinished(() => void vi.unstubAllEnvs());
  for (const name of ['chagok-upload-crashed', 'chagok-upload-live', 'unrelated'])
    mkdirSync(join(temp, name));
  for (const name of ['chagok-upload-crashed', 'unrelated']) utimesSync(join(temp, name), 0, 0);

  await owner.upload(await plainJpeg());
  await owner.upload(Buffer.from('not a photo'));
  await after(0);

  expect(readdirSync(temp).sort()).toEqual(['chagok-upload-live', 'unrelated']);
});
