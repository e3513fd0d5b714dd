import type { ScheduledProcess } from '@chagok/contract';
import { type IsoDate, isWeekend, offDatesBetween, toDay, workDates } from '@chagok/scheduler';
import type { Format } from '@/lib/i18n/format';
import { holdOf } from '@/lib/schedule/holdOf';
import type { ScheduleView } from '@/lib/schedule/scheduleView';

/** The other crews that are on site on one of this one's days. */
export function companyOf(
  process: ScheduledProcess,
  { schedule, calendar }: ScheduleView,
): ScheduledProcess[] {
  const { start, end } = process;
  return schedule.processes.filter((other) => {
    if (other === process || other.end < start || end < other.start) return false;
    const own = workDates(process, calendar);
    return workDates(other, calendar).some((date) => own.includes(date));
  });
}

/** Who is there with it, and what holds it, unless the rows just above make that plain. */
export function placeNotes(
  process: ScheduledProcess,
  company: readonly ScheduledProcess[],
  view: ScheduleView,
  format: Format,
): string[] {
  const startsSooner = ({ start }: ScheduledProcess): boolean => start < process.start;
  const names = company.filter(startsSooner).map(format.processName).join(', ');
  const hold = holdOf(process, view, format);
  const before = view.schedule.processes.filter(startsSooner).at(-1);
  const isPlain = [before, ...company].some((it) => it && it.id === hold?.by?.id);
  return [
    ...(names ? [format.t('timeline.sharesWith', { names })] : []),
    ...(hold && !isPlain ? [hold.text] : []),
  ];
}

/** Where its crew's days are not simply the weekdays from its start to its end. */
export function crewDayNotes(
  process: ScheduledProcess,
  { calendar }: ScheduleView,
  format: Format,
): string[] {
  const { t } = format;
  const { start, end, pinnedStart, awayDates } = process;
  const worked = workDates(process, calendar);
  const listed = (key: 'alsoWorks' | 'away', dates: IsoDate[]): string[] =>
    dates.length > 0 ? [t(`timeline.${key}`, { dates: dates.map(format.date).join(', ') })] : [];
  const skipped = offDatesBetween(start, end, calendar).flatMap((date) => {
    const name = !isWeekend(toDay(date)) && !worked.includes(date) && calendar.nameOf(date, format);
    return name ? t('schedule.holiday', { name, date: format.date(date) }) : [];
  });
  return [
    ...listed(
      'alsoWorks',
      worked.filter((date) => date !== pinnedStart && !calendar.isWorkDay(toDay(date))),
    ),
    ...listed('away', awayDates.filter((date) => start < date && date < end).sort()),
    ...skipped.map((holiday) => t('schedule.skips', { holiday })),
  ];
}
