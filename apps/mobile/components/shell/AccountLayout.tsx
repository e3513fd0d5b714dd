import { router, Stack } from 'expo-router';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { DefectFormResumer } from '@/components/screens/defects/DefectFormResumer';
import { SyncIndicator } from '@/components/sync/SyncIndicator';
import { Button } from '@/components/ui/Button';
import { BelowHeaderContext } from '@/components/ui/Screen';
import { openAccount, useOpening } from '@/lib/session/openAccount';
import { useSession } from '@/lib/session/session';
import { useFirstLoad } from '@/lib/sync/useDeviceState';
import { FullScreenMessage } from './FullScreenMessage';
import { restart } from './restart';
import { stackOptions } from './stackOptions';
import { Waiting } from './Waiting';

const SYNC_INDICATOR = <SyncIndicator />;

function OpenAccount(): ReactNode {
  const landing = useSession((state) => state.landing);
  const isLoaded = useFirstLoad() === 'done';
  useEffect(() => {
    if (!landing || !isLoaded) return;
    useSession.setState({ landing: undefined });
    router.push(landing);
  }, [landing, isLoaded]);

  return (
    <BelowHeaderContext value={SYNC_INDICATOR}>
      <Stack screenOptions={stackOptions} />
      <DefectFormResumer />
    </BelowHeaderContext>
  );
}

/** Draws the signed-in screens only once this session's own data is open. */
export function AccountLayout(): ReactNode {
  const { t } = useTranslation();
  const session = useSession((state) => state.session);
  const step = useOpening((it) => (it.token === session?.token ? it.step : 'opening'));
  useEffect(() => {
    if (session) openAccount(session);
  }, [session]);

  if (!session) return null;
  if (step === 'open') return <OpenAccount />;
  if (step === 'opening') return <Waiting label={t('sync.shell.opening')} />;
  return (
    <FullScreenMessage title={t(`sync.shell.${step}`)} hint={t(`sync.shell.${step}Hint`)}>
      {step === 'inAnotherTab' ? null : (
        <Button label={t('common.retry')} onPress={() => restart(() => openAccount(session))} />
      )}
    </FullScreenMessage>
  );
}
