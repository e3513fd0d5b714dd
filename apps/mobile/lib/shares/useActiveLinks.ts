import type { ShareLink } from '@chagok/contract';
import { useSyncExternalStore } from 'react';

const CHECK_EVERY_MS = 30_000;

function subscribeToClock(check: () => void): () => void {
  const timer = setInterval(check, CHECK_EVERY_MS);
  return () => clearInterval(timer);
}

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
