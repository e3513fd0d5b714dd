import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { newPlan } from '../testing/samples';
import { addPlan, NOW } from '../testing/furnish';
import { furnishedBackend, refusal, startBackend } from './support/backend';

test('a new plan is a draft whose revision is its id, and its values come back exactly', async () => {
  const user = await (await startBackend()).user();
  const plan = newPlan({ budgetKrw: 10_000_000_000, areaM2: 84.9, name: '우리 집 🏠' });

  const created = await user.call('POST', '/plans', plan);

  expect(created).toMatchObject({
    status: 201,
    body: { ...plan, status: 'draft', revision: plan.id, createdAt: NOW },
  });
  expect(await user.ok('GET', '/plans')).toEqual([created.body]);
});

test('a third plan is refused until one is deleted, and a replay at the limit succeeds', async () => {
  const user = await (await startBackend()).user();
  const [first, second, third] = [newPlan(), newPlan(), newPlan()];
  await user.ok('POST', '/plans', first);
  await user.ok('POST', '/plans', second);

  expect(await user.call('POST', '/plans', third)).toMatchObject(refusal(409, 'plan_limit'));
  expect(await user.call('POST', '/plans', second)).toMatchObject({ status: 201, body: second });

  await user.ok('DELETE', `/plans/${first.id}`);
  expect((await user.call('POST', '/plans', third)).status).toBe(201);
});

test('a refused write keeps its id free for the retry', async () => {
  const user = await (await startBackend()).user();
  const [first] = [await addPlan(user), await addPlan(user)];
  const [third, writeId] = [newPlan(), randomUUID()];

  expect((await user.call('POST', '/plans', third, writeId)).status).toBe(409);
  await user.ok('DELETE', `/plans/${first.id}`);

  expect(await user.call('POST', '/plans', third, writeId)).toMatchObject({
    status: 201,
    body: third,
  });
});

test('fifty racing creates give two plans', async () => {
  const user = await (await startBackend()).user();

  const answers = await Promise.all(
    Array.from({ length: 50 }, () => user.call('POST', '/plans', newPlan())),
  );

  expect(answers.map(({ status }) => status).sort()).toEqual([201, 201, ...Array(48).fill(409)]);
  expect(await user.ok('GET', '/plans')).toHaveLength(2);
});

test('racing copies of one create give one plan', async () => {
  const user = await (await startBackend()).user();
  const plan = newPlan();

  const answers = await Promise.all(
    Array.from({ length: 20 }, () => user.call('POST', '/plans', plan)),
  );

  expect(new Set(answers.map(({ status }) => status))).toEqual(new Set([201]));
  expect(await user.ok('GET', '/plans')).toHaveLength(1);
});

test('the schema itself refuses a third plan', async () => {
  const { db, user } = await startBackend();
  const owner = await user();
  await addPlan(owner);
  await addPlan(owner);
  const row = await db.selectFrom('plans').selectAll().executeTakeFirst();

  for (const slot of [0, 1, 2, 3]) {
    await expect(
      db
        .insertInto('plans')
        .values({ ...row, id: randomUUID(), slot })
        .execute(),
    ).rejects.toThrow(/constraint/);
  }
});

test('a patch changes only its fields, and a new start or area gets a new revision', async () => {
  const user = await (await startBackend()).user();
  const plan = await addPlan(user, { moveInDate: '2027-06-30' });
  const patch = (fields) => user.ok('PATCH', `/plans/${plan.id}`, fields);

  expect(await patch({ name: '새 이름', areaM2: plan.areaM2 })).toEqual({
    ...plan,
    name: '새 이름',
  });
  expect(await patch({ moveInDate: null })).toEqual({ ...plan, name: '새 이름', moveInDate: null });
  expect((await patch({ startDate: '2027-05-03' })).revision).not.toBe(plan.revision);
});

test('fields that are the server’s own cannot be set', async () => {
  const user = await (await startBackend()).user();
  const plan = await addPlan(user);

  const patch = {
    id: randomUUID(),
    userId: randomUUID(),
    slot: 2,
    status: 'saved',
    revision: randomUUID(),
  };

  expect(await user.ok('PATCH', `/plans/${plan.id}`, patch)).toEqual(plan);
});

test('deleting a plan takes its records, photos and links along', async () => {
  const { owner, visitor, plan, share, rows, photoFiles } = await furnishedBackend();

  await owner.ok('DELETE', `/plans/${plan.id}`);

  expect(await rows()).toMatchObject({
    plans: [],
    processes: [],
    expenses: [],
    defects: [],
    defectPhotos: [],
    photos: [],
    shares: [],
  });
  await expect.poll(photoFiles).toEqual([]);
  expect((await visitor.call('GET', `/s/${share.token}`)).status).toBe(410);
  expect((await owner.call('DELETE', `/shares/${share.token}`)).status).toBe(204);
});
