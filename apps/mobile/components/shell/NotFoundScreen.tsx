import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { useSession } from '@/lib/session/session';
import { FullScreenMessage } from './FullScreenMessage';

export function NotFoundScreen(): ReactNode {
  const { t } = useTranslation();
  const home = useSession(({ session }) => (session ? '/' : '/sign-in'));
  return (
    <FullScreenMessage title={t('sync.shell.notFound')} hint={t('sync.shell.notFoundHint')}>
      <Button label={t('sync.shell.toPlans')} onPress={() => router.replace(home)} />
    </FullScreenMessage>
  );
}
