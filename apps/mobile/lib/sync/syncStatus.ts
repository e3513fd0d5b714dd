import { create } from 'zustand';
import type { LaneName } from './rules/dependencies';
import type { Stall } from './rules/verdict';

export type SyncStatus = Record<LaneName, Stall['cause'] | null> & {
  /** What the system says. Unknown counts as connected. */
  isConnected: boolean;
  /** Whether a write has waited for longer than one does on a working connection. */
  isSlow: boolean;
};

export const ALL_WELL: SyncStatus = { edits: null, photos: null, isConnected: true, isSlow: false };

export const useSyncStatus = create<SyncStatus>(() => ALL_WELL);

/** False with no network, and also with one on which the backend did not answer. */
export function useIsOnline(): boolean {
  return useSyncStatus(({ isConnected, edits }) => isConnected && edits !== 'unreachable');
}
