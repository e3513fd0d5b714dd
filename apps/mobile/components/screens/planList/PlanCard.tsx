import { isNeverSaved } from '@chagok/contract';
import {
  budgetSums,
  isOverdue,
  moveInOutlook,
  needsReview,
  progressPercent,
  spanOf,
} from '@chagok/scheduler';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { layout } from '@/components/ui/layout';
import { Meter } from '@/components/ui/Meter';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { Tiles } from '@/components/ui/Tiles';
import { Touchable } from '@/components/ui/Touchable';
import { View } from '@/components/ui/View';
import { size, space } from '@/constants/theme';
import { useToday } from '@/lib/dates/useToday';
import { useFormat } from '@/lib/i18n/useFormat';
import { planRoute } from '@/lib/plan/planRoutes';
import { calendarOf } from '@/lib/schedule/namedCalendar';
import { type ScheduleView, scheduleViewOf } from '@/lib/schedule/scheduleView';
import type { PlanData } from '@/lib/store/accountData';
import { useAccount } from '@/lib/store/useAccount';
import { useIsRefusedPlan } from '@/lib/sync/useDeviceState';
import { DeletePlanSheet } from '../plan/DeletePlanSheet';
import { PlanMenu } from '../plan/PlanMenu';
import { SwipeToDelete } from './SwipeToDelete';

function PlanFlags({ view }: { view: ScheduleView }): ReactNode {
  const { t } = useFormat();
  const { plan, stored, draft, calendar, today } = view;
  // Nobody is waiting on an option that is not being built.
  const isBuilt = !isNeverSaved(plan) && plan.remindersOn;
  const overdue = stored.processes.filter((it) => isBuilt && isOverdue(it, today)).length;
  const outdated = !draft.change && needsReview(stored, calendar, today);
  const flags = [
    isNeverSaved(plan) && <Pill key="draft" label={t('plans.flag.draft')} />,
    draft.change && <Pill key="unsaved" tone="note" label={t('plans.flag.unsaved')} />,
    outdated && <Pill key="review" tone="caution" label={t('plans.flag.review')} />,
    overdue > 0 && (
      <Pill key="overdue" tone="bad" label={t('plans.flag.overdue', { count: overdue })} />
    ),
    !plan.remindersOn && <Pill key="quiet" label={t('options.remindersOff')} />,
  ].filter(Boolean);
  return flags.length > 0 ? <View style={layout.wrap}>{flags}</View> : null;
}

function MoveInOverrun({ view: { stored, calendar } }: { view: ScheduleView }): ReactNode {
  const { t, date } = useFormat();
  const { moveInDate } = stored;
  const outlook = moveInDate && moveInOutlook(stored, moveInDate, calendar);
  if (!outlook || outlook.spareDays >= 0) return null;
  return (
    <Text variant="label" ink="bad">
      {t('schedule.moveIn.overrun', { date: date(moveInDate), count: -outlook.spareDays })}
    </Text>
  );
}

export function PlanCard({ data }: { data: PlanData }): ReactNode {
  const format = useFormat();
  const { t } = format;
  const { plan, expenses } = data;
  const [sheet, setSheet] = useState<'menu' | 'delete' | null>(null);
  const today = useToday();
  const refused = useIsRefusedPlan(plan.id);
  const calendar = calendarOf(useAccount((account) => account.offDays));
  const view = scheduleViewOf(data, calendar, today);
  const { processes } = view.stored;
  const span = spanOf(processes);
  const percent = progressPercent(processes);
  const { remainingKrw, unpricedCount } = budgetSums(plan.budgetKrw, processes, expenses);
  // Estimates shows the draft's figure.
  const draftedKrw = budgetSums(plan.budgetKrw, view.schedule.processes, expenses).remainingKrw;
  const caveat =
    draftedKrw === remainingKrw
      ? unpricedCount > 0 && t('estimates.unpriced', { count: unpricedCount })
      : t('budget.unsavedNote', { amount: format.krw(draftedKrw) });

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
            {percent < 100 ? <MoveInOverrun view={view} /> : null}
          </View>
          <PlanFlags view={view} />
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
          {caveat ? (
            <Text variant="detail" ink="secondary">
              {caveat}
            </Text>
          ) : null}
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
