import AsyncStorage from '@react-native-async-storage/async-storage';
import { getLocales } from 'expo-localization';
import { i18n, type Language, LANGUAGES } from './i18n';

const STORAGE_KEY = 'language';

/** Applies the language chosen in Settings, or else the device's. */
export async function restoreLanguage(): Promise<void> {
  const wanted = (await AsyncStorage.getItem(STORAGE_KEY)) ?? getLocales()[0].languageCode;
  await i18n.changeLanguage(LANGUAGES.find((language) => language === wanted) ?? 'en');
}

export async function chooseLanguage(language: Language): Promise<void> {
  await AsyncStorage.setItem(STORAGE_KEY, language);
  await i18n.changeLanguage(language);
}
