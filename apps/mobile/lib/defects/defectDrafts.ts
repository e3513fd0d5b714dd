import {
  DEFECT_STATUSES,
  DEFECT_TYPES,
  idSchema,
  photoIdOf,
  photoPathSchema,
} from '@chagok/contract';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';
import { removePhotoFile } from '@/lib/photos/photoFiles';
import { type AccountData, planDataOf } from '@/lib/store/accountData';

/** A defect's fields as they are typed, so not yet within the contract's rules. */
const entrySchema = z.object({
  type: z.enum(DEFECT_TYPES),
  location: z.string(),
  notes: z.string(),
  photoPaths: z.array(photoPathSchema),
  status: z.enum(DEFECT_STATUSES),
});

const draftSchema = z.object({
  planId: idSchema,
  id: idSchema,
  isNew: z.boolean(),
  /** What the form opened with. */
  initial: entrySchema,
  entry: entrySchema,
});

export type DefectEntry = z.infer<typeof entrySchema>;

/** An open defect form. It is stored, because Android may end the app while the camera is open. */
export type DefectDraft = z.infer<typeof draftSchema>;

const keyPrefix = (userId: string): string => `defect-draft/${userId}/`;

async function storedDefectDrafts(userId: string): Promise<DefectDraft[]> {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(keyPrefix(userId)));
  const texts = await Promise.all(keys.map((key) => AsyncStorage.getItem(key)));
  return texts.flatMap((text) => draftSchema.safeParse(JSON.parse(text ?? 'null')).data ?? []);
}

export function storeDefectDraft(userId: string, draft: DefectDraft): Promise<void> {
  return AsyncStorage.setItem(keyPrefix(userId) + draft.planId, JSON.stringify(draft));
}

/** After a save, when the draft's photos belong to the queue. */
export function forgetDefectDraft(userId: string, { planId }: DefectDraft): Promise<void> {
  return AsyncStorage.removeItem(keyPrefix(userId) + planId);
}

/** Ids of the photos that were picked in this form. */
export function addedPhotoIds({ initial, entry }: DefectDraft): string[] {
  return entry.photoPaths.filter((path) => !initial.photoPaths.includes(path)).map(photoIdOf);
}

export async function discardDefectDraft(userId: string, draft: DefectDraft): Promise<void> {
  await forgetDefectDraft(userId, draft);
  await Promise.all(addedPhotoIds(draft).map(removePhotoFile));
}

/** Drafts to open again. It clears those whose plan is gone, and those saved as the app ended. */
export async function unfinishedDefectDrafts(account: AccountData): Promise<DefectDraft[]> {
  const userId = account.user.id;
  const unfinished: DefectDraft[] = [];
  for (const draft of await storedDefectDrafts(userId)) {
    const data = planDataOf(account, draft.planId);
    const saved = data?.defects.find(({ id }) => id === draft.id)?.photoPaths.map(photoIdOf);
    if (!data) await discardDefectDraft(userId, draft);
    else if (addedPhotoIds(draft).some((id) => saved?.includes(id)))
      await forgetDefectDraft(userId, draft);
    else unfinished.push(draft);
  }
  return unfinished;
}

export async function eraseDefectDrafts(userId: string): Promise<void> {
  for (const draft of await storedDefectDrafts(userId)) await discardDefectDraft(userId, draft);
}
