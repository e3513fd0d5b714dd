import { type ReactNode, useEffect, useState } from 'react';
import { ActivityIndicator } from 'react-native-paper';

/** A spinner would only flash before then, and its frames would hold up the result. */
const NOTICED_MS = 300;

/** A spinner for a wait long enough to be noticed. Until then, it shows its children. */
export function BusyMark({ color, children }: { color: string; children: ReactNode }): ReactNode {
  const [isNoticed, setNoticed] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setNoticed(true), NOTICED_MS);
    return () => clearTimeout(timer);
  }, []);
  return isNoticed ? <ActivityIndicator size={16} color={color} aria-hidden /> : children;
}
