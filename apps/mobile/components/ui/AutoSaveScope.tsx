import type { ReactNode } from 'react';
import { HoldScreenContext } from '@/lib/forms/useAutoSave';
import { useHolds } from '@/lib/forms/useHolds';
import { useLeaveGuard } from './useLeaveGuard';

/** Wraps a screen whose fields store themselves, and asks before one's unstored text is dropped. */
export function AutoSaveScope({ children }: { children: ReactNode }): ReactNode {
  const { hold, isHeld } = useHolds();
  const { guardSheet } = useLeaveGuard(isHeld, 'field');
  return (
    <HoldScreenContext value={hold}>
      {children}
      {guardSheet}
    </HoldScreenContext>
  );
}
