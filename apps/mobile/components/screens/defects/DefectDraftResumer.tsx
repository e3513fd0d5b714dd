import { router, usePathname } from 'expo-router';
import { type ReactNode, useEffect, useState } from 'react';
import { unfinishedDefectDrafts } from '@/lib/defects/defectDrafts';
import { currentAccount } from '@/lib/store/useAccount';

async function resume(): Promise<void> {
  const [draft] = await unfinishedDefectDrafts(currentAccount());
  if (draft) router.push(`/plan/${draft.planId}/defects`);
}

/** Leads back to a defect that was being written when the app was ended. */
export function DefectDraftResumer(): ReactNode {
  const [openedAt] = useState(usePathname());
  useEffect(() => {
    if (openedAt === '/') void resume();
  }, [openedAt]);
  return null;
}
