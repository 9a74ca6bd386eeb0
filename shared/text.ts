const EMOJI_MODIFIER = '[\\u{FE0F}]|[\\u{20E3}]|[\\u{1F3FB}-\\u{1F3FF}\\u{E0020}-\\u{E007F}]';
const FLAG = '[\\u{1F1E6}-\\u{1F1FF}]{2}';
const JOINED_PART = `\\u{200D}[^](?:${EMOJI_MODIFIER}){0,2}`;

// Not Intl.Segmenter: Hermes lacks it, and a grapheme has no upper size. The database's
// `text_length` counts alike.
const CHARACTER = new RegExp(`${FLAG}|[^](?:${EMOJI_MODIFIER}){0,8}(?:${JOINED_PART}){0,3}`, 'gu');

/** Counts characters as a reader does: an emoji, also a flag or a family, is one. */
export function textLength(text: string): number {
  return text.match(CHARACTER)?.length ?? 0;
}

/** PostgreSQL stores neither NUL nor half of a surrogate pair. */
export function isStorable(text: string): boolean {
  return !text.includes('\0') && !/[\uD800-\uDFFF]/u.test(text);
}
