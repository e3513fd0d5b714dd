import type { Session } from '@chagok/contract';
import pLimit from 'p-limit';
import { create } from 'zustand';
import { dismissToast } from '@/lib/feedback/toast';
import { eraseExportedFiles } from '@/lib/outside/exportedFiles';
import {
  keepUploadedPhoto,
  photoPart,
  removePhotoCopies,
  removePhotoFile,
} from '@/lib/photos/photoFiles';
import { eraseOriginals } from '@/lib/photos/pickerFiles';
import { followReminders } from '@/lib/reminders/followReminders';
import { AccountStore } from '@/lib/store/AccountStore';
import { type DeviceDatabase, NewerDatabaseError } from '@/lib/store/DeviceDatabase';
import { withoutServerCopy } from '@/lib/store/deviceState';
import { openDatabase } from '@/lib/store/openDatabase';
import { startEngine } from '@/lib/sync/startEngine';
import { deletionMark } from './deletionMark';
import { eraseAccount } from './eraseAccount';
import { endSession, onSessionEnd, type SessionEnd, useSession } from './session';

export type Opening = 'opening' | 'inAnotherTab' | 'failed' | 'needsUpdate' | 'open';

/** How far the opening of this token's account has got. */
export const useOpening = create<{ token?: string; step: Opening }>(() => ({ step: 'opening' }));

const PHOTO_FILES = { part: photoPart, keepUploaded: keepUploadedPhoto, remove: removePhotoFile };

const inTurn = pLimit(1);
let opened:
  | { token: string; database: DeviceDatabase; store: AccountStore; stops: (() => void)[] }
  | undefined;

async function close(end?: SessionEnd): Promise<void> {
  if (!opened) return;
  const { store, stops } = opened;
  opened = undefined;
  for (const stop of stops) stop();
  // What the server has can be fetched again, so it need not stay on a device that may be shared.
  if (end) {
    await store
      .update(({ state }) => (state.queue.length === 0 ? withoutServerCopy(state) : state))
      .catch(console.warn);
  }
  await store.close();
  await removePhotoCopies().catch(console.warn);
}

async function open({ token, user }: Session): Promise<void> {
  if (opened?.token === token) return;
  await close();
  useOpening.setState({ token, step: 'opening' });
  const database = await openDatabase(() => useOpening.setState({ step: 'inAnotherTab' }));

  const mark = await deletionMark.read();
  if (mark?.isConfirmed) await eraseAccount(database, mark.user);
  if (mark?.isConfirmed && mark.user.id === user.id) return void endSession(token, 'deleted');

  const store = await AccountStore.open(database, user);
  if (useSession.getState().session?.token !== token) return;
  let hasOldMark = mark?.user.id === user.id;
  // The account has answered, so a deletion begun before this start never happened.
  const forgetOldMark = (): void => {
    if (hasOldMark) deletionMark.clear().catch(console.warn);
    hasOldMark = false;
  };
  const stops = [startEngine(store, token, PHOTO_FILES, forgetOldMark), followReminders()];
  opened = { token, database, store, stops };
  useOpening.setState({ step: 'open' });
}

export function openAccount(session: Session): void {
  inTurn(() => open(session)).catch((error: unknown) => {
    console.warn(error);
    useOpening.setState({ step: error instanceof NewerDatabaseError ? 'needsUpdate' : 'failed' });
  });
}

async function leave({ user }: Session, end: SessionEnd): Promise<void> {
  const database = opened?.database;
  // Its Undo belongs to this account.
  dismissToast();
  await close(end);
  // A file that will not go must not keep a deleted account's records on the device.
  await Promise.allSettled([eraseExportedFiles, eraseOriginals].map(async (erase) => erase()));

  const wasBeingDeleted = (await deletionMark.read())?.user.id === user.id;
  const isDeleted = end === 'deleted' || (end === 'expired' && wasBeingDeleted);
  if (!isDeleted) return;
  useSession.setState({ end: 'deleted' });
  if (database) await eraseAccount(database, user);
}

onSessionEnd(leave);
