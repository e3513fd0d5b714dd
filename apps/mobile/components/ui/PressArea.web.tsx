import { createElement, type MouseEvent, type ReactNode, type TouchEvent } from 'react';
import { keepFromReact } from '@/lib/feedback/keepFromReact';
import { isPlainTap } from '@/lib/feedback/plainTap';
import { domStyle } from './domStyle';
import type { PressAreaProps } from './pressAreaProps';

// A browser sends these ahead of a touch's end.
keepFromReact(['gotpointercapture', 'pointerout'], ({ pointerType }) => pointerType === 'touch');

/**
 * The browser's own button. A `Pressable` would be drawn again for each hover, focus and press,
 * ahead of the tap's result.
 */
export function PressArea({ onPress, disabled, style, ...props }: PressAreaProps): ReactNode {
  return createElement('button', {
    ...props,
    ...domStyle('box', style),
    type: 'button',
    // Unlike `disabled`, this leaves the focus on a button that has just taken its last step.
    'aria-disabled': disabled || undefined,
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
}
