import { randomUUID } from 'node:crypto';
import { changesSchema } from '@chagok/contract';
import { describe, expect, test } from 'vitest';
import { newDefect, newExpense, newPlan, newSave, plainJpeg } from '../testing/samples';
import { furnishedBackend, refusal } from './support/backend';

const NOTHING = {
  plans: [],
  processes: [],
  expenses: [],
  defects: [],
  shares: [],
  offDays: [],
  deleted: [],
};

describe('changes', () => {
  test('with no cursor, the whole account comes in the contract’s shape and no wider', async () => {
    const { owner, plan, processes, expense, defect, share, offDay } = await furnishedBackend();

    const changes = await owner.ok('GET', '/changes');

    expect(changesSchema.parse(changes)).toEqual(changes);
    expect(changes).toMatchObject({
      full: true,
      plans: [plan],
      processes,
      expenses: [expense],
      defects: [defect],
      shares: [share],
      offDays: [offDay],
    });
  });

  test('a cursor gives only what changed after it, and 204 when nothing did', async () => {
    const { owner, plan, expense, defect, share } = await furnishedBackend();
    const { cursor } = await owner.ok('GET', '/changes');
    expect(await owner.call('GET', `/changes?cursor=${cursor}`)).toMatchObject({
      status: 204,
      body: '',
    });

    const edited = await owner.ok('PATCH', `/plans/${plan.id}/expenses/${expense.id}`, {
      amountKrw: 1,
    });
    await owner.ok('PATCH', '/me', { notificationsOn: true });
    await owner.ok('DELETE', `/plans/${plan.id}/defects/${defect.id}`);
    await owner.ok('DELETE', `/shares/${share.token}`);

    expect(await owner.ok('GET', `/changes?cursor=${cursor}`)).toMatchObject({
      ...NOTHING,
      full: false,
      user: { notificationsOn: true },
      expenses: [edited],
      deleted: [
        { kind: 'defect', id: defect.id },
        { kind: 'share', id: share.token },
      ],
    });
  });

  test('a photo that a defect names is listed as missing, past any cursor, until it is up', async () => {
    const { owner, plan } = await furnishedBackend();
    const photoId = randomUUID();
    await owner.ok('POST', `/plans/${plan.id}/defects`, newDefect([`/photos/${photoId}`]));
    const { cursor } = await owner.ok('GET', '/changes');
    await owner.ok('PATCH', '/me', { notificationsOn: true });
    const missing = async () => (await owner.ok('GET', `/changes?cursor=${cursor}`)).missingPhotos;

    expect(await missing()).toEqual([photoId]);
    await owner.upload(await plainJpeg(), photoId);
    expect(await missing()).toEqual([]);
  });

  test('a cursor from another account, from the future or from nowhere gives everything', async () => {
    const { owner, user, plan } = await furnishedBackend();
    const { cursor: own } = await owner.ok('GET', '/changes');
    const { cursor: foreign } = await (await user('Neighbour')).ok('GET', '/changes');

    for (const cursor of [foreign, `${own}0`, 'nonsense', '']) {
      expect(await owner.ok('GET', `/changes?cursor=${cursor}`)).toMatchObject({
        full: true,
        plans: [plan],
      });
    }
  });

  test('a device that polls while others write misses nothing', async () => {
    const { owner, plan } = await furnishedBackend();
    let { cursor } = await owner.ok('GET', '/changes');
    const expenses = Array.from({ length: 120 }, () => newExpense());
    const seen = [];
    async function poll() {
      const changes = await owner.ok('GET', `/changes?cursor=${cursor}`);
      seen.push(...(changes.expenses ?? []).map(({ id }) => id));
      cursor = changes.cursor ?? cursor;
    }

    for (let from = 0; from < expenses.length; from += 4) {
      const writes = expenses
        .slice(from, from + 4)
        .map((one) => owner.ok('POST', `/plans/${plan.id}/expenses`, one));
      await Promise.all([...writes, poll().then(poll)]);
    }
    await poll();

    expect(seen.sort()).toEqual(expenses.map(({ id }) => id).sort());
  });
});

describe('repeated writes', () => {
  test('a repeat does not undo another device’s edit in between', async () => {
    const { owner, plan, processes, expense, defect, rows } = await furnishedBackend();
    const base = `/plans/${plan.id}`;
    const save = newSave(plan.revision, processes);
    const edits = [
      ['PATCH', base, { name: 'first' }, { name: 'second' }],
      ['PATCH', '/me', { notificationsOn: true }, { notificationsOn: false }],
      ['PATCH', `${base}/processes/${processes[0].id}`, { notes: 'first' }, { notes: 'second' }],
      ['PATCH', `${base}/expenses/${expense.id}`, { amountKrw: 1 }, { amountKrw: 2 }],
      ['PATCH', `${base}/defects/${defect.id}`, { status: 'fixed' }, { status: 'open' }],
      ['PUT', `${base}/processes`, save, newSave(save.revision, [])],
    ];

    for (const [method, url, mine, theirs] of edits) {
      const writeId = randomUUID();
      await owner.call(method, url, mine, writeId);
      await owner.ok(method, url, theirs);
      const before = await rows();

      expect((await owner.call(method, url, mine, writeId)).status).toBe(200);
      expect(await rows()).toEqual(before);
    }
  });

  test('two alike expenses stay two, and one sent twice stays one', async () => {
    const { owner, plan } = await furnishedBackend();
    const url = `/plans/${plan.id}/expenses`;
    const [first, second] = [newExpense(), newExpense()];

    await Promise.all([first, first, second].map((expense) => owner.ok('POST', url, expense)));

    expect(await owner.ok('GET', url)).toHaveLength(3);
  });

  test('a repeated link request gives the same link', async () => {
    const { owner, defect } = await furnishedBackend();
    const request = ['POST', '/shares', { defectIds: [defect.id] }, randomUUID()];

    const [first, second] = await Promise.all([owner.call(...request), owner.call(...request)]);

    expect(second.body).toEqual(first.body);
    expect(await owner.ok('GET', '/shares')).toHaveLength(2);
  });

  test('a repeat whose record has gone since is still a success', async () => {
    const { owner, plan } = await furnishedBackend();
    const request = ['POST', `/plans/${plan.id}/expenses`, newExpense(), randomUUID()];
    await owner.call(...request);
    await owner.ok('DELETE', `/plans/${plan.id}`);

    expect((await owner.call(...request)).status).toBe(204);
  });
});

describe('a delete wins', () => {
  test('over later edits and replayed creates, and deleting twice is no error', async () => {
    const { owner, plan, expense, defect, offDay } = await furnishedBackend();
    const records = [
      [`/plans/${plan.id}/expenses`, newExpense({ id: expense.id })],
      [`/plans/${plan.id}/defects`, newDefect(defect.photoPaths, { id: defect.id })],
      ['/me/off-days', offDay],
      ['/plans', newPlan({ id: plan.id })],
    ];

    for (const [list, record] of records) {
      const url = `${list}/${record.id}`;
      expect((await owner.call('DELETE', url)).status).toBe(204);
      expect((await owner.call('DELETE', url)).status).toBe(204);
      expect(await owner.call('POST', list, record)).toMatchObject(refusal(404, 'deleted'));
      if (record !== offDay)
        expect(await owner.call('PATCH', url, {})).toMatchObject(refusal(404, 'deleted'));
      expect(await owner.ok('GET', list)).toEqual([]);
    }
  });

  test('over anything sent into a deleted plan', async () => {
    const { owner, plan, processes, expense } = await furnishedBackend();
    const base = `/plans/${plan.id}`;
    await owner.ok('DELETE', base);

    for (const request of [
      ['GET', base],
      ['GET', `${base}/processes`],
      ['POST', `${base}/expenses`, newExpense()],
      ['PATCH', `${base}/expenses/${expense.id}`, { memo: '' }],
      ['DELETE', `${base}/expenses/${expense.id}`],
      ['PUT', `${base}/processes`, newSave(plan.revision, processes)],
    ]) {
      expect(await owner.call(...request)).toMatchObject(refusal(404, 'deleted'));
    }
  });
});
