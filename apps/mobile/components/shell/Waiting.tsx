import { type ReactNode, useEffect, useState } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';
import { colors, space } from '@/constants/theme';

const UNNOTICED_MS = 500;

/** Stays blank for a wait too short to notice, so that nothing flashes. */
export function Waiting({ label }: { label: string }): ReactNode {
  const [isLong, setLong] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setLong(true), UNNOTICED_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <View role="status" style={styles.page}>
      {isLong ? (
        <>
          <ActivityIndicator color={colors.primary} aria-hidden />
          <Text ink="secondary">{label}</Text>
        </>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  page: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.md,
    backgroundColor: colors.page,
  },
});
