import { expect, test } from 'vitest';
import { newProcesses, newSave } from '../testing/samples';
import { addPlan } from '../testing/furnish';
import { furnishedBackend, refusal, startBackend } from './support/backend';

const urlOf = (plan) => `/plans/${plan.id}/processes`;

test('a schedule is stored as sent and read back in rank order', async () => {
  const user = await (await startBackend()).user();
  const plan = await addPlan(user);
  const processes = newProcesses(100);
  // A Sunday, long before its prerequisites: the user's decision.
  const pinned = { pinnedStart: '2027-04-25', start: '2027-04-25', acceptedWarnings: ['a', 'b'] };
  const flags = { secondVisit: true, waitEdited: true, waitIsCalendar: false };
  Object.assign(processes[90], pinned, flags, {
    estimateKrw: 10_000_000_000,
    notes: '"a"\\\n\t\u0001😀',
  });
  const save = newSave(plan.id, processes.toReversed(), { startDate: '2027-05-03', areaM2: 59 });

  await user.ok('PUT', urlOf(plan), save);

  expect(await user.ok('GET', urlOf(plan))).toEqual(
    processes.map((one) => ({ ...one, planId: plan.id })),
  );
  expect(await user.ok('GET', `/plans/${plan.id}`)).toMatchObject({
    status: 'saved',
    revision: save.revision,
    startDate: '2027-05-03',
    areaM2: 59,
  });
});

test('a plan with no schedule has no processes', async () => {
  const user = await (await startBackend()).user();

  expect(await user.ok('GET', urlOf(await addPlan(user)))).toEqual([]);
});

test('a save moves dates but never overwrites details', async () => {
  const {
    owner,
    plan,
    processes: [first],
  } = await furnishedBackend();
  const details = {
    name: '내 작업',
    contactName: '새 팀',
    contactPhone: '02-000-0000',
    estimateKrw: 5,
    paidKrw: 3,
    notes: '메모',
    status: 'doing',
    actualStart: '2027-04-27',
  };
  await owner.ok('PATCH', `${urlOf(plan)}/${first.id}`, details);
  const moved = { ...first, workDays: 9, end: '2027-06-01', waitUntil: '2027-06-01' };

  expect(await owner.ok('PUT', urlOf(plan), newSave(plan.revision, [moved]))).toEqual([
    { ...moved, ...details },
  ]);
});

test('of two saves on one revision, one wins whole and the other is stale', async () => {
  const { owner, plan } = await furnishedBackend();
  const saves = [newSave(plan.revision, newProcesses(5)), newSave(plan.revision, newProcesses(7))];

  const answers = await Promise.all(saves.map((save) => owner.call('PUT', urlOf(plan), save)));

  const winner = answers.findIndex(({ status }) => status === 200);
  expect(answers[1 - winner]).toMatchObject(refusal(409, 'stale_revision'));
  expect(await owner.ok('GET', urlOf(plan))).toMatchObject(saves[winner].processes);
});

test('saves chain their revisions, and repeating the last one changes nothing', async () => {
  const { owner, plan, processes } = await furnishedBackend();
  const first = newSave(plan.revision, processes.slice(1));
  const second = newSave(first.revision, processes.slice(2));

  for (const save of [first, second, second]) await owner.ok('PUT', urlOf(plan), save);

  expect(await owner.ok('GET', urlOf(plan))).toEqual(processes.slice(2));
});

test('a save that names no new revision is refused, not dropped', async () => {
  const { owner, plan } = await furnishedBackend();

  const answer = await owner.call(
    'PUT',
    urlOf(plan),
    newSave(plan.revision, [], { revision: plan.revision }),
  );

  expect(answer).toMatchObject(refusal(400, 'invalid', 'revision'));
});

test('a saved plan never becomes a draft again', async () => {
  const { owner, plan } = await furnishedBackend();

  await owner.ok('PUT', urlOf(plan), newSave(plan.revision, [], { status: 'draft' }));

  expect((await owner.ok('GET', `/plans/${plan.id}`)).status).toBe('saved');
});

test('a removed process refuses edits, and undo brings it back under its id', async () => {
  const { owner, plan, processes } = await furnishedBackend();
  const { cursor } = await owner.ok('GET', '/changes');
  const removal = newSave(plan.revision, []);
  await owner.ok('PUT', urlOf(plan), removal);

  expect(
    await owner.call('PATCH', `${urlOf(plan)}/${processes[0].id}`, { notes: 'x' }),
  ).toMatchObject(refusal(404, 'deleted'));

  await owner.ok('PUT', urlOf(plan), newSave(removal.revision, processes));
  expect(await owner.ok('GET', `/changes?cursor=${cursor}`)).toMatchObject({
    processes,
    deleted: [],
  });
});

test('a save cannot take a process from the user’s other plan', async () => {
  const { owner, processes, rows } = await furnishedBackend();
  const other = await addPlan(owner);
  const before = await rows();

  const answer = await owner.call(
    'PUT',
    urlOf(other),
    newSave(other.id, [...newProcesses(1), processes[0]]),
  );

  expect(answer).toMatchObject(refusal(404, 'not_found', 'processes.1.id'));
  expect(await rows()).toEqual(before);
});
