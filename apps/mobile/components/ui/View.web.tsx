import { createElement, type ReactNode } from 'react';
import { domStyle } from './domStyle';
import type { ViewProps } from './viewProps';

/** The library's `View` runs a dozen hooks, for gestures and measuring that few boxes need. */
export function View(props: ViewProps): ReactNode {
  const { style, testID, accessible, accessibilityViewIsModal, ...rest } = props;
  return createElement('div', { ...rest, ...domStyle('box', style), 'data-testid': testID });
}
