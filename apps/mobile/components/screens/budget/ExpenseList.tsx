import type { Expense } from '@chagok/contract';
import { type ReactNode, useMemo, useState } from 'react';
import { FlatList } from 'react-native';
import { SyncRefreshControl } from '@/components/sync/SyncRefreshControl';
import { EmptyState } from '@/components/ui/EmptyState';
import { longList, longListHeader } from '@/components/ui/layout';
import { Section } from '@/components/ui/Section';
import { View } from '@/components/ui/View';
import { useLagging } from '@/lib/feedback/useLagging';
import { useFormat } from '@/lib/i18n/useFormat';
import { usePlanData, usePlanPart } from '@/lib/plan/usePlanData';
import { BudgetSummary } from './BudgetSummary';
import { ExpenseRow } from './ExpenseRow';
import { ExpenseSheet } from './ExpenseSheet';

/** As many rows as can share the screen with the sums. */
const NEWEST = 8;

function Top({ onOpen }: { onOpen: (expense: Expense) => void }): ReactNode {
  const { t } = useFormat();
  const data = usePlanData();
  const count = data.expenses.length;
  return (
    <>
      <View style={longListHeader}>
        <BudgetSummary data={data} />
        <Section
          title={t('budget.expenses')}
          aside={count > 0 ? t('budget.count', { count }) : undefined}
        />
      </View>
      {count === 0 ? <EmptyState title={t('budget.empty')} hint={t('budget.emptyHint')} /> : null}
      {data.expenses.slice(0, NEWEST).map((expense) => (
        <ExpenseRow key={expense.id} expense={expense} onPress={onOpen} />
      ))}
    </>
  );
}

/** The sums and the newest expenses answer a save at once, and the long list after the paint. */
export function ExpenseList(): ReactNode {
  const planId = usePlanPart(({ plan }) => plan.id);
  const expenses = usePlanPart((data) => data.expenses);
  const lagging = useLagging(expenses);
  const older = useMemo(() => lagging.slice(NEWEST), [lagging]);
  const [opened, setOpened] = useState<Expense | null>(null);

  return (
    <>
      <FlatList
        {...longList}
        data={older}
        renderItem={({ item }) => <ExpenseRow expense={item} onPress={setOpened} />}
        refreshControl={<SyncRefreshControl />}
        ListHeaderComponent={<Top onOpen={setOpened} />}
      />
      {opened ? (
        <ExpenseSheet
          planId={planId}
          opened={opened}
          latest={expenses.find(({ id }) => id === opened.id)}
          onClose={() => setOpened(null)}
        />
      ) : null}
    </>
  );
}
