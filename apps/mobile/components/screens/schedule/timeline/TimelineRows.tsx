import type { IsoDate } from '@chagok/scheduler';
import { memo, type ReactNode, useDeferredValue } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '@/constants/theme';
import { useFormat } from '@/lib/i18n/useFormat';
import type { ScheduleView } from '@/lib/schedule/scheduleView';
import { timelineItem } from './timelineItem';
import { TimelineRow } from './TimelineRow';

interface SharedProps {
  view: ScheduleView;
  today: IsoDate;
  onOpen: (processId: string) => void;
}

const ProcessRow = memo(function ProcessRow(props: SharedProps & { id: string }): ReactNode {
  const { id, view, today, onOpen } = props;
  const format = useFormat();
  const index = view.schedule.processes.findIndex((process) => process.id === id);
  const process = view.schedule.processes[index];
  return (
    process && (
      <TimelineRow {...timelineItem(process, index, view, today, format)} onOpen={onOpen} />
    )
  );
});

const ROWS_IN_SIGHT = 3;

/**
 * An early pin rewrites every row. Those in sight are drawn at once, and the rest just after the
 * paint. `centre` is roughly the row in the middle of the screen.
 */
export function TimelineRows({
  view,
  centre,
  ...shared
}: SharedProps & { centre: number }): ReactNode {
  const { t } = useFormat();
  const lagging = useDeferredValue<ScheduleView | null>(view, null);
  return (
    <View role="list" aria-label={t('schedule.order')} style={styles.list}>
      {view.schedule.processes.map(({ id }, index) => {
        const shown = Math.abs(index - centre) <= ROWS_IN_SIGHT ? view : lagging;
        return shown && <ProcessRow key={id} id={id} view={shown} {...shared} />;
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { borderTopWidth: StyleSheet.hairlineWidth, borderTopColor: colors.line },
});
