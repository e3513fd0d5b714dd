import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { layout } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { View } from '@/components/ui/View';
import { colors } from '@/constants/theme';

interface Props {
  title: string;
  selected: boolean;
  onPress: () => void;
  children: ReactNode;
}

export function OfferChoice({ title, selected, onPress, children }: Props): ReactNode {
  return (
    <Touchable
      role="radio"
      aria-checked={selected}
      onPress={onPress}
      style={[layout.card, styles.choice, selected && styles.selected]}
    >
      <Icon
        name={selected ? 'radio-button-on' : 'radio-button-off'}
        size={20}
        ink={selected ? 'text' : 'secondary'}
      />
      <View style={[layout.fill, layout.tight]}>
        <Text variant="rowTitle">{title}</Text>
        {children}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  choice: { flexDirection: 'row' },
  selected: { borderColor: colors.primary, backgroundColor: colors.page },
});
