import { photoIdOf } from '@chagok/contract';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { removePhotoFile } from '@/lib/photos/photoFiles';
import { type AccountData, planDataOf } from '@/lib/store/accountData';
import { commit } from '@/lib/store/commit';
import { addedPhotoIds, type DefectForm, defectFormSchema, defectWrites } from './defectForm';

const keyPrefix = (userId: string): string => `defect-draft/${userId}/`;

async function storedDefectForms(userId: string): Promise<DefectForm[]> {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(keyPrefix(userId)));
  const texts = await Promise.all(keys.map((key) => AsyncStorage.getItem(key)));
  return texts.flatMap((text) => defectFormSchema.safeParse(JSON.parse(text ?? 'null')).data ?? []);
}

/** An open form is stored, because the system may end the app while the camera is open. */
export function storeDefectForm(userId: string, form: DefectForm): Promise<void> {
  return AsyncStorage.setItem(keyPrefix(userId) + form.planId, JSON.stringify(form));
}

/** After a save, when the form's photos belong to the queue. */
export async function forgetDefectForm(userId: string, form: DefectForm): Promise<void> {
  await AsyncStorage.removeItem(keyPrefix(userId) + form.planId);
  await Promise.all((form.droppedIds ?? []).map(removePhotoFile));
}

export async function discardDefectForm(userId: string, form: DefectForm): Promise<void> {
  await forgetDefectForm(userId, form);
  await Promise.all(addedPhotoIds(form).map(removePhotoFile));
}

/**
 * The forms that were cut short. Ask only once the account's plans have loaded: a form whose plan
 * is gone is handed to the queue, which keeps it and shows it.
 */
export async function unfinishedDefectForms(account: AccountData): Promise<DefectForm[]> {
  const userId = account.user.id;
  const unfinished: DefectForm[] = [];
  for (const form of await storedDefectForms(userId)) {
    const data = planDataOf(account, form.planId);
    const saved = data?.defects.find(({ id }) => id === form.id)?.photoPaths.map(photoIdOf);
    if (addedPhotoIds(form).some((id) => saved?.includes(id))) await forgetDefectForm(userId, form);
    else if (data) unfinished.push(form);
    else if (await commit({ writes: defectWrites(form) })) await forgetDefectForm(userId, form);
  }
  return unfinished;
}

export async function handOverDefectForms(fromId: string, toId: string): Promise<void> {
  for (const form of await storedDefectForms(fromId)) {
    await storeDefectForm(toId, form);
    await AsyncStorage.removeItem(keyPrefix(fromId) + form.planId);
  }
}

export async function eraseDefectForms(userId: string): Promise<void> {
  for (const form of await storedDefectForms(userId)) await discardDefectForm(userId, form);
}
