import { type GenderLean, MOODS } from '../../../../shared/enums';
import type { Facts } from '../facts';
import { fold } from '../fold';
import { formInName } from '../product-form';
import { type OwnCells, RowError } from './layout';

const MAX_NAME_LENGTH = 300;
const YEAR = /^(1[3-9]|20)\d\d([.,]0+)?$/;
const COUNT = /^(\d{1,3}(?:[ ,.'’]\d{3}){1,2}|\d{1,9})(?:[.,]0{1,2})?$/;
const NO_VALUE = /^(-|n\/?a|#n\/a|nan|null|unknown)?$/i;

const GENDER_WORDS: [GenderLean, RegExp][] = [
  ['feminine', /^(for)?(feminine|female|wom[ae]n|her|f|w)$/],
  ['masculine', /^(for)?(masculine|male|m[ae]n|him|m)$/],
  ['shared', /^(for)?(shared|unisex|womenandmen|u)$/],
];

const FLAG_WORDS: [boolean, RegExp][] = [
  [true, /^(true|yes|t|y|x|1|vrai|oui)$/],
  [false, /^(false|no|f|n|0|faux|non)$/],
];

/** One word for each accord, whichever source names it. */
const ACCORD_NAMES = new Map([
  ['aldehyde', 'aldehydic'],
  ['animal', 'animalic'],
  ['fougere', 'fougère'],
  ['leathery', 'leather'],
  ['musky', 'musk'],
  ['oriental', 'amber'],
]);

const nonEmpty = <T>(items: T[]) => (items.length > 0 ? [...new Set(items)] : undefined);

function parseList(text = ''): string[] {
  const items = text.split(/[,;|](?![^(]*\))/).map(item => item.trim());
  return [...new Set(items.filter(item => !NO_VALUE.test(item)))];
}

const parseYear = (text: string) => (YEAR.test(text) ? parseInt(text, 10) : undefined);

function parseCount(text: string): number | undefined {
  const digits = COUNT.exec(text)?.[1].replace(/\D/g, '');
  return digits === undefined ? undefined : Number(digits);
}

const oneOf =
  <T>(meanings: [T, RegExp][]) =>
  (text: string) =>
    meanings.find(([, words]) => words.test(fold(text)))?.[0];

/** Checks a row in our own layout. `warn` hears of what is left out of a row that is kept. */
export function parseFacts(cells: OwnCells, warn: (cause: string) => void): Facts {
  function required(column: 'brand' | 'name'): string {
    const text = cells[column];
    if (!text) {
      throw new RowError(`no ${column}`);
    }
    if (text.length > MAX_NAME_LENGTH) {
      throw new RowError(`the ${column} is longer than ${MAX_NAME_LENGTH} characters`);
    }
    return text;
  }

  const stated = (column: keyof OwnCells) =>
    NO_VALUE.test(cells[column] ?? '') ? undefined : cells[column];

  function parsed<T>(column: keyof OwnCells, parse: (text: string) => T, expected: string) {
    const text = stated(column);
    const value = text === undefined ? undefined : parse(text.normalize('NFKC'));
    if (text !== undefined && value === undefined) {
      throw new RowError(`${column} "${text}" is not ${expected}`);
    }
    return value;
  }

  function parseMood(text: string) {
    const mood = MOODS.find(known => known === fold(text).replace('cozy', 'cosy'));
    if (!mood) {
      warn(`mood "${text}" is left out: it is not one of ${MOODS.join(', ')}`);
    }
    return mood ?? [];
  }

  const name = required('name');
  const [top, heart, base] = [cells.top_notes, cells.heart_notes, cells.base_notes].map(parseList);
  const accords = parseList(cells.accords?.toLowerCase());
  return {
    // A second name follows a slash: "Brocard / Брокард".
    brand: required('brand').split(' / ')[0],
    name,
    year: parsed('year', parseYear, 'a year'),
    form: stated('concentration') ?? formInName(name),
    notes: nonEmpty([...top, ...heart, ...base]) && { top, heart, base },
    accords: nonEmpty(accords.map(accord => ACCORD_NAMES.get(accord) ?? accord)),
    genderLean: parsed('gender', oneOf(GENDER_WORDS), 'feminine, masculine or shared'),
    discontinued: parsed('discontinued', oneOf(FLAG_WORDS), 'yes or no'),
    country: stated('country'),
    niche: parsed('niche', oneOf(FLAG_WORDS), 'yes or no'),
    popularity: parsed('popularity', parseCount, 'a whole number below a billion'),
    moods: nonEmpty(parseList(cells.moods).flatMap(parseMood)),
  };
}
