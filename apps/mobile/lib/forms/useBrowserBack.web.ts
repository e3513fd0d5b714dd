import { useEffect, useEffectEvent } from 'react';

/**
 * While held, the browser's Back calls `onBack` instead of leaving. The router cannot do this, as it
 * hears of the move only afterwards. Browsers without the Navigation API just leave.
 */
export function useBrowserBack(isHeld: boolean, onBack: () => void): void {
  const hold = useEffectEvent((event: NavigateEvent) => {
    if (event.navigationType !== 'traverse' || !event.userInitiated || !event.cancelable) return;
    event.preventDefault();
    onBack();
  });
  useEffect(() => {
    if (!isHeld || !('navigation' in window)) return;
    const listener = (event: NavigateEvent): void => hold(event);
    navigation.addEventListener('navigate', listener);
    return () => navigation.removeEventListener('navigate', listener);
  }, [isHeld]);
}
