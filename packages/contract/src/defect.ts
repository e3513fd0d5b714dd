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

export const defectPatchSchema = defectFieldsSchema.partial();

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
