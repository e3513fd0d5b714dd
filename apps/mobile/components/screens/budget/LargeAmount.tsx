import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from '@/components/ui/Text';
import type { Figure } from '@/components/ui/Tiles';
import { View } from '@/components/ui/View';

/** It is large already, and at twice the size it would break in the middle of the number. */
const LARGEST_TEXT_SCALE = 1.5;

export function LargeAmount({ label, value, ink }: Figure): ReactNode {
  return (
    <View accessible role="group" aria-label={`${label} ${value}`} style={styles.figure}>
      <Text variant="label" ink="secondary">
        {label}
      </Text>
      <Text variant="amount" ink={ink} maxFontSizeMultiplier={LARGEST_TEXT_SCALE}>
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ figure: { flexGrow: 1, minWidth: '48%', maxWidth: '100%' } });
