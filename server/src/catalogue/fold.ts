/** Letters that Unicode does not decompose into a base and an accent. */
const TRANSLITERATIONS: Record<string, string> = {
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ß: 'ss',
  ł: 'l',
  ı: 'i',
  ð: 'd',
  đ: 'd',
  þ: 'th',
  ħ: 'h',
};
const SPECIAL_LETTER = new RegExp(`[${Object.keys(TRANSLITERATIONS).join('')}]`, 'g');

/** The words of a text, without case, accents or punctuation. */
export function foldWords(text: string): string[] {
  const normalisedText = text
    .replace(/™/g, '')
    .replace(/\bn°/gi, 'no ')
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, '')
    .replace(SPECIAL_LETTER, letter => TRANSLITERATIONS[letter]);
  return normalisedText.match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];
}

/** Also drops spacing, so that "Oak moss" is "oakmoss" and "J'adore" is "j-adore". */
export function fold(text: string): string {
  return foldWords(text).join('');
}
