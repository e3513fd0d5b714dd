import type { Expense, ProcessDetails } from '@chagok/contract';
import { catalogueEntry, OWN_CODE, stages } from './catalogue';

type Priced = Pick<ProcessDetails, 'estimateKrw'>;

export interface EstimateSums {
  estimatesKrw: number;
  /** Processes with no price yet, which `remainingKrw` knows nothing of. */
  unpricedCount: number;
}

export interface BudgetSums extends EstimateSums {
  expensesKrw: number;
  remainingKrw: number;
}

function sum<Item>(items: readonly Item[], amountOf: (item: Item) => number): number {
  return items.reduce((total, item) => total + amountOf(item), 0);
}

export function estimateSums(processes: readonly Priced[]): EstimateSums {
  return {
    estimatesKrw: sum(processes, ({ estimateKrw }) => estimateKrw ?? 0),
    unpricedCount: processes.filter(({ estimateKrw }) => estimateKrw === null).length,
  };
}

/** What was paid to a crew is part of its estimate, so it is not taken off a second time. */
export function budgetSums(
  budgetKrw: number,
  processes: readonly Priced[],
  expenses: readonly Pick<Expense, 'amountKrw'>[],
): BudgetSums {
  const estimates = estimateSums(processes);
  const expensesKrw = sum(expenses, ({ amountKrw }) => amountKrw);
  return {
    ...estimates,
    expensesKrw,
    remainingKrw: budgetKrw - estimates.estimatesKrw - expensesKrw,
  };
}

/** Stages that have processes, in catalogue order, then the user's own under `OWN_CODE`. */
export function groupByStage<Process extends { code: string }>(
  processes: readonly Process[],
): { stage: string; processes: Process[] }[] {
  return [...stages.map(({ code }) => code), OWN_CODE]
    .map((stage) => ({
      stage,
      processes: processes.filter(
        ({ code }) => (catalogueEntry(code)?.stage ?? OWN_CODE) === stage,
      ),
    }))
    .filter((group) => group.processes.length > 0);
}
