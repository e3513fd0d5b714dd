import { setTimeout } from 'node:timers/promises';
import { Client } from '@chagok/backend/testing';
import { photoPathOf } from '@chagok/contract';
import { describe, expect, test } from 'vitest';
import { newDefect, newExpense, PHOTO, scheduleOn, withHouseholds } from './support/household';
import { copyAccount, forgetAccount } from './support/serverCopy';

const newHousehold = withHouseholds();

async function backedUp() {
  const household = await newHousehold();
  const { wire, phone, planId } = household;
  const expense = newExpense(planId, { memo: 'Old' });
  await phone.write(expense);
  await phone.sync();
  const putBack = await copyAccount(wire.api, phone.session.user.id);
  // A real restore takes longer than the clock's smallest step.
  const rollBack = () => setTimeout(5).then(putBack);
  return { ...household, expenseId: expense.body.id, rollBack };
}

/** The phone saved a pin on the flooring, and the server has been restored to before it. */
async function withLostPin() {
  const household = await backedUp();
  const { phone, tablet, planId, rollBack } = household;
  const [mine, theirs] = [scheduleOn(phone, planId), scheduleOn(tablet, planId)];
  await mine.pin('flooring', '2027-06-01');
  await mine.save();
  await phone.sync();
  await rollBack();
  return { ...household, mine, theirs };
}

test('what a restored server lost stays on the device, and is sent again when asked', async () => {
  const { phone, tablet, server, planId, rollBack } = await backedUp();
  const schedule = scheduleOn(phone, planId);
  const defect = newDefect(phone, planId, [PHOTO]);
  await phone.write(newExpense(planId), ...defect.writes);
  await schedule.pick('cleaning');
  await schedule.describe('cleaning', { contactName: 'Park' });
  await schedule.save();
  await phone.sync();
  await schedule.pin('flooring', '2027-06-01');
  const { data } = phone;

  await rollBack();
  await phone.sync();
  expect(phone.reviews).toMatchObject([{ cause: { code: 'server_lost' } }]);
  expect(phone.plan(planId)).toMatchObject({ expenses: [{}, {}], defects: [{}] });
  expect(phone.plan(planId).draft).toEqual(data.plans[0].draft);
  expect(await server.ok('GET', `/plans/${planId}/defects`)).toEqual([]);

  await phone.answer('retry');
  await tablet.sync();
  expect(tablet.plan(planId).expenses).toHaveLength(2);
  expect(scheduleOn(tablet, planId).shown('cleaning').contactName).toBe('Park');
  expect((await server.call('GET', photoPathOf(defect.photoIds[0]))).status).toBe(200);
  expect(schedule.shown('flooring').start).toBe('2027-06-01');
});

test('a rollback is noticed after another device has written past it, whose edits stand', async () => {
  const { phone, tablet, planId, expenseId: id, rollBack } = await backedUp();
  await phone.write(newExpense(planId, { memo: 'Lost' }));
  await phone.write({ type: 'updateExpense', planId, id, body: { memo: 'Mine' } });
  await phone.sync();
  await rollBack();
  await tablet.sync();
  await tablet.write({ type: 'updateExpense', planId, id, body: { memo: 'Theirs' } });
  for (const memo of ['One', 'Two']) await tablet.write(newExpense(planId, { memo }));
  await tablet.sync();

  await phone.sync();
  expect(phone.reviews).toMatchObject([
    { cause: { code: 'server_lost' }, excerpts: [{ values: { memo: 'Lost' } }] },
    { cause: 'superseded', excerpts: [{ values: { memo: 'Mine' } }] },
  ]);
  await phone.answer('retry');
  await tablet.sync();
  const memos = tablet.plan(planId).expenses.map(({ memo }) => memo);
  expect(memos.sort()).toEqual(['Lost', 'One', 'Theirs', 'Two']);
});

test('one device’s offer ends when the other has sent the same', async () => {
  const { phone, tablet, planId, rollBack } = await backedUp();
  await phone.write(newExpense(planId));
  for (const device of [phone, tablet]) await device.sync();
  await rollBack();
  for (const device of [phone, tablet]) await device.sync();
  await phone.answer('retry');
  await tablet.sync();
  expect([tablet.reviews, tablet.plan(planId).expenses.length]).toEqual([[], 2]);
});

test('a write that was accepted and not yet read back is offered too', async () => {
  const { wire, phone, planId, rollBack } = await backedUp();
  await phone.write(newExpense(planId, { memo: 'Lost' }));
  await wire.drain((request) =>
    request.line.startsWith('GET') ? undefined : wire.deliver(request),
  );
  await rollBack();
  await (await phone.restart()).sync();
  expect(phone.reviewTexts.join()).toContain('Memo: Lost');
});

test('an account made after the backup is taken over by the same person’s new one', async () => {
  const { name, wire, phone, planId } = await newHousehold();
  await phone.write(newExpense(planId));
  await wire.dropAll();
  await forgetAccount(wire.api, phone.session.user.id);
  await (await phone.signIn(name)).sync();
  await phone.answer('retry');

  const server = new Client(wire.api, phone.session.token);
  expect(await server.ok('GET', '/changes')).toMatchObject({
    plans: [{ name: 'Our flat', status: 'saved' }],
    processes: [{ estimateKrw: 6_000_000 }, {}, {}],
    expenses: [{ memo: 'Snacks' }],
  });
});

test('a lost pin is shown when its process has been removed since the restore', async () => {
  const { phone, tablet, theirs } = await withLostPin();
  await theirs.step([{ type: 'remove', id: theirs.shown('flooring').id }]);
  await theirs.save();
  await tablet.sync();

  await phone.sync();
  expect(phone.reviews.find(({ cause }) => cause === 'deleted')?.excerpts).toMatchObject([
    { values: { pinnedStart: '2027-06-01' } },
  ]);
});

test('a drafted pin is shown when its process goes with what the server lost', async () => {
  const { phone, planId, rollBack } = await backedUp();
  const schedule = scheduleOn(phone, planId);
  await schedule.pick('cleaning');
  await schedule.save();
  await phone.sync();
  await schedule.pin('cleaning', '2027-06-01');
  await rollBack();
  await phone.sync();

  await phone.answer('discard');
  expect(phone.reviews).toMatchObject([
    { cause: 'deleted', excerpts: [{ values: { pinnedStart: '2027-06-01' } }] },
  ]);
  await phone.answer('retry');
  expect(schedule.shown('cleaning').pinnedStart).toBe('2027-06-01');
});

test.each(['resent', 'withheld'])(
  'no plan is deleted over a pin that a %s save hides',
  async (how) => {
    const { phone, tablet, server, planId, mine, theirs } = await withLostPin();
    await theirs.pick('cleaning');
    await theirs.pin('cleaning', '2027-07-01');
    await theirs.save();
    await tablet.sync();
    await mine.save();
    await phone.sync();
    expect(mine.shown('cleaning')).toBeUndefined();

    if (how === 'resent') await phone.engine.retry(phone.reviews[0].id);
    await phone.write({ type: 'deletePlan', planId });
    await phone.sync();
    expect(phone.reviews).toMatchObject([
      { cause: 'removalUndone', excerpts: [{ values: { pinnedStart: '2027-07-01' } }] },
    ]);
    expect((await server.ok('GET', '/changes')).plans).toHaveLength(1);
  },
);

describe('a replaced value that a restore brings back is not overwritten unseen', () => {
  /** The phone has let its lost edit go, and the tablet still offers to send it again. */
  async function discardedOnPhone() {
    const { wire, phone, tablet, server, planId } = await newHousehold();
    await tablet.write({ type: 'updatePlan', planId, body: { name: 'Theirs' } });
    await tablet.sync();
    const putBack = await copyAccount(wire.api, phone.session.user.id);
    await phone.write({ type: 'updatePlan', planId, body: { name: 'Mine' } });
    for (const device of [phone, tablet]) await device.sync();
    await setTimeout(5).then(putBack);
    for (const device of [phone, tablet]) await device.sync();
    await phone.answer('discard');
    return { tablet, nameOnServer: async () => (await server.ok('GET', '/changes')).plans[0].name };
  }

  test('when the other device refreshes first', async () => {
    const { tablet, nameOnServer } = await discardedOnPhone();
    await tablet.sync();
    expect(await nameOnServer()).toBe('Theirs');
    expect(tablet.reviews).toMatchObject([
      {
        cause: 'superseded',
        excerpts: [{ values: { name: 'Mine' } }],
        standing: { name: 'Theirs' },
      },
    ]);
  });

  test('when it sends the lost edit again first', async () => {
    const { tablet, nameOnServer } = await discardedOnPhone();
    await tablet.answer('retry');
    expect(await nameOnServer()).toBe('Mine');
    expect(tablet.reviews).toMatchObject([
      { cause: 'replaced', excerpts: [{ values: { name: 'Theirs' } }], standing: { name: 'Mine' } },
    ]);
  });
});

test.each([
  [false, []],
  [true, ['savedElsewhere']],
])(
  'a restore is taken for another device’s save only if there was one: %s',
  async (saves, notices) => {
    const { phone, tablet, theirs } = await withLostPin();
    if (saves) await theirs.pick('cleaning').then(theirs.save);
    for (const device of [tablet, phone]) await device.sync();
    expect([...phone.state.notices.values()]).toEqual(notices);
  },
);
