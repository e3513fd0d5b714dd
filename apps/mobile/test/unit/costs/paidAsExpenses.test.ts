import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { paidAsExpenses } from '@/lib/costs/paidAsExpenses';
import { withHouseholds } from '../sync/support/household';

const household = withHouseholds();

test('a lost deposit that both devices move to the expenses counts once', async () => {
  const { phone, tablet, planId } = await household();
  const job = { processId: randomUUID(), job: { code: 'own', name: 'Blinds', secondVisit: false } };
  const deposit = { label: 'Deposit', amountKrw: 500_000, date: '2027-01-05', isPaid: true };
  const body = { id: randomUUID(), ...job, ...deposit };
  await phone.write({ type: 'createItem', kind: 'payment', planId, body });
  await phone.sync();
  await tablet.sync();

  for (const device of [phone, tablet])
    await device.write(...paidAsExpenses(device.plan(planId).payments, 'Blinds', '2027-01-06'));
  for (const device of [phone, tablet, phone]) await device.sync();

  for (const device of [phone, tablet]) {
    expect(device.plan(planId)).toMatchObject({
      payments: [],
      expenses: [{ amountKrw: 500_000, date: '2027-01-05', memo: 'Blinds Deposit' }],
    });
    expect(device.reviews).toEqual([]);
  }
});
