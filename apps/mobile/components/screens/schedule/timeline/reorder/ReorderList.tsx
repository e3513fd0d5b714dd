import { type ReactNode, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { layout } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import { colors, space } from '@/constants/theme';
import { useFormat } from '@/lib/i18n/useFormat';
import { stepSchedule } from '@/lib/schedule/scheduleActions';
import type { ScheduleView } from '@/lib/schedule/scheduleView';
import { LinkButton } from '../../LinkButton';
import { ReorderRow } from './ReorderRow';
import { useRowDrag } from './useRowDrag';

/** The work that has yet to start, in rows of one height that can be put in another order. */
export function ReorderList({
  view,
  onClose,
}: {
  view: ScheduleView;
  onClose: () => void;
}): ReactNode {
  const { t, processName, range } = useFormat();
  const [movedId, setMovedId] = useState<string | null>(null);
  const { processes } = view.schedule;
  const rows = processes.filter(({ status }) => status === 'todo');
  const risky = view.risks.filter(({ settled }) => !settled).map(({ process }) => process.id);
  const moved = processes.find(({ id }) => id === movedId);

  const move = async (from: number, to: number): Promise<void> => {
    const [process, target] = [rows[from], rows[to]];
    if (!process || !target || process === target) return;
    const { id } = process;
    const by = processes.indexOf(target) - processes.indexOf(process);
    if (await stepSchedule(view.plan.id, [{ type: 'move', id, by }])) setMovedId(id);
  };
  const { scrollRef, scrollProps, onListLayout, handle, lift, shiftOf, heldRow } = useRowDrag(
    rows.length,
    move,
  );

  return (
    <GestureHandlerRootView style={styles.page}>
      <View style={[styles.toolbar, layout.hairline]}>
        <Text role="status" variant="detail" ink="secondary" style={layout.fill}>
          {moved
            ? t('timeline.reorder.moved', {
                name: processName(moved),
                place: processes.indexOf(moved) + 1,
                total: processes.length,
              })
            : t('timeline.reorder.hint')}
        </Text>
        <LinkButton label={t('common.done')} onPress={onClose} />
      </View>
      <ScrollView ref={scrollRef} {...scrollProps}>
        <View role="list" aria-label={t('schedule.order')} onLayout={onListLayout}>
          {rows.map((process, row) => (
            <ReorderRow
              key={process.id}
              id={process.id}
              code={process.code}
              row={row}
              number={processes.indexOf(process) + 1}
              name={processName(process)}
              dates={range(process.start, process.end)}
              isRisky={risky.includes(process.id)}
              isLast={row === rows.length - 1}
              lift={row === heldRow ? lift : undefined}
              shift={shiftOf(row)}
              handle={handle}
              onMove={move}
            />
          ))}
        </View>
      </ScrollView>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.panel },
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.lg,
    paddingRight: space.sm,
  },
});
