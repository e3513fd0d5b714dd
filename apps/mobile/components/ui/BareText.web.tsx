import { createElement, type ReactNode } from 'react';
import type { BareTextProps } from './bareTextProps';
import { domStyle } from './domStyle';

/** The library's `Text` is five components and a paint layer, and an edit redraws dozens. */
export function BareText(props: BareTextProps): ReactNode {
  const { numberOfLines = 0, style, selectable, maxFontSizeMultiplier, ...rest } = props;
  const look =
    numberOfLines > 1
      ? domStyle('text lines', [style, { WebkitLineClamp: numberOfLines }])
      : domStyle(numberOfLines === 1 ? 'text line' : 'text', style);
  return createElement(rest.role === 'heading' ? 'h1' : 'span', { ...rest, ...look });
}
