import type { ReactNode } from 'react';
import { useLagging } from '@/lib/feedback/useLagging';

/** For what lies below the fold. It is drawn, and follows each change, a frame after the rest. */
export function Lagging({ children }: { children: ReactNode }): ReactNode {
  return useLagging(children, null);
}
