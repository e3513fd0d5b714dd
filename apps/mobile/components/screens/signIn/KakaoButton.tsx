import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { View } from '@/components/ui/View';
import { colors, radius, space } from '@/constants/theme';

interface Props {
  onPress: () => void;
  busy: boolean;
}

/** Kakao's speech bubble: a stretched circle, and a slanted triangle for its tail. */
function KakaoSymbol(): ReactNode {
  return (
    <View style={styles.symbol}>
      <View style={styles.bubble} />
      <View style={styles.tail} />
    </View>
  );
}

/** Kakao's design guide fixes its colours, radius, symbol and label. */
export function KakaoButton({ onPress, busy }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <Touchable
      aria-label={t('signIn.kakao')}
      aria-busy={busy}
      disabled={busy}
      onPress={onPress}
      style={styles.button}
    >
      {busy ? <ActivityIndicator color={colors.kakaoSymbol} aria-hidden /> : <KakaoSymbol />}
      <Text variant="heading" style={styles.label}>
        {t('signIn.kakao')}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    padding: space.md,
    borderRadius: radius.lg,
    backgroundColor: colors.kakao,
  },
  label: { flexShrink: 1, color: colors.onKakao },
  symbol: { width: 20, height: 19, alignItems: 'center' },
  bubble: {
    width: 16,
    height: 16,
    borderRadius: radius.round,
    backgroundColor: colors.kakaoSymbol,
    transform: [{ scaleX: 1.25 }],
  },
  tail: {
    position: 'absolute',
    left: 4.5,
    top: 13,
    borderTopWidth: 6.5,
    borderRightWidth: 7,
    borderTopColor: colors.kakaoSymbol,
    borderRightColor: colors.transparent,
    transform: [{ rotate: '12deg' }],
  },
});
