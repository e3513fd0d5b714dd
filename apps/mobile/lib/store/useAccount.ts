import { useStoreWithEqualityFn } from 'zustand/traditional';
import type { AccountData } from './accountData';
import { activeAccount, requireAccount } from './activeAccount';

/** Draws again when the selected part changes. */
export function useAccount<Part>(selector: (data: AccountData) => Part): Part {
  return useStoreWithEqualityFn(activeAccount, (account) => selector(requireAccount(account).data));
}

export function currentAccount(): AccountData {
  return requireAccount().data;
}

export function subscribeToAccount(listener: (data: AccountData) => void): () => void {
  return activeAccount.subscribe((account, before) => {
    if (account && account.data !== before?.data) listener(account.data);
  });
}
