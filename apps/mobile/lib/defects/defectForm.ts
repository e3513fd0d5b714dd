import {
  DEFECT_STATUSES,
  DEFECT_TYPES,
  idSchema,
  photoIdOf,
  photoPathSchema,
} from '@chagok/contract';
import { z } from 'zod';
import { changedFields } from '@/lib/forms/changedFields';
import type { FormWrite } from '@/lib/store/write';

/** A defect's fields as they are typed, so not yet within the contract's rules. */
const entrySchema = z.object({
  type: z.enum(DEFECT_TYPES),
  location: z.string(),
  notes: z.string(),
  photoPaths: z.array(photoPathSchema),
  status: z.enum(DEFECT_STATUSES),
});

export const defectFormSchema = z.object({
  planId: idSchema,
  id: idSchema,
  isNew: z.boolean(),
  /** The defect as the user saw it before editing. */
  initial: entrySchema,
  entry: entrySchema,
  /** Photos that were picked here and taken off again. Their files wait for an undo. */
  droppedIds: z.array(idSchema).optional(),
  /** When the camera or the library opened, for as long as it has not answered. */
  pickingSince: z.number().optional(),
});

export type DefectEntry = z.infer<typeof entrySchema>;

/** What an open defect form holds. */
export type DefectForm = z.infer<typeof defectFormSchema>;

export function entryOf({ type, location, notes, photoPaths, status }: DefectEntry): DefectEntry {
  return { type, location, notes, photoPaths, status };
}

/** Ids of the photos that were picked in this form. */
export function addedPhotoIds({ initial, entry }: DefectForm): string[] {
  return entry.photoPaths.filter((path) => !initial.photoPaths.includes(path)).map(photoIdOf);
}

/** What saving writes. The defect names its photos before they are up, so they delay nothing. */
export function defectWrites(form: DefectForm): FormWrite[] {
  const { planId, id, isNew, initial, entry } = form;
  const body = changedFields(initial, entry);
  if (!body) return [];
  return [
    isNew
      ? { type: 'createDefect', planId, body: { id, ...entry } }
      : { type: 'updateDefect', planId, id, body, seen: initial },
    ...addedPhotoIds(form).map((photoId): FormWrite => ({
      type: 'uploadPhoto',
      planId,
      id: photoId,
    })),
  ];
}
