import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { handBackToOpener } from '@/lib/session/handBackToOpener';
import { finishSignIn } from '@/lib/session/signIn';
import { SigningIn } from './SigningIn';

/** Where sign-in returns to: in the web's popup, and on Android, also after a cold start. */
export function SignedInScreen(): ReactNode {
  const query = useLocalSearchParams();
  return <SigningIn work={() => handBackToOpener().then(() => finishSignIn(query))} />;
}
