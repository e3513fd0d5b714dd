import { addDays, deadlinesOf, isOpenOn, urgencyOf, type WorkCalendar } from '@chagok/scheduler';
import { localDateOf, localInstant } from '@/lib/dates/localDate';
import type { Format } from '@/lib/i18n/format';
import { plannedOn } from '@/lib/todo/plannedOn';
import { todoTitle } from '@/lib/todo/todoText';
import type { Reminder, RemindedPlan } from './upcomingReminders';

/** When offices and shops open. */
const TIME = '09:00';
const MOST_NAMED = 3;

/** One reminder on a day for all that is due by then: on each last day, and on the day after. */
export function todoReminders(
  data: RemindedPlan,
  calendar: WorkCalendar,
  now: Date,
  format: Format,
): Reminder[] {
  const { t } = format;
  const { plan } = data;
  const deadlines = deadlinesOf(data, calendar).filter(({ isDone }) => !isDone);
  const today = localDateOf(now);
  const nextMorning = localInstant(today, TIME) > now ? today : addDays(today, 1);
  const days = deadlines
    .flatMap(({ date }) => [date, addDays(date, 1)])
    .map((day) => (day < nextMorning ? nextMorning : day));

  return [...new Set(days)].flatMap((day) => {
    const due = deadlines.filter((todo) => todo.date <= day && isOpenOn(todo, day));
    if (due.length === 0) return [];
    // The newest first, so that what has been put off does not hide it.
    const named = due.reverse().slice(0, MOST_NAMED);
    const lines = named.map((todo) => {
      const title = todoTitle(todo, format);
      const isLate = urgencyOf(todo, day, plannedOn(plan)) === 'late';
      return isLate ? t('reminders.late', { title }) : title;
    });
    const title = t('reminders.todos', { plan: plan.name, count: due.length });
    const text = { title, body: lines.join('\n') };
    return { id: `${plan.id}:todos:${day}`, date: localInstant(day, TIME), text };
  });
}
