import type { ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import { colors, type Tone, tones, typography } from '@/constants/theme';

export type Ink = Tone | 'text' | 'secondary' | 'link' | 'onPrimary';

export function inkColor(ink: Ink): string {
  return ink in tones ? tones[ink as Tone].text : colors[ink as Exclude<Ink, Tone>];
}

interface Props extends TextProps {
  variant?: keyof typeof typography;
  ink?: Ink;
}

const variants = StyleSheet.create(typography);

export function Text({ variant = 'body', ink = 'text', style, ...props }: Props): ReactNode {
  return (
    <NativeText
      lineBreakStrategyIOS="hangul-word"
      {...props}
      style={[variants[variant], { color: inkColor(ink) }, style]}
    />
  );
}
