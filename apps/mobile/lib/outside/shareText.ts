import { Share } from 'react-native';
import { showToast } from '@/lib/feedback/toast';
import { i18n } from '@/lib/i18n/i18n';

export async function shareText(message: string): Promise<void> {
  try {
    await Share.share({ message });
  } catch (error) {
    // A browser reports a closed share sheet as an error.
    if ((error as Error).name !== 'AbortError')
      showToast(i18n.t('crews.shareTextFailed'), 'failed');
  }
}
