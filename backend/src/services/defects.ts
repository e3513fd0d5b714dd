import {
  LIMITS,
  patchedDefect,
  photoPathOf,
  type Defect,
  type DefectCreate,
  type DefectPatch,
} from '@chagok/contract';
import { sql } from 'kysely';
import type { Database } from '../database/openDatabase';
import { inOrder, type Page } from '../database/pages';
import { Refusal } from '../Refusal';
import { attachPhotos, trashPhotosOf } from './defectPhotos';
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

export async function deleteDefectsWithPhotos(write: Write, selection: Selection): Promise<void> {
  await trashPhotosOf(write, selection);
  await write.db.deleteFrom('defects').where(matching(selection)).execute();
}

export async function deleteDefect(write: Write, planId: string, id: string): Promise<void> {
  if (!(await isStillThere(write, { kind: 'defect', id, planId }))) return;
  await deleteDefectsWithPhotos(write, { planId, id });
  await bury(write, 'defect', [id]);
}
