import type { User } from '@chagok/contract';
import type { DeviceDatabase } from '@/lib/store/DeviceDatabase';

export interface EarlierAccounts {
  database: DeviceDatabase;
  wasDeleted(userId: string): Promise<boolean>;
  erase(user: User): Promise<void>;
  /** Moves what is stored outside the database. */
  handOver(from: User, to: User): Promise<void>;
}

/** With no answer, it counts as still there, which loses nothing. */
async function eraseIfDeleted(
  user: User,
  { wasDeleted, erase }: EarlierAccounts,
): Promise<boolean> {
  const isDeleted = await wasDeleted(user.id).catch(() => false);
  if (isDeleted) await erase(user);
  return isDeleted;
}

/**
 * A server restored to before an account was made gives the same person a new one. It takes over
 * what this device holds of the old one, which is then offered as anything else that was lost.
 */
export async function claimEarlierAccount(user: User, earlier: EarlierAccounts): Promise<void> {
  const users = await earlier.database.users();
  if (users.some(({ id }) => id === user.id)) return;
  for (const old of users.filter(({ kakaoId }) => kakaoId === user.kakaoId)) {
    if (await eraseIfDeleted(old, earlier)) continue;
    await earlier.handOver(old, user);
    return earlier.database.handOver(old.id, user.id);
  }
}

/** An account that is signed out on this device cannot hear by itself that it was deleted. */
export async function eraseDeletedAccounts(user: User, earlier: EarlierAccounts): Promise<void> {
  for (const other of await earlier.database.users()) {
    if (other.id !== user.id) await eraseIfDeleted(other, earlier);
  }
}
