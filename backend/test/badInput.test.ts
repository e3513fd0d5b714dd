import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { answerOf } from '../testing/client';
import { newDefect, newExpense, newPlan, newProcesses, newSave } from '../testing/samples';
import { send } from '../testing/signIn';
import { addDefect, addPlan } from '../testing/furnish';
import { furnishedBackend, refusal } from './support/backend';

test('a bad value is refused with its field named, and nothing is stored', async () => {
  const { owner, plan, processes, expense, defect, rows } = await furnishedBackend();
  const base = `/plans/${plan.id}`;
  const save = (fields) => newSave(plan.revision, [processes[0], { ...processes[1], ...fields }]);
  const cases = [
    [
      'POST',
      '/plans',
      newPlan,
      { id: ['7', undefined], name: ['', '  ', '집'.repeat(41), 'a\0b', '\ud83c', 7] },
    ],
    [
      'POST',
      '/plans',
      newPlan,
      {
        startDate: ['2027-02-29', '2019-12-31', '2100-01-01', '2027-4-26', '2027-04-26T00:00:00Z'],
      },
    ],
    [
      'POST',
      '/plans',
      newPlan,
      { budgetKrw: [-1, 0.5, 10_000_000_001, '1000', null], areaM2: [0.9, 1000.1, 84.95] },
    ],
    ['PATCH', base, Object, { name: [null], moveInDate: ['2027-13-01'] }],
    ['PATCH', '/me', Object, { notificationsOn: [1, 'true'] }],
    [
      'PATCH',
      `${base}/processes/${processes[0].id}`,
      Object,
      { status: ['late'], notes: ['a'.repeat(2001)], estimateKrw: [-1] },
    ],
    [
      'POST',
      `${base}/expenses`,
      newExpense,
      { category: ['snack'], amountKrw: [-1, 1e21], date: ['2027-02-29'] },
    ],
    ['PATCH', `${base}/expenses/${expense.id}`, Object, { amountKrw: [null] }],
    [
      'POST',
      `${base}/defects`,
      (fields) => newDefect(defect.photoPaths, fields),
      { type: ['mould'], photoPaths: [[], Array(11).fill(defect.photoPaths[0])] },
    ],
    [
      'POST',
      '/me/off-days',
      (fields) => ({ id: randomUUID(), ...fields }),
      { date: [undefined, '2027-02-30'] },
    ],
    ['POST', '/shares', Object, { defectIds: [[], defect.id] }],
    [
      'PUT',
      `${base}/processes`,
      save,
      { workDays: [0, 61], end: ['2020-01-01'], waitUntil: ['2020-01-01'], code: ['A b'] },
      'processes.1.',
    ],
    [
      'PUT',
      `${base}/processes`,
      (fields) => newSave(plan.revision, [], fields),
      { processes: [newProcesses(101), [processes[0], processes[0]]] },
    ],
  ];
  const before = await rows();

  for (const [method, url, build, fields, prefix = ''] of cases) {
    for (const [field, values] of Object.entries(fields)) {
      for (const value of values) {
        const answer = await owner.call(method, url, build({ [field]: value }));
        expect(answer, `${url} ${field}`).toMatchObject(refusal(400, 'invalid', prefix + field));
      }
    }
  }
  expect(await rows()).toEqual(before);
});

test('a bad path, query, header or photo path is named too', async () => {
  const { owner, plan, defect } = await furnishedBackend();
  const photoPaths = ['/photos/../chagok.db'];

  expect(await owner.call('GET', '/plans/%00')).toMatchObject(refusal(400, 'invalid', 'id'));
  expect(await owner.call('GET', '/plans/%zz')).toMatchObject(refusal(400, 'invalid'));
  expect(await owner.call('DELETE', '/shares/%00')).toMatchObject(refusal(400, 'invalid', 'token'));
  expect(await owner.call('GET', `${defect.photoPaths[0]}?size=huge`)).toMatchObject(
    refusal(400, 'invalid', 'size'),
  );
  expect(await owner.call('PATCH', '/me', {}, 'one')).toMatchObject(
    refusal(400, 'invalid', 'idempotency-key'),
  );
  expect(
    await owner.call('POST', `/plans/${plan.id}/defects`, newDefect(photoPaths)),
  ).toMatchObject(refusal(400, 'invalid', 'photoPaths.0'));
});

test('a body that is not a JSON object is refused', async () => {
  const { api, owner } = await furnishedBackend();
  const post = (type, body) =>
    answerOf(
      send(api, '/plans', {
        method: 'POST',
        headers: { authorization: `Bearer ${owner.token}`, 'content-type': type },
        body,
      }),
    );

  for (const body of ['', '{"name":', 'null', '[]', '{"__proto__":{}}']) {
    expect(await post('application/json', body), body).toMatchObject(
      refusal(400, 'invalid', 'body'),
    );
  }
  expect(await post('application/x-www-form-urlencoded', 'name=a')).toMatchObject(
    refusal(400, 'invalid', 'body'),
  );
});

test('a delete that names JSON but has no body goes through', async () => {
  const { api, owner, plan } = await furnishedBackend();
  const headers = { authorization: `Bearer ${owner.token}`, 'content-type': 'application/json' };

  expect((await send(api, `/plans/${plan.id}`, { method: 'DELETE', headers })).status).toBe(204);
});

test('text is stored as text, trimmed and composed', async () => {
  const { owner } = await furnishedBackend();
  const name = `집'); drop table plans;--`;

  expect((await addPlan(owner, { name: ` ${name.normalize('NFD')}\n` })).name).toBe(name);
});

test('a link cannot span two plans', async () => {
  const { owner, defect } = await furnishedBackend();
  const other = await addDefect(owner, (await addPlan(owner)).id);

  expect(await owner.call('POST', '/shares', { defectIds: [defect.id, other.id] })).toMatchObject(
    refusal(400, 'invalid', 'defectIds'),
  );
});
