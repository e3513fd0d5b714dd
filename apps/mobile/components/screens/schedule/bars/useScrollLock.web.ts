import { type RefObject, useEffect } from 'react';
import type { View } from 'react-native';

/**
 * A browser would scroll, or open its menu, under a held bar. It decides when the finger lands
 * whether a touch can be refused, so these listeners have to be there before any hold.
 */
export function useScrollLock(area: RefObject<View | null>, isLocked: () => boolean): void {
  useEffect(() => {
    const element: unknown = area.current;
    if (!(element instanceof HTMLElement)) return;
    const listening = new AbortController();
    const refuse = (event: Event): void => {
      if (!isLocked()) return;
      if (event.cancelable) event.preventDefault();
      // Only the gesture needs it, and React would take it through the whole tree on every frame.
      event.stopPropagation();
    };
    for (const type of ['touchmove', 'contextmenu']) {
      element.addEventListener(type, refuse, { passive: false, signal: listening.signal });
    }
    return () => listening.abort();
  }, [area, isLocked]);
}
