import { photoIdOf } from '@chagok/contract';
import type { Database } from '../database/openDatabase';
import { noSuchPhoto } from './photos';
import { defectsNamingPhoto, trashPhotos } from './photoTrash';
import { matching, type Selection } from './records';
import type { Write } from './write';

/** The photos that defects name and the server lacks. Any device that holds one can send it. */
export async function listMissingPhotos(db: Database, userId: string): Promise<string[]> {
  const rows = await db
    .selectFrom('defects')
    .innerJoin('defectPhotos', 'defectId', 'defects.id')
    .leftJoin('photos', 'photos.id', 'photoId')
    .select('photoId')
    .where('defects.userId', '=', userId)
    .where('photos.id', 'is', null)
    .execute();
  return rows.map(({ photoId }) => photoId);
}

/** Replaces a defect's list of photos. */
export async function attachPhotos(
  write: Write,
  defectId: string,
  photoPaths: string[],
): Promise<void> {
  const { db, userId, now } = write;
  const photoIds = photoPaths.map(photoIdOf);
  const foreign = await db
    .selectFrom('photos')
    .select('id')
    .where('id', 'in', photoIds)
    .where('userId', '!=', userId)
    .executeTakeFirst();
  if (foreign) throw noSuchPhoto(`photoPaths.${photoIds.indexOf(foreign.id)}`);
  // A photo taken off is kept for a while, since another device's queued edit may still name it.
  await db
    .updateTable('photos')
    .set({ touchedAt: now, takenOffId: defectId })
    .where(
      'id',
      'in',
      db.selectFrom('defectPhotos').select('photoId').where('defectId', '=', defectId),
    )
    .where('userId', '=', userId)
    .execute();
  await db.deleteFrom('defectPhotos').where('defectId', '=', defectId).execute();
  await db
    .insertInto('defectPhotos')
    .values(photoIds.map((photoId, position) => ({ defectId, position, photoId, userId })))
    .execute();
}

/** Trashes the photos, past or present, of these defects, unless another defect names them. */
export async function trashPhotosOf(write: Write, defects: Selection): Promise<void> {
  const { db, userId, now } = write;
  const defectIds = db.selectFrom('defects').select('id').where(matching(defects));
  const named = db.selectFrom('defectPhotos').select('photoId').where('defectId', 'in', defectIds);
  await trashPhotos(db, now, (eb) =>
    eb.and([
      eb('userId', '=', userId),
      eb.or([eb('id', 'in', named), eb('takenOffId', 'in', defectIds)]),
      eb.not(eb.exists(defectsNamingPhoto(eb).where('defectId', 'not in', defectIds))),
    ]),
  );
}
