import { Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ThemeProvider } from 'react-native-paper';
import { z } from 'zod';
import { ToastHost } from '@/components/ui/ToastHost';
import { paperTheme } from '@/constants/paperTheme';
import { restoreLanguage } from '@/lib/i18n/language';
import { restoreSession, useSession } from '@/lib/session/session';
import { revokeOldTokens } from '@/lib/session/signOut';
import { labelDocument } from './labelDocument';
import { PhoneColumn } from './PhoneColumn';
import { stackOptions } from './stackOptions';

// The backend's content policy forbids the `new Function` that zod would try.
z.config({ jitless: true });

export function RootLayout(): ReactNode {
  const { t, i18n } = useTranslation();
  const [isRestored, setRestored] = useState(false);
  const isSignedIn = useSession(({ session }) => session !== null);

  useEffect(() => {
    // Unreadable settings leave the app in English and signed out, but working.
    void Promise.allSettled([restoreLanguage(), restoreSession()]).then(() => {
      setRestored(true);
      revokeOldTokens().catch(console.warn);
    });
  }, []);
  useEffect(() => labelDocument(i18n.language, t('common.appName')), [i18n.language, t]);

  // No route is chosen until the session is known, so a reload keeps its address.
  if (!isRestored) return null;
  return (
    <ThemeProvider theme={paperTheme}>
      <StatusBar style="dark" />
      <PhoneColumn>
        <Stack screenOptions={{ ...stackOptions, animation: 'none' }}>
          <Stack.Protected guard={isSignedIn}>
            <Stack.Screen name="(app)" />
          </Stack.Protected>
          <Stack.Protected guard={!isSignedIn}>
            <Stack.Screen name="sign-in" />
          </Stack.Protected>
        </Stack>
        <ToastHost />
      </PhoneColumn>
    </ThemeProvider>
  );
}
