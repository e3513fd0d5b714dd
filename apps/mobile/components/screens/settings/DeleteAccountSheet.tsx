import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { deleteAccount } from '@/lib/session/deleteAccount';
import { useIsOnline } from '@/lib/sync/syncStatus';

export function DeleteAccountSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [typed, setTyped] = useState('');
  const [phase, setPhase] = useState<'asking' | 'deleting' | 'failed'>('asking');
  const word = t('settings.deletion.word');
  const isConfirmed = typed.normalize('NFKC').trim().toUpperCase() === word;

  const confirm = async (): Promise<void> => {
    setPhase('deleting');
    if (!(await deleteAccount())) setPhase('failed');
  };

  return (
    <Sheet
      title={t('settings.deletion.title')}
      busy={phase === 'deleting'}
      onClose={onClose}
      footer={
        <Button
          kind="danger"
          label={t('settings.deletion.confirm')}
          disabled={!isConfirmed || !isOnline}
          busy={phase === 'deleting'}
          onPress={confirm}
        />
      }
    >
      <Text>{t('settings.deletion.message')}</Text>
      <TextField
        label={t('settings.deletion.label', { word })}
        value={typed}
        onChange={setTyped}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      {phase === 'failed' ? <Banner tone="bad" text={t('settings.deletion.failed')} /> : null}
      {phase === 'asking' && !isOnline ? (
        <Banner tone="caution" text={t('settings.deletion.offline')} />
      ) : null}
    </Sheet>
  );
}
