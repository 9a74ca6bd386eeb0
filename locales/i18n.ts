// Hermes has no Intl.PluralRules, without which French would count zero as a plural.
import 'intl-pluralrules';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { type Language, LANGUAGES } from '../shared/enums';
import { english } from './english';
import { french } from './french';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof english };
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: { en: { translation: english }, fr: { translation: french } },
  fallbackLng: 'en',
  // React escapes what it renders.
  interpolation: { escapeValue: false },
});

export function currentLanguage(): Language {
  return LANGUAGES.find(language => language === i18n.resolvedLanguage) ?? 'en';
}
