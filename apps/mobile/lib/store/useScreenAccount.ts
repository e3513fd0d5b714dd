import { useIsFocused } from 'expo-router';
import { startTransition, useReducer, useSyncExternalStore } from 'react';
import { afterPaint } from '@/lib/feedback/afterPaint';
import type { AccountData } from './accountData';
import { currentAccount, subscribeToAccount } from './useAccount';

/**
 * `useAccount` for what every edit changes: a screen that lies beneath another hears of the edit
 * only after the paint. The selector must give a part of the data, and never make one.
 */
export function useScreenAccount<Part>(selector: (data: AccountData) => Part): Part {
  const isFocused = useIsFocused();
  const [, catchUp] = useReducer((count: number) => count + 1, 0);
  return useSyncExternalStore(
    (redraw) =>
      subscribeToAccount(isFocused ? redraw : () => afterPaint(() => startTransition(catchUp))),
    () => selector(currentAccount()),
  );
}
