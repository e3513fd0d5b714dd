import { shallow } from 'zustand/shallow';
import { useStoreWithEqualityFn } from 'zustand/traditional';
import { activeAccount, requireAccount } from '@/lib/store/activeAccount';
import type { DeviceState } from '@/lib/store/deviceState';

/** For what lies beneath `useAccount`: the queue and the notices. Lists are compared by item. */
export function useDeviceState<Part>(selector: (state: DeviceState) => Part): Part {
  return useStoreWithEqualityFn(activeAccount, (it) => selector(requireAccount(it).state), shallow);
}
