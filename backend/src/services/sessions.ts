import { LIMITS, type Session, type User } from '@chagok/contract';
import { DAY, HOUR, instant } from '../clock';
import { compiledOnce } from '../database/compiledOnce';
import { randomToken, sha256 } from '../secrets';
import type { Context } from './Context';
import { lockAccount } from './write';

/** A session ends after this long without use. */
export const SESSION_IDLE_MS = 180 * DAY;

const findSession = compiledOnce(['tokenHash'], (db, { tokenHash }) =>
  db.selectFrom('sessions').select(['userId', 'usedAt']).where('tokenHash', '=', tokenHash),
);

/** Past the limit, the sessions that were used longest ago end. */
export async function openSession({ db, clock }: Context, user: User): Promise<Session> {
  const token = randomToken();
  const userId = user.id;
  await db.transaction().execute(async (trx) => {
    await lockAccount(trx, userId);
    const kept = trx
      .selectFrom('sessions')
      .select('tokenHash')
      .where('userId', '=', userId)
      .orderBy('usedAt', 'desc')
      .limit(LIMITS.sessionsPerUser - 1);
    await trx
      .deleteFrom('sessions')
      .where('userId', '=', userId)
      .where('tokenHash', 'not in', kept)
      .execute();
    await trx
      .insertInto('sessions')
      .values({ tokenHash: sha256(token), userId, usedAt: instant(clock) })
      .execute();
  });
  return { token, user };
}

export async function userIdOfSession(
  context: Context,
  token: string,
): Promise<string | undefined> {
  const { db, clock, log } = context;
  const tokenHash = sha256(token);
  const [session] = await findSession(db, { tokenHash });
  if (!session) return undefined;
  const idleMs = clock().getTime() - Date.parse(session.usedAt);
  if (idleMs > SESSION_IDLE_MS) return undefined;
  if (idleMs > HOUR) {
    await db
      .updateTable('sessions')
      .set({ usedAt: instant(clock) })
      .where('tokenHash', '=', tokenHash)
      .execute()
      // Reading must go on when the disk is full.
      .catch((err: unknown) => log.warn({ err }, 'could not renew a session'));
  }
  return session.userId;
}

export async function closeSession({ db }: Context, token: string): Promise<void> {
  await db.deleteFrom('sessions').where('tokenHash', '=', sha256(token)).execute();
}
