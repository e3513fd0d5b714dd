import { type User, userSchema } from '@chagok/contract';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';

const DELETION = 'deletingAccount';
const NEW_INSTALL = 'isNewInstall';

const deletionSchema = z.object({ user: userSchema, isConfirmed: z.literal(true) });

/** Set while a deleted account's copy is erased, so that a killed app can finish the job. */
export const deletionMark = {
  async read(): Promise<User | undefined> {
    const stored: unknown = JSON.parse((await AsyncStorage.getItem(DELETION)) ?? 'null');
    return deletionSchema.safeParse(stored).data?.user;
  },
  write: (user: User): Promise<void> =>
    AsyncStorage.setItem(DELETION, JSON.stringify({ user, isConfirmed: true })),
  clear: (): Promise<void> => AsyncStorage.removeItem(DELETION),
};

/**
 * Set from an install's first start until its database has been looked at. iOS backs up the database
 * and not AsyncStorage, so a queue that a new install finds has come out of a backup.
 */
export const newInstallMark = {
  isSet: async (): Promise<boolean> => (await AsyncStorage.getItem(NEW_INSTALL)) !== null,
  set: (): Promise<void> => AsyncStorage.setItem(NEW_INSTALL, 'yes'),
  clear: (): Promise<void> => AsyncStorage.removeItem(NEW_INSTALL),
};
