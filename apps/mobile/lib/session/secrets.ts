import AsyncStorage from '@react-native-async-storage/async-storage';
import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';
import { newInstallMark } from './deviceMarks';
import { SECRET_NAMES, type SecretStore } from './SecretStore';

const HAS_RUN = 'hasRun';

export const secrets: SecretStore = {
  // The iOS keychain outlives the app, and a new install must not come up signed in.
  async prepare() {
    if (await AsyncStorage.getItem(HAS_RUN)) return;
    await Promise.all(SECRET_NAMES.map((name) => deleteItemAsync(name)));
    await newInstallMark.set();
    await AsyncStorage.setItem(HAS_RUN, 'yes');
  },
  get: (name) => getItemAsync(name),
  set: (name, value) => setItemAsync(name, value),
  remove: (name) => deleteItemAsync(name),
};
