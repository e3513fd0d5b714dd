import type { ShareLink } from '@chagok/contract';
import { useSyncExternalStore } from 'react';
import { subscribeToClock } from '@/lib/dates/useToday';

/** The links that still open, newest first. One drops out when its time passes. */
export function useActiveLinks(shares: readonly ShareLink[]): ShareLink[] {
  // Every link lasts equally long, so the expired ones are always the oldest.
  const newestFirst = [...shares].sort((first, second) =>
    second.expiresAt.localeCompare(first.expiresAt),
  );
  const activeCount = useSyncExternalStore(
    subscribeToClock,
    () => shares.filter(({ expiresAt }) => Date.parse(expiresAt) > Date.now()).length,
  );
  return newestFirst.slice(0, activeCount);
}
