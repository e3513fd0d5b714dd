import { useIsFocused } from 'expo-router';
import { createContext, use, useDeferredValue } from 'react';
import type { PlanData } from '@/lib/store/accountData';

export const PlanContext = createContext<PlanData | null>(null);

/** The plan of the present route. A screen that lies beneath another catches up after the paint. */
export function usePlanData(): PlanData {
  const latest = use(PlanContext);
  const lagging = useDeferredValue(latest);
  const data = useIsFocused() ? latest : lagging;
  if (!data) throw new Error('usePlanData is used outside a plan');
  return data;
}
