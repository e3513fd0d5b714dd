import type { IsoDate } from '@chagok/scheduler';
import dayjs from 'dayjs';

/** The date on the device's own calendar. In UTC, a Seoul morning would still be yesterday. */
export function localDateOf(instant: Date): IsoDate {
  return dayjs(instant).format('YYYY-MM-DD');
}

/** That date at `HH:mm` on the device's clock. */
export function localInstant(date: IsoDate, time: string): Date {
  return dayjs(`${date}T${time}`).toDate();
}
