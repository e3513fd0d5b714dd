import { randomUUID } from 'node:crypto';
import { firstPayment, LIMITS, paidSum } from '@chagok/contract';
import { createItem, deleteItem, listItems, updateItem } from './planItems';
import { isUnused } from './records';
import type { Write } from './write';

// A process's `paidKrw` is the sum of its paid payments. A caller may read it, or set it.

export async function paidSumOf({ db }: Write, planId: string, processId: string): Promise<number> {
  return Math.min(paidSum(await listItems(db, 'payment', { planId, processId })), LIMITS.maxKrw);
}

/** The ids of the plan's processes, present or removed, that have payments. */
export async function processesWithPayments(
  { db }: Write,
  planId: string,
): Promise<Set<string | null>> {
  const rows = await db
    .selectFrom('planItems')
    .select('processId')
    .distinct()
    .where((eb) => eb.and({ planId, kind: 'payment' }))
    .execute();
  return new Set(rows.map(({ processId }) => processId));
}

/** More goes to the payment without a date; less comes off it first, and then off the newest. */
export async function setPaidSum(
  write: Write,
  planId: string,
  processId: string,
  paidKrw: number,
): Promise<void> {
  const place = { kind: 'payment', planId } as const;
  const paid = (await listItems(write.db, 'payment', { planId, processId }))
    .filter(({ isPaid }) => isPaid)
    .reverse()
    .sort((first, second) => Number(first.date !== null) - Number(second.date !== null));
  let missing = paidKrw - paidSum(paid);

  if (missing > 0 && paid[0]?.date !== null) {
    const payment = firstPayment(processId, missing);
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
