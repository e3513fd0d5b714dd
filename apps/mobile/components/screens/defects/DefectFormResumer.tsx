import { router, usePathname } from 'expo-router';
import { type ReactNode, useEffect, useRef } from 'react';
import { unfinishedDefectForms } from '@/lib/defects/storedDefectForms';
import { planRoute } from '@/lib/plan/planRoutes';
import { currentAccount } from '@/lib/store/useAccount';
import { useFirstLoad } from '@/lib/sync/useDeviceState';

async function resume(): Promise<void> {
  const [form] = await unfinishedDefectForms(currentAccount());
  if (form) router.push(planRoute(form.planId, 'defects'));
}

/** Leads from the plan list back to a defect that was being written when the app or session ended. */
export function DefectFormResumer(): ReactNode {
  const isOnPlanList = usePathname() === '/';
  const isLoaded = useFirstLoad() === 'done';
  const hasLooked = useRef(false);
  useEffect(() => {
    if (!isOnPlanList || !isLoaded || hasLooked.current) return;
    hasLooked.current = true;
    void resume();
  }, [isOnPlanList, isLoaded]);
  return null;
}
