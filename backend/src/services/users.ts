import { randomUUID } from 'node:crypto';
import type { User, UserPatch } from '@chagok/contract';
import { instant } from '../clock';
import type { Database } from '../database/openDatabase';
import type { UserRow } from '../database/tables';
import type { KakaoProfile } from '../kakao/kakaoClient';
import type { Context } from './Context';
import { newEpoch } from './history';
import { accountGone, write, type Write } from './write';

export function toUser({ id, kakaoId, nickname, notificationsOn, createdAt }: UserRow): User {
  return { id, kakaoId, nickname, notificationsOn: notificationsOn === 1, createdAt };
}

export async function loadUserRow(db: Database, id: string): Promise<UserRow> {
  const row = await db.selectFrom('users').selectAll().where('id', '=', id).executeTakeFirst();
  if (!row) throw accountGone();
  return row;
}

export async function findUserId(db: Database, kakaoId: string): Promise<string | undefined> {
  const row = await db
    .selectFrom('users')
    .select('id')
    .where('kakaoId', '=', kakaoId)
    .executeTakeFirst();
  return row?.id;
}

export async function findOrCreateUser(
  context: Context,
  { kakaoId, nickname }: KakaoProfile,
): Promise<User> {
  const { db, clock } = context;
  // An unlink still owed for an earlier account would now cut off this one.
  await db.deleteFrom('kakaoUnlinks').where('kakaoId', '=', kakaoId).execute();
  const row = await db
    .insertInto('users')
    .values({
      id: randomUUID(),
      kakaoId,
      nickname: nickname ?? '',
      notificationsOn: 0,
      createdAt: instant(clock),
      version: 0,
      epoch: newEpoch(instant(clock)),
    })
    .onConflict((conflict) => conflict.column('kakaoId').doUpdateSet({ kakaoId }))
    .returningAll()
    .executeTakeFirstOrThrow();
  if (nickname === undefined || nickname === row.nickname) return toUser(row);
  await write(context, { userId: row.id }, async (tx) => {
    await tx.db.updateTable('users').set({ nickname }).where('id', '=', row.id).execute();
  });
  return toUser({ ...row, nickname });
}

export async function updateUser({ db, userId }: Write, patch: UserPatch): Promise<void> {
  if (patch.notificationsOn === undefined) return;
  await db
    .updateTable('users')
    .set({ notificationsOn: patch.notificationsOn ? 1 : 0 })
    .where('id', '=', userId)
    .execute();
}
