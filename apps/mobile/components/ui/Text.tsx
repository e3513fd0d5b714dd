import type { ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import { colors, tones, typography } from '@/constants/theme';

// Declared ahead, since on the web a style made while drawing costs several times as much.
const variants = StyleSheet.create(typography);
const inks = StyleSheet.create({
  text: { color: colors.text },
  secondary: { color: colors.secondary },
  link: { color: colors.link },
  onPrimary: { color: colors.onPrimary },
  neutral: { color: tones.neutral.text },
  good: { color: tones.good.text },
  caution: { color: tones.caution.text },
  bad: { color: tones.bad.text },
  note: { color: tones.note.text },
});

export type Ink = keyof typeof inks;

export function inkColor(ink: Ink): string {
  return inks[ink].color;
}

interface Props extends TextProps {
  variant?: keyof typeof typography;
  ink?: Ink;
}

export function Text({ variant = 'body', ink = 'text', style, ...props }: Props): ReactNode {
  return (
    <NativeText
      lineBreakStrategyIOS="hangul-word"
      {...props}
      style={[variants[variant], inks[ink], style]}
    />
  );
}
