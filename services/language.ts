import AsyncStorage from '@react-native-async-storage/async-storage';
import { i18n } from '../locales/i18n';
import type { Language } from '../shared/enums';
import { DEVICE_KEYS } from './storage';

/** The app follows the device until a language is chosen. */
export async function restoreLanguage(): Promise<void> {
  const chosen = await AsyncStorage.getItem(DEVICE_KEYS.language);
  await i18n.changeLanguage(chosen ?? new Intl.DateTimeFormat().resolvedOptions().locale);
}

export async function chooseLanguage(language: Language): Promise<void> {
  await i18n.changeLanguage(language);
  await AsyncStorage.setItem(DEVICE_KEYS.language, language);
}
