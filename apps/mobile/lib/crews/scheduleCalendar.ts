import type { Plan } from '@chagok/contract';
import { addDays, catalogueEntry, type Schedule } from '@chagok/scheduler';
import ical, { ICalEventStatus } from 'ical-generator';
import type { Format } from '@/lib/i18n/format';
import { waitText } from '@/lib/schedule/wording';

const SEQUENCE_EPOCH = Date.UTC(2026, 0, 1);

/** An `.ics` file with an all-day event per process. Importing a later export updates the events. */
export function scheduleCalendar(
  plan: Pick<Plan, 'name' | 'status'>,
  { processes }: Schedule,
  format: Format,
  now: Date,
): string {
  // The calendar gets no name, as ical-generator would write the user's text unescaped there.
  const calendar = ical({ prodId: '//Chagok//Schedule//EN' });
  for (const process of processes) {
    const tasks = catalogueEntry(process.code)?.tasks.map(format.text) ?? [];
    const wait = process.waitDays > 0 ? [waitText(process, format)] : [];
    calendar.createEvent({
      id: `${process.id}@chagok`,
      // Calendars replace an event only with a higher number, and time rises on every device.
      sequence: Math.max(0, Math.floor((now.getTime() - SEQUENCE_EPOCH) / 1000)),
      stamp: now,
      allDay: true,
      start: process.start,
      end: addDays(process.end, 1),
      summary: `${format.processName(process)} · ${plan.name}`,
      description: [...tasks, ...wait].join('\n') || null,
      status: plan.status === 'saved' ? ICalEventStatus.CONFIRMED : ICalEventStatus.TENTATIVE,
    });
  }
  return `${calendar.toString()}\r\n`;
}
