import { budgetSums, estimateSums, groupByStage, stages, totalOf } from '@chagok/scheduler';
import { type ReactNode, useState } from 'react';
import { AutoSaveScope } from '@/components/ui/AutoSaveScope';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { goBack } from '@/components/ui/Header';
import { layout } from '@/components/ui/layout';
import { Meter } from '@/components/ui/Meter';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { Tiles } from '@/components/ui/Tiles';
import { View } from '@/components/ui/View';
import { costFacts, useJobAccounts } from '@/lib/costs/useJobAccounts';
import { dotted } from '@/lib/i18n/dotted';
import { useFormat } from '@/lib/i18n/useFormat';
import { planRoute } from '@/lib/plan/planRoutes';
import { usePlanData } from '@/lib/plan/usePlanData';
import { useScheduleView } from '@/lib/schedule/useScheduleView';
import { LargeAmount } from '../budget/LargeAmount';
import { CostsSheet } from '../costs/CostsSheet';
import { OwedRow } from '../costs/OwedRow';
import { EstimateField } from '../process/EstimateField';

export function EstimatesScreen(): ReactNode {
  const format = useFormat();
  const { t, krw, text, processName } = format;
  const { plan, schedule } = useScheduleView();
  const { expenses } = usePlanData();
  const sums = budgetSums(plan.budgetKrw, schedule.processes, expenses);
  const accounts = useJobAccounts();
  const [openId, setOpenId] = useState<string | null>(null);
  const groups = groupByStage(schedule.processes);
  const fieldOrder = groups.flatMap(({ processes }) => processes.map(({ id }) => id));
  const [inputs] = useState(() => new Map<string, { focus: () => void } | null>());
  const back = planRoute(plan.id, 'schedule');

  const shareOfBudget =
    plan.budgetKrw > 0 &&
    t('estimates.share', { percent: Math.round((sums.estimatesKrw * 100) / plan.budgetKrw) });

  return (
    <AutoSaveScope>
      <Screen
        title={t('estimates.title')}
        back={back}
        footer={
          <>
            <Text role="status" variant="detail" ink={sums.remainingKrw < 0 ? 'bad' : 'secondary'}>
              {dotted(
                `${t('estimates.left')} ${krw(sums.remainingKrw)}`,
                sums.unpricedCount > 0 && t('estimates.unpriced', { count: sums.unpricedCount }),
              )}
            </Text>
            <Button label={t('common.done')} onPress={() => goBack(back)} />
          </>
        }
      >
        <View style={layout.card}>
          <LargeAmount
            label={dotted(t('estimates.total'), shareOfBudget)}
            value={krw(sums.estimatesKrw)}
          />
          <Meter share={sums.estimatesKrw / Math.max(1, plan.budgetKrw)} />
          <Tiles
            figures={[
              { label: t('planForm.budget'), value: krw(plan.budgetKrw) },
              { label: t('costs.paid'), value: krw(totalOf(accounts, 'paidKrw')) },
            ]}
          />
          <Text variant="detail" ink="secondary">
            {t('estimates.hint')}
          </Text>
        </View>
        <OwedRow planId={plan.id} />
        {groups.length === 0 ? <EmptyState title={t('schedule.empty')} /> : null}
        {groups.map(({ stage, processes }) => {
          const name = stages.find(({ code }) => code === stage)?.name;
          const { estimatesKrw } = estimateSums(processes);
          return (
            <View key={stage} style={layout.card}>
              <Section
                title={name ? text(name) : t('estimates.ownStage')}
                aside={krw(estimatesKrw)}
                prominent
              >
                {processes.map((process) => {
                  const nextId = fieldOrder[fieldOrder.indexOf(process.id) + 1];
                  const account = accounts.find(({ processId }) => processId === process.id);
                  return (
                    <EstimateField
                      key={process.id}
                      ref={(input) => void inputs.set(process.id, input)}
                      planId={plan.id}
                      processId={process.id}
                      estimateKrw={process.estimateKrw}
                      label={processName(process)}
                      facts={account && dotted(...costFacts(account, format))}
                      onOpenCosts={setOpenId}
                      onNext={nextId ? () => inputs.get(nextId)?.focus() : undefined}
                    />
                  );
                })}
              </Section>
            </View>
          );
        })}
        {openId ? (
          <CostsSheet planId={plan.id} processId={openId} onClose={() => setOpenId(null)} />
        ) : null}
      </Screen>
    </AutoSaveScope>
  );
}
