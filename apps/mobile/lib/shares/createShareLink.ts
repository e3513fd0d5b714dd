import {
  type Defect,
  type ErrorCode,
  photoIdOf,
  type ShareLink,
  shareLinkSchema,
} from '@chagok/contract';
import { api } from '@/lib/api/client';
import { errorCodeOf } from '@/lib/api/apiErrorOf';
import { syncNow } from '@/lib/sync/activeEngine';
import { waitingPhotoIds } from '@/lib/sync/waitingPhotos';

export type ShareProblem = 'unsent' | 'photoMissing' | 'gone' | 'tooMany' | 'failed';

const PROBLEMS: Partial<Record<ErrorCode, ShareProblem>> = {
  photo_missing: 'photoMissing',
  link_limit: 'tooMany',
  not_found: 'gone',
  deleted: 'gone',
};

/** Sends what waits first, so that the crew sees the defects as they are on this device. */
export async function createShareLink(
  defects: readonly Defect[],
): Promise<ShareLink | ShareProblem> {
  const isInSync = await syncNow();
  const waiting = waitingPhotoIds();
  const photoPaths = defects.flatMap((defect) => defect.photoPaths);
  if (photoPaths.some((path) => waiting.has(photoIdOf(path)))) return 'unsent';
  if (!isInSync) return 'failed';
  try {
    const { data } = await api.post('/shares', { defectIds: defects.map(({ id }) => id) });
    return shareLinkSchema.parse(data);
  } catch (error) {
    const code = errorCodeOf(error);
    return (code && PROBLEMS[code]) ?? 'failed';
  } finally {
    // Lists the link, even if its reply was lost, so that it can be revoked.
    void syncNow();
  }
}
