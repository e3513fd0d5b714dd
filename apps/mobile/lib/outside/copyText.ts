import { setStringAsync } from 'expo-clipboard';
import { showToast } from '@/lib/feedback/toast';
import { i18n } from '@/lib/i18n/i18n';

/** Copies, and says whether it worked. */
export async function copyText(
  text: string,
  done: string = i18n.t('common.copied'),
): Promise<void> {
  const copied = await setStringAsync(text).catch(() => false);
  if (copied) showToast(done);
  else showToast(i18n.t('common.copyFailed'), 'failed');
}
