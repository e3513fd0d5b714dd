import { LIMITS } from '@chagok/contract';
import { isOverdue, toDate, toDay, workDates } from '@chagok/scheduler';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { layout } from '@/components/ui/layout';
import { useFormat } from '@/lib/i18n/useFormat';
import { pinProcess, stepSchedule } from '@/lib/schedule/scheduleActions';
import type { ProcessProps } from './processProps';

/** Brings overdue work up to today, or to the next work day: its start if unstarted, else its end. */
export function CatchUpButton({
  process,
  view: { plan, calendar },
  today,
}: ProcessProps): ReactNode {
  const { t, date } = useFormat();
  if (!isOverdue(process, today)) return null;
  const { id, start, status } = process;
  const target = toDate(calendar.firstWorkDay(toDay(today)));
  const workDays = workDates({ start, end: target }, calendar).length;
  const action = status === 'todo' ? 'move' : 'extend';
  if (action === 'extend' && workDays > LIMITS.workDays) return null;

  return (
    <Button
      kind="outlined"
      style={layout.grow}
      label={
        target === today
          ? t(`process.${action}ToToday`)
          : t(`process.${action}To`, { date: date(target) })
      }
      onPress={() =>
        void (action === 'move'
          ? pinProcess(plan.id, id, target)
          : stepSchedule(plan.id, [{ type: 'workDays', id, workDays }]))
      }
    />
  );
}
