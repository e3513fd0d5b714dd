import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { i18n } from '@/lib/i18n/i18n';
import type { Notifier, NotifyPermission } from './Notifier';

const CHANNEL_ID = 'reminders';

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

function permissionOf(status: Notifications.NotificationPermissionsStatus): NotifyPermission {
  const isProvisional = status.ios?.status === Notifications.IosAuthorizationStatus.PROVISIONAL;
  if (status.granted || isProvisional) return 'granted';
  // Android reads `denied` before it has ever asked.
  return status.canAskAgain ? 'askable' : 'blocked';
}

/** Android needs it before it prompts or shows anything. */
async function createChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: i18n.t('reminders.channel'),
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

export const systemNotifier: Notifier = {
  permission: async () => permissionOf(await Notifications.getPermissionsAsync()),

  async requestPermission() {
    await createChannel();
    return permissionOf(await Notifications.requestPermissionsAsync());
  },

  async schedule(identifier, date, text) {
    await createChannel();
    await Notifications.scheduleNotificationAsync({
      identifier,
      content: { ...text, sound: true },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date,
        channelId: CHANNEL_ID,
      },
    });
  },

  cancel: Notifications.cancelScheduledNotificationAsync,

  async pendingIds() {
    const requests = await Notifications.getAllScheduledNotificationsAsync();
    return requests.map(({ identifier }) => identifier);
  },
};
