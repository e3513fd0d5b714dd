import type { ScheduledProcess } from '@chagok/contract';
import { addDays, gapsOf } from '@chagok/scheduler';
import { weakMapMemoize } from 'reselect';
import type { Format } from '@/lib/i18n/format';
import type { ScheduleView } from '@/lib/schedule/scheduleView';
import { holidaysBetween } from '@/lib/schedule/whyThisDate';
import { waitText } from '@/lib/schedule/wording';

// In a longer pause, a holiday more or less explains nothing.
const MOST_FREE_DAYS_WITH_HOLIDAYS = 10;

const rememberedGaps = weakMapMemoize(gapsOf);

/** Why no crew comes between two rows, apart from the upper one's own wait and plain weekends. */
export function gapLines(
  above: ScheduledProcess,
  next: ScheduledProcess,
  view: ScheduleView,
  format: Format,
): string[] {
  const gap = rememberedGaps(view.schedule, view.calendar).get(next.id);
  if (!gap) return [];
  const { heldBy, offDates, freeDates } = gap;
  const [firstOff] = offDates;
  // A flexible row names what holds it.
  const isOlderWait = heldBy && heldBy.id !== above.id && view.schedule.arrangement !== 'flexible';

  return [
    ...(isOlderWait ? [waitText(heldBy, format)] : []),
    ...(firstOff && freeDates.length <= MOST_FREE_DAYS_WITH_HOLIDAYS
      ? holidaysBetween(addDays(firstOff, -1), next.start, view.calendar, format)
      : []),
    ...(freeDates.length > 0 ? [format.t('schedule.freeDays', { count: freeDates.length })] : []),
  ];
}
