import type { ReactNode } from 'react';
import { PlanScreen } from '@/components/screens/plan/PlanScreen';
import { AddExpenseButton } from './AddExpenseButton';
import { ExpenseList } from './ExpenseList';

/** Its parts read the plan themselves, so that an edit does not redraw the frame around them. */
export function BudgetScreen(): ReactNode {
  return (
    <PlanScreen footer={<AddExpenseButton />}>
      <ExpenseList />
    </PlanScreen>
  );
}
