import { createContext, type ReactNode, useState } from 'react';
import { useLeaveGuard } from './useLeaveGuard';

/** A field calls this while it holds text that could not be stored, and then what it returns. */
export const HoldScreenContext = createContext<() => () => void>(() => () => undefined);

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
