import type { ReactNode } from 'react';
import { type SheetLayerProps, SheetModal } from './SheetModal';

/** In a browser each sheet is a dialog of its own, which keeps the focus inside it. */
export function SheetLayer(props: SheetLayerProps): ReactNode {
  return <SheetModal {...props} ownWindow />;
}
