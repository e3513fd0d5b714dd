import { budgetSums } from '@chagok/scheduler';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Banner } from '@/components/ui/Banner';
import { Icon } from '@/components/ui/Icon';
import { layout } from '@/components/ui/layout';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { Tiles } from '@/components/ui/Tiles';
import { View } from '@/components/ui/View';
import { useToday } from '@/lib/dates/useToday';
import { useFormat } from '@/lib/i18n/useFormat';
import { calendarOf } from '@/lib/schedule/namedCalendar';
import { scheduleViewOf } from '@/lib/schedule/scheduleView';
import type { PlanData } from '@/lib/store/accountData';
import { useAccount } from '@/lib/store/useAccount';
import { OwedRow } from '../costs/OwedRow';
import { LargeAmount } from './LargeAmount';

export function BudgetSummary({ data }: { data: PlanData }): ReactNode {
  const { t, krw } = useFormat();
  const offDays = useAccount((account) => account.offDays);
  const { plan, processes, expenses } = data;
  const sums = budgetSums(plan.budgetKrw, processes, expenses);
  const drafted = scheduleViewOf(data, calendarOf(offDays), useToday()).schedule.processes;
  const { remainingKrw: draftedKrw, unpricedCount } = budgetSums(plan.budgetKrw, drafted, expenses);
  const isOver = sums.remainingKrw < 0;

  return (
    <View style={layout.stack}>
      <View style={layout.card}>
        <View style={layout.wrap}>
          <LargeAmount
            label={t('budget.remaining')}
            value={krw(sums.remainingKrw)}
            ink={isOver ? 'bad' : 'text'}
          />
          <LargeAmount label={t('budget.total')} value={krw(plan.budgetKrw)} ink="secondary" />
        </View>
        {isOver ? (
          <Banner tone="bad" text={t('budget.overBudget', { amount: krw(-sums.remainingKrw) })} />
        ) : null}
        <Tiles
          figures={[
            { label: t('budget.estimates'), value: krw(sums.estimatesKrw) },
            { label: t('budget.expenses'), value: krw(sums.expensesKrw) },
          ]}
        />
        {draftedKrw === sums.remainingKrw ? null : (
          <Text variant="detail" ink="caution">
            {t('budget.unsavedNote', { amount: krw(draftedKrw) })}
          </Text>
        )}
      </View>
      {drafted.length > 0 ? (
        <Row
          title={t('budget.openEstimates')}
          detail={
            unpricedCount > 0
              ? t('budget.unpriced', { count: unpricedCount })
              : t('budget.allPriced')
          }
          trailing={<Icon name="chevron-forward" ink="secondary" />}
          onPress={() => router.push(`/plan/${plan.id}/estimates`)}
        />
      ) : null}
      <OwedRow planId={plan.id} />
    </View>
  );
}
