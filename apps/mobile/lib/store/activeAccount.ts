import { createStore } from 'zustand/vanilla';
import type { SyncEngine } from '@/lib/sync/SyncEngine';
import type { Snapshot } from './overlay';

interface ActiveAccount extends Snapshot {
  engine: SyncEngine;
}

/** The account that was opened last. It outlasts sign-out, as its screens draw once more to leave. */
export const activeAccount = createStore<ActiveAccount | null>(() => null);

export function requireAccount(account = activeAccount.getState()): ActiveAccount {
  if (!account) throw new Error('No account is open. Use this beneath the signed-in layout.');
  return account;
}
