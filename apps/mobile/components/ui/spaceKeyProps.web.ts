import type { KeyboardEvent } from 'react';

/** react-native-web answers Space on buttons only, but checkboxes, radios and tabs need it too. */
export function spaceKeyProps(onPress: () => void): object {
  return {
    onKeyDown(event: KeyboardEvent): void {
      if (event.key !== ' ') return;
      event.preventDefault();
      onPress();
    },
  };
}
