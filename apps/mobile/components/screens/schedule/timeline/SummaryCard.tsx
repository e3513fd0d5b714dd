import {
  budgetSums,
  firstDayOnSite,
  type IsoDate,
  moveInOutlook,
  spanOf,
  totalWorkDays,
} from '@chagok/scheduler';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { layout } from '@/components/ui/layout';
import { dotted } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { Tiles } from '@/components/ui/Tiles';
import { Touchable } from '@/components/ui/Touchable';
import { useFormat } from '@/lib/i18n/useFormat';
import { planRoute } from '@/lib/plan/planRoutes';
import { usePlanData } from '@/lib/plan/usePlanData';
import type { ScheduleView } from '@/lib/schedule/scheduleView';

interface Props {
  view: ScheduleView;
  today: IsoDate;
}

function MoveIn({ view: { plan, schedule, calendar }, today }: Props): ReactNode {
  const { t, date } = useFormat();
  const outlook = plan.moveInDate && moveInOutlook(schedule, plan.moveInDate, calendar);
  if (!plan.moveInDate || !outlook) return null;
  const { spareDays, latestStart } = outlook;
  const margin = spareDays < 0 ? 'overrun' : spareDays === 0 ? 'exact' : 'spare';
  const hasPins = schedule.processes.some(({ pinnedStart }) => pinnedStart !== null);
  const latest =
    latestStart && latestStart < today
      ? 'latestStartPast'
      : hasPins
        ? 'latestStartUnpinned'
        : 'latestStart';
  return (
    <View>
      <Text variant="strong" ink={spareDays < 0 ? 'bad' : 'good'}>
        {t(`schedule.moveIn.${margin}`, {
          date: date(plan.moveInDate),
          count: Math.abs(spareDays),
        })}
      </Text>
      {latestStart ? (
        <Text variant="detail" ink="secondary">
          {t(`schedule.moveIn.${latest}`, { date: date(latestStart) })}
        </Text>
      ) : null}
    </View>
  );
}

export function SummaryCard({ view, today }: Props): ReactNode {
  const format = useFormat();
  const { t, date, krw } = format;
  const { plan, calendar } = view;
  const { processes } = view.schedule;
  const { expenses } = usePlanData();
  const { estimatesKrw, remainingKrw, unpricedCount } = budgetSums(
    plan.budgetKrw,
    processes,
    expenses,
  );
  const span = spanOf(processes);
  const onSite = firstDayOnSite(processes);

  return (
    <View style={layout.card}>
      <View style={layout.tight}>
        <Text variant="sheetTitle">{span && format.span(span.start, span.end, today)}</Text>
        <Text variant="detail" ink="secondary">
          {dotted(
            t('common.processes', { count: processes.length }),
            t('common.workDays', { count: totalWorkDays(processes, calendar) }),
            onSite && t('schedule.onSite', { date: date(onSite) }),
          )}
        </Text>
      </View>
      <MoveIn view={view} today={today} />
      <Touchable onPress={() => router.push(planRoute(plan.id, 'estimates'))} style={layout.stack}>
        <Tiles
          figures={[
            { label: t('estimates.total'), value: krw(estimatesKrw) },
            {
              label: t('estimates.left'),
              value: krw(remainingKrw),
              ink: remainingKrw < 0 ? 'bad' : 'text',
            },
          ]}
        />
        <View style={layout.row}>
          <Text variant="label" ink="link" style={layout.fill}>
            {unpricedCount > 0
              ? t('estimates.unpriced', { count: unpricedCount })
              : t('estimates.edit')}
          </Text>
          <Icon name="chevron-forward" size={16} ink="link" />
        </View>
      </Touchable>
    </View>
  );
}
