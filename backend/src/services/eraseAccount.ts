import { instant, MINUTE } from '../clock';
import type { Database } from '../database/openDatabase';
import { sha256 } from '../secrets';
import type { Context } from './Context';
import { trashPhotos } from './photoTrash';
import { lockAccount } from './write';

const UNLINK_RETRY_MS = 10 * MINUTE;

export async function oweUnlink(db: Database, kakaoId: string, now: string): Promise<void> {
  await db
    .insertInto('kakaoUnlinks')
    .values({ kakaoId, dueAt: now })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

/**
 * Deletes every row of the account in one transaction, which also notes what is left to do
 * elsewhere: erasing its photo files and unlinking it from Kakao. Housekeeping retries both.
 */
export async function eraseAccount(
  { db, clock }: Context,
  userId: string,
  { unlink }: { unlink: boolean },
): Promise<void> {
  const now = instant(clock);
  await db.transaction().execute(async (trx) => {
    await lockAccount(trx, userId);
    await trashPhotos(trx, now, (eb) => eb('userId', '=', userId));
    const { kakaoId } = await trx
      .deleteFrom('users')
      .where('id', '=', userId)
      .returning('kakaoId')
      .executeTakeFirstOrThrow();
    await trx
      .insertInto('deletedAccounts')
      .values({ idHash: sha256(userId) })
      .execute();
    if (unlink) await oweUnlink(trx, kakaoId, now);
  });
}

export async function wasErased(db: Database, userId: string): Promise<boolean> {
  const rows = db.selectFrom('deletedAccounts').selectAll().where('idHash', '=', sha256(userId));
  return (await rows.executeTakeFirst()) !== undefined;
}

/** Sends the next unlink that is due, and says whether there was one. */
export async function sendNextUnlink({ db, kakao, clock, log }: Context): Promise<boolean> {
  const due = db.selectFrom('kakaoUnlinks').select('kakaoId').where('dueAt', '<=', instant(clock));
  // Putting it off first keeps other instances from it, and is the retry if this attempt fails.
  const next = await db
    .updateTable('kakaoUnlinks')
    .set({ dueAt: instant(clock, UNLINK_RETRY_MS) })
    .where('kakaoId', 'in', due.limit(1))
    .returning('kakaoId')
    .executeTakeFirst();
  if (!next) return false;
  try {
    await kakao.unlink(next.kakaoId);
    await db.deleteFrom('kakaoUnlinks').where('kakaoId', '=', next.kakaoId).execute();
  } catch (err) {
    log.warn({ err }, 'could not unlink a deleted account from Kakao; will retry');
  }
  return true;
}
