import { isNeverSaved, type Plan, type ScheduledProcess } from '@chagok/contract';
import { addDays, datesFrom, type Schedule, type WorkCalendar, workDates } from '@chagok/scheduler';
import ical, { type ICalEventData, ICalEventRepeatingFreq, ICalEventStatus } from 'ical-generator';
import type { Format } from '@/lib/i18n/format';
import { calendarEntry } from './calendarEntry';
import type { Site } from './crewMessage';
import { inDateOrder } from './workDays';

const SEQUENCE_EPOCH = Date.UTC(2026, 0, 1);

/**
 * Work with gaps repeats daily, bar the gaps. With an event for each run of days, a later export
 * in which two runs have merged would leave one behind in the user's calendar.
 */
function daysOf(process: ScheduledProcess, calendar: WorkCalendar): ICalEventData {
  const { start, end } = process;
  const onSite = workDates(process, calendar);
  const span = datesFrom(start, end);
  const exclude = span.filter((date) => !onSite.includes(date));
  if (exclude.length === 0) return { start, end: addDays(end, 1) };
  const repeating = { freq: ICalEventRepeatingFreq.DAILY, count: span.length, exclude };
  return { start, end: addDays(start, 1), repeating };
}

/** An `.ics` file with an all-day event per process. Importing a later export updates the events. */
export function scheduleCalendar(
  plan: Site & Pick<Plan, 'status'>,
  { processes }: Schedule,
  calendar: WorkCalendar,
  format: Format,
  now: Date,
): string {
  // The calendar gets no name, as ical-generator would write the user's text unescaped there.
  const file = ical({ prodId: '//Chagok//Schedule//EN' });
  for (const process of inDateOrder(processes)) {
    const { title, notes } = calendarEntry(process, plan, calendar, format);
    file.createEvent({
      ...daysOf(process, calendar),
      id: `${process.id}@chagok`,
      // Calendars replace an event only with a higher number, and time rises on every device.
      sequence: Math.max(0, Math.floor((now.getTime() - SEQUENCE_EPOCH) / 1000)),
      stamp: now,
      allDay: true,
      summary: title,
      location: plan.address || null,
      description: notes,
      status: isNeverSaved(plan) ? ICalEventStatus.TENTATIVE : ICalEventStatus.CONFIRMED,
    });
  }
  return `${file.toString()}\r\n`;
}
