import { type Expense, LIMITS } from '@chagok/contract';
import { type ReactNode, useState } from 'react';
import { FlatList, View } from 'react-native';
import { PlanScreen } from '@/components/screens/plan/PlanScreen';
import { SyncRefreshControl } from '@/components/sync/SyncRefreshControl';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { longList, longListHeader } from '@/components/ui/layout';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/lib/i18n/useFormat';
import { usePlanData } from '@/lib/plan/usePlanData';
import { BudgetSummary } from './BudgetSummary';
import { ExpenseRow } from './ExpenseRow';
import { ExpenseSheet } from './ExpenseSheet';

export function BudgetScreen(): ReactNode {
  const { t, digits } = useFormat();
  const data = usePlanData();
  const { plan, expenses } = data;
  const [form, setForm] = useState<{ expense?: Expense } | null>(null);
  const isFull = expenses.length >= LIMITS.expensesPerPlan;
  const edit = (expense: Expense): void => setForm({ expense });

  return (
    <PlanScreen
      footer={
        <>
          {isFull ? (
            <Text ink="caution">
              {t('budget.limit', { limit: digits(LIMITS.expensesPerPlan) })}
            </Text>
          ) : null}
          <Button
            icon="add"
            label={t('budget.add')}
            disabled={isFull}
            onPress={() => setForm({})}
          />
        </>
      }
    >
      <FlatList
        {...longList}
        data={expenses}
        renderItem={({ item }) => <ExpenseRow expense={item} onPress={edit} />}
        refreshControl={<SyncRefreshControl />}
        ListHeaderComponent={
          <View style={longListHeader}>
            <BudgetSummary data={data} />
            <Section
              title={t('budget.expenses')}
              aside={
                expenses.length > 0 ? t('budget.count', { count: expenses.length }) : undefined
              }
            />
          </View>
        }
        ListEmptyComponent={<EmptyState title={t('budget.empty')} hint={t('budget.emptyHint')} />}
      />
      {form ? (
        <ExpenseSheet
          planId={plan.id}
          opened={form.expense}
          latest={expenses.find(({ id }) => id === form.expense?.id)}
          onClose={() => setForm(null)}
        />
      ) : null}
    </PlanScreen>
  );
}
