import type { ScheduledProcess } from '@chagok/contract';
import { datesFrom, explainStart, type IsoDate, toDay } from '@chagok/scheduler';
import type { Format } from '@/lib/i18n/format';
import type { ScheduleView } from '@/lib/schedule/scheduleView';
import { holidaysBetween } from '@/lib/schedule/whyThisDate';
import { waitText } from '@/lib/schedule/wording';

// In a longer pause, a holiday more or less explains nothing.
const MOST_FREE_DAYS_WITH_HOLIDAYS = 10;

/** Why no crew comes between the rows above and the next, apart from the last row's own wait. */
export function gapLines(
  above: readonly ScheduledProcess[],
  next: ScheduledProcess,
  { calendar, schedule }: ScheduleView,
  format: Format,
): string[] {
  const last = above.at(-1);
  // Work that began earlier, or is pinned out of order, may still be on site.
  const lastOnSite = schedule.processes
    .filter(({ start }) => start < next.start)
    .reduce<IsoDate>((latest, { end }) => (end > latest ? end : latest), last?.end ?? next.start);
  if (toDay(next.start) - toDay(lastOnSite) <= 1) return [];

  const isWaitedOut = (date: IsoDate): boolean =>
    schedule.processes.some(({ end, waitUntil }) => end < date && date < waitUntil);
  const freeDays = datesFrom(lastOnSite, next.start)
    .slice(1, -1)
    .filter((date) => calendar.isWorkDay(toDay(date)) && !isWaitedOut(date)).length;
  const reason = explainStart(schedule, next, calendar);

  return [
    ...(reason.cause === 'wait' && reason.other.id !== last?.id
      ? [waitText(reason.other, format)]
      : []),
    ...(freeDays > MOST_FREE_DAYS_WITH_HOLIDAYS
      ? []
      : holidaysBetween(lastOnSite, next.start, calendar, format)),
    ...(freeDays > 0 ? [format.t('schedule.freeDays', { count: freeDays })] : []),
  ];
}
