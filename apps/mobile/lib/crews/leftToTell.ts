import type { ScheduledProcess } from '@chagok/contract';
import {
  type Booking,
  type CallFields,
  changedBookings,
  type IsoDate,
  type WorkCalendar,
} from '@chagok/scheduler';

export interface Told {
  processes: readonly ScheduledProcess[];
  calls: readonly CallFields[];
}

/** The jobs whose crews have not heard their stored days. */
export function leftToTell(
  { processes, calls }: Told,
  calendar: WorkCalendar,
  today: IsoDate,
): Booking[] {
  return changedBookings(processes, calls, calendar, today).filter(({ isTold }) => !isTold);
}
