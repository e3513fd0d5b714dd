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

/** Each process's own payments, and those that its trade left when it was removed. Oldest first. */
export async function paymentsOf(
  { db }: Write,
  planId: string,
  processes: PlanProcess[],
): Promise<Map<PlanProcess, Payment[]>> {
  const byProcess = new Map(processes.map((process): [PlanProcess, Payment[]] => [process, []]));
  if (processes.length === 0) return byProcess;
  const ids = processes.map(({ id }) => id);
  const present = db.selectFrom('processes').select('id').where('planId', '=', planId);
  const rows = await db
    .selectFrom('planItems')
    .select('json')
    .where((eb) => eb.and({ planId, kind: 'payment' }))
    .where((eb) => eb('processId', 'in', ids).or('processId', 'not in', present))
    .orderBy('createdAt')
    .orderBy('id')
    .execute();
  for (const { json } of rows) {
    const payment: Payment = JSON.parse(json);
    const process = processOfItem(payment, processes);
    if (process) byProcess.get(process)?.push(payment);
  }
  return byProcess;
}

/**
 * Makes a process's paid payments add up to `paidKrw`. More goes to the payment without a date;
 * less comes off it first, and then off the newest.
 */
export async function setPaidSum(
  write: Write,
  process: PlanProcess,
  paidKrw: number,
): Promise<void> {
  const place = { kind: 'payment', planId: process.planId } as const;
  const [payments = []] = (await paymentsOf(write, process.planId, [process])).values();
  const paid = payments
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
