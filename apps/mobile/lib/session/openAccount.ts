import type { Session } from '@chagok/contract';
import pLimit from 'p-limit';
import { create } from 'zustand';
import { api } from '@/lib/api/client';
import { handOverDefectForms } from '@/lib/defects/storedDefectForms';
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
import { reviewCount } from '@/lib/sync/rules/reviews';
import { withholdQueue } from '@/lib/sync/rules/withheld';
import { startEngine } from '@/lib/sync/startEngine';
import { deletionMark, newInstallMark } from './deviceMarks';
import { claimEarlierAccount, type EarlierAccounts, eraseDeletedAccounts } from './earlierAccounts';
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
  // What the server has need not stay on a device that may be shared. But a session that ends
  // unasked may mean a restored server, which no longer has it.
  if (end === 'signedOut')
    await store.update(({ state }) => withoutServerCopy(state)).catch(console.warn);
  await store.close();
  const mayBeOnlyCopy = end === 'expired' || reviewCount(store.snapshot.state) > 0;
  if (!mayBeOnlyCopy) await removePhotoCopies().catch(console.warn);
}

async function wasDeleted(id: string): Promise<boolean> {
  const { data } = await api.get<{ isDeleted?: unknown }>('/deleted-accounts', { params: { id } });
  return data.isDeleted === true;
}

async function withholdRestoredQueues(database: DeviceDatabase): Promise<void> {
  if (!(await newInstallMark.isSet())) return;
  for (const user of await database.users()) {
    const state = await database.load(user);
    await database.save(state, withholdQueue(state));
  }
  await newInstallMark.clear();
}

async function open({ token, user }: Session): Promise<void> {
  if (opened?.token === token) return;
  await close();
  useOpening.setState({ token, step: 'opening' });
  const database = await openDatabase(() => useOpening.setState({ step: 'inAnotherTab' }));

  const halfErased = await deletionMark.read();
  if (halfErased) await eraseAccount(database, halfErased);
  if (halfErased?.id === user.id) return void endSession(token, 'deleted');

  const earlier: EarlierAccounts = {
    database,
    wasDeleted,
    erase: (other) => eraseAccount(database, other),
    handOver: (from, to) => handOverDefectForms(from.id, to.id),
  };
  await withholdRestoredQueues(database);
  await claimEarlierAccount(user, earlier);

  const store = await AccountStore.open(database, user);
  if (useSession.getState().session?.token !== token) return;
  const stops = [startEngine(store, token, PHOTO_FILES), followReminders()];
  opened = { token, database, store, stops };
  useOpening.setState({ step: 'open' });
  eraseDeletedAccounts(user, earlier).catch(console.warn);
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

  if (end !== 'deleted') return;
  // Without the database, the mark has the job done when it next opens.
  await (database ? eraseAccount(database, user) : deletionMark.write(user));
}

onSessionEnd(leave);
