import { startTransition, useDeferredValue, useEffect, useState } from 'react';
import { afterPaint } from './afterPaint';

/**
 * Follows a memoised value once the frame with the urgent part of a change is painted. Left to
 * `useDeferredValue`, the rest would be drawn while that frame waits, and often hold it up.
 */
export function useLagging<Value>(value: Value, first?: Value): Value {
  const [painted, setPainted] = useState(value);
  useEffect(() => {
    if (painted !== value) afterPaint(() => startTransition(() => setPainted(value)));
  }, [painted, value]);
  return useDeferredValue(painted, first);
}
