import {
  budgetSums,
  type IsoDate,
  isOverdue,
  needsReview,
  progressPercent,
  spanOf,
} from '@chagok/scheduler';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { layout } from '@/components/ui/layout';
import { Meter } from '@/components/ui/Meter';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { Tiles } from '@/components/ui/Tiles';
import { Touchable } from '@/components/ui/Touchable';
import { size, space } from '@/constants/theme';
import { useToday } from '@/lib/dates/useToday';
import { useFormat } from '@/lib/i18n/useFormat';
import { planRoute } from '@/lib/plan/planRoutes';
import { calendarOf } from '@/lib/schedule/namedCalendar';
import { storedSchedule } from '@/lib/schedule/scheduleCommits';
import type { PlanData } from '@/lib/store/accountData';
import { useAccount } from '@/lib/store/useAccount';
import { useIsRefusedPlan } from '@/lib/sync/useDeviceState';
import { DeletePlanSheet } from '../plan/DeletePlanSheet';
import { PlanMenu } from '../plan/PlanMenu';
import { SwipeToDelete } from './SwipeToDelete';

function PlanFlags({ data, today }: { data: PlanData; today: IsoDate }): ReactNode {
  const { t } = useFormat();
  const calendar = calendarOf(useAccount((account) => account.offDays));
  const { plan, processes, draft } = data;
  const overdue = processes.filter((process) => isOverdue(process, today)).length;
  const outdated = !draft.change && needsReview(storedSchedule(data), calendar);
  if (plan.status === 'saved' && !draft.change && !outdated && overdue === 0) return null;
  return (
    <View style={layout.wrap}>
      {plan.status === 'draft' ? <Pill label={t('plans.flag.draft')} /> : null}
      {draft.change ? <Pill tone="note" label={t('plans.flag.unsaved')} /> : null}
      {outdated ? <Pill tone="caution" label={t('plans.flag.review')} /> : null}
      {overdue > 0 ? <Pill tone="bad" label={t('plans.flag.overdue', { count: overdue })} /> : null}
    </View>
  );
}

export function PlanCard({ data }: { data: PlanData }): ReactNode {
  const format = useFormat();
  const { t } = format;
  const { plan, processes, expenses } = data;
  const [sheet, setSheet] = useState<'menu' | 'delete' | null>(null);
  const today = useToday();
  const refused = useIsRefusedPlan(plan.id);
  const span = spanOf(processes);
  const percent = progressPercent(processes);
  const { remainingKrw } = budgetSums(plan.budgetKrw, processes, expenses);

  return (
    <>
      <SwipeToDelete onDelete={() => setSheet('delete')}>
        <Touchable onPress={() => router.push(planRoute(plan.id, 'schedule'))} style={layout.card}>
          <View style={[layout.tight, styles.heading]}>
            <Text variant="sheetTitle">{plan.name}</Text>
            <Text ink="secondary">
              {span
                ? format.span(span.start, span.end, today)
                : t('plans.startsOn', { date: format.span(plan.startDate, plan.startDate, today) })}
            </Text>
          </View>
          <PlanFlags data={data} today={today} />
          <Tiles
            figures={[
              { label: t('plans.progress'), value: `${percent}%` },
              {
                label: t('plans.remaining'),
                value: format.krw(remainingKrw),
                ink: remainingKrw < 0 ? 'bad' : 'text',
              },
            ]}
          />
          <Meter share={percent / 100} />
          {refused ? <Text ink="caution">{t('plans.refused')}</Text> : null}
        </Touchable>
        <View style={styles.menu}>
          <IconButton
            icon="ellipsis-horizontal"
            ink="secondary"
            label={t('plans.menu.open', { name: plan.name })}
            onPress={() => setSheet('menu')}
          />
        </View>
      </SwipeToDelete>
      {sheet === 'menu' ? <PlanMenu data={data} onClose={() => setSheet(null)} /> : null}
      {sheet === 'delete' ? <DeletePlanSheet data={data} onClose={() => setSheet(null)} /> : null}
    </>
  );
}

const styles = StyleSheet.create({
  heading: { paddingRight: size.touch - space.sm },
  menu: { position: 'absolute', top: space.xxs, right: space.xxs },
});
