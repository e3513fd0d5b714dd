import type { Expense } from '@chagok/contract';
import { type ReactNode, useState } from 'react';
import { FlatList, View } from 'react-native';
import { SyncRefreshControl } from '@/components/sync/SyncRefreshControl';
import { EmptyState } from '@/components/ui/EmptyState';
import { longList, longListHeader } from '@/components/ui/layout';
import { Section } from '@/components/ui/Section';
import { useFormat } from '@/lib/i18n/useFormat';
import { usePlanData } from '@/lib/plan/usePlanData';
import { BudgetSummary } from './BudgetSummary';
import { ExpenseRow } from './ExpenseRow';
import { ExpenseSheet } from './ExpenseSheet';

/** The sums, and beneath them every expense. */
export function ExpenseList(): ReactNode {
  const { t } = useFormat();
  const data = usePlanData();
  const { plan, expenses } = data;
  const [opened, setOpened] = useState<Expense | null>(null);
  const count = expenses.length;

  return (
    <>
      <FlatList
        {...longList}
        data={expenses}
        renderItem={({ item }) => <ExpenseRow expense={item} onPress={setOpened} />}
        refreshControl={<SyncRefreshControl />}
        ListHeaderComponent={
          <View style={longListHeader}>
            <BudgetSummary data={data} />
            <Section
              title={t('budget.expenses')}
              aside={count > 0 ? t('budget.count', { count }) : undefined}
            />
          </View>
        }
        ListEmptyComponent={<EmptyState title={t('budget.empty')} hint={t('budget.emptyHint')} />}
      />
      {opened ? (
        <ExpenseSheet
          planId={plan.id}
          opened={opened}
          latest={expenses.find(({ id }) => id === opened.id)}
          onClose={() => setOpened(null)}
        />
      ) : null}
    </>
  );
}
