import { shallow } from 'zustand/shallow';
import { useStoreWithEqualityFn } from 'zustand/traditional';
import { activeAccount, requireAccount } from '@/lib/store/activeAccount';
import type { DeviceState } from '@/lib/store/deviceState';
import { isEdit, isOverPlanLimit, targetOf } from '@/lib/store/queuedWrite';
import { useSyncStatus } from './syncStatus';

/** For what lies beneath `useAccount`: the queue and the notices. Lists are compared by item. */
export function useDeviceState<Part>(selector: (state: DeviceState) => Part): Part {
  return useStoreWithEqualityFn(activeAccount, (it) => selector(requireAccount(it).state), shallow);
}

/** Until it is `done`, this device does not know whether the account has plans. */
export function useFirstLoad(): 'loading' | 'failed' | 'done' {
  const isDone = useDeviceState(({ cursor }) => cursor !== null);
  const hasFailed = useSyncStatus(({ edits }) => !isDone && edits !== null);
  if (isDone) return 'done';
  return hasFailed ? 'failed' : 'loading';
}

/** Whether the server refused this plan as a third. It uploads whole once a plan is deleted. */
export function useIsRefusedPlan(planId: string): boolean {
  return useDeviceState(({ queue }) =>
    queue.some((queued) => isOverPlanLimit(queued) && targetOf(queued.write) === planId),
  );
}

/** The edits and photos that the server does not have, those set aside or kept included. */
export function useUnsentCount(): number {
  return useDeviceState(
    ({ queue, kept }) =>
      kept.size + queue.filter((it) => it.state !== 'accepted' && isEdit(it)).length,
  );
}
