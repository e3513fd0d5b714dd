import { randomUUID } from 'node:crypto';
import { LIMITS, type PhotoSize } from '@chagok/contract';
import { HOUR, instant } from '../clock';
import type { Database } from '../database/openDatabase';
import { Refusal } from '../Refusal';
import type { Context } from './Context';
import { PHOTO_SIZES, photoFileName } from './photoTrash';
import { renderPhoto } from './renderPhoto';
import { lockAccount } from './write';

export function noSuchPhoto(field?: string): Refusal {
  return new Refusal('not_found', 'There is no such photo.', field);
}

async function isUploaded(db: Database, userId: string, id: string): Promise<boolean> {
  const photo = await db
    .selectFrom('photos')
    .select('userId')
    .where('id', '=', id)
    .executeTakeFirst();
  if (photo && photo.userId !== userId) throw noSuchPhoto();
  return photo !== undefined;
}

async function requireRoom(db: Database, userId: string, bytes: number): Promise<void> {
  const { used } = await db
    .selectFrom('photos')
    .select((eb) => eb.fn.sum<number | null>('bytes').as('used'))
    .where('userId', '=', userId)
    .executeTakeFirstOrThrow();
  if ((used ?? 0) + bytes > LIMITS.photoBytesPerUser) {
    const gigabytes = LIMITS.photoBytesPerUser / 1024 ** 3;
    throw new Refusal(
      'photo_quota',
      `An account holds at most ${gigabytes} GB of photos.`,
      'photo',
    );
  }
}

/** Stores the image in `file` under the device's id. The first upload of an id stays. */
export async function addPhoto(
  { db, files, clock }: Context,
  userId: string,
  id: string,
  file: string,
): Promise<void> {
  if (await isUploaded(db, userId, id)) return;
  const rendered = await renderPhoto(file);
  const bytes = rendered.full.length + rendered.thumb.length;
  await requireRoom(db, userId, bytes);

  // The files start out as trash, so that they go if their row is never committed.
  const fileKey = randomUUID();
  await db
    .insertInto('photoTrash')
    .values({ fileKey, dueAt: instant(clock, HOUR) })
    .execute();
  await Promise.all(
    PHOTO_SIZES.map((size) => files.put(photoFileName(fileKey, size), rendered[size])),
  );

  await db.transaction().execute(async (trx) => {
    await lockAccount(trx, userId);
    if (await isUploaded(trx, userId, id)) return;
    await requireRoom(trx, userId, bytes);
    await trx
      .insertInto('photos')
      .values({ id, userId, fileKey, bytes, touchedAt: instant(clock) })
      .execute();
    await trx.deleteFrom('photoTrash').where('fileKey', '=', fileKey).execute();
  });
}

export async function readPhoto(
  { db, files }: Context,
  userId: string,
  id: string,
  size: PhotoSize,
): Promise<Buffer> {
  const photo = await db
    .selectFrom('photos')
    .select('fileKey')
    .where((eb) => eb.and({ id, userId }))
    .executeTakeFirst();
  const bytes = photo && (await files.get(photoFileName(photo.fileKey, size)));
  if (!bytes) throw noSuchPhoto();
  return bytes;
}
