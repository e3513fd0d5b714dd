import { type Booking, changedBookings, type IsoDate, type WorkCalendar } from '@chagok/scheduler';
import type { PlanData } from '@/lib/store/accountData';

/** The jobs whose crews have not heard their stored days. */
export function leftToTell(
  { processes, calls }: Pick<PlanData, 'processes' | 'calls'>,
  calendar: WorkCalendar,
  today: IsoDate,
): Booking[] {
  return changedBookings(processes, calls, calendar, today).filter(({ isTold }) => !isTold);
}
