import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { radius, space, type Tone, tones } from '@/constants/theme';
import { Icon, type IconName } from './Icon';
import { layout } from './layout';
import { Text } from './Text';
import { View } from './View';

interface Props {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Pill({ label, tone = 'neutral', icon }: Props): ReactNode {
  const { fill, border } = tones[tone];
  return (
    <View style={[styles.pill, { backgroundColor: fill, borderColor: border }]}>
      {icon ? <Icon name={icon} size={12} ink={tone} /> : null}
      <Text variant="pill" ink={tone} style={layout.shrink}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    minHeight: 22,
    maxWidth: '100%',
    paddingHorizontal: space.sm,
    borderWidth: 1,
    borderRadius: radius.round,
  },
});
