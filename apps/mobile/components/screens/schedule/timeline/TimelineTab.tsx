import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SyncRefreshControl } from '@/components/sync/SyncRefreshControl';
import { Button } from '@/components/ui/Button';
import { layout } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/theme';
import { useFormat } from '@/lib/i18n/useFormat';
import { planRoute } from '@/lib/plan/planRoutes';
import { NextUp } from '../../todo/NextUp';
import { ArrangementRow } from '../arrangement/ArrangementRow';
import type { TabProps } from '../tabProps';
import { AddProcessSheet } from './AddProcessSheet';
import { CurrentWorkCard } from './CurrentWorkCard';
import { ReorderList } from './reorder/ReorderList';
import { ScheduleNotices } from './ScheduleNotices';
import { SummaryCard } from './SummaryCard';
import { TimelineRows } from './TimelineRows';

// Enough to tell which rows are in sight. Taller rows only mean that a few more are drawn first.
const ROW_HEIGHT = 60;
const SUMMARY_HEIGHT = 240;
const ROWS_ON_SCREEN = 11;

function rowsAboveAt(y: number): number {
  return Math.floor((y - SUMMARY_HEIGHT) / ROW_HEIGHT);
}

export function TimelineTab({ view, today, onOpen }: TabProps): ReactNode {
  const { t } = useFormat();
  const [adding, setAdding] = useState(false);
  const [reordering, setReordering] = useState(false);
  const [rowsAbove, setRowsAbove] = useState(rowsAboveAt(0));
  const canReorder =
    view.schedule.arrangement === 'inOrder' &&
    view.schedule.processes.filter(({ status }) => status === 'todo').length > 1;

  if (reordering && canReorder) {
    return (
      <ReorderList
        view={view}
        onClose={() => {
          setReordering(false);
          setRowsAbove(rowsAboveAt(0));
        }}
      />
    );
  }
  return (
    <ScrollView
      refreshControl={<SyncRefreshControl />}
      onScroll={({ nativeEvent }) => setRowsAbove(rowsAboveAt(nativeEvent.contentOffset.y))}
      scrollEventThrottle={200}
    >
      <View style={styles.top}>
        <ScheduleNotices view={view} today={today} />
        <SummaryCard view={view} today={today} />
        <CurrentWorkCard view={view} today={today} onOpen={onOpen} />
        <NextUp view={view} today={today} />
      </View>
      <TimelineRows
        view={view}
        today={today}
        rowsAbove={rowsAbove}
        rowsOnScreen={ROWS_ON_SCREEN}
        onOpen={onOpen}
        onReorder={canReorder ? () => setReordering(true) : undefined}
      />
      <View style={[layout.page, layout.stack]}>
        <ArrangementRow view={view} />
        <Button
          kind="outlined"
          label={t('plans.menu.pick')}
          onPress={() => router.push(planRoute(view.plan.id, 'pick'))}
        />
        <Button kind="outlined" label={t('schedule.add.open')} onPress={() => setAdding(true)} />
        <Text variant="caption" ink="secondary">
          {t('schedule.disclaimer')}
        </Text>
      </View>
      {adding ? <AddProcessSheet view={view} onClose={() => setAdding(false)} /> : null}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  top: { gap: space.sm, paddingTop: space.md, paddingHorizontal: space.lg },
});
