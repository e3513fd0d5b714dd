import { useToday } from '@/lib/dates/useToday';
import { usePlanData } from '@/lib/plan/usePlanData';
import { useAccount } from '@/lib/store/useAccount';
import { calendarOf } from './namedCalendar';
import { type ScheduleView, scheduleViewOf } from './scheduleView';

export function useScheduleView(): ScheduleView {
  const offDays = useAccount((data) => data.offDays);
  return scheduleViewOf(usePlanData(), calendarOf(offDays), useToday());
}
