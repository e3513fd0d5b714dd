import { photoIdOf, type Defect, type PhotoSize } from '@chagok/contract';
import { instant } from '../clock';
import { readByIds, type List } from '../database/pages';
import { Refusal } from '../Refusal';
import type { Context } from './Context';
import { listDefects } from './defects';
import { noSuchPhoto, readPhoto } from './photos';
import { countOf } from './records';
import { SHARE_TOKEN } from './shares';

// What a link shows to whoever holds it.

export type SharedDefect = Omit<Defect, 'planId'>;

export interface SharedDefects {
  planName: string;
  expiresAt: string;
  /** How many of the link's defects are not deleted. */
  count: number;
  /** In the order in which they were chosen. */
  defects: List<SharedDefect>;
}

interface LiveLink {
  userId: string;
  planId: string;
  planName: string;
  expiresAt: string;
  defectIds: string[];
}

/** Expired, revoked and unknown links are refused alike. */
async function liveLink({ db, clock }: Context, token: string): Promise<LiveLink> {
  const link =
    SHARE_TOKEN.test(token) &&
    (await db
      .selectFrom('shares')
      .innerJoin('plans', 'plans.id', 'planId')
      .select(['shares.userId', 'planId', 'plans.name as planName', 'expiresAt', 'defectIds'])
      .where('shares.id', '=', token)
      .where('expiresAt', '>', instant(clock))
      .executeTakeFirst());
  if (!link) throw new Refusal('link_expired', 'This link has expired');
  return { ...link, defectIds: JSON.parse(link.defectIds) };
}

function asShared({ planId, photoPaths, ...defect }: Defect, token: string): SharedDefect {
  return {
    ...defect,
    photoPaths: photoPaths.map((path) => `/s/${token}/photos/${photoIdOf(path)}`),
  };
}

export async function readSharedDefects(context: Context, token: string): Promise<SharedDefects> {
  const { db } = context;
  const { planId, planName, expiresAt, defectIds } = await liveLink(context, token);
  const defects = await readByIds(defectIds, async (ids) => {
    const found = await listDefects(db, { planId, ids });
    // A slow reader must not go on reading through a link that was revoked meanwhile.
    if (ids.length < defectIds.length) await liveLink(context, token);
    return found.map((defect) => asShared(defect, token));
  });
  const count = Array.isArray(defects)
    ? defects.length
    : await countOf(db, 'defect', { planId, ids: defectIds });
  return { planName, expiresAt, count, defects };
}

export async function readSharedPhoto(
  context: Context,
  token: string,
  photoId: string,
  size: PhotoSize,
): Promise<Buffer> {
  const { userId, defectIds } = await liveLink(context, token);
  const holders = await context.db
    .selectFrom('defectPhotos')
    .select('defectId')
    .where('photoId', '=', photoId)
    .execute();
  if (!holders.some(({ defectId }) => defectIds.includes(defectId))) throw noSuchPhoto();
  return readPhoto(context, userId, photoId, size);
}
