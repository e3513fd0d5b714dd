import type { Session, User } from '@chagok/contract';
import { DAY, instant } from '../clock';
import { compiledOnce } from '../database/compiledOnce';
import { randomToken, sha256 } from '../secrets';
import type { Context } from './Context';

/** A session ends after this long without use. */
export const SESSION_IDLE_MS = 180 * DAY;

const findSession = compiledOnce(['tokenHash'], (db, { tokenHash }) =>
  db.selectFrom('sessions').select(['userId', 'usedAt']).where('tokenHash', '=', tokenHash),
);

export async function openSession({ db, clock }: Context, user: User): Promise<Session> {
  const token = randomToken();
  await db
    .insertInto('sessions')
    .values({ tokenHash: sha256(token), userId: user.id, usedAt: instant(clock) })
    .execute();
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
  if (idleMs > DAY) {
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
