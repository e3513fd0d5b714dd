import { LIMITS, type ShareLink } from '@chagok/contract';
import { DAY } from '../clock';
import type { Database } from '../database/openDatabase';
import { inOrder, type Page } from '../database/pages';
import type { ShareRow } from '../database/tables';
import { Refusal } from '../Refusal';
import { randomToken } from '../secrets';
import type { Caller, Context } from './Context';
import { bury, isStillThere, matching, type Owner, type Selection } from './records';
import { write, type Write } from './write';

export const SHARE_TOKEN = /^[\w-]{22}$/;

// A revoked link is deleted, so a stored one is never revoked.
function toLink({ id, planId, defectIds, createdAt, expiresAt }: ShareRow): ShareLink {
  return {
    token: id,
    planId,
    defectIds: JSON.parse(defectIds),
    createdAt,
    expiresAt,
    revoked: false,
  };
}

export async function listActiveShares(
  db: Database,
  selection: Selection,
  now: string,
  page?: Page<ShareLink>,
): Promise<ShareLink[]> {
  const after = page?.after && { ...page.after, id: page.after.token };
  const rows = await db
    .selectFrom('shares')
    .selectAll()
    .where(matching(selection))
    .where('expiresAt', '>', now)
    .$call(inOrder(['createdAt', 'id'], page && { after }))
    .execute();
  return rows.map(toLink);
}

async function planOfDefects({ db, userId }: Owner, defectIds: string[]): Promise<string> {
  const defects = await db
    .selectFrom('defects')
    .select(['id', 'planId', 'userId'])
    .where('id', 'in', defectIds)
    .execute();
  const planOf = new Map(
    defects.filter((defect) => defect.userId === userId).map(({ id, planId }) => [id, planId]),
  );
  const missing = defectIds.findIndex((id) => !planOf.has(id));
  if (missing >= 0)
    throw new Refusal('not_found', 'There is no such defect.', `defectIds.${missing}`);
  const [planId, otherPlanId] = new Set(planOf.values());
  if (!planId || otherPlanId) {
    throw new Refusal('invalid', 'defectIds: must all belong to one plan', 'defectIds');
  }
  return planId;
}

async function requirePhotosUp(db: Database, defectIds: string[]): Promise<void> {
  const waiting = await db
    .selectFrom('defectPhotos')
    .leftJoin('photos', (join) =>
      join.onRef('photos.id', '=', 'photoId').onRef('photos.userId', '=', 'defectPhotos.userId'),
    )
    .select('defectId')
    .where('defectId', 'in', defectIds)
    .where('photos.id', 'is', null)
    .limit(1)
    .executeTakeFirst();
  if (waiting) {
    const field = `defectIds.${defectIds.indexOf(waiting.defectId)}`;
    throw new Refusal('photo_missing', 'A photo of this defect is not uploaded yet.', field);
  }
}

async function requireRoom({ db, userId, now }: Write): Promise<void> {
  const { count } = await db
    .selectFrom('shares')
    .select((eb) => eb.fn.countAll<number>().as('count'))
    .where('userId', '=', userId)
    .where('expiresAt', '>', now)
    .executeTakeFirstOrThrow();
  if (count >= LIMITS.linksPerUser) {
    const message = `An account holds at most ${LIMITS.linksPerUser} active links. Revoke one first.`;
    throw new Refusal('link_limit', message);
  }
}

export async function createShare(
  context: Context,
  caller: Caller,
  defectIds: string[],
): Promise<ShareLink> {
  const { userId, writeId = null } = caller;
  const token = randomToken(16);
  await write(context, caller, async (write) => {
    const planId = await planOfDefects(write, defectIds);
    await requirePhotosUp(write.db, defectIds);
    await requireRoom(write);
    await write.db
      .insertInto('shares')
      .values({
        ...write.stamp,
        id: token,
        planId,
        defectIds: JSON.stringify([...new Set(defectIds)]),
        writeId,
        createdAt: write.now,
        expiresAt: new Date(Date.parse(write.now) + LIMITS.shareDays * DAY).toISOString(),
      })
      .execute();
  });
  const share = await context.db
    .selectFrom('shares')
    .selectAll()
    .where((eb) => eb.and(writeId ? { userId, writeId } : { id: token }))
    .executeTakeFirst();
  if (!share) throw new Refusal('deleted', 'This link was revoked.');
  return toLink(share);
}

export async function revokeShare(write: Write, token: string): Promise<void> {
  if (await isStillThere(write, { kind: 'share', id: token })) await bury(write, 'share', [token]);
}
