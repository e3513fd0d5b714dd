import { useSyncStatus } from './syncStatus';
import { useDeviceState } from './useDeviceState';

/** Until it is `done`, this device does not know whether the account has plans. */
export function useFirstLoad(): 'loading' | 'failed' | 'done' {
  const isDone = useDeviceState(({ cursor }) => cursor !== null);
  const hasFailed = useSyncStatus(({ edits }) => !isDone && edits !== null);
  if (isDone) return 'done';
  return hasFailed ? 'failed' : 'loading';
}
