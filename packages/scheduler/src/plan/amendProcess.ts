import { LIMITS, type ScheduledProcess } from '@chagok/contract';
import { waitUntilAfter } from '../arrange';
import { toDate, toDay } from '../days';
import type { WorkCalendar } from '../workCalendar';
import { workDates } from './workDates';

const DATE_FIELDS = ['pinnedStart', 'start', 'end', 'workDays', 'waitDays', 'waitIsCalendar'];

/** Sets fields of a process. `rearrange` leaves done work alone, so its dates follow here. */
export function amendProcess(
  process: ScheduledProcess,
  fields: Partial<ScheduledProcess>,
  calendar: WorkCalendar,
): ScheduledProcess {
  const amended = { ...process, ...fields };
  if (amended.status !== 'done' || !DATE_FIELDS.some((field) => field in fields)) return amended;

  const start = amended.pinnedStart ?? amended.start;
  const keepsEnd = amended.end >= start && ('end' in fields || !('workDays' in fields));
  const end = keepsEnd
    ? amended.end
    : toDate(calendar.addWorkDays(toDay(start), amended.workDays - 1));
  return {
    ...amended,
    start,
    end,
    waitUntil: toDate(waitUntilAfter(toDay(end), amended, calendar)),
    workDays: Math.min(LIMITS.workDays, workDates({ start, end }, calendar).length),
  };
}
