import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { layout } from '@/components/ui/layout';
import { Row } from '@/components/ui/Row';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { View } from '@/components/ui/View';
import { requestNotifyPermission, useNotifyPermission } from '@/lib/reminders/deviceReminders';
import { commit } from '@/lib/store/commit';
import { useAccount } from '@/lib/store/useAccount';

function storeChoice(notificationsOn: boolean): Promise<boolean> {
  return commit({ writes: [{ type: 'updateUser', body: { notificationsOn } }] });
}

export function NotificationsRow(): ReactNode {
  const { t } = useTranslation();
  const isWanted = useAccount(({ user }) => user.notificationsOn);
  const permission = useNotifyPermission();
  const [wasRefused, setRefused] = useState(false);
  const title = t('settings.notifications.title');
  const isGranted = permission === 'granted';

  // Allowing them in the system's settings finishes what the toggle began.
  useEffect(() => {
    if (wasRefused && isGranted) void storeChoice(true).then(() => setRefused(false));
  }, [wasRefused, isGranted]);

  if (permission === 'unsupported') {
    return <Row title={title} detail={t('settings.notifications.unsupported')} />;
  }

  const isOn = isWanted && isGranted;
  const toggle = async (): Promise<void> => {
    if (!isOn && (await requestNotifyPermission()) !== 'granted') setRefused(true);
    else await storeChoice(!isOn);
  };

  return (
    <View style={layout.stack}>
      <SwitchRow
        title={title}
        detail={t('settings.notifications.detail')}
        isOn={isOn}
        onToggle={toggle}
      />
      {(wasRefused && !isGranted) || (isWanted && permission === 'blocked') ? (
        <Banner tone="caution" text={t('settings.notifications.refused')}>
          <Button
            kind="text"
            label={t('settings.enableInSystem')}
            onPress={() => Linking.openSettings()}
          />
        </Banner>
      ) : null}
    </View>
  );
}
