import { createStore } from 'zustand/vanilla';
import { storeOrTell } from '@/lib/store/commit';
import type { SyncEngine } from './SyncEngine';

/** That of the account which the screens show. */
export const activeEngine = createStore<SyncEngine | null>(() => null);

export function requireEngine(): SyncEngine {
  const engine = activeEngine.getState();
  if (!engine) throw new Error('No account is open. Use this beneath the signed-in layout.');
  return engine;
}

/** Sends the edits, refreshes, and sends the photos. False if any of that stalled. */
export function syncNow(): Promise<boolean> {
  return requireEngine().sync();
}

/** For an answer that the engine stores. A failure is shown to the user, and gives false. */
export function withEngine(action: (engine: SyncEngine) => Promise<void>): Promise<boolean> {
  return storeOrTell(() => action(requireEngine()));
}
