import { type ReactNode, useState } from 'react';
import { HoldScreenContext } from '@/lib/forms/useAutoSave';
import { useLeaveGuard } from './useLeaveGuard';

/** Wraps a screen whose fields store themselves, and asks before one's unstored text is dropped. */
export function AutoSaveScope({ children }: { children: ReactNode }): ReactNode {
  const [holds, setHolds] = useState(0);
  const { guardSheet } = useLeaveGuard(holds > 0);
  const [hold] = useState(() => () => {
    setHolds((count) => count + 1);
    return () => setHolds((count) => count - 1);
  });
  return (
    <HoldScreenContext value={hold}>
      {children}
      {guardSheet}
    </HoldScreenContext>
  );
}
