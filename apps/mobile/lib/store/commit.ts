import { closingSheet } from '@/lib/feedback/closingSheet';
import { noteInput } from '@/lib/feedback/quiet';
import { showToast } from '@/lib/feedback/toast';
import { i18n } from '@/lib/i18n/i18n';
import type { AccountData } from './accountData';
import { requireAccount } from './activeAccount';
import type { Commit } from './write';

/** Runs something that writes to the device. A failure is shown to the user, and gives false. */
export async function storeOrTell(action: () => Promise<void>): Promise<boolean> {
  try {
    await action();
    return true;
  } catch (error) {
    console.warn(error);
    showToast(i18n.t('sync.notStored'), 'failed');
    return false;
  }
}

/**
 * Stores one user action. A function sees the result of every commit asked for before it. What
 * `onShown` does goes in the same render that shows the change.
 */
export function commit(
  change: Commit | ((data: AccountData) => Commit),
  onShown?: () => void,
): Promise<boolean> {
  noteInput();
  return storeOrTell(() =>
    requireAccount().commit(typeof change === 'function' ? change : () => change, onShown),
  );
}

/** The sheet closes once the change is stored. If it cannot be, what was typed is still there. */
export function commitFromSheet(change: Commit, onClose: () => void): Promise<void> {
  return closingSheet((onShown) => commit(change, onShown), onClose);
}
