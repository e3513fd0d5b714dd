import { readdirSync } from 'node:fs';
import { expect, inject, onTestFinished, test } from 'vitest';
import { runLoad } from '../../../load/runLoad';
import { Client } from '../../testing/client';
import { furnish } from '../../testing/furnish';
import { startPostgres } from '../../testing/postgres';
import { newPlan } from '../../testing/samples';
import { locationOf, send } from '../../testing/signIn';
import { refusal, runCommand, signedIn, startCommand } from '../support/backend';
import { passKakao, redeem, startKakao } from '../support/fakeKakao';
import { newStorage, photoFilesIn, tempFolder } from '../support/storage';

/** Both start at once on an empty database, so they race to migrate it. */
async function twoInstances(env = {}) {
  const storage = await newStorage();
  const [one, two] = await Promise.all([1, 2].map(() => startCommand({ ...storage, ...env })));
  return { storage, one: one.url, two: two.url };
}

test('a sign-in started on one instance ends on the other', async () => {
  const { one, two } = await twoInstances({
    ...(await startKakao()).env,
    PUBLIC_URL: 'https://chagok.example',
  });

  const returned = new URL(await locationOf(send(two, await passKakao(one))));
  const { token, user } = (await redeem(two, returned.searchParams.get('code'))).body;

  expect(await new Client(one, token).ok('GET', '/me')).toEqual(user);
  await new Client(two, token).ok('DELETE', '/auth/session');
  expect((await new Client(one, token).call('GET', '/me')).status).toBe(401);
});

test('creates racing on both instances give two plans', async () => {
  const { one, two } = await twoInstances();

  for (const name of ['a', 'b', 'c']) {
    const devices = await Promise.all([signedIn(one, name), signedIn(two, name)]);
    const answers = await Promise.all(
      Array.from({ length: 50 }, (_, index) =>
        devices[index % 2].call('POST', '/plans', newPlan()),
      ),
    );

    expect(answers.map(({ status }) => status).sort()).toEqual([201, 201, ...Array(48).fill(409)]);
    expect(await devices[0].ok('GET', '/plans')).toHaveLength(2);
  }
});

test('what one instance stores or erases, the other sees at once, and neither keeps a file', async () => {
  const { one, two, storage } = await twoInstances();
  const [phone, tablet] = [await signedIn(one), await signedIn(two)];
  const { plan, processes, share, defect } = await furnish(phone);
  const url = `/plans/${plan.id}/processes`;
  expect(await tablet.ok('GET', url)).toEqual(processes);

  await phone.ok('PATCH', `${url}/${processes[0].id}`, { notes: 'new' });

  expect((await tablet.ok('GET', url))[0].notes).toBe('new');
  expect((await send(two, `/s/${share.token}${defect.photoPaths[0]}`)).status).toBe(200);
  expect(readdirSync(storage.DATA_DIR)).toEqual([]);
  await tablet.ok('DELETE', '/me');
  expect((await send(one, `/s/${share.token}`)).status).toBe(410);
  await expect.poll(() => photoFilesIn(storage)).toEqual([]);
});

test('instances may share a photo folder, and one with its own refuses to start', async () => {
  const { DATABASE_URL, DATA_DIR } = await newStorage();
  await Promise.all([1, 2].map(() => startCommand({ DATABASE_URL, DATA_DIR })));

  expect(await runCommand([], { DATABASE_URL, DATA_DIR: tempFolder() })).toEqual({
    code: 1,
    output: expect.stringContaining('keeps its photos elsewhere'),
  });
});

test('while the database is down, health says so and nobody is signed out', async () => {
  const postgres = await startPostgres();
  onTestFinished(postgres.stop);
  const { url } = await startCommand({ ...(await newStorage()), DATABASE_URL: postgres.url });
  const user = await signedIn(url);

  await postgres.crash();
  for (const path of ['/health', '/plans'])
    expect(await user.call('GET', path)).toMatchObject(refusal(503, 'unavailable'));

  await postgres.restart();
  for (const path of ['/health', '/plans']) expect((await user.call('GET', path)).status).toBe(200);
});

test('killing an instance and crashing the database under load loses no acknowledged write', async () => {
  const report = await runLoad({
    s3Endpoint: inject('services').s3,
    homeowners: 8,
    phaseSeconds: 2,
  });

  expect(report.problems).toEqual([]);
  expect(report.phases.every(({ writes }) => writes > 0)).toBe(true);
  expect(report.phases.filter(({ retries }) => retries > 0).length).toBeGreaterThanOrEqual(2);
}, 300_000);
