import type { ScheduledProcess } from '@chagok/contract';
import { daysBetween, isStarted, toDay } from '@chagok/scheduler';
import type { Format } from '@/lib/i18n/format';
import type { ScheduleView } from './scheduleView';
import { strayOf } from './strayPin';

const DAYS_A_MONTH = 30;

/** What is unusual about a pin that is kept all the same. */
export function pinNotes(
  process: ScheduledProcess,
  { calendar, schedule }: Pick<ScheduleView, 'calendar' | 'schedule'>,
  format: Format,
): string[] {
  const { pinnedStart } = process;
  if (!pinnedStart || isStarted(process)) return [];
  const { t } = format;
  const notes: string[] = [];
  if (!calendar.isWorkDay(toDay(pinnedStart))) {
    const day = calendar.nameOf(pinnedStart, format) ?? format.pattern(pinnedStart, 'dddd');
    notes.push(t('schedule.pinnedOffDay', { day }));
  }
  if (process.awayDates.includes(pinnedStart) || pinnedStart < (process.freeFrom ?? '')) {
    notes.push(t('process.pinnedCrewAway'));
  }
  const stray = strayOf(process, schedule);
  if (stray === 'beforeStart') {
    notes.push(t('schedule.pinnedBeforeStart', { date: format.date(schedule.startDate) }));
  }
  if (stray === 'otherYear') {
    const count = Math.floor(daysBetween(schedule.startDate, pinnedStart) / DAYS_A_MONTH);
    notes.push(t('process.pinnedFarAhead', { count }));
  }
  return notes;
}
