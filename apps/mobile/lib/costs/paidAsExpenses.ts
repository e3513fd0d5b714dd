import type { Payment } from '@chagok/contract';
import type { IsoDate } from '@chagok/scheduler';
import type { Write } from '@/lib/store/write';

/**
 * Money paid for work that left the plan is in no estimate. As expenses, it counts again. Each takes
 * its payment's id, so that it counts once if two devices move it.
 */
export function paidAsExpenses(
  payments: readonly Payment[],
  name: string,
  today: IsoDate,
): Write[] {
  return payments
    .filter(({ isPaid }) => isPaid)
    .flatMap(({ id, planId, label, amountKrw, date }): Write[] => [
      {
        type: 'createExpense',
        planId,
        body: {
          id,
          category: 'other',
          amountKrw,
          date: date ?? today,
          memo: `${name} ${label}`.trim(),
        },
      },
      { type: 'deleteItem', kind: 'payment', planId, id },
    ]);
}
