import { LIMITS } from '@chagok/contract';
import type { IsoDate } from '@chagok/scheduler';
import { randomUUID } from 'expo-crypto';
import { calendarOf } from '@/lib/schedule/namedCalendar';
import { scheduleViewOf } from '@/lib/schedule/scheduleView';
import { planDataOf } from '@/lib/store/accountData';
import { commit } from '@/lib/store/commit';
import { currentAccount } from '@/lib/store/useAccount';
import { copyCommit } from './copyCommit';

/** Gives the copy's id, or null if there was no room for it. */
export async function copyPlan(planId: string, today: IsoDate): Promise<string | null> {
  const copyId = randomUUID();
  await commit((account) => {
    const data = planDataOf(account, planId);
    if (!data || account.plans.length >= LIMITS.plans) return {};
    const view = scheduleViewOf(data, calendarOf(account.offDays), today);
    return copyCommit(data, view, copyId, randomUUID);
  });
  return planDataOf(currentAccount(), copyId) ? copyId : null;
}
