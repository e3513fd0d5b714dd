import { instant } from '../clock';
import type { Database } from '../database/openDatabase';
import type { Synced } from '../database/tables';
import { Refusal } from '../Refusal';
import type { Caller, Context } from './Context';

export interface Write {
  db: Database;
  userId: string;
  /** The columns to set on each record that this write touches, so that devices fetch it. */
  stamp: Synced;
  now: string;
}

/**
 * Holds the account's row until the transaction ends. One user's writes thus run one at a time on
 * any number of instances, so counts can be trusted and versions commit in order.
 */
export async function lockAccount(trx: Database, userId: string): Promise<{ version: number }> {
  const account = await trx
    .updateTable('users')
    .set((eb) => ({ version: eb.ref('version') }))
    .where('id', '=', userId)
    .returning('version')
    .executeTakeFirst();
  if (!account) throw new Refusal('unauthorized', 'This account no longer exists.');
  return account;
}

/** Applies one change to an account's synced records: wholly or not at all, and only once. */
export async function write(
  { db, clock }: Context,
  { userId, writeId }: Caller,
  apply: (write: Write) => Promise<void>,
): Promise<void> {
  await db.transaction().execute(async (trx) => {
    const version = (await lockAccount(trx, userId)).version + 1;
    const now = instant(clock);
    if (writeId) {
      const isFirstTime = await trx
        .insertInto('writes')
        .values({ userId, id: writeId, createdAt: now })
        .onConflict((conflict) => conflict.doNothing())
        .returning('id')
        .executeTakeFirst();
      if (!isFirstTime) return;
    }
    await apply({ db: trx, userId, stamp: { userId, version }, now });
    await trx.updateTable('users').set({ version }).where('id', '=', userId).execute();
  });
}
