import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { FullScreenMessage } from './FullScreenMessage';
import { PhoneColumn } from './PhoneColumn';
import { restart } from './restart';

export function CrashScreen({ retry }: ErrorBoundaryProps): ReactNode {
  const { t } = useTranslation();
  return (
    <PhoneColumn>
      <FullScreenMessage title={t('sync.shell.crashed')} hint={t('sync.shell.crashedHint')}>
        <Button label={t('common.retry')} onPress={() => restart(retry)} />
      </FullScreenMessage>
    </PhoneColumn>
  );
}
