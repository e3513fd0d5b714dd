import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import {
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { SyncRefreshControl } from '@/components/sync/SyncRefreshControl';
import { Button } from '@/components/ui/Button';
import { layout } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/theme';
import { useFormat } from '@/lib/i18n/useFormat';
import { planRoute } from '@/lib/plan/planRoutes';
import type { TabProps } from '../tabProps';
import { AddProcessSheet } from './AddProcessSheet';
import { CurrentWorkCard } from './CurrentWorkCard';
import { ScheduleNotices } from './ScheduleNotices';
import { SummaryCard } from './SummaryCard';
import { TimelineRows } from './TimelineRows';

// The summary takes about as much room as three rows.
const SUMMARY_ROWS = 3;

export function TimelineTab({ view, today, onOpen }: TabProps): ReactNode {
  const { t } = useFormat();
  const [adding, setAdding] = useState(false);
  const [centre, setCentre] = useState(-1);
  const rowCount = view.schedule.processes.length + SUMMARY_ROWS;

  const followScroll = ({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void => {
    const { contentOffset, contentSize, layoutMeasurement } = nativeEvent;
    const share = (contentOffset.y + layoutMeasurement.height / 2) / contentSize.height;
    setCentre(Math.round(share * rowCount) - SUMMARY_ROWS);
  };

  return (
    <ScrollView
      refreshControl={<SyncRefreshControl />}
      onScroll={followScroll}
      scrollEventThrottle={200}
    >
      <View style={[layout.page, styles.top]}>
        <ScheduleNotices view={view} today={today} />
        <SummaryCard view={view} today={today} />
        <CurrentWorkCard view={view} today={today} onOpen={onOpen} />
      </View>
      <TimelineRows view={view} today={today} centre={centre} onOpen={onOpen} />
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
});
