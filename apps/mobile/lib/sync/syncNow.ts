import { requireAccount } from '@/lib/store/activeAccount';

/** Sends the edits, refreshes, and sends the photos. False if any of that stalled. */
export function syncNow(): Promise<boolean> {
  return requireAccount().engine.sync();
}
