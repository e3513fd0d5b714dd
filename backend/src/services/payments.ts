import { randomUUID } from 'node:crypto';
import {
  firstPayment,
  paidSum,
  type Payment,
  type PlanProcess,
  processOfItem,
} from '@chagok/contract';
import { createItem, deleteItem, updateItem } from './planItems';
import { isUnused } from './records';
import type { Write } from './write';

// A process's `paidKrw` is the sum of its paid payments. A caller may read it, or set it.

/** Its own, and those that its trade left behind when it was removed before. Oldest first. */
export async function paymentsOf({ db }: Write, process: PlanProcess): Promise<Payment[]> {
  const { id, planId } = process;
  const present = db.selectFrom('processes').select('id').where('planId', '=', planId);
  const rows = await db
    .selectFrom('planItems')
    .select('json')
    .where((eb) => eb.and({ planId, kind: 'payment' }))
    .where((eb) => eb('processId', '=', id).or('processId', 'not in', present))
    .orderBy('createdAt')
    .orderBy('id')
    .execute();
  return rows
    .map(({ json }): Payment => JSON.parse(json))
    .filter((payment) => processOfItem(payment, [process]));
}

/** More goes to the payment without a date; less comes off it first, and then off the newest. */
export async function setPaidSum(
  write: Write,
  process: PlanProcess,
  paidKrw: number,
): Promise<void> {
  const place = { kind: 'payment', planId: process.planId } as const;
  const paid = (await paymentsOf(write, process))
    .filter(({ isPaid }) => isPaid)
    .reverse()
    .sort((first, second) => Number(first.date !== null) - Number(second.date !== null));
  let missing = paidKrw - paidSum(paid);

  if (missing > 0 && paid[0]?.date !== null) {
    const payment = firstPayment(process, missing);
    const id = (await isUnused(write, { ...place, id: payment.id })) ? payment.id : randomUUID();
    return createItem(write, place, { ...payment, id });
  }
  for (const payment of paid) {
    if (missing === 0) return;
    const amountKrw = Math.max(0, payment.amountKrw + missing);
    missing -= amountKrw - payment.amountKrw;
    if (amountKrw > 0) await updateItem(write, place, payment.id, { amountKrw });
    else await deleteItem(write, place, payment.id);
  }
}
