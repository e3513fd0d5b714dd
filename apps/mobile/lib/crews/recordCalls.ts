import type { ItemFields } from '@chagok/contract';
import { randomUUID } from 'expo-crypto';
import { planDataOf } from '@/lib/store/accountData';
import { commit } from '@/lib/store/commit';
import { callWrites } from '@/lib/schedule/callWrites';

/** Ticks a crew off, or takes that back. */
export function recordCalls(
  planId: string,
  known: readonly ItemFields['call'][],
): Promise<boolean> {
  return commit((account) => {
    const data = planDataOf(account, planId);
    return data ? { writes: callWrites(data, known, randomUUID) } : {};
  });
}
