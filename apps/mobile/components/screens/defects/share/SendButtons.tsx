import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { copyText } from '@/lib/outside/copyText';
import { openTextMessage } from '@/lib/outside/openTextMessage';

export function SendButtons({ url, planName }: { url: string; planName: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <Button
        icon="chatbubble-outline"
        label={t('defects.share.text')}
        onPress={() => openTextMessage(t('defects.share.message', { plan: planName, url }))}
      />
      <Button
        kind="outlined"
        icon="copy-outline"
        label={t('defects.share.copy')}
        onPress={() => copyText(url)}
      />
    </>
  );
}
