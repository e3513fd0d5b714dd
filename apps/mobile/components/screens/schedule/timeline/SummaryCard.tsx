import { isNeverSaved } from '@chagok/contract';
import {
  budgetSums,
  firstDayOnSite,
  moveInOutlook,
  progressPercent,
  spanOf,
  totalWorkDays,
} from '@chagok/scheduler';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { layout } from '@/components/ui/layout';
import { type Ink, Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { View } from '@/components/ui/View';
import { colors, space } from '@/constants/theme';
import { dotted } from '@/lib/i18n/dotted';
import { useFormat } from '@/lib/i18n/useFormat';
import { planRoute } from '@/lib/plan/planRoutes';
import { usePlanPart } from '@/lib/plan/usePlanData';
import type { ScheduleView } from '@/lib/schedule/scheduleView';
import { FinishSoonerLink } from '../offers/FinishSoonerLink';

interface Props {
  view: ScheduleView;
}

const MARGIN_INKS = { overrun: 'bad', exact: 'caution', spare: 'good' } as const;

function MoveIn({ view: { schedule, calendar, today } }: Props): ReactNode {
  const { t, date } = useFormat();
  const outlook = schedule.moveInDate && moveInOutlook(schedule, schedule.moveInDate, calendar);
  if (!schedule.moveInDate || !outlook) return null;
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
      <Text variant="label" ink={MARGIN_INKS[margin]}>
        {t(`schedule.moveIn.${margin}`, {
          date: date(schedule.moveInDate),
          count: Math.abs(spareDays),
        })}
      </Text>
      {latestStart ? (
        <Text variant="caption" ink="secondary">
          {t(`schedule.moveIn.${latest}`, { date: date(latestStart) })}
        </Text>
      ) : null}
    </View>
  );
}

function Figure({ text, ink }: { text: string; ink: Ink }): ReactNode {
  return (
    <Text role="group" aria-label={text} variant="caption" ink={ink}>
      {text}
    </Text>
  );
}

function Costs({ view: { plan, schedule } }: Pick<Props, 'view'>): ReactNode {
  const { t, krw } = useFormat();
  const expenses = usePlanPart((data) => data.expenses);
  const { estimatesKrw, remainingKrw, unpricedCount } = budgetSums(
    plan.budgetKrw,
    schedule.processes,
    expenses,
  );
  return (
    <Touchable onPress={() => router.push(planRoute(plan.id, 'estimates'))} style={styles.costs}>
      <View style={layout.fill}>
        <View style={layout.wrap}>
          <Figure text={`${t('estimates.total')} ${krw(estimatesKrw)}`} ink="text" />
          <Figure
            text={`${t('estimates.left')} ${krw(remainingKrw)}`}
            ink={remainingKrw < 0 ? 'bad' : 'secondary'}
          />
        </View>
        {unpricedCount > 0 ? (
          <Text variant="caption" ink="link">
            {t('estimates.unpriced', { count: unpricedCount })}
          </Text>
        ) : null}
      </View>
      <Icon name="chevron-forward" size={16} ink="secondary" />
    </Touchable>
  );
}

export function SummaryCard({ view }: Props): ReactNode {
  const format = useFormat();
  const { t, date } = format;
  const { plan, draft, calendar, today } = view;
  const { processes } = view.schedule;
  const span = spanOf(processes);
  const onSite = firstDayOnSite(processes);
  const isSaved = !isNeverSaved(plan) && !draft.change;

  return (
    <View style={[layout.card, styles.card]}>
      <View style={styles.dates}>
        <Text variant="heading">{span && format.span(span.start, span.end, today)}</Text>
        <View style={layout.wrap}>
          <Text variant="caption" ink="secondary">
            {dotted(
              t('common.processes', { count: processes.length }),
              t('common.workDays', { count: totalWorkDays(processes, calendar) }),
              onSite && onSite > today && t('schedule.onSite', { date: date(onSite) }),
            )}
          </Text>
          <Text role="status" variant="caption" ink="good">
            {isSaved ? t('schedule.saved') : ''}
          </Text>
        </View>
        {progressPercent(processes) < 100 ? <MoveIn view={view} /> : null}
        <FinishSoonerLink view={view} />
      </View>
      <Costs view={view} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 0, gap: 0 },
  dates: { gap: space.xxs, paddingVertical: space.sm },
  costs: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingVertical: space.xs,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.line,
  },
});
