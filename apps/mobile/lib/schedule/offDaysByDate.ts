import type { OffDay } from '@chagok/contract';
import type { IsoDate } from '@chagok/scheduler';

/** One date, which two devices may each have added with a reason of their own. */
export interface DayOff {
  date: IsoDate;
  records: OffDay[];
}

export function offDaysByDate(offDays: readonly OffDay[]): DayOff[] {
  const byDate = new Map<IsoDate, OffDay[]>();
  for (const day of offDays) byDate.set(day.date, [...(byDate.get(day.date) ?? []), day]);
  return [...byDate].map(([date, records]) => ({ date, records }));
}
