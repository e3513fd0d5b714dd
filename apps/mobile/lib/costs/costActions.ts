import { pickFields, type ProcessDetails, type ScheduledProcess } from '@chagok/contract';
import type { IsoDate, JobAccount } from '@chagok/scheduler';
import { randomUUID } from 'expo-crypto';
import { showUndoToast } from '@/lib/feedback/toast';
import { saveDetails } from '@/lib/schedule/scheduleActions';
import { commit } from '@/lib/store/commit';
import type { Write } from '@/lib/store/write';

/** Sets an estimate or a contact in place of what may have been typed, with a way back. */
export async function replaceDetails(
  planId: string,
  process: ScheduledProcess,
  details: Partial<ProcessDetails>,
  message: string,
): Promise<void> {
  const before = pickFields(process, Object.keys(details) as (keyof ProcessDetails)[]);
  if (await saveDetails(planId, process.id, details)) {
    showUndoToast(message, () => saveDetails(planId, process.id, before));
  }
}

/** Money paid for work that left the plan is in no estimate. As expenses, it counts again. */
export function movePaidToExpenses(
  planId: string,
  { payments }: JobAccount,
  name: string,
  today: IsoDate,
): Promise<boolean> {
  const writes = payments
    .filter(({ isPaid }) => isPaid)
    .flatMap(({ id, label, amountKrw, date }): Write[] => [
      {
        type: 'createExpense',
        planId,
        body: {
          id: randomUUID(),
          category: 'other',
          amountKrw,
          date: date ?? today,
          memo: `${name} ${label}`.trim(),
        },
      },
      { type: 'deleteItem', kind: 'payment', planId, id },
    ]);
  return commit({ writes });
}
