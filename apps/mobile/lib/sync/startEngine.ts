import { randomUUID } from 'expo-crypto';
import { api } from '@/lib/api/client';
import { createTransport } from '@/lib/api/transport';
import { photoPart, removePhotoFile } from '@/lib/photos/photoFiles';
import type { AccountStore } from '@/lib/store/AccountStore';
import { activeAccount } from '@/lib/store/activeAccount';
import { keepInSync } from './keepInSync';
import { SyncEngine } from './SyncEngine';
import { ALL_WELL, useSyncStatus } from './syncStatus';

let firstSync: (() => void) | undefined;

/** Called once a screen has drawn, so that what the device has never waits behind a request. */
export function beginSyncing(): void {
  firstSync?.();
  firstSync = undefined;
}

/** Makes this the account that the screens show. Gives the function that stops it. */
export function startEngine(store: AccountStore, token: string, onSynced: () => void): () => void {
  useSyncStatus.setState(ALL_WELL);
  const engine = new SyncEngine(store, {
    transport: createTransport(api, token, photoPart),
    removePhotoFile,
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
      onSynced();
    },
  });

  activeAccount.setState({ ...store.snapshot, engine });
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
