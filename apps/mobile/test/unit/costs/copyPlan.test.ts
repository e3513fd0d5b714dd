import { randomUUID } from 'node:crypto';
import { costFieldsOf } from '@chagok/contract';
import { expect, test } from 'vitest';
import { copyCommit } from '@/lib/options/copyCommit';
import { scheduleViewOf } from '@/lib/schedule/scheduleView';
import { calendar } from '../schedule/support';
import { newExpense, newPlan, scheduleOn, withHouseholds } from '../sync/support/household';

const household = withHouseholds();

function add(device, planId, kind, code, fields) {
  const job = costFieldsOf(scheduleOn(device, planId).shown(code));
  const body = { id: randomUUID(), ...job, ...fields };
  return device.write({ type: 'createItem', kind, planId, body });
}

const QUOTE = { crewName: 'Tile crew', phone: '', amountKrw: 3_000_000, note: '' };
const DEPOSIT = { label: 'Deposit', amountKrw: 500_000, date: '2027-01-05', isPaid: true };

async function copy(device, planId) {
  const data = device.plan(planId);
  const view = scheduleViewOf(data, calendar, '2027-01-06');
  const copyId = randomUUID();
  await device.commit(() => copyCommit(data, view, copyId, randomUUID));
  return copyId;
}

test('a copy takes what is on screen with its quotes, and no money that was spent', async () => {
  const { phone, tablet, planId } = await household();
  await add(phone, planId, 'payment', 'demolition', DEPOSIT);
  const name = '🏠'.repeat(20);
  await phone.write(newExpense(planId), { type: 'updatePlan', planId, body: { name } });
  await phone.sync();
  await scheduleOn(phone, planId).pick('tiling');
  await add(phone, planId, 'quote', 'tiling', QUOTE);
  const copyId = await copy(phone, planId);
  await phone.sync();
  await tablet.sync();

  const { plan, processes, quotes, payments, expenses } = tablet.plan(copyId);
  expect(plan).toMatchObject({ name: `${'🏠'.repeat(19)} B`, status: 'draft' });
  expect(processes[0]).toMatchObject({ estimateKrw: 6_000_000, paidKrw: 0 });
  expect(quotes).toMatchObject([{ ...QUOTE, processId: processes[1].id }]);
  expect([payments, expenses, phone.rejected]).toEqual([[], [], []]);
  expect(tablet.plan(planId).processes).toHaveLength(3);
});

test('a copy that loses the second place waits whole, and uploads once there is room', async () => {
  const { phone, tablet, planId } = await household();
  const other = newPlan('From the tablet');
  await tablet.write(other);
  await tablet.sync();
  await add(phone, planId, 'quote', 'flooring', QUOTE);
  const copyId = await copy(phone, planId);
  await phone.sync();
  expect(phone.plan(copyId).processes).toHaveLength(3);

  await phone.write({ type: 'deletePlan', planId: other.body.id });
  await phone.sync();
  await phone.sync();
  await tablet.sync();
  expect(tablet.plan(copyId)).toMatchObject({ processes: { length: 3 }, quotes: [QUOTE] });
});

test('undoing a removal does not bring back a payment that was deleted since', async () => {
  const { phone, planId } = await household();
  const copyId = await copy(phone, planId);
  await add(phone, copyId, 'payment', 'flooring', DEPOSIT);
  await phone.sync();
  const schedule = scheduleOn(phone, copyId);
  await schedule.step([{ type: 'remove', id: schedule.shown('flooring').id }]);
  const [{ id }] = phone.plan(copyId).payments;
  await phone.write({ type: 'deleteItem', kind: 'payment', planId: copyId, id });
  await schedule.step('undo');
  await phone.sync();
  expect(phone.plan(copyId)).toMatchObject({ processes: { length: 3 }, payments: [] });
});
