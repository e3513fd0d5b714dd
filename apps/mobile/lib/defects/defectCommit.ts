import { changedFields } from '@/lib/forms/changedFields';
import type { Commit, Write } from '@/lib/store/write';
import { addedPhotoIds, type DefectDraft } from './defectDrafts';

/** Saves a checked draft. The defect names its photos before they are up, so they delay nothing. */
export function defectCommit(draft: DefectDraft): Commit {
  const { planId, id, isNew, initial, entry } = draft;
  const uploads = addedPhotoIds(draft).map((photoId): Write => ({
    type: 'uploadPhoto',
    planId,
    id: photoId,
  }));
  if (isNew)
    return { writes: [{ type: 'createDefect', planId, body: { id, ...entry } }, ...uploads] };
  const body = changedFields(initial, entry);
  return body ? { writes: [{ type: 'updateDefect', planId, id, body }, ...uploads] } : {};
}
