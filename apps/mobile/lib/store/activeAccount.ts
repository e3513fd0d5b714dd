import { createStore } from 'zustand/vanilla';
import type { AccountData } from './accountData';
import type { Snapshot } from './overlay';
import type { Commit } from './write';

interface ActiveAccount extends Snapshot {
  commit(change: (data: AccountData) => Commit, onShown?: () => void): Promise<void>;
}

/** The account that was opened last. It outlasts sign-out, as its screens draw once more to leave. */
export const activeAccount = createStore<ActiveAccount | null>(() => null);

export function requireAccount(account = activeAccount.getState()): ActiveAccount {
  if (!account) throw new Error('No account is open. Use this beneath the signed-in layout.');
  return account;
}
