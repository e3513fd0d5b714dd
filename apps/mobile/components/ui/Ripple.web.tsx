import type { ReactNode } from 'react';
import { PressArea } from './PressArea';
import type { PressAreaProps } from './pressAreaProps';

interface Props extends PressAreaProps {
  borderless: boolean;
  rippleColor: string;
}

/** It dims instead. Paper's web ripple is drawn on the main thread, ahead of the tap's result. */
export function Ripple({ borderless, rippleColor, ...props }: Props): ReactNode {
  return <PressArea {...props} />;
}
