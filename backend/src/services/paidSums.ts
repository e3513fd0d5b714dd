import { LIMITS, paidSum, processOfItem, type Payment, type PlanProcess } from '@chagok/contract';
import { paymentsOf, setPaidSum } from './payments';
import { listItems } from './planItems';
import { listProcesses, storeProcesses } from './processes';
import type { Write } from './write';

// Keeps each process's `paidKrw` equal to the sum of its paid payments.

async function storePaidSum(
  write: Write,
  process: PlanProcess,
  payments: Payment[],
): Promise<void> {
  const paidKrw = Math.min(paidSum(payments), LIMITS.maxKrw);
  if (process.paidKrw !== paidKrw) await storeProcesses(write, [{ ...process, paidKrw }]);
}

/** Changes one payment, and then the sums of the process that it had and the one that it has. */
export async function changePayment(
  write: Write,
  payment: { planId: string; id: string },
  change: () => Promise<void>,
): Promise<void> {
  const { planId } = payment;
  const before = await listItems(write.db, 'payment', payment);
  await change();
  const after = await listItems(write.db, 'payment', payment);
  const processes = await listProcesses(write.db, { planId });
  const touched = [...before, ...after].flatMap((it) => processOfItem(it.parse(), processes) ?? []);
  for (const [process, payments] of await paymentsOf(write, planId, touched)) {
    await storePaidSum(write, process, payments);
  }
}

/** A new process may have payments already, or bring a figure that becomes its first. */
export async function settlePayments(
  write: Write,
  planId: string,
  added: PlanProcess[],
): Promise<void> {
  for (const [process, payments] of await paymentsOf(write, planId, added)) {
    if (payments.length > 0) await storePaidSum(write, process, payments);
    else if (process.paidKrw > 0) await setPaidSum(write, process, process.paidKrw);
  }
}
