import type { ScheduledProcess } from '@chagok/contract';
import { tasksOf, type WorkCalendar } from '@chagok/scheduler';
import type { Format } from '@/lib/i18n/format';
import { waitText } from '@/lib/schedule/wording';
import type { Site } from './crewMessage';
import { onSiteText } from './workDays';

/** How a process reads in a calendar. */
export function calendarEntry(
  process: ScheduledProcess,
  plan: Site,
  calendar: WorkCalendar,
  format: Format,
): { title: string; notes: string } {
  const name = [process.visitTime, format.processName(process)].filter(Boolean).join(' ');
  const notes = [
    onSiteText(process, calendar, format),
    ...tasksOf(process).map(format.text),
    ...(process.waitDays > 0 ? [waitText(process, format)] : []),
  ];
  return { title: `${name} · ${plan.name}`, notes: notes.join('\n') };
}
