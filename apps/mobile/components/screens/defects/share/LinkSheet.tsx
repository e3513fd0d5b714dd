import type { ShareLink } from '@chagok/contract';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { layout } from '@/components/ui/layout';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { API_URL } from '@/lib/api/apiUrl';
import { useFormat } from '@/lib/i18n/useFormat';
import { copyText } from '@/lib/outside/copyText';
import { openTextMessage } from '@/lib/outside/openTextMessage';
import { usePlanData } from '@/lib/plan/usePlanData';

interface Props {
  link: ShareLink;
  onClose: () => void;
}

export function LinkSheet({ link, onClose }: Props): ReactNode {
  const { t, instant } = useFormat();
  const { plan } = usePlanData();
  const url = `${API_URL}/s/${link.token}`;
  return (
    <Sheet
      title={t('defects.share.linkTitle')}
      onClose={onClose}
      footer={
        <>
          <Button
            icon="chatbubble-outline"
            label={t('defects.share.text')}
            onPress={() => openTextMessage(t('defects.share.message', { plan: plan.name, url }))}
          />
          <Button
            kind="outlined"
            icon="copy-outline"
            label={t('defects.share.copy')}
            onPress={() => copyText(url)}
          />
        </>
      }
    >
      <View style={layout.card}>
        <Text selectable>{url}</Text>
      </View>
      <Text ink="secondary">{t('defects.share.expires', { time: instant(link.expiresAt) })}</Text>
    </Sheet>
  );
}
