import type { Notifier, NotifyPermission, ReminderText } from '@/lib/reminders/Notifier';

/** Records calls in memory. Like iOS, it refuses a time that has passed. */
export class RecordingNotifier implements Notifier {
  readonly calls: string[] = [];
  readonly pending = new Map<string, { date: Date; text: ReminderText }>();
  /** Runs inside each `schedule`, before the time is checked. */
  whileScheduling = () => {};
  private status: NotifyPermission = 'askable';

  constructor(private readonly now: () => Date) {}

  async permission() {
    return this.status;
  }

  async requestPermission() {
    this.calls.push('requestPermission');
    return (this.status = 'granted' as const);
  }

  async schedule(id: string, date: Date, text: ReminderText) {
    this.calls.push(`schedule ${id}`);
    this.whileScheduling();
    if (date <= this.now()) throw new Error('That time has passed.');
    this.pending.set(id, { date, text });
  }

  async cancel(id: string) {
    this.calls.push(`cancel ${id}`);
    this.pending.delete(id);
  }

  async pendingIds() {
    return [...this.pending.keys()];
  }
}
