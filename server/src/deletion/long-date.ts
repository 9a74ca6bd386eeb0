import type { Language } from '../../../shared/enums';

const LOCALES: Record<Language, string> = { en: 'en-GB', fr: 'fr-FR' };

export const longDate = (date: Date, language: Language) =>
  date.toLocaleDateString(LOCALES[language], { dateStyle: 'long', timeZone: 'UTC' });
