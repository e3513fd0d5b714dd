import type { ReactNode } from 'react';
import { unstable_createElement as createElement } from 'react-native-web';
import type { BareTextProps } from './bareTextProps';

/**
 * One element, with its rules in `index.html`. The library's `Text` is five components and a paint
 * layer, and an edit redraws dozens.
 */
export function BareText(props: BareTextProps): ReactNode {
  const { numberOfLines, style, selectable, maxFontSizeMultiplier, ...rest } = props;
  return createElement('span', {
    ...rest,
    'data-text': numberOfLines ? (numberOfLines > 1 ? 'lines' : 'line') : '',
    style: numberOfLines && numberOfLines > 1 ? [style, { WebkitLineClamp: numberOfLines }] : style,
  });
}
