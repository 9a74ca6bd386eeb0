import type { Language } from './enums';

export const DELETED_USER_LABEL: Record<Language, string> = {
  en: 'Deleted user',
  fr: 'Utilisateur supprimé',
};

const INVISIBLE = /[\p{Default_Ignorable_Code_Point}\u2800]/gu;

export function normaliseNickname(typed: string): string {
  return typed
    .replace(/\s+/g, ' ')
    .replace(/[\p{Cc}\p{Bidi_Control}\u200B\u2060]/gu, '')
    .normalize('NFKC')
    .replace(/ +/g, ' ')
    .trim();
}

/** Two nicknames with one key look the same to a reader, apart from letter case. */
export function nicknameKey(nickname: string): string {
  return normaliseNickname(
    nickname.replace(INVISIBLE, '').toLowerCase().toUpperCase().toLowerCase(),
  );
}

const lettersOf = (text: string) =>
  nicknameKey(text)
    .normalize('NFD')
    .replace(/[^a-z]/g, '');

export function isReservedNickname(nickname: string): boolean {
  return Object.values(DELETED_USER_LABEL).map(lettersOf).includes(lettersOf(nickname));
}
