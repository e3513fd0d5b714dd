import { cloneElement, type MouseEvent, type ReactNode, type TouchEvent } from 'react';
import { unstable_createElement as createElement } from 'react-native-web';
import { isPlainTap } from '@/lib/feedback/plainTap';
import type { PressAreaProps } from './pressAreaProps';

/**
 * The browser's own button, with its rules in `index.html`. A `Pressable` would be drawn again for
 * each hover, focus and press, ahead of the tap's result.
 */
export function PressArea({ onPress, disabled, ...props }: PressAreaProps): ReactNode {
  const button = createElement('button', {
    ...props,
    type: 'button',
    onClick(event: MouseEvent) {
      event.stopPropagation();
      if (!disabled) onPress(event);
    },
    // As on a phone, the finger's lifting is the tap. The browser would first act out a mouse.
    onTouchEnd(event: TouchEvent) {
      const { changedTouches, timeStamp } = event;
      if (disabled || !isPlainTap(event.nativeEvent)) return;
      event.preventDefault();
      onPress({ nativeEvent: changedTouches.item(0), timeStamp });
    },
  });
  // Unlike `disabled`, this leaves the focus on a button that has just taken its last step.
  return disabled ? cloneElement(button, { 'aria-disabled': true }) : button;
}
