import { instant } from '../clock';
import type { Database } from '../database/openDatabase';
import type { Moment, Synced } from '../database/tables';
import { Refusal } from '../Refusal';
import type { Caller, Context } from './Context';
import { advance, cursorOf } from './history';

export interface Write {
  db: Database;
  userId: string;
  /** The columns to set on each record that this write touches, so that devices fetch it. */
  stamp: Synced;
  now: string;
}

export function accountGone(): Refusal {
  return new Refusal('account_deleted', 'This account no longer exists.');
}

/**
 * Holds the account's row until the transaction ends. One user's writes thus run one at a time on
 * any number of instances, so counts can be trusted and versions commit in order.
 */
export async function lockAccount(trx: Database, userId: string): Promise<Moment> {
  const account = await trx
    .updateTable('users')
    .set((eb) => ({ version: eb.ref('version') }))
    .where('id', '=', userId)
    .returning(['version', 'epoch'])
    .executeTakeFirst();
  if (!account) throw accountGone();
  return account;
}

/**
 * Applies one change to an account's synced records: wholly or not at all, and only once. A caller
 * that says what it has seen is refused until it has seen everything, so it overwrites nothing blindly.
 */
export async function write(
  { db, clock }: Context,
  { userId, writeId, seen, tell }: Caller,
  apply: (write: Write) => Promise<void>,
): Promise<void> {
  const { cursor, isRepeat } = await db.transaction().execute(async (trx) => {
    const account = await lockAccount(trx, userId);
    const version = account.version + 1;
    const now = instant(clock);
    if (writeId) {
      const isFirstTime = await trx
        .insertInto('writes')
        .values({ userId, id: writeId, createdAt: now })
        .onConflict((conflict) => conflict.doNothing())
        .returning('id')
        .executeTakeFirst();
      if (!isFirstTime) return { cursor: cursorOf(account), isRepeat: true };
    }
    if (seen !== undefined && seen !== cursorOf(account)) {
      throw new Refusal('unseen_changes', 'The account has changed. Read its changes first.');
    }
    await apply({ db: trx, userId, stamp: { userId, version }, now });
    return { cursor: await advance(trx, userId, version, now), isRepeat: false };
  });
  tell?.(cursor, isRepeat);
}
