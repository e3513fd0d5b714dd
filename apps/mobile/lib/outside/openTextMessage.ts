import { openURL } from 'expo-linking';
import { Platform } from 'react-native';
import { showToast } from '@/lib/feedback/toast';
import { i18n } from '@/lib/i18n/i18n';

/** Opens the messaging app prefilled. `phone` is digits, with or without a leading plus. */
export async function openTextMessage(body: string, phone = ''): Promise<void> {
  const separator = Platform.OS === 'ios' ? '&' : '?';
  try {
    await openURL(`sms:${phone}${separator}body=${encodeURIComponent(body)}`);
  } catch {
    showToast(i18n.t('common.noMessagingApp'), 'failed');
  }
}
