import { createContext, use } from 'react';
import { type PlanData, planDataOf } from '@/lib/store/accountData';
import { useScreenAccount } from '@/lib/store/useScreenAccount';

/** Only the id: a context that changed with each edit would make React search every screen. */
export const PlanIdContext = createContext('');

/** A part of the present route's plan, for what most edits leave alone. */
export function usePlanPart<Part>(selector: (data: PlanData) => Part): Part {
  const planId = use(PlanIdContext);
  // When the plan is deleted, React asks once more before `PlanGate` takes its screens away.
  const part = useScreenAccount((account) => {
    const data = planDataOf(account, planId);
    return data && selector(data);
  });
  if (part === undefined) throw new Error('This is used outside a plan');
  return part;
}

export function usePlanData(): PlanData {
  return usePlanPart((data) => data);
}
