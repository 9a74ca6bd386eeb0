import { currentLanguage, i18n } from '../locales/i18n';
import type { Language } from '../shared/enums';
import type { Author } from '../shared/responses/community';

const LOCALES: Record<Language, string> = { en: 'en-GB', fr: 'fr-FR' };

const locale = () => LOCALES[currentLanguage()];

/** "21 January 2027" */
export function formatDate(isoDate: string): string {
  return new Date(isoDate).toLocaleDateString(locale(), {
    day: 'numeric',
    month: 'long',
    year: 'numeric',
  });
}

/** "1,200", or "3.0" with one decimal. */
export function formatNumber(value: number, decimals = 0): string {
  return value.toLocaleString(locale(), {
    minimumFractionDigits: decimals,
    maximumFractionDigits: decimals,
  });
}

export function formatAuthor(author: Author | null): string {
  return author?.nickname ?? i18n.t('common.deletedUser');
}
