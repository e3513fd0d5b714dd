import { LIMITS } from '@chagok/contract';
import { type ReactNode, useState } from 'react';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/lib/i18n/useFormat';
import { usePlanPart } from '@/lib/plan/usePlanData';
import { ExpenseSheet } from './ExpenseSheet';

export function AddExpenseButton(): ReactNode {
  const { t, digits } = useFormat();
  const planId = usePlanPart(({ plan }) => plan.id);
  const isFull = usePlanPart(({ expenses }) => expenses.length >= LIMITS.expensesPerPlan);
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      {isFull ? (
        <Text ink="caution">{t('budget.limit', { limit: digits(LIMITS.expensesPerPlan) })}</Text>
      ) : null}
      <Button icon="add" label={t('budget.add')} disabled={isFull} onPress={() => setOpen(true)} />
      {isOpen ? <ExpenseSheet planId={planId} onClose={() => setOpen(false)} /> : null}
    </>
  );
}
