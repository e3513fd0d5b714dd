import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { HOUR } from '../src/clock';
import { Client } from '../testing/client';
import { newDefect, newExpense, newProcesses, newSave, plainJpeg } from '../testing/samples';
import { addPlan } from '../testing/furnish';
import { furnishedBackend, refusal, signedIn, startCommand } from './support/backend';
import { newStorage, tempFolder } from './support/storage';

test('every acknowledged write survives kill -9', async () => {
  const storage = { ...(await newStorage()), RATE_LIMIT_PER_MINUTE: '0' };
  let server = await startCommand(storage);
  let user = await signedIn(server.url);
  const url = `/plans/${(await addPlan(user)).id}/expenses`;
  const acknowledged = [];
  const photos = [];

  for (const killAt of [40, 95]) {
    photos.push((await user.upload(await plainJpeg())).body.path);
    const { program } = server;
    async function writeUntilKilled() {
      for (;;) {
        acknowledged.push((await user.ok('POST', url, newExpense())).id);
        if (acknowledged.length === killAt) void program.stop('SIGKILL');
      }
    }
    await Promise.allSettled(Array.from({ length: 8 }, writeUntilKilled));
    await program.stop();
    server = await startCommand(storage);
    user = new Client(server.url, user.token);
  }

  expect(acknowledged.length).toBeGreaterThanOrEqual(95);
  expect((await user.ok('GET', url)).map(({ id }) => id)).toEqual(
    expect.arrayContaining(acknowledged),
  );
  for (const path of photos) expect((await user.call('GET', path)).status).toBe(200);
});

test('a write that fails at any statement is reported, leaves nothing, and works when retried', async () => {
  let untilFailure = Infinity;
  const failing = {
    transformQuery({ node }) {
      if (node.kind !== 'SelectQueryNode' && untilFailure-- === 0) throw new Error('I/O error');
      return node;
    },
    transformResult: async ({ result }) => result,
  };
  const { owner, plan, defect, processes, rows } = await furnishedBackend({
    wrap: ({ db }) => ({ db: db.withPlugin(failing) }),
  });
  const base = `/plans/${plan.id}`;

  for (const request of [
    ['PUT', `${base}/processes`, newSave(plan.revision, [processes[0], ...newProcesses(2)])],
    ['POST', `${base}/defects`, newDefect(defect.photoPaths)],
    [
      'PATCH',
      `${base}/defects/${defect.id}`,
      { notes: 'new', photoPaths: [`/photos/${randomUUID()}`] },
    ],
    ['DELETE', base, undefined],
  ]) {
    const [before, writeId] = [await rows(), randomUUID()];
    let statement = 0;
    for (; ; statement++) {
      untilFailure = statement;
      const answer = await owner.call(...request, writeId);
      untilFailure = Infinity;
      if (answer.status < 300) break;
      expect(answer).toMatchObject(refusal(500, 'internal'));
      expect(await rows()).toEqual(before);
    }
    expect(statement).toBeGreaterThan(3);
    expect(await rows()).not.toEqual(before);
  }
});

test('a full SQLite disk refuses writes, keeps reading, and recovers', async () => {
  const { db, owner, plan } = await furnishedBackend({ storage: { DATA_DIR: tempFolder() } });
  const url = `/plans/${plan.id}/processes`;
  const save = newSave(plan.revision, newProcesses(28, { notes: '가'.repeat(2000) }));
  await sql`pragma max_page_count = 1`.execute(db);

  expect(await owner.call('PUT', url, save)).toMatchObject(refusal(507, 'storage_full'));
  expect(await owner.ok('GET', url)).toHaveLength(3);

  await sql`pragma max_page_count = 100000`.execute(db);
  expect(await owner.ok('PUT', url, save)).toHaveLength(28);
});

test('a commit that the system refuses is never acknowledged, and its cause is logged', async () => {
  const cappedFiles = ['sh', '-c', 'ulimit -f 3000 && exec "$@"', 'sh'];
  const { url, program } = await startCommand({ DATA_DIR: tempFolder() }, [], cappedFiles);
  const user = await signedIn(url);
  const expenses = `/plans/${(await addPlan(user)).id}/expenses`;

  const statuses = [];
  do statuses.push((await user.call('POST', expenses, newExpense())).status);
  while (statuses.at(-1) === 201);

  expect(statuses.at(-1)).toBeGreaterThanOrEqual(500);
  expect(await user.ok('GET', expenses)).toHaveLength(statuses.length - 1);
  await expect.poll(() => program.output).toMatch(/SQLITE_(FULL|IOERR)/);
});

test('a photo that is only half written is reported, and its remains are cleared', async () => {
  let isFull = false;
  const filling = ({ files }) => ({
    files: {
      ...files,
      async put(name, bytes) {
        await files.put(name, isFull ? bytes.subarray(0, 10) : bytes);
        if (isFull) throw Object.assign(new Error('no space left on device'), { code: 'ENOSPC' });
      },
    },
  });
  const { api, owner, clock, photoFiles } = await furnishedBackend({ wrap: filling });
  const [id, jpeg] = [randomUUID(), await plainJpeg()];

  isFull = true;
  expect(await owner.upload(jpeg, id)).toMatchObject(refusal(507, 'storage_full'));
  expect((await owner.call('GET', `/photos/${id}`)).status).toBe(404);

  isFull = false;
  await owner.upload(jpeg, id);
  clock.advance(HOUR);
  await api.housekeeping.round();
  expect((await owner.ok('GET', `/photos/${id}`)).length).toBeGreaterThan(100);
  expect(await photoFiles()).toHaveLength(4);
});
