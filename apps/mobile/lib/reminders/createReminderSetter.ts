import pLimit from 'p-limit';
import type { Notifier } from './Notifier';
import type { Reminder } from './upcomingReminders';

/** Makes the pending reminders exactly these. Calls take effect one at a time, in order. */
export type ReminderSetter = (reminders: readonly Reminder[]) => Promise<void>;

export function createReminderSetter(notifier: Notifier, now: () => Date): ReminderSetter {
  // What each id was last set to, so that an edit which moves nothing sets nothing.
  const lastSet = new Map<string, string>();
  const inTurn = pLimit(1);

  async function schedule({ id, date, text }: Reminder): Promise<void> {
    try {
      if (date > now()) return await notifier.schedule(id, date, text);
    } catch (error) {
      // iOS refuses a time that passed on the way.
      if (date > now()) throw error;
    }
    await notifier.cancel(id);
  }

  async function apply(reminders: readonly Reminder[]): Promise<void> {
    const pending = new Set(await notifier.pendingIds());
    const wanted = new Set(reminders.map(({ id }) => id));
    for (const id of pending) {
      if (!wanted.has(id)) await notifier.cancel(id);
    }
    for (const reminder of reminders) {
      const content = JSON.stringify(reminder);
      if (pending.has(reminder.id) && lastSet.get(reminder.id) === content) continue;
      await schedule(reminder);
      lastSet.set(reminder.id, content);
    }
  }

  return (reminders) => inTurn(apply, reminders);
}
