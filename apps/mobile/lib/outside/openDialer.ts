import { openURL } from 'expo-linking';
import { showToast } from '@/lib/feedback/toast';
import { i18n } from '@/lib/i18n/i18n';

export async function openDialer(phone: string): Promise<void> {
  try {
    await openURL(`tel:${phone}`);
  } catch {
    showToast(i18n.t('common.noPhoneApp'), 'failed');
  }
}
