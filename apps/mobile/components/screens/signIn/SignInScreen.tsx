import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Banner } from '@/components/ui/Banner';
import { layout } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';
import { radius, space } from '@/constants/theme';
import { useSession } from '@/lib/session/session';
import { newAttempt, signIn, type SignInAttempt, useSignIn } from '@/lib/session/signIn';
import { KakaoButton } from './KakaoButton';

export function SignInScreen(): ReactNode {
  const { t } = useTranslation();
  const { isBusy, hasFailed } = useSignIn();
  const end = useSession((state) => state.end);
  const [attempt, setAttempt] = useState<SignInAttempt>();
  useEffect(() => {
    if (!attempt) newAttempt().then(setAttempt, () => useSignIn.setState({ hasFailed: true }));
  }, [attempt]);

  const start = (): void => {
    if (!attempt) return;
    void signIn(attempt);
    setAttempt(undefined);
  };

  return (
    <SafeAreaView style={layout.fill}>
      <ScrollView contentContainerStyle={styles.page}>
        <View style={styles.introduction}>
          <Image source={require('@/assets/icon.png')} aria-hidden style={styles.mark} />
          <Text role="heading" style={styles.wordmark}>
            {t('common.appName')}
          </Text>
          <Text variant="heading" ink="secondary" style={styles.tagline}>
            {t('signIn.tagline')}
          </Text>
        </View>
        {hasFailed ? <Banner tone="bad" text={t('signIn.failed')} /> : null}
        {!hasFailed && end && end !== 'signedOut' ? <Banner text={t(`signIn.${end}`)} /> : null}
        <KakaoButton busy={isBusy} onPress={start} />
        <Text variant="detail" ink="secondary" style={styles.disclaimer}>
          {t('signIn.disclaimer')}
        </Text>
      </ScrollView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, padding: space.xxl, gap: space.md },
  introduction: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: space.sm,
    paddingVertical: space.xxl,
  },
  mark: { width: 64, height: 64, marginBottom: space.sm, borderRadius: radius.xl },
  wordmark: { fontSize: 36, lineHeight: 44, fontWeight: '700' },
  tagline: { fontWeight: '400' },
  disclaimer: { textAlign: 'center' },
});
