import { router } from 'expo-router';
import { type ReactNode, useDeferredValue, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SyncRefreshControl } from '@/components/sync/SyncRefreshControl';
import { Button } from '@/components/ui/Button';
import { layout } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import { colors, space } from '@/constants/theme';
import { useFormat } from '@/lib/i18n/useFormat';
import { planRoute } from '@/lib/plan/planRoutes';
import type { TabProps } from '../tabProps';
import { AddProcessSheet } from './AddProcessSheet';
import { CurrentWorkCard } from './CurrentWorkCard';
import { ScheduleNotices } from './ScheduleNotices';
import { SummaryCard } from './SummaryCard';
import { timelineItem } from './timelineItem';
import { TimelineRow } from './TimelineRow';

// No more fit beneath the summary, so the rest can follow the first paint.
const FIRST_ROWS = 3;

export function TimelineTab({ view, today, onOpen }: TabProps): ReactNode {
  const format = useFormat();
  const { t } = format;
  const [adding, setAdding] = useState(false);
  const rowCount = useDeferredValue(Infinity, FIRST_ROWS);

  return (
    <ScrollView refreshControl={<SyncRefreshControl />}>
      <View style={[layout.page, styles.top]}>
        <ScheduleNotices view={view} today={today} />
        <SummaryCard view={view} today={today} />
        <CurrentWorkCard view={view} today={today} onOpen={onOpen} />
      </View>
      <View role="list" aria-label={t('schedule.order')} style={styles.list}>
        {view.schedule.processes.slice(0, rowCount).map((process, index) => (
          <TimelineRow
            key={process.id}
            {...timelineItem(process, index, view, today, format)}
            onOpen={onOpen}
          />
        ))}
      </View>
      <View style={[layout.page, layout.stack]}>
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
  top: { gap: space.md },
  list: { borderTopWidth: StyleSheet.hairlineWidth, borderTopColor: colors.line },
});
