import { z } from 'zod';
import { idSchema, instantSchema, textSchema } from './fields';
import { LIMITS } from './limits';

export const DEFECT_TYPES = [
  'crack',
  'stain',
  'gap',
  'scratch',
  'leak',
  'uneven',
  'other',
] as const;
export const DEFECT_STATUSES = ['open', 'fixed'] as const;

const PHOTO_PREFIX = '/photos/';

/** A photo's path follows from its id, so a defect can name a photo that is still waiting. */
export function photoPathOf(photoId: string): string {
  return PHOTO_PREFIX + photoId;
}

export function photoIdOf(photoPath: string): string {
  return photoPath.slice(PHOTO_PREFIX.length);
}

export const photoPathSchema = z
  .string()
  .refine(
    (path) => path.startsWith(PHOTO_PREFIX) && idSchema.safeParse(photoIdOf(path)).success,
    'must be a path given by POST /photos',
  );

export const photoSchema = z.object({ id: idSchema, path: photoPathSchema });

export const photoQuerySchema = z.object({ size: z.enum(['full', 'thumb']).default('full') });

export const defectFieldsSchema = z.object({
  type: z.enum(DEFECT_TYPES),
  location: textSchema(LIMITS.locationLength),
  notes: textSchema(LIMITS.notesLength),
  photoPaths: z.array(photoPathSchema).min(1).max(LIMITS.photosPerDefect),
  status: z.enum(DEFECT_STATUSES),
});

export const defectCreateSchema = defectFieldsSchema.extend({
  id: idSchema,
  notes: defectFieldsSchema.shape.notes.default(''),
  status: defectFieldsSchema.shape.status.default('open'),
});

const photoListSchema = z.array(photoPathSchema).max(LIMITS.photosPerDefect);

/** `photoPaths` replaces the list. The other two merge with what another device did to it. */
export const defectPatchSchema = defectFieldsSchema
  .extend({ addedPhotos: photoListSchema, removedPhotos: photoListSchema })
  .partial();

export const defectSchema = defectFieldsSchema.extend({
  id: idSchema,
  planId: idSchema,
  createdAt: instantSchema,
});

export type DefectType = (typeof DEFECT_TYPES)[number];
export type DefectStatus = (typeof DEFECT_STATUSES)[number];
export type PhotoSize = z.infer<typeof photoQuerySchema>['size'];
export type DefectCreate = z.infer<typeof defectCreateSchema>;
export type DefectPatch = z.infer<typeof defectPatchSchema>;
export type Defect = z.infer<typeof defectSchema>;

/** A defect is never left without a photo, as when two devices each remove a different one. */
export function patchedDefect<Fields extends Pick<Defect, 'photoPaths'>>(
  defect: Fields,
  { addedPhotos = [], removedPhotos = [], ...fields }: DefectPatch,
): Fields {
  const all = [...new Set([...(fields.photoPaths ?? defect.photoPaths), ...addedPhotos])];
  const left = all.filter((path) => !removedPhotos.includes(path));
  return { ...defect, ...fields, photoPaths: left.length > 0 ? left : all };
}
