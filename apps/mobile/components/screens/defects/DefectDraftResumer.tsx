import { router, usePathname } from 'expo-router';
import { type ReactNode, useEffect, useState } from 'react';
import { discardDefectDraft, storedDefectDrafts } from '@/lib/defects/defectDrafts';
import { planDataOf } from '@/lib/store/accountData';
import { currentAccount } from '@/lib/store/useAccount';

async function resume(): Promise<void> {
  const account = currentAccount();
  for (const draft of await storedDefectDrafts(account.user.id)) {
    if (planDataOf(account, draft.planId)) return router.push(`/plan/${draft.planId}/defects`);
    await discardDefectDraft(account.user.id, draft);
  }
}

/** Leads back to a defect that was being written when the app was ended. */
export function DefectDraftResumer(): ReactNode {
  const [openedAt] = useState(usePathname());
  useEffect(() => {
    if (openedAt === '/') void resume();
  }, [openedAt]);
  return null;
}
