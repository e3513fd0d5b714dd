import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { space } from '@/constants/theme';

/** A quiet control in a view's own toolbar. */
export function LinkButton({ label, onPress }: { label: string; onPress: () => void }): ReactNode {
  return (
    <Touchable onPress={onPress} style={styles.link}>
      <Text variant="label" ink="link">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { alignItems: 'center', justifyContent: 'center', paddingHorizontal: space.sm },
});
