import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { colors, radius, size, space, tones } from '@/constants/theme';
import { tapHandler } from '@/lib/feedback/taps';
import { BusyMark } from './BusyMark';
import { Icon, type IconName } from './Icon';
import { Ripple } from './Ripple';
import { type Ink, inkColor, Text } from './Text';
import { View } from './View';

const KINDS = {
  filled: { ink: 'onPrimary', fill: colors.primary, border: colors.primary },
  outlined: { ink: 'text', fill: colors.panel, border: colors.outline },
  danger: { ink: 'bad', fill: tones.bad.fill, border: tones.bad.border },
  text: { ink: 'link', fill: colors.transparent, border: colors.transparent },
} as const satisfies Record<string, { ink: Ink; fill: string; border: string }>;

const DISABLED = { ink: 'neutral', fill: colors.line, border: colors.line } as const;

interface Props {
  label: string;
  onPress: () => void;
  /** A screen has one `filled` button: its main action. */
  kind?: keyof typeof KINDS;
  icon?: IconName;
  disabled?: boolean;
  busy?: boolean;
  /** For a label such as "Call" that repeats down a list. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

/** Built on Paper's ripple, because Paper's own button cuts a long or enlarged label to one line. */
export function Button(props: Props): ReactNode {
  const {
    label,
    onPress,
    kind = 'filled',
    icon,
    disabled,
    busy,
    accessibilityLabel,
    style,
  } = props;
  const { ink, fill, border } = disabled ? DISABLED : KINDS[kind];
  const mark = icon ? <Icon name={icon} size={18} ink={ink} /> : null;
  return (
    <Ripple
      role="button"
      aria-label={accessibilityLabel ?? label}
      aria-busy={busy}
      disabled={disabled === true || busy === true}
      onPress={tapHandler(onPress)}
      borderless
      rippleColor={kind === 'filled' ? colors.outline : colors.pressed}
      style={[styles.button, { backgroundColor: fill, borderColor: border }, style]}
    >
      <View style={styles.content}>
        {busy ? <BusyMark color={inkColor(ink)}>{mark}</BusyMark> : mark}
        <Text variant="strong" ink={ink} style={styles.label}>
          {label}
        </Text>
      </View>
    </Ripple>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: size.touch,
    minWidth: size.touch,
    borderRadius: radius.md,
    borderWidth: 1,
    justifyContent: 'center',
  },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
  label: { flexShrink: 1, textAlign: 'center' },
});
