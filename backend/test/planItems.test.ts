import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { newPlan, newProcesses, newSave } from '../testing/samples';
import { refusal, startBackend } from './support/backend';

async function savedPlan(fields = {}) {
  const backend = await startBackend();
  const owner = await backend.user();
  const { id } = await owner.ok('POST', '/plans', newPlan());
  const path = `/plans/${id}`;
  const save = newSave(id, newProcesses(2, fields));
  const processes = await owner.ok('PUT', `${path}/processes`, save);
  const [first] = processes;
  return {
    ...backend,
    owner,
    path,
    save,
    processes,
    first,
    patchFirst: (patch) => owner.call('PATCH', `${path}/processes/${first.id}`, patch),
    readFirst: async () => (await owner.ok('GET', `${path}/processes`))[0],
  };
}

function newPayment(processId: string, amountKrw: number, isPaid = true) {
  return { id: randomUUID(), processId, label: '계약금', amountKrw, date: '2027-04-20', isPaid };
}

describe('payments', () => {
  test('add up to paidKrw, once they are paid', async () => {
    const { owner, path, first, readFirst } = await savedPlan();
    const deposit = await owner.ok('POST', `${path}/payments`, newPayment(first.id, 300_000));
    const due = await owner.ok('POST', `${path}/payments`, newPayment(first.id, 700_000, false));
    expect((await readFirst()).paidKrw).toBe(300_000);
    await owner.ok('PATCH', `${path}/payments/${due.id}`, { isPaid: true });
    expect((await readFirst()).paidKrw).toBe(1_000_000);
    await owner.ok('DELETE', `${path}/payments/${deposit.id}`);
    expect((await readFirst()).paidKrw).toBe(700_000);
  });

  test('follow a paidKrw that a caller sets', async () => {
    const { owner, path, first, patchFirst } = await savedPlan();
    await owner.ok('POST', `${path}/payments`, newPayment(first.id, 300_000));
    const amountsAfter = async (paidKrw: number) => {
      expect((await patchFirst({ paidKrw })).body.paidKrw).toBe(paidKrw);
      return (await owner.ok('GET', `${path}/payments`)).map((it) => it.amountKrw).sort();
    };
    expect(await amountsAfter(500_000)).toEqual([200_000, 300_000]);
    expect(await amountsAfter(700_000)).toEqual([300_000, 400_000]);
    expect(await amountsAfter(100_000)).toEqual([100_000]);
    expect(await amountsAfter(300_000)).toEqual([100_000, 200_000]);
    expect(await amountsAfter(0)).toEqual([]);
  });

  test('begin with the figure that a new process brings', async () => {
    const { owner, path, first } = await savedPlan({ paidKrw: 50_000 });
    expect(await owner.ok('GET', `${path}/payments`)).toContainEqual(
      expect.objectContaining({ processId: first.id, amountKrw: 50_000, isPaid: true }),
    );
  });

  test('outlast the removal of their process', async () => {
    const { owner, path, save, first, processes } = await savedPlan();
    await owner.ok('POST', `${path}/payments`, newPayment(first.id, 300_000));
    const without = newSave(save.revision, processes.slice(1));
    await owner.ok('PUT', `${path}/processes`, without);
    const [back] = await owner.ok('PUT', `${path}/processes`, newSave(without.revision, processes));
    expect(back.paidKrw).toBe(300_000);
  });

  test('pass to their trade when it is picked again', async () => {
    const { owner, path, save, first, processes, readFirst } = await savedPlan({ paidKrw: 50_000 });
    const again = { ...first, id: randomUUID(), paidKrw: 0 };
    const repicked = newSave(save.revision, [again, ...processes.slice(1)]);
    expect((await owner.ok('PUT', `${path}/processes`, repicked))[0].paidKrw).toBe(50_000);
    await owner.ok('PATCH', `${path}/payments/${first.id}`, { amountKrw: 70_000 });
    expect((await readFirst()).paidKrw).toBe(70_000);
  });

  test('are neither another kind nor another user’s', async () => {
    const { owner, path, first, user } = await savedPlan();
    const { id } = await owner.ok('POST', `${path}/payments`, newPayment(first.id, 1));
    const stranger = await user('A stranger');
    const notFound = refusal(404, 'not_found');
    expect(await owner.call('DELETE', `${path}/quotes/${id}`)).toMatchObject(notFound);
    expect(await stranger.call('DELETE', `${path}/payments/${id}`)).toMatchObject(notFound);
    expect(await stranger.call('GET', `${path}/payments`)).toMatchObject(notFound);
  });
});

describe('a caller that knows only the first release', () => {
  test('is not told of deletions that it cannot read', async () => {
    const { owner, path, first } = await savedPlan();
    const { cursor } = await owner.ok('GET', '/changes');
    const { id } = await owner.ok('POST', `${path}/payments`, newPayment(first.id, 1));
    await owner.ok('DELETE', `${path}/payments/${id}`);
    expect((await owner.ok('GET', `/changes?cursor=${cursor}`)).deleted).toEqual([]);
  });

  test('erases no field by leaving it out of a save', async () => {
    const { owner, path, save, processes } = await savedPlan({ worksSaturdays: true });
    const flexible = newSave(save.revision, processes, { arrangement: 'flexible' });
    await owner.ok('PUT', `${path}/processes`, flexible);
    const bare = processes.map(({ worksSaturdays, actualStart, actualEnd, ...known }) => known);
    const saved = await owner.ok('PUT', `${path}/processes`, newSave(flexible.revision, bare));
    expect(saved).toEqual(processes);
    expect((await owner.ok('GET', path)).arrangement).toBe('flexible');
  });

  test('records work as planned by its status alone', async () => {
    const { first, patchFirst } = await savedPlan();
    const planned = { actualStart: first.start, actualEnd: first.end };
    expect((await patchFirst({ status: 'done' })).body).toMatchObject(planned);
    const none = { actualStart: null, actualEnd: null };
    expect((await patchFirst({ status: 'todo' })).body).toMatchObject(none);
  });
});

describe('real dates', () => {
  const facts = { status: 'done', actualStart: '2027-04-27', actualEnd: '2027-04-28' };

  test('stand through a save that has not seen them', async () => {
    const { owner, path, save, processes, patchFirst, readFirst } = await savedPlan();
    await patchFirst(facts);
    const later = { start: '2027-06-01', end: '2027-06-01', waitUntil: '2027-06-30' };
    const moved = processes.map((process) => ({ ...process, ...later }));
    await owner.ok('PUT', `${path}/processes`, newSave(save.revision, moved));
    expect(await readFirst()).toMatchObject(facts);
  });

  test('never end before they start', async () => {
    const { patchFirst } = await savedPlan();
    expect(await patchFirst({ ...facts, actualEnd: '2027-04-26' })).toMatchObject(
      refusal(400, 'invalid'),
    );
  });
});
