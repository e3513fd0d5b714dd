import { LIMITS, type ScheduledProcess } from '@chagok/contract';
import {
  crewCalendar,
  earliestSafeStart,
  isOverdue,
  toDate,
  toDay,
  workDates,
} from '@chagok/scheduler';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { layout } from '@/components/ui/layout';
import { useFormat } from '@/lib/i18n/useFormat';
import { pinProcess, stepSchedule } from '@/lib/schedule/scheduleActions';
import type { ScheduleView } from '@/lib/schedule/scheduleView';

interface Props {
  process: ScheduledProcess;
  view: ScheduleView;
}

/** Brings overdue work up to today, or to the first day that suits: its start if unstarted, else its end. */
export function CatchUpButton({ process, view }: Props): ReactNode {
  const { t, date } = useFormat();
  const { plan, schedule, calendar, today } = view;
  if (!isOverdue(process, today)) return null;
  const { id, status } = process;
  const action = status === 'todo' ? 'move' : 'extend';
  const target =
    action === 'move'
      ? earliestSafeStart(schedule, process, calendar, today)
      : toDate(crewCalendar(process, calendar).firstWorkDay(toDay(today)));
  const workDays = workDates({ ...process, end: target }, calendar).length;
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
