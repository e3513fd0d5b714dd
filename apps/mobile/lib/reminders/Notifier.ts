/** `blocked` can be changed only in the system's settings; `askable` can still be prompted for. */
export type NotifyPermission = 'granted' | 'askable' | 'blocked' | 'unsupported';

export interface ReminderText {
  title: string;
  body: string;
}

/** The device's local notifications. */
export interface Notifier {
  /** Never prompts. */
  permission(): Promise<NotifyPermission>;
  requestPermission(): Promise<NotifyPermission>;
  /** Replaces any reminder with the same id. */
  schedule(id: string, date: Date, text: ReminderText): Promise<void>;
  cancel(id: string): Promise<void>;
  pendingIds(): Promise<string[]>;
}
