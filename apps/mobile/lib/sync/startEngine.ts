import { randomUUID } from 'expo-crypto';
import { api } from '@/lib/api/client';
import { afterPaint } from '@/lib/feedback/afterPaint';
import type { AccountStore } from '@/lib/store/AccountStore';
import { activeAccount } from '@/lib/store/activeAccount';
import { readOpenForms } from '@/lib/store/openForms';
import { activeEngine } from './activeEngine';
import { keepInSync } from './keepInSync';
import type { PhotoFiles } from './photoKeeping';
import { SyncEngine } from './SyncEngine';
import { ALL_WELL, useSyncStatus } from './syncStatus';
import { createTransport } from './transport';

let firstSync: (() => void) | undefined;

/** Called once a screen has drawn, so that what the device has never waits behind a request. */
export function beginSyncing(): void {
  firstSync?.();
  firstSync = undefined;
}

/** Makes this the account that the screens show. Gives the function that stops it. */
export function startEngine(store: AccountStore, token: string, photos: PhotoFiles): () => void {
  useSyncStatus.setState(ALL_WELL);
  const engine = new SyncEngine(store, {
    transport: createTransport(api, { token, user: store.snapshot.state.user }, photos.part),
    photos,
    readOpenForms,
    afterPaint,
    newId: randomUUID,
    now: () => new Date(),
    random: Math.random,
    after(delayMs, callback) {
      const timer = setTimeout(callback, delayMs);
      return () => clearTimeout(timer);
    },
    onPass(lane, stall) {
      useSyncStatus.setState({ [lane]: stall?.cause ?? null });
      if (lane !== 'edits' || stall) return;
      // The backend has answered, whatever the system last said of the network.
      useSyncStatus.setState({ isConnected: true });
    },
  });

  activeEngine.setState(engine, true);
  activeAccount.setState({ ...store.snapshot, commit: engine.commit.bind(engine) });
  const stopPublishing = store.subscribe((snapshot) => activeAccount.setState(snapshot));
  const stopTriggers = keepInSync(engine);
  firstSync = () => void engine.refresh();
  if (store.snapshot.state.cursor === null) beginSyncing();

  return () => {
    engine.stop();
    stopTriggers();
    stopPublishing();
  };
}
