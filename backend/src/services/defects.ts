import {
  LIMITS,
  patchedDefect,
  photoIdOf,
  photoPathOf,
  type Defect,
  type DefectCreate,
  type DefectPatch,
} from '@chagok/contract';
import { sql } from 'kysely';
import type { Database } from '../database/openDatabase';
import { inOrder, type Page } from '../database/pages';
import { Refusal } from '../Refusal';
import { defectsNamingPhoto, trashPhotos } from './photoTrash';
import {
  bury,
  countOf,
  isNew,
  isStillThere,
  matching,
  requireOwn,
  type Selection,
} from './records';
import type { Write } from './write';

export async function listDefects(
  db: Database,
  selection: Selection,
  page?: Page<Defect>,
): Promise<Defect[]> {
  const rows = await db
    .selectFrom(
      db
        .selectFrom('defects')
        .select(['id', 'planId', 'type', 'location', 'notes', 'status', 'createdAt'])
        .where(matching(selection))
        .$call(inOrder(['createdAt', 'id'], page))
        .as('defect'),
    )
    .selectAll('defect')
    .select((eb) =>
      eb
        .selectFrom('defectPhotos')
        .select(({ fn }) =>
          fn
            .agg<string>('string_agg', ['photoId', sql.lit(' ')])
            .orderBy('position')
            .as('ids'),
        )
        .whereRef('defectId', '=', 'defect.id')
        .$asScalar()
        .as('photoIds'),
    )
    .orderBy('createdAt')
    .orderBy('id')
    .execute();
  return rows.map(({ photoIds, ...defect }) => ({
    ...defect,
    photoPaths: photoIds.split(' ').map(photoPathOf),
  }));
}

/** Any device that holds one of these can send it. */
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

async function attachPhotos(write: Write, defectId: string, photoPaths: string[]): Promise<void> {
  const { db, userId, now } = write;
  const photoIds = photoPaths.map(photoIdOf);
  const foreign = await db
    .selectFrom('photos')
    .select('id')
    .where('id', 'in', photoIds)
    .where('userId', '!=', userId)
    .executeTakeFirst();
  if (foreign) {
    const field = `photoPaths.${photoIds.indexOf(foreign.id)}`;
    throw new Refusal('not_found', 'There is no such photo.', field);
  }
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

export async function createDefect(
  write: Write,
  planId: string,
  { photoPaths, ...defect }: DefectCreate,
): Promise<void> {
  if (!(await isNew(write, { kind: 'defect', id: defect.id, planId }))) return;
  if ((await countOf(write.db, 'defect', { planId })) >= LIMITS.defectsPerPlan) {
    throw new Refusal('defect_limit', `A plan holds at most ${LIMITS.defectsPerPlan} defects.`);
  }
  await write.db
    .insertInto('defects')
    .values({ ...defect, ...write.stamp, planId, createdAt: write.now })
    .execute();
  await attachPhotos(write, defect.id, photoPaths);
}

export async function updateDefect(
  write: Write,
  planId: string,
  id: string,
  patch: DefectPatch,
): Promise<void> {
  const { photoPaths, addedPhotos, removedPhotos, ...fields } = patch;
  await requireOwn(write, { kind: 'defect', id, planId });
  await write.db
    .updateTable('defects')
    .set({ ...fields, version: write.stamp.version })
    .where('id', '=', id)
    .execute();
  if (!(photoPaths ?? addedPhotos ?? removedPhotos)) return;
  for (const defect of await listDefects(write.db, { planId, id })) {
    const paths = patchedDefect(defect, patch).photoPaths;
    if (paths.length > LIMITS.photosPerDefect) {
      const message = `A defect holds at most ${LIMITS.photosPerDefect} photos.`;
      throw new Refusal('photo_limit', message, 'addedPhotos');
    }
    await attachPhotos(write, id, paths);
  }
}

/** Deletes the defects' rows, and their photos, past or present, that no other defect names. */
export async function deleteDefectsWithPhotos(write: Write, selection: Selection): Promise<void> {
  const { db, userId, now } = write;
  const defectIds = db.selectFrom('defects').select('id').where(matching(selection));
  const named = db.selectFrom('defectPhotos').select('photoId').where('defectId', 'in', defectIds);
  await trashPhotos(db, now, (eb) =>
    eb.and([
      eb('userId', '=', userId),
      eb.or([eb('id', 'in', named), eb('takenOffId', 'in', defectIds)]),
      eb.not(eb.exists(defectsNamingPhoto(eb).where('defectId', 'not in', defectIds))),
    ]),
  );
  await db.deleteFrom('defects').where(matching(selection)).execute();
}

export async function deleteDefect(write: Write, planId: string, id: string): Promise<void> {
  if (!(await isStillThere(write, { kind: 'defect', id, planId }))) return;
  await deleteDefectsWithPhotos(write, { planId, id });
  await bury(write, 'defect', [id]);
}
