import AsyncStorage from '@react-native-async-storage/async-storage';
import { i18n } from '../locales/i18n';
import { type Language, LANGUAGES } from '../shared/enums';
import { DEVICE_KEYS } from './storage';

/** Applies the stored language, else the device's language, else English. */
export async function restoreLanguage(): Promise<void> {
  const storedLanguage = await AsyncStorage.getItem(DEVICE_KEYS.language);
  const [deviceLanguage] = new Intl.DateTimeFormat().resolvedOptions().locale.split('-');
  const preferredLanguage = storedLanguage ?? deviceLanguage;
  await i18n.changeLanguage(LANGUAGES.find(language => language === preferredLanguage) ?? 'en');
}

export async function chooseLanguage(language: Language): Promise<void> {
  await i18n.changeLanguage(language);
  await AsyncStorage.setItem(DEVICE_KEYS.language, language);
}
