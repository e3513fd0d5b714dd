import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { layout } from '@/components/ui/layout';
import { View } from '@/components/ui/View';
import { dialNumber } from '@/lib/crews/dialNumber';
import { copyText } from '@/lib/outside/copyText';
import { openDialer } from '@/lib/outside/openDialer';
import { openTextMessage } from '@/lib/outside/openTextMessage';

interface Props {
  /** Names the crew for screen readers. */
  name: string;
  typedPhone: string;
  message: string;
}

/** Copy is always there: iOS may drop a prefilled text, and many crews are reached by chat. */
export function ContactButtons({ name, typedPhone, message }: Props): ReactNode {
  const { t } = useTranslation();
  const phone = dialNumber(typedPhone);
  const button = (action: 'call' | 'sms' | 'copy', onPress: () => Promise<void>): ReactNode => (
    <Button
      kind="outlined"
      label={t(`crews.${action}`)}
      accessibilityLabel={`${t(`crews.${action}`)}: ${name}`}
      style={layout.grow}
      onPress={() => void onPress()}
    />
  );
  return (
    <View style={layout.wrap}>
      {phone ? button('call', () => openDialer(phone)) : null}
      {button('sms', () => openTextMessage(message, phone ?? ''))}
      {button('copy', () => copyText(message))}
    </View>
  );
}
