import type { User } from '@chagok/contract';
import { eraseDefectForms } from '@/lib/defects/storedDefectForms';
import { removePhotoCopies, removePhotoFile } from '@/lib/photos/photoFiles';
import type { DeviceDatabase } from '@/lib/store/DeviceDatabase';
import { neededPhotoIds } from '@/lib/sync/photoKeeping';
import { deletionMark } from './deviceMarks';

/** Erases this device's copy of a deleted account. It is safe to repeat after an interruption. */
export async function eraseAccount(database: DeviceDatabase, user: User): Promise<void> {
  await deletionMark.write(user).catch(console.warn);
  await Promise.all(neededPhotoIds(await database.load(user)).map(removePhotoFile));
  await removePhotoCopies();
  await eraseDefectForms(user.id);
  await database.erase(user.id);
  await deletionMark.clear();
}
