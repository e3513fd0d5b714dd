import type { ItemFields } from '@chagok/contract';
import { randomUUID } from 'expo-crypto';
import { callWrites } from '@/lib/schedule/callWrites';
import { commitToPlan } from '@/lib/schedule/commitToPlan';

/** Ticks a crew off, or takes that back. */
export function recordCalls(
  planId: string,
  known: readonly ItemFields['call'][],
): Promise<boolean> {
  return commitToPlan(planId, (data) => ({ writes: callWrites(data, known, randomUUID) }));
}
