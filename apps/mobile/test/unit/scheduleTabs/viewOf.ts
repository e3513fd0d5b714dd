import type { OffDay, Plan } from '@chagok/contract';
import { editSchedule, EMPTY_DRAFT, findRisks, type ScheduleEdit } from '@chagok/scheduler';
import { calendarOf } from '@/lib/schedule/namedCalendar';
import type { ScheduleView } from '@/lib/schedule/scheduleView';

export const SIX = ['demolition', 'waterproofing', 'tiling', 'wallpaper', 'flooring', 'kitchen'];

/** A saved plan from Mon 26 April 2027, in which each process's id is its code. */
export function viewOf({
  codes = SIX,
  edits = [] as ScheduleEdit[],
  offDays = [] as OffDay[],
  moveInDate = null as string | null,
} = {}): ScheduleView {
  const calendar = calendarOf(offDays);
  const empty = { startDate: '2027-04-26', areaM2: 84, moveInDate, processes: [] };
  const picks = codes.map((code) => ({ type: 'pick', id: code, code }) as const);
  const schedule = editSchedule(empty, [...picks, ...edits], calendar);
  const plan = { startDate: empty.startDate, moveInDate } as Plan;
  return {
    plan,
    draft: EMPTY_DRAFT,
    calendar,
    today: '2027-01-06',
    stored: schedule,
    schedule,
    risks: findRisks(schedule, calendar),
  };
}
