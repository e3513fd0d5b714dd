import { useIsFocused } from 'expo-router';
import { createContext, use } from 'react';
import { useLagging } from '@/lib/feedback/useLagging';
import { type PlanData, planDataOf } from '@/lib/store/accountData';
import { useAccount } from '@/lib/store/useAccount';

/** Only the id: a context that changed with each edit would make React search every screen. */
export const PlanIdContext = createContext('');

/** The plan of the present route. A screen that lies beneath another catches up after the paint. */
export function usePlanData(): PlanData {
  const planId = use(PlanIdContext);
  const latest = useAccount((account) => planDataOf(account, planId));
  const lagging = useLagging(latest);
  const data = useIsFocused() ? latest : lagging;
  if (!data) throw new Error('usePlanData is used outside a plan');
  return data;
}
