import { requireAccount } from '@/lib/store/activeAccount';
import { uploadIdsOf } from '@/lib/store/queuedWrite';
import { useDeviceState } from './useDeviceState';

/** The photos that are not uploaded, those set aside included. */
export function waitingPhotoIds(): ReadonlySet<string> {
  return new Set(uploadIdsOf(requireAccount().state.queue));
}

export function useWaitingPhotoIds(): ReadonlySet<string> {
  return useDeviceState(({ queue }) => new Set(uploadIdsOf(queue)));
}
