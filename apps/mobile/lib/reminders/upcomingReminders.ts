import { addDays } from '@chagok/scheduler';
import { localInstant } from '@/lib/dates/localDate';
import type { Format } from '@/lib/i18n/format';
import type { PlanData } from '@/lib/store/accountData';
import type { ReminderText } from './Notifier';

export interface Reminder {
  id: string;
  date: Date;
  text: ReminderText;
}

const OCCASIONS = [
  { name: 'dayBefore', days: -1, time: '20:00' },
  { name: 'startDay', days: 0, time: '08:00' },
] as const;

/** iOS keeps 64 and drops the rest. Later ones are set as the app is opened. */
const MOST_PENDING = 60;

/** The soonest reminders for saved work that has not started. Drafts have none. */
export function upcomingReminders(
  plans: readonly Pick<PlanData, 'plan' | 'processes'>[],
  now: Date,
  format: Format,
): Reminder[] {
  return plans
    .filter(({ plan }) => plan.status === 'saved')
    .flatMap(({ plan, processes }) =>
      processes
        .filter(({ status }) => status === 'todo')
        .flatMap((process) =>
          OCCASIONS.map((occasion) => {
            const date = localInstant(addDays(process.start, occasion.days), occasion.time);
            return { plan, process, occasion, date };
          }),
        ),
    )
    .filter(({ date }) => date > now)
    .sort((first, second) => first.date.getTime() - second.date.getTime())
    .slice(0, MOST_PENDING)
    .map(({ plan, process, occasion, date }) => ({
      id: `${process.id}:${occasion.name}`,
      date,
      text: {
        title: format.t(`reminders.${occasion.name}`, { name: format.processName(process) }),
        body: `${plan.name} · ${format.range(process.start, process.end)}`,
      },
    }));
}
