import { useIsFocused } from 'expo-router';
import { startTransition, useEffect, useState, useSyncExternalStore } from 'react';
import { EDITS_PAUSED_MS } from '@/lib/feedback/quiet';
import type { AccountData } from './accountData';
import { currentAccount, subscribeToAccount } from './useAccount';

const covered = new Set<(data: AccountData) => void>();
let timer: ReturnType<typeof setTimeout> | undefined;

// One timer, so that all the parts of a screen catch up together.
subscribeToAccount((data) => {
  clearTimeout(timer);
  const catchUp = (): void => covered.forEach((hold) => hold(data));
  timer = setTimeout(() => startTransition(catchUp), EDITS_PAUSED_MS);
});

const subscribeToNothing = (): (() => void) => () => undefined;

/**
 * `useAccount` for what every edit changes: a screen that lies beneath another catches up only once
 * edits have paused. The selector must give a part of the data, and never make one.
 */
export function useScreenAccount<Part>(selector: (data: AccountData) => Part): Part {
  const isFocused = useIsFocused();
  const [held, hold] = useState<AccountData | null>(null);
  if (isFocused !== (held === null)) hold(isFocused ? null : currentAccount());
  useEffect(() => {
    if (isFocused) return;
    covered.add(hold);
    return () => void covered.delete(hold);
  }, [isFocused]);
  return useSyncExternalStore(held ? subscribeToNothing : subscribeToAccount, () =>
    selector(held ?? currentAccount()),
  );
}
