import { userSchema } from '@chagok/contract';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';

const KEY = 'deletingAccount';

const markSchema = z.object({ user: userSchema, isConfirmed: z.boolean() });
type Mark = z.infer<typeof markSchema>;

/** Set before the server is asked to delete an account, so that a killed app can finish the job. */
export const deletionMark = {
  async read(): Promise<Mark | undefined> {
    return markSchema.safeParse(JSON.parse((await AsyncStorage.getItem(KEY)) ?? 'null')).data;
  },
  write: (mark: Mark): Promise<void> => AsyncStorage.setItem(KEY, JSON.stringify(mark)),
  clear: (): Promise<void> => AsyncStorage.removeItem(KEY),
};
