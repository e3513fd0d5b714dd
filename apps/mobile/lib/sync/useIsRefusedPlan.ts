import { isOverPlanLimit, targetOf } from '@/lib/store/queuedWrite';
import { useDeviceState } from './useDeviceState';

/** Whether the server refused this plan as a third. It uploads whole once a plan is deleted. */
export function useIsRefusedPlan(planId: string): boolean {
  return useDeviceState(({ queue }) =>
    queue.some((queued) => isOverPlanLimit(queued) && targetOf(queued.write) === planId),
  );
}
