import { Children, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors, tones, typography } from '@/constants/theme';
import { SHOWN_DATE } from '@/lib/i18n/shownDate';
import { BareText } from './BareText';
import type { BareTextProps } from './bareTextProps';
import { unbroken } from './unbroken';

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

interface Props extends BareTextProps {
  variant?: keyof typeof typography;
  ink?: Ink;
}

/** A weekday never wraps away from its date. Done here, so that texts sent to crews stay plain. */
function withWholeDates(child: ReactNode): ReactNode {
  if (Array.isArray(child)) return Children.map(child, withWholeDates);
  if (typeof child !== 'string' || !SHOWN_DATE.test(child)) return child;
  return child.split(SHOWN_DATE).map((part, at) => (at % 2 ? unbroken(part, at) : part));
}

export function Text({
  variant = 'body',
  ink = 'text',
  style,
  children,
  ...props
}: Props): ReactNode {
  return (
    <BareText {...props} style={[variants[variant], inks[ink], style]}>
      {withWholeDates(children)}
    </BareText>
  );
}
