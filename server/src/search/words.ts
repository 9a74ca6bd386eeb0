import { foldWords } from '../catalogue/fold';

const APOSTROPHES = /['’‘`´ʼ]/g;
const EDGE_OF_NUMBER = /(?<=\d)(?=\D)|(?<=\D)(?=\d)/;

const spelledOut = (text: string) => text.replaceAll('&', ' and ');
const wordsOf = (text: string) => foldWords(text).flatMap(word => word.split(EDGE_OF_NUMBER));

/** The words that a typed text asks for. Sources often leave "and" out, so it counts only alone. */
export function typedWords(text: string): string[] {
  const words = wordsOf(spelledOut(text).replace(APOSTROPHES, ''));
  const telling = words.filter(word => word !== 'and');
  return [...new Set(telling.length > 0 ? telling : words)];
}

/** Every typed word that finds a name. "L'Eau" is found by the starts of "leau" and of "eau". */
export function prefixesOf(name: string): string[] {
  const prefixes: string[] = [];
  for (const compound of spelledOut(name).split(/\s+/)) {
    const parts = wordsOf(compound.replace(APOSTROPHES, ' '));
    for (let first = 0; first < parts.length; first++) {
      const word = parts.slice(first).join('');
      for (let length = 1; length <= word.length; length++) {
        prefixes.push(word.slice(0, length));
      }
    }
  }
  return prefixes;
}
