import { foldWords } from '../catalogue/fold';

const APOSTROPHES = /['’‘`´ʼ]/g;
const NUMBER_OR_WORD = /\d+|[^\d ]+/g;

const spelledOut = (text: string) => text.replaceAll('&', ' and ');
const wordsOf = (text: string): string[] => foldWords(text).join(' ').match(NUMBER_OR_WORD) ?? [];

/** Sources often leave "and" out of a name, so it is asked for only when typed alone. */
export function typedWords(text: string): string[] {
  const words = wordsOf(spelledOut(text).replace(APOSTROPHES, ''));
  const telling = words.filter(word => word !== 'and');
  return [...new Set(telling.length > 0 ? telling : words)];
}

/** A compound is read on from each of its parts, so "L'Eau" holds "leau" and "eau". */
export function wordsOfName(name: string): string[] {
  const words: string[] = [];
  for (const compound of spelledOut(name).split(/\s+/)) {
    const parts = wordsOf(compound.replace(APOSTROPHES, ' '));
    words.push(...parts.map((_, first) => parts.slice(first).join('')));
  }
  return words;
}
