import { router } from 'expo-router';
import { type ReactNode, useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { Waiting } from '@/components/shell/Waiting';
import { useSession } from '@/lib/session/session';

/** Does its work once, then leaves for the plans or for Sign-in, whichever it has led to. */
export function SigningIn({ work }: { work: () => Promise<unknown> }): ReactNode {
  const { t } = useTranslation();
  const start = useEffectEvent(work);
  useEffect(() => {
    const leave = (): void => router.dismissTo(useSession.getState().session ? '/' : '/sign-in');
    // The root stack must have drawn with the new session before its screens can be reached.
    const leaveSoon = (): unknown => setTimeout(leave);
    start().then(leaveSoon, leaveSoon);
  }, []);
  return <Waiting label={t('signIn.signingIn')} />;
}
