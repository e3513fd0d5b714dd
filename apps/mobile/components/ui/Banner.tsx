import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { radius, space, type Tone, tones } from '@/constants/theme';
import { Icon, type IconName } from './Icon';
import { layout } from './layout';
import { Text } from './Text';
import { View } from './View';

const ICONS: Record<Tone, IconName> = {
  neutral: 'information-circle-outline',
  note: 'information-circle-outline',
  good: 'checkmark-circle-outline',
  caution: 'warning-outline',
  bad: 'alert-circle-outline',
};

interface Props {
  text: string;
  tone?: Tone;
  icon?: IconName;
  /** Buttons or more text, beneath. */
  children?: ReactNode;
}

export function Banner({ text, tone = 'note', icon = ICONS[tone], children }: Props): ReactNode {
  const { fill, border } = tones[tone];
  return (
    <View
      role={tone === 'bad' ? 'alert' : undefined}
      style={[styles.banner, { backgroundColor: fill, borderColor: border }]}
    >
      <View style={styles.message}>
        <Icon name={icon} ink={tone} />
        <Text ink={tone} style={layout.fill}>
          {text}
        </Text>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { padding: space.md, gap: space.sm, borderWidth: 1, borderRadius: radius.lg },
  message: { flexDirection: 'row', gap: space.sm },
});
