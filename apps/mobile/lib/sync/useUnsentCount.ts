import { useDeviceState } from './useDeviceState';

/** The edits and photos that the server does not have, those set aside included. */
export function useUnsentCount(): number {
  return useDeviceState(({ queue }) => queue.filter(({ state }) => state !== 'accepted').length);
}
