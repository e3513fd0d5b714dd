import { useSyncStatus } from './syncStatus';

/** False with no network, and also with one on which the backend did not answer. */
export function useIsOnline(): boolean {
  return useSyncStatus(({ isConnected, edits }) => isConnected && edits !== 'unreachable');
}
