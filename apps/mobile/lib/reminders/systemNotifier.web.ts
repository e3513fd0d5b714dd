import type { Notifier } from './Notifier';

/** A closed page cannot wake itself at a set time without a push service. */
export const systemNotifier: Notifier = {
  permission: async () => 'unsupported',
  requestPermission: async () => 'unsupported',
  schedule: () => Promise.reject(new Error('A browser cannot set reminders.')),
  cancel: async () => {},
  pendingIds: async () => [],
};
