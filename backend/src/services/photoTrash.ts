import type { PhotoSize } from '@chagok/contract';
import type { Expression, ExpressionBuilder, SelectQueryBuilder, SqlBool } from 'kysely';
import pLimit from 'p-limit';
import { instant } from '../clock';
import type { Database } from '../database/openDatabase';
import type { Tables } from '../database/tables';
import type { Context } from './Context';

type Photos = ExpressionBuilder<Tables, 'photos'>;
export type PhotoFilter = (eb: Photos) => Expression<SqlBool>;

export const PHOTO_SIZES = ['full', 'thumb'] as const satisfies PhotoSize[];

export function photoFileName(fileKey: string, size: PhotoSize): string {
  return `${fileKey}.${size}.jpg`;
}

/** Within a query on photos: the owner's defects that name the photo. */
export function defectsNamingPhoto(
  eb: Photos,
): SelectQueryBuilder<Tables, 'photos' | 'defectPhotos', { defectId: string }> {
  return eb
    .selectFrom('defectPhotos')
    .select('defectId')
    .whereRef('photoId', '=', 'photos.id')
    .whereRef('defectPhotos.userId', '=', 'photos.userId');
}

/** Deletes photos' rows and notes their files for `emptyTrash`. Lock the account first. */
export async function trashPhotos(trx: Database, now: string, which: PhotoFilter): Promise<void> {
  await trx
    .insertInto('photoTrash')
    .columns(['fileKey', 'dueAt'])
    .expression(
      trx
        .selectFrom('photos')
        .select((eb) => ['fileKey', eb.val(now).as('dueAt')])
        .where(which),
    )
    .execute();
  await trx.deleteFrom('photos').where(which).execute();
}

/** Erases one batch of files that are due, and says whether there were any. */
export async function emptyTrash({ db, files, clock }: Context): Promise<boolean> {
  const due = await db
    .selectFrom('photoTrash')
    .select('fileKey')
    .where('dueAt', '<=', instant(clock))
    .limit(100)
    .execute();
  if (due.length === 0) return false;
  const keys = due.map(({ fileKey }) => fileKey);
  const names = keys.flatMap((key) => PHOTO_SIZES.map((size) => photoFileName(key, size)));
  await pLimit(8).map(names, (name) => files.remove(name));
  await db.deleteFrom('photoTrash').where('fileKey', 'in', keys).execute();
  return true;
}
