import { create } from 'zustand';
import { showToast } from '@/lib/feedback/toast';
import { i18n } from '@/lib/i18n/i18n';
import { createReminderSetter } from './createReminderSetter';
import type { NotifyPermission } from './Notifier';
import { systemNotifier } from './systemNotifier';
import type { Reminder } from './upcomingReminders';

/** This device's permission. It is null until the system has answered. */
export const useNotifyPermission = create<NotifyPermission | null>(() => null);

export async function checkNotifyPermission(): Promise<void> {
  useNotifyPermission.setState(await systemNotifier.permission());
}

export async function requestNotifyPermission(): Promise<NotifyPermission> {
  const permission = await systemNotifier.requestPermission();
  useNotifyPermission.setState(permission);
  return permission;
}

const setPending = createReminderSetter(systemNotifier, () => new Date());

export function setReminders(reminders: readonly Reminder[]): Promise<void> {
  return setPending(reminders).catch(() => showToast(i18n.t('reminders.failed'), 'failed'));
}

export function cancelReminders(): Promise<void> {
  return setReminders([]);
}
