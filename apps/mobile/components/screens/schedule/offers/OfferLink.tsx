import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { layout } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { space } from '@/constants/theme';

interface Props {
  text: string;
  accessibilityLabel?: string;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

export function OfferLink({ text, accessibilityLabel = text, onPress, style }: Props): ReactNode {
  return (
    <Touchable aria-label={accessibilityLabel} onPress={onPress} style={[styles.link, style]}>
      <Text variant="label" ink="link" style={layout.shrink}>
        {text}
      </Text>
      <Icon name="chevron-forward" size={16} ink="link" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { flexDirection: 'row', alignItems: 'center', gap: space.xxs },
});
