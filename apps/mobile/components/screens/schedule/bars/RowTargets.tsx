import { type IsoDate, isOverdue } from '@chagok/scheduler';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { colors } from '@/constants/theme';
import { tapHandler } from '@/lib/feedback/taps';
import type { Format } from '@/lib/i18n/format';
import { useFormat } from '@/lib/i18n/useFormat';
import { waitText } from '@/lib/schedule/wording';
import type { ChartRow } from './rows';

interface Props {
  rows: readonly ChartRow[];
  holds: ReadonlyMap<string, string>;
  today: IsoDate;
  rowHeight: number;
  onPressIn: () => void;
  onOpen: (processId: string) => void;
}

function spokenRow(
  { process, saved, isRisky }: ChartRow,
  hold: string | undefined,
  today: IsoDate,
  format: Format,
): string {
  const { t } = format;
  return [
    format.processName(process),
    format.range(process.start, process.end),
    process.visitTime,
    t('common.workDays', { count: process.workDays }),
    process.status !== 'todo' && t(`common.status.${process.status}`),
    isOverdue(process, today) && t('schedule.overdue'),
    process.pinnedStart && t('schedule.pinned'),
    isRisky && t('calendar.risk'),
    hold,
    process.waitDays > 0 && waitText(process, format),
    saved && t('bars.savedAs', { range: format.range(saved.start, saved.end) }),
  ]
    .filter(Boolean)
    .join(', ');
}

interface TargetProps extends Pick<Props, 'rowHeight' | 'onPressIn' | 'onOpen'> {
  row: number;
  id: string;
  label: string;
}

function RowTarget({ row, id, label, rowHeight, onPressIn, onOpen }: TargetProps): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPressIn={onPressIn}
      onPress={tapHandler(() => onOpen(id))}
      style={({ pressed }) => [
        styles.target,
        { top: row * rowHeight, height: rowHeight },
        pressed && styles.pressed,
      ]}
    />
  );
}

/** A whole row opens its process, however short its bar is. */
export function RowTargets({ rows, holds, today, rowHeight, onPressIn, onOpen }: Props): ReactNode {
  const format = useFormat();
  return rows.map((it) => (
    <RowTarget
      key={it.process.id}
      row={it.row}
      id={it.process.id}
      label={spokenRow(it, holds.get(it.process.id), today, format)}
      rowHeight={rowHeight}
      onPressIn={onPressIn}
      onOpen={onOpen}
    />
  ));
}

const styles = StyleSheet.create({
  target: {
    position: 'absolute',
    left: 0,
    right: 0,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.line,
  },
  pressed: { backgroundColor: colors.pressed },
});
