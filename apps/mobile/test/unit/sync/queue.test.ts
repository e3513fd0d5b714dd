import { Client } from '@chagok/backend/testing';
import { photoPathOf } from '@chagok/contract';
import { budgetSums, EMPTY_DRAFT } from '@chagok/scheduler';
import { describe, expect, test } from 'vitest';
import { formatFor } from '@/lib/i18n/format';
import { describeValues } from '@/lib/sync/describeExcerpt';
import { describeCause } from '@/lib/sync/describeReview';
import type { Device } from './support/Device';
import { newDefect, newExpense, newPlan, PHOTO, withHouseholds } from './support/household';
import { settle } from './support/Wire';

const newHousehold = withHouseholds();

function remainingOn(device: Device, planId: string) {
  const { plan, processes, expenses } = device.plan(planId);
  return budgetSums(plan.budgetKrw, processes, expenses).remainingKrw;
}

describe('replay', () => {
  test('a lost reply and two reconnects at once give one expense', async () => {
    const { wire, phone, tablet, planId } = await newHousehold();
    await phone.write(newExpense(planId, { amountKrw: 500_000 }));
    await wire.loseReplies();

    const reconnects = Promise.all([phone.engine.refresh(), phone.engine.refresh()]);
    await settle();
    expect(wire.waiting).toHaveLength(1);
    await Promise.all([reconnects, wire.drain()]);
    await tablet.sync();

    for (const device of [phone, tablet]) {
      expect(device.plan(planId).expenses).toHaveLength(1);
      expect(remainingOn(device, planId)).toBe(3_500_000);
    }
  });

  test('two alike snacks stay two', async () => {
    const { wire, phone, tablet, planId } = await newHousehold();
    await phone.write(newExpense(planId));
    await phone.write(newExpense(planId));
    await wire.dropAll();
    await phone.sync();
    await tablet.sync();
    expect(tablet.plan(planId).expenses).toHaveLength(2);
    expect(remainingOn(tablet, planId)).toBe(3_984_000);
  });

  test('the queue outlives a killed app, and keeps its order', async () => {
    const { wire, phone, tablet, planId } = await newHousehold();
    for (let budgetKrw = 1; budgetKrw <= 12; budgetKrw++)
      await phone.write({ type: 'updatePlan', planId, body: { budgetKrw } });
    await wire.dropAll();
    await phone.restart();
    expect(phone.plan(planId).plan.budgetKrw).toBe(12);
    await phone.sync();
    await tablet.sync();
    expect(tablet.plan(planId).plan.budgetKrw).toBe(12);
  });

  test('an unchanged account costs one request with no body', async () => {
    const { wire, phone } = await newHousehold();
    const { data } = phone;
    const syncing = phone.engine.sync();
    await wire.drain(async (request) => {
      const answer = await wire.deliver(request);
      expect(answer).toMatchObject({ status: 204, data: '' });
      return answer;
    });
    expect(await syncing).toBe(true);
    expect(wire.log).toEqual(['GET /changes']);
    expect(phone.data).toBe(data);
  });

  test('retries back off, and a new edit does not cut the wait short', async () => {
    const { wire, phone, planId } = await newHousehold();
    await phone.write(newExpense(planId));
    const delays = [];
    for (let attempt = 0; attempt < 7; attempt++) {
      await wire.dropAll();
      await phone.write(newExpense(planId));
      expect(wire.waiting).toEqual([]);
      delays.push(...[...phone.timers].map(({ delayMs }) => delayMs / 1000));
      phone.fireTimers();
    }
    expect(delays).toEqual([1, 2, 4, 8, 16, 30, 30]);
    await wire.drain();
    expect(phone.state.queue).toEqual([]);
    expect(phone.timers.size).toBe(0);
  });

  test('a 429 is retried when the server says', async () => {
    const { wire, phone, planId } = await newHousehold();
    await phone.write(newExpense(planId));
    await wire.drain(() => ({ status: 429, headers: { 'retry-after': '45' } }));
    expect(wire.log).toHaveLength(1);
    expect([...phone.timers]).toMatchObject([{ delayMs: 45_000 }]);
  });

  test.each([
    [408, '', 'serverBusy'],
    [500, '', 'serverBusy'],
    [507, '', 'serverFull'],
    [200, '<html>Log in to this Wi-Fi</html>', 'unreachable'],
  ])('after a %i %s the edit still waits, and the user is told', async (status, data, cause) => {
    const { wire, phone, planId } = await newHousehold();
    await phone.write(newExpense(planId));
    await wire.drain(() => ({ status, data }));
    expect(phone.state.queue).toMatchObject([{ state: 'waiting' }]);
    expect(phone.stall).toMatchObject({ cause });
  });

  test('a 401 keeps the queue for that account alone', async () => {
    const { name, wire, phone, tablet, planId } = await newHousehold();
    await new Client(wire.api, phone.session.token).call('DELETE', '/auth/session');
    await phone.write(newExpense(planId));
    await wire.drain();
    expect(phone.stall).toEqual({ cause: 'signedOut' });

    wire.log.length = 0;
    await (await phone.signIn('A neighbour')).sync();
    expect(phone.data.plans).toEqual([]);
    expect(wire.log).toEqual(['GET /changes']);

    await (await phone.signIn(name)).sync();
    await tablet.sync();
    expect(tablet.plan(planId).expenses).toHaveLength(1);
  });
});

describe('a rejected edit', () => {
  async function withRejectedExpense() {
    const household = await newHousehold();
    const { wire, phone, planId } = household;
    const expense = newExpense(planId, { date: '2027-02-29', amountKrw: 1_500_000 });
    await phone.write(
      expense,
      { type: 'updateExpense', planId, id: expense.body.id, body: { memo: 'Tiles' } },
      newExpense(planId),
    );
    await wire.drain();
    return household;
  }

  test('is set aside with what depends on it, while the rest goes on', async () => {
    const { phone, tablet, planId } = await withRejectedExpense();
    await tablet.sync();
    expect(tablet.plan(planId).expenses).toMatchObject([{ amountKrw: 8000 }]);
    expect((await phone.restart()).state.queue).toMatchObject([
      {
        state: 'rejected',
        rejection: { code: 'invalid', field: 'date' },
        about: { planName: 'Our flat' },
      },
      { state: 'waiting' },
    ]);
  });

  test('gives its reason and its data in the user’s language', async () => {
    const [review] = (await withRejectedExpense()).phone.reviews;
    expect(describeCause(review, formatFor('en'))).toBe(
      'The server did not accept this value: Date.',
    );
    expect(describeValues(review.excerpts[0], formatFor('ko'))).toEqual(
      expect.arrayContaining(['분류: 식비', '금액: 1,500,000원', '메모: Tiles']),
    );
  });

  test('takes what depends on it along when discarded', async () => {
    const { phone, planId } = await withRejectedExpense();
    await phone.engine.discard(phone.rejected[0].id);
    expect(phone.state.queue).toEqual([]);
    expect(phone.plan(planId).expenses).toMatchObject([{ amountKrw: 8000 }]);
  });

  test('goes through on Retry, before a later edit of the same field', async () => {
    const { wire, phone, tablet, planId } = await newHousehold();
    await phone.write({ type: 'updatePlan', planId, body: { name: 'First' } });
    wire.take().answer({ status: 403 });
    await phone.write({ type: 'updatePlan', planId, body: { name: 'Second' } });
    await wire.drain();
    await phone.engine.retry(phone.rejected[0].id);
    await wire.drain();
    await tablet.sync();
    expect(tablet.plan(planId).plan.name).toBe('Second');
  });
});

describe('photos', () => {
  test('follow their defect, hold up no edit, and leave the device once they are up', async () => {
    const { wire, phone, server, planId } = await newHousehold();
    const { writes, photoIds } = newDefect(phone, planId, [PHOTO]);
    await phone.write(...writes);
    expect(wire.log).toEqual([`POST /plans/${planId}/defects`]);
    while (wire.waiting[0].line !== 'POST /photos') {
      const request = wire.take();
      request.answer(await wire.deliver(request));
      await settle();
    }

    const slowUpload = wire.take();
    await phone.write(newExpense(planId));
    await wire.drain();
    expect(await server.ok('GET', `/plans/${planId}/expenses`)).toHaveLength(1);
    expect(phone.photoFiles.size).toBe(1);

    slowUpload.answer(await wire.deliver(slowUpload));
    await settle();
    expect(phone.photoFiles.size).toBe(0);
    expect((await server.call('GET', photoPathOf(photoIds[0]))).status).toBe(200);
  });

  test('of a defect deleted offline are never sent', async () => {
    const { wire, phone, planId } = await newHousehold();
    const { id, writes } = newDefect(phone, planId, [PHOTO, PHOTO]);
    await phone.write(...writes);
    await phone.write({ type: 'deleteDefect', planId, id });
    await phone.sync();
    expect(wire.log).not.toContain('POST /photos');
    expect(phone.photoFiles.size).toBe(0);
  });

  test('that are refused or lost come off their defect when discarded', async () => {
    const { phone, tablet, planId } = await newHousehold();
    const { writes, photoIds } = newDefect(phone, planId, [PHOTO, Buffer.from('no photo'), PHOTO]);
    phone.photoFiles.delete(photoIds[2]);
    await phone.write(...writes);
    await phone.sync();
    expect(phone.rejected.map(({ rejection }) => rejection?.code)).toEqual([
      'not_an_image',
      'photo_lost',
    ]);

    for (const { id } of phone.rejected) await phone.engine.discard(id);
    await phone.sync();
    await tablet.sync();
    expect(tablet.plan(planId).defects[0].photoPaths).toEqual([photoPathOf(photoIds[0])]);
    expect(phone.photoFiles.size).toBe(0);
  });
});

describe('a full disk', () => {
  test('fails the edit, which is neither shown nor sent', async () => {
    const { wire, phone, planId } = await newHousehold();
    const { data } = phone;
    phone.disk.isFull = true;
    await expect(phone.write(newExpense(planId), newPlan())).rejects.toThrow('full');
    expect(phone.data).toBe(data);
    expect(wire.log).toEqual([]);

    phone.disk.isFull = false;
    await phone.write(newExpense(planId));
    expect((await phone.restart()).plan(planId).expenses).toHaveLength(1);
  });

  test('takes back a draft, which was shown before it was stored', async () => {
    const { phone, planId } = await newHousehold();
    const { data } = phone;
    const draft = { ...EMPTY_DRAFT, change: { plan: {}, added: [], removed: ['a'], changed: {} } };
    const shown = [];
    phone.engine.store.subscribe(() => shown.push(phone.plan(planId).draft));
    phone.disk.isFull = true;
    await expect(phone.commit(() => ({ drafts: { [planId]: draft } }))).rejects.toThrow('full');
    expect(shown).toEqual([draft, EMPTY_DRAFT]);
    expect(phone.data).toBe(data);
  });

  test('pauses syncing until there is room, and doubles nothing', async () => {
    const { wire, phone, planId } = await newHousehold();
    await phone.write(newExpense(planId));
    phone.disk.isFull = true;
    await wire.drain();
    expect(phone.stall).toEqual({ cause: 'deviceFailed' });

    phone.disk.isFull = false;
    expect(await phone.sync()).toBe(true);
    expect(phone.plan(planId).expenses).toHaveLength(1);
  });
});
