import { editSchedule, EMPTY_DRAFT } from '@chagok/scheduler';
import { formatFor } from '@/lib/i18n/format';
import { calendarOf } from '@/lib/schedule/namedCalendar';
import { scheduleViewOf } from '@/lib/schedule/scheduleView';

export const en = formatFor('en');
export const ko = formatFor('ko');
export const calendar = calendarOf([]);
export const pin = (id, date) => ({ type: 'pin', id, date });

/** A saved plan from Mon 8 March, in which each process has its code as its id. */
export function viewOf(codes, ...edits) {
  const picks = codes.map((code) => ({ type: 'pick', id: code, code }));
  const { processes, ...fields } = editSchedule(
    { startDate: '2027-03-08', areaM2: 84, processes: [] },
    [...picks, ...edits],
    calendar,
  );
  const plan = { id: 'plan', name: 'Our flat', status: 'saved', ...fields };
  return scheduleViewOf({ plan, processes, draft: EMPTY_DRAFT }, calendar, '2027-01-06');
}
