import { LIMITS, photoIdOf, type Defect, type PhotoSize, type ShareLink } from '@chagok/contract';
import { DAY, instant } from '../clock';
import type { Database } from '../database/openDatabase';
import { inOrder, type Page } from '../database/pages';
import type { ShareRow } from '../database/tables';
import { Refusal } from '../Refusal';
import { randomToken } from '../secrets';
import type { Caller, Context } from './Context';
import { listDefects } from './defects';
import { readPhoto } from './photos';
import { bury, isStillThere, matching, type Owner, type Selection } from './records';
import { write, type Write } from './write';

export interface SharedDefects {
  planName: string;
  expiresAt: string;
  defects: Omit<Defect, 'planId'>[];
}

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
        expiresAt: instant(() => new Date(write.now), LIMITS.shareDays * DAY),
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

/** Expired, revoked and unknown links are refused alike. */
async function liveShare(
  { db, clock }: Context,
  token: string,
): Promise<ShareLink & { userId: string; planName: string }> {
  const share =
    SHARE_TOKEN.test(token) &&
    (await db
      .selectFrom('shares')
      .innerJoin('plans', 'plans.id', 'shares.planId')
      .selectAll('shares')
      .select('plans.name as planName')
      .where('shares.id', '=', token)
      .where('expiresAt', '>', instant(clock))
      .executeTakeFirst());
  if (!share) throw new Refusal('link_expired', 'This link has expired');
  return { ...toLink(share), userId: share.userId, planName: share.planName };
}

export async function readSharedDefects(context: Context, token: string): Promise<SharedDefects> {
  const { planId, planName, expiresAt, defectIds } = await liveShare(context, token);
  const ofPlan = new Map((await listDefects(context.db, { planId })).map((one) => [one.id, one]));
  const defects = defectIds
    .flatMap((id) => ofPlan.get(id) ?? [])
    .map(({ id, type, location, notes, status, createdAt, photoPaths }) => ({
      ...{ id, type, location, notes, status, createdAt },
      photoPaths: photoPaths.map((path) => `/s/${token}/photos/${photoIdOf(path)}`),
    }));
  return { planName, expiresAt, defects };
}

export async function readSharedPhoto(
  context: Context,
  token: string,
  photoId: string,
  size: PhotoSize,
): Promise<Buffer> {
  const { userId, defectIds } = await liveShare(context, token);
  const holders = await context.db
    .selectFrom('defectPhotos')
    .select('defectId')
    .where('photoId', '=', photoId)
    .execute();
  if (!holders.some(({ defectId }) => defectIds.includes(defectId))) {
    throw new Refusal('not_found', 'There is no such photo.');
  }
  return readPhoto(context, userId, photoId, size);
}
