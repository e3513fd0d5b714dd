import { once } from 'node:events';
import { existsSync, writeFileSync } from 'node:fs';
import { request } from 'node:http';
import { join } from 'node:path';
import {
  findWarnings,
  needsReview,
  publicHolidays,
  withPrerequisites,
  workCalendar,
} from '@chagok/scheduler';
import { scheduleSaveSchema } from '@chagok/contract';
import { expect, onTestFinished, test } from 'vitest';
import { version } from '../../package.json';
import { createDemo } from '../src/demo/createDemo';
import { samplePlan } from '../src/demo/samplePlan';
import { Client } from '../testing/client';
import { freePorts } from '../testing/ports';
import { newPlan } from '../testing/samples';
import { NOW } from '../testing/furnish';
import { runCommand, signedIn, startBackend, startCommand } from './support/backend';
import { codeFromKakao, redeem } from './support/fakeKakao';
import { newStorage, tempFolder } from './support/storage';

const failure = (pattern) => ({ code: 1, output: expect.stringMatching(pattern) });

test('--help and --version answer whatever the settings are', async () => {
  expect(await runCommand(['--help'], { PORT: 'x' })).toEqual({
    code: 0,
    output: expect.stringContaining('chagok backup <folder>'),
  });
  expect(await runCommand(['--version'], { PORT: 'x' })).toEqual({
    code: 0,
    output: `${version}\n`,
  });
});

test.each([
  [['--dmeo'], {}, /--dmeo[^]*--help/],
  [['serv'], {}, /Unknown command "serv"/],
  [['backup'], {}, /takes one folder/],
  [[], { PORT: 'eighty' }, /^PORT must be a whole number/],
  [
    [],
    { PUBLIC_URL: 'https://chagok.example' },
    /PUBLIC_URL lets other machines in, so KAKAO_CLIENT_ID/,
  ],
  [[], { HOST: '0.0.0.0' }, /HOST lets other machines in, so KAKAO_CLIENT_ID/],
  [[], { HOST: '0.0.0.0', KAKAO_CLIENT_ID: 'key' }, /PUBLIC_URL must be set/],
  [['--demo'], { HOST: '0.0.0.0' }, /unset HOST/],
])('chagok %j with %j says what is wrong and creates nothing', async (args, env, message) => {
  const DATA_DIR = join(tempFolder(), 'data');

  const result = await runCommand(args, { DATA_DIR, ...env });

  expect(result).toEqual(failure(message));
  expect(result.output).not.toContain('    at ');
  expect(existsSync(DATA_DIR)).toBe(false);
});

test('storage that cannot be opened is named, without its password', async () => {
  const [closed] = await freePorts(1);
  const DATA_DIR = tempFolder();
  const s3 = {
    S3_ENDPOINT: `http://127.0.0.1:${closed}`,
    S3_BUCKET: 'photos',
    S3_ACCESS_KEY_ID: 'a',
    S3_SECRET_ACCESS_KEY: 'hunter2',
  };
  writeFileSync(join(DATA_DIR, 'chagok.db'), 'These are not the pages of a database.');

  const results = [
    await runCommand([], { DATA_DIR }),
    await runCommand([], { DATA_DIR, DATABASE_URL: `postgres://a:hunter2@127.0.0.1:${closed}/a` }),
    await runCommand([], { DATA_DIR, ...s3 }),
  ];

  expect(results).toEqual([/DATA_DIR/, /DATABASE_URL/, /S3_BUCKET/].map(failure));
  expect(JSON.stringify(results)).not.toContain('hunter2');
});

test('a database from a newer release is left alone', async () => {
  const { db, storage } = await startBackend();
  await db.insertInto('kysely_migration').values({ name: '999-future', timestamp: NOW }).execute();

  expect(await runCommand([], storage)).toEqual(failure(/newer Chagok/));
});

test('a busy port gets a plain message', async () => {
  const { port } = new URL(await (await startBackend()).api.listen({ host: '127.0.0.1', port: 0 }));

  expect(await runCommand([], { ...(await newStorage()), PORT: port })).toEqual(
    failure(`Port ${port} is already in use`),
  );
});

test('SIGTERM lets a request in hand finish, then exits with 0', async () => {
  const { url, program } = await startCommand(await newStorage());
  const { token } = await signedIn(url);
  const headers = {
    authorization: `Bearer ${token}`,
    'content-type': 'application/json',
    expect: '100-continue',
  };
  const slow = request(`${url}/plans`, { method: 'POST', headers });
  await once(slow, 'continue');

  const exit = program.stop('SIGTERM');
  await expect
    .poll(() => fetch(`${url}/health`).catch(() => 'closed'), { timeout: 9000 })
    .toBe('closed');
  const [response] = await once(slow.end(JSON.stringify(newPlan())), 'response');

  expect(response.resume().statusCode).toBe(201);
  expect(await exit).toBe(0);
});

test('the demo opens on a sample plan with no sign-in page, and stores nothing', async () => {
  const DATA_DIR = join(tempFolder(), 'data');
  const { url } = await startCommand(
    { DATA_DIR, DATABASE_URL: `postgres://127.0.0.1:${await freePorts(1)}/unused` },
    ['--demo'],
  );

  const { token, user, planId } = await new Client(url).ok('POST', '/auth/demo');

  expect(await new Client(url, token).ok('GET', `/plans/${planId}/processes`)).toHaveLength(14);
  expect((await redeem(url, await codeFromKakao(url))).body.user.id).toBe(user.id);
  expect((await new Client(url).call('POST', '/stand-in/clock', { advanceMs: 1 })).status).toBe(
    404,
  );
  expect(existsSync(DATA_DIR)).toBe(false);
});

test('the sample speaks its visitor’s language, and has real dates and payments', async () => {
  const api = await createDemo({ now: () => new Date('2027-03-10T03:00:00Z') });
  onTestFinished(() => api.close());
  const enter = async (language) => {
    const headers = { 'accept-language': language };
    const { token } = (await api.inject({ method: 'POST', url: '/auth/demo', headers })).json();
    return new Client(api, token).ok('GET', '/changes');
  };

  const [korean, english] = [await enter('ko-KR,en;q=0.5'), await enter('en-GB')];

  expect(korean.plans).toMatchObject([{ name: '예시: 34평 아파트' }]);
  expect(english.plans).toMatchObject([{ name: 'Sample: 84 m² flat' }]);
  expect(korean.processes[0]).toMatchObject({ actualEnd: '2027-03-02', paidKrw: 250_000 });
  expect(korean.payments).toContainEqual(
    expect.objectContaining({ label: '잔금', amountKrw: 3_200_000, isPaid: false }),
  );
});

test.each(['2027-01-04', '2027-02-14', '2027-05-05', '2027-09-20', '2040-06-01'])(
  'on %s the sample is under way, sound and within budget',
  (today) => {
    const { plan, schedule } = samplePlan(today, 'ko');
    const statuses = schedule.processes.map(({ status }) => status);

    expect(scheduleSaveSchema.parse(schedule)).toEqual(schedule);
    expect(statuses).toEqual(expect.arrayContaining(['done', 'todo']));
    expect(findWarnings(withPrerequisites(schedule.processes))).toEqual([]);
    expect(needsReview(schedule, workCalendar(publicHolidays.map(({ date }) => date)))).toBe(false);
    expect(schedule.processes.reduce((sum, { estimateKrw }) => sum + estimateKrw, 0)).toBeLessThan(
      plan.budgetKrw,
    );
  },
);
