import { randomUUID } from 'node:crypto';
import { ITEM_KINDS, photoIdOf } from '@chagok/contract';
import { expect, test } from 'vitest';
import { Client } from '../testing/client';
import {
  newDefect,
  newExpense,
  newItems,
  newPlan,
  newProcesses,
  newSave,
  plainJpeg,
} from '../testing/samples';
import { furnish } from '../testing/furnish';
import { furnishedBackend, refusal } from './support/backend';

async function operationsOf(visitor) {
  const { paths } = await visitor.ok('GET', '/openapi.json');
  return Object.entries(paths).flatMap(([path, methods]) =>
    Object.entries(methods).map(([method, { security, requestBody }]) => ({
      path,
      method: method.toUpperCase(),
      name: `${method.toUpperCase()} ${path}`,
      needsToken: security !== undefined,
      hasBody: requestBody !== undefined,
    })),
  );
}

/** Fills a path with the account's ids. A parameter that is not known here fails the test. */
function addressIn(account, path, planId = account.plan.id) {
  const ids = {
    'plans/{id}': planId,
    'off-days/{id}': account.offDay.id,
    'photos/{id}': photoIdOf(account.defect.photoPaths[0]),
    'processes/{processId}': account.processes[0].id,
    'expenses/{expenseId}': account.expense.id,
    'defects/{defectId}': account.defect.id,
    'shares/{token}': account.share.token,
    ...Object.fromEntries(ITEM_KINDS.map((kind) => [`${kind}s/{itemId}`, account[kind].id])),
  };
  return path.replace(/([\w-]+)\/{\w+}/g, (part, list) => {
    expect(ids).toHaveProperty([part]);
    return `${list}/${ids[part]}`;
  });
}

function validBody({ name, hasBody }, account) {
  if (!hasBody) return undefined;
  const bodies = {
    'PUT /plans/{id}/processes': newSave(account.plan.revision, newProcesses(1)),
    'POST /plans/{id}/expenses': newExpense(),
    'POST /plans/{id}/defects': newDefect([`/photos/${randomUUID()}`]),
    ...Object.fromEntries(
      ITEM_KINDS.map((kind) => [`POST /plans/{id}/${kind}s`, newItems(randomUUID())[kind]]),
    ),
  };
  return bodies[name] ?? { name: 'taken', notes: 'taken', memo: 'taken' };
}

test('only these routes are open without a token', async () => {
  const operations = await operationsOf((await furnishedBackend()).visitor);

  expect(
    operations
      .filter(({ needsToken }) => !needsToken)
      .map(({ name }) => name)
      .sort(),
  ).toEqual([
    'GET /auth/kakao/callback',
    'GET /auth/kakao/start',
    'GET /health',
    'GET /s/{token}',
    'GET /s/{token}/photos/{photoId}',
    'POST /auth/kakao',
  ]);
});

test('every other route refuses a missing, made-up or signed-out token', async () => {
  const backend = await furnishedBackend();
  const signedOut = await backend.user();
  await signedOut.ok('DELETE', '/auth/session');
  const operations = (await operationsOf(backend.visitor)).filter(({ needsToken }) => needsToken);
  const before = await backend.rows();

  expect(operations.length).toBeGreaterThan(25);
  for (const operation of operations) {
    for (const caller of [backend.visitor, new Client(backend.api, 'made-up'), signedOut]) {
      const answer = await caller.call(
        operation.method,
        addressIn(backend, operation.path),
        validBody(operation, backend),
      );
      expect(answer, operation.name).toMatchObject(refusal(401, 'unauthorized'));
    }
  }
  expect(await backend.rows()).toEqual(before);
});

test('every route that takes an id gives 404 for another user’s, also under one’s own plan', async () => {
  const backend = await furnishedBackend();
  const neighbour = await backend.user('Neighbour');
  const own = await furnish(neighbour);
  const operations = (await operationsOf(backend.visitor)).filter(
    ({ needsToken, path }) => needsToken && path.includes('{'),
  );
  const before = await backend.rows();

  expect(operations.length).toBeGreaterThan(15);
  for (const operation of operations) {
    const isNested = operation.path.match(/{/g).length > 1;
    for (const planId of isNested ? [backend.plan.id, own.plan.id] : [backend.plan.id]) {
      const url = addressIn(backend, operation.path, planId);
      const answer = await neighbour.call(operation.method, url, validBody(operation, backend));
      expect(answer, operation.name).toMatchObject(refusal(404, 'not_found'));
    }
  }
  expect(await backend.rows()).toEqual(before);
});

test('another user’s id in a body gives 404 too', async () => {
  const { user, rows, ...theirs } = await furnishedBackend();
  const neighbour = await user('Neighbour');
  const own = await furnish(neighbour);
  const base = `/plans/${own.plan.id}`;
  const before = await rows();

  const answers = [
    await neighbour.call('POST', '/plans', newPlan({ id: theirs.plan.id })),
    await neighbour.call('PUT', `${base}/processes`, newSave(own.plan.revision, theirs.processes)),
    await neighbour.call('POST', `${base}/expenses`, theirs.expense),
    await neighbour.call(
      'POST',
      `${base}/defects`,
      newDefect(own.defect.photoPaths, { id: theirs.defect.id }),
    ),
    await neighbour.call('POST', `${base}/defects`, newDefect(theirs.defect.photoPaths)),
    await neighbour.call('PATCH', `${base}/defects/${own.defect.id}`, {
      photoPaths: theirs.defect.photoPaths,
    }),
    await neighbour.call('POST', '/me/off-days', theirs.offDay),
    await neighbour.call('POST', '/shares', { defectIds: [own.defect.id, theirs.defect.id] }),
    await neighbour.upload(await plainJpeg(), photoIdOf(theirs.defect.photoPaths[0])),
  ];

  expect(answers).toMatchObject(answers.map(() => refusal(404, 'not_found')));
  expect(await rows()).toEqual(before);
});

test('no list shows another user’s records', async () => {
  const { user, visitor, plan, offDay } = await furnishedBackend();
  const neighbour = await user('Neighbour');
  const lists = (await operationsOf(visitor)).filter(
    ({ needsToken, method, path }) => needsToken && method === 'GET' && !path.includes('{'),
  );

  expect(lists.length).toBeGreaterThan(4);
  for (const { path } of lists) {
    expect(JSON.stringify(await neighbour.ok('GET', `${path}?id=${plan.userId}`))).not.toMatch(
      new RegExp(`${plan.id}|${offDay.id}|${plan.userId}`),
    );
  }
});

test('naming a photo before its owner uploads it gives no sight of it', async () => {
  const { owner, user, visitor } = await furnishedBackend();
  const neighbour = await user('Neighbour');
  const { plan, defect, share } = await furnish(neighbour);
  const id = randomUUID();
  await neighbour.ok('PATCH', `/plans/${plan.id}/defects/${defect.id}`, {
    photoPaths: [`/photos/${id}`],
  });
  await owner.upload(await plainJpeg(), id);

  expect((await visitor.call('GET', `/s/${share.token}/photos/${id}`)).status).toBe(404);
  expect(await neighbour.call('POST', '/shares', { defectIds: [defect.id] })).toMatchObject(
    refusal(409, 'photo_missing'),
  );
  await neighbour.ok('DELETE', `/plans/${plan.id}`);
  expect((await owner.call('GET', `/photos/${id}`)).status).toBe(200);
});
