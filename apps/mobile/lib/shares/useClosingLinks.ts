import type { ShareLink } from '@chagok/contract';
import { useDeviceState } from '@/lib/sync/useDeviceState';

/** Links that were revoked here, or whose plan was deleted, but that the server still opens. */
export function useClosingLinks(): ShareLink[] {
  return useDeviceState(({ confirmed, queue }) =>
    [...confirmed.share.values()].filter(({ token, planId }) =>
      queue.some(
        ({ write, state }) =>
          state !== 'accepted' &&
          ((write.type === 'revokeShare' && write.token === token) ||
            (write.type === 'deletePlan' && write.planId === planId)),
      ),
    ),
  );
}
