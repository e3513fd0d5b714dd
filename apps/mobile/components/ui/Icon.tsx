import type { ComponentProps, ReactNode } from 'react';
import { Glyph } from './Glyph';
import { type Ink, inkColor } from './Text';

export type IconName = ComponentProps<typeof Glyph>['name'];

interface Props {
  name: IconName;
  size?: number;
  ink?: Ink;
}

/** Decoration only: the control or text beside it carries the meaning. */
export function Icon({ name, size = 20, ink = 'text' }: Props): ReactNode {
  return <Glyph name={name} size={size} color={inkColor(ink)} aria-hidden />;
}
