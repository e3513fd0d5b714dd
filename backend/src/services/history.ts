import { randomUUID } from 'node:crypto';
import { compiledOnce } from '../database/compiledOnce';
import type { Database } from '../database/openDatabase';
import type { Moment } from '../database/tables';

// Each write gives the account a new random epoch, and a cursor names both version and epoch. So
// after a rollback by any means, the same version reached again is told from the one that was lost.

export function cursorOf({ epoch, version }: Moment): string {
  return `${epoch}.${version}`;
}

function momentOf(cursor: string): Moment {
  const [, epoch = '', version = 0] = /^(.+)\.(\d{1,15})$/.exec(cursor) ?? [];
  return { epoch, version: Number(version) };
}

/** It begins with its time, so that a lost one still says when it was. */
export function newEpoch(now: string): string {
  return `${now}_${randomUUID().slice(0, 8)}`;
}

const leave = compiledOnce(['userId', 'now'], (db, { userId, now }) =>
  db
    .insertInto('history')
    .columns(['userId', 'version', 'epoch', 'endedAt'])
    .expression((eb) =>
      eb
        .selectFrom('users')
        .select(['id', 'version', 'epoch', eb.val(now).as('endedAt')])
        .where('id', '=', userId),
    ),
);

/** Moves a locked account on to `version`, and gives its new cursor. */
export async function advance(
  db: Database,
  userId: string,
  version: number,
  now: string,
): Promise<string> {
  const next = { version, epoch: newEpoch(now) };
  await leave(db, { userId, now });
  await db.updateTable('users').set(next).where('id', '=', userId).execute();
  return cursorOf(next);
}

type Account = Moment & { id: string };

async function firstMoment(
  db: Database,
  account: Account,
  from: ['version', number] | ['endedAt', string],
): Promise<Moment> {
  const past = await db
    .selectFrom('history')
    .select(['version', 'epoch'])
    .where('userId', '=', account.id)
    .where(from[0], '>=', from[1])
    .orderBy('version')
    .limit(1)
    .executeTakeFirst();
  return past ?? account;
}

/** The version that a cursor stands for, unless it comes from another history than the account's. */
export async function versionOf(
  db: Database,
  account: Account,
  cursor: string,
): Promise<number | undefined> {
  if (cursor === cursorOf(account)) return account.version;
  const { epoch, version } = momentOf(cursor);
  // Version 1 kept one epoch for many versions.
  const known = await firstMoment(db, account, ['version', version]);
  return known.epoch === epoch && version <= known.version ? version : undefined;
}

/** Where the account's history parted from a lost cursor's: the moment that it was then in. */
export async function forkOf(db: Database, account: Account, lost: string): Promise<string> {
  const [, time = ''] = /^(.+)_/.exec(momentOf(lost).epoch) ?? [];
  return cursorOf(await firstMoment(db, account, ['endedAt', time]));
}
