import { type Booking, changedBookings, type IsoDate, type WorkCalendar } from '@chagok/scheduler';
import { usePlanData } from '@/lib/plan/usePlanData';

/** The jobs whose crews have not heard their stored days. */
export function useLeftToTell(calendar: WorkCalendar, today: IsoDate): Booking[] {
  const { processes, calls } = usePlanData();
  return changedBookings(processes, calls, calendar, today).filter(({ isTold }) => !isTold);
}
