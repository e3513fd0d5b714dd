import type { User } from '@chagok/contract';
import { eraseDefectForms } from '@/lib/defects/storedDefectForms';
import { removePhotoFile } from '@/lib/photos/photoFiles';
import type { DeviceDatabase } from '@/lib/store/DeviceDatabase';
import { uploadIdsOf } from '@/lib/store/queuedWrite';
import { deletionMark } from './deletionMark';

/** Erases this device's copy of a deleted account. It is safe to repeat after an interruption. */
export async function eraseAccount(database: DeviceDatabase, user: User): Promise<void> {
  const { queue } = await database.load(user);
  await Promise.all(uploadIdsOf(queue).map(removePhotoFile));
  await eraseDefectForms(user.id);
  await database.erase(user.id);
  await deletionMark.clear();
}
