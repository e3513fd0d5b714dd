import { isOverdue, toDate, toDay } from '@chagok/scheduler';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { layout } from '@/components/ui/layout';
import { useFormat } from '@/lib/i18n/useFormat';
import { pinProcess } from '@/lib/schedule/scheduleActions';
import type { ProcessProps } from './processProps';

/** Offered for overdue work that has not begun. On an off day it offers the next work day. */
export function MoveToTodayButton({ process, view, today }: ProcessProps): ReactNode {
  const { t, date } = useFormat();
  if (process.status !== 'todo' || !isOverdue(process, today)) return null;
  const target = toDate(view.calendar.firstWorkDay(toDay(today)));
  return (
    <Button
      kind="outlined"
      style={layout.grow}
      label={
        target === today ? t('process.moveToToday') : t('process.moveTo', { date: date(target) })
      }
      onPress={() => void pinProcess(view.plan.id, process.id, target)}
    />
  );
}
