import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { layout } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { View } from '@/components/ui/View';
import { size, space } from '@/constants/theme';

/** One line of text. Its target reaches into the space above and below. */
export function OfferLink({ text, onPress }: { text: string; onPress: () => void }): ReactNode {
  return (
    <Touchable aria-label={text} onPress={onPress} style={styles.link}>
      <Text variant="label" ink="link" style={layout.shrink}>
        {text}
      </Text>
      <Icon name="chevron-forward" size={16} ink="link" />
    </Touchable>
  );
}

export function OfferLinkSpace(): ReactNode {
  return <View style={styles.link} />;
}

const styles = StyleSheet.create({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xxs,
    minHeight: size.touch,
    marginVertical: -space.sm,
  },
});
