import { useState } from 'react';

/** The value for a `HoldScreenContext`, and whether a field within it has text that is not stored. */
export function useHolds(): { hold: () => () => void; isHeld: boolean } {
  const [holds, setHolds] = useState(0);
  const [hold] = useState(() => () => {
    setHolds((count) => count + 1);
    return () => setHolds((count) => count - 1);
  });
  return { hold, isHeld: holds > 0 };
}
