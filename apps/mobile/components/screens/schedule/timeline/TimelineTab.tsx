import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SyncRefreshControl } from '@/components/sync/SyncRefreshControl';
import { Button } from '@/components/ui/Button';
import { layout } from '@/components/ui/layout';
import { stackedStyle } from '@/components/ui/paintHints';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';
import { space } from '@/constants/theme';
import { useFormat } from '@/lib/i18n/useFormat';
import { planRoute } from '@/lib/plan/planRoutes';
import { NextUp } from '../../todo/NextUp';
import { ArrangementRow } from '../arrangement/ArrangementRow';
import type { TabProps } from '../tabProps';
import { AddProcessSheet } from './AddProcessSheet';
import { CurrentWorkCard } from './CurrentWorkCard';
import { ReorderList } from './reorder/ReorderList';
import { scrolledShare } from './rowsInSight';
import { ScheduleNotices } from './ScheduleNotices';
import { SummaryCard } from './SummaryCard';
import { TimelineRows } from './TimelineRows';

export function TimelineTab({ view, onOpen }: TabProps): ReactNode {
  const { t } = useFormat();
  const [adding, setAdding] = useState(false);
  const [reordering, setReordering] = useState(false);
  const [scrolled, setScrolled] = useState<number | null>(null);
  const canReorder =
    view.schedule.arrangement === 'inOrder' &&
    view.schedule.processes.filter(({ status }) => status === 'todo').length > 1;

  if (reordering && canReorder) {
    return (
      <ReorderList
        view={view}
        onClose={() => {
          setReordering(false);
          setScrolled(null);
        }}
      />
    );
  }
  return (
    <ScrollView
      refreshControl={<SyncRefreshControl />}
      onScroll={({ nativeEvent }) => setScrolled(scrolledShare(nativeEvent))}
      scrollEventThrottle={200}
      contentContainerStyle={styles.content}
    >
      <View style={styles.top}>
        <ScheduleNotices view={view} />
        <SummaryCard view={view} />
        <CurrentWorkCard view={view} onOpen={onOpen} />
        <NextUp view={view} />
      </View>
      <TimelineRows
        view={view}
        scrolled={scrolled}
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
  content: stackedStyle,
  top: { gap: space.sm, paddingTop: space.md, paddingHorizontal: space.lg },
});
