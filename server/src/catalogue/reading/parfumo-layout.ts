import type { Facts } from '../facts';
import { fold } from '../fold';
import { groupBy } from '../group-by';
import { isSideProduct, withEdition } from '../product-form';
import { type CellReader, type Layout, RowError } from './layout';
import { PLANTED_NOTES } from './planted-notes';

const NOTE_HEADERS = ['Top_Notes', 'Middle_Notes', 'Base_Notes'];
const ALL_ACCORDS = 5;
const WELL_KNOWN_QUANTILE = 0.9;

function isFabricated(cell: CellReader): boolean {
  return NOTE_HEADERS.flatMap(header => cell(header).split(',')).some(note =>
    PLANTED_NOTES.has(note.trim().toLowerCase()),
  );
}

// Keeps positions, which `toLowerCase` moves after an "İ".
const lowerAscii = (text: string) => text.replace(/[A-Z]/g, letter => letter.toLowerCase());

/** With a concentration, a name ends in brand, year and concentration; some end in the brand alone. */
function withoutBrandSuffix(cell: CellReader): string {
  const [name, brand, concentration] = ['Name', 'Brand', 'Concentration'].map(cell);
  const hasSuffix =
    concentration || /[+(?]/.test(brand) || (cell('Number') && fold(name) === fold(brand));
  const start = lowerAscii(name).lastIndexOf(
    lowerAscii(brand),
    name.length - concentration.length - brand.length,
  );
  const rest = name.slice(0, Math.max(start, 0)).trim();
  return hasSuffix && start >= 0 && (rest || cell('Number')) ? rest : name;
}

/** Puts a leading number back. The URL still has its decimals, and shows if a space followed. */
function withNumber(number: string, rest: string, url: string): string {
  if (!/^\d+\.?$/.test(number)) {
    return number + rest;
  }
  const slug = url.slice(url.lastIndexOf('/') + 1).toLowerCase();
  if (number.endsWith('.')) {
    const decimals = new RegExp(`${Number(number)}[_-](\\d{1,2})(?!\\d)`).exec(slug)?.[1] ?? '';
    return `${number}${decimals} ${rest}`;
  }
  const isJoined = /^[a-z]/i.test(rest)
    ? slug.includes(number + rest[0].toLowerCase()) || /^(st|nd|rd|th)\b/.test(rest)
    : /^([,:°º%/'’#ᵉ_]|-\S|è[mr]e\b)/.test(rest);
  return isJoined ? number + rest : `${number} ${rest}`;
}

function nameOf(cell: CellReader): string {
  if (/^#?NAME\?$/.test(cell('Name'))) {
    throw new RowError('the source lost the name');
  }
  const name = withNumber(cell('Number'), withoutBrandSuffix(cell), cell('URL')).trim();
  return withEdition(name, cell('Concentration'));
}

/**
 * The file has no vote count for its most voted perfumes, such as Aventus. Accords come from votes,
 * so a perfume with all five and no count is put among the best known of its brand.
 */
function estimateLostVotes(all: Facts[]): void {
  for (const ofBrand of groupBy(all, facts => facts.brand).values()) {
    const counts = ofBrand
      .flatMap(facts => facts.popularity ?? [])
      .sort((one, other) => one - other);
    for (const facts of ofBrand) {
      if (facts.accords?.length === ALL_ACCORDS && !isSideProduct(facts.form ?? null)) {
        facts.popularity ??= counts.at(Math.floor((counts.length - 1) * WELL_KNOWN_QUANTILE));
      }
    }
  }
}

export const PARFUMO_LAYOUT: Layout = {
  source: 'parfumo',
  requiredHeaders: ['Name', 'Brand', 'Release_Year', 'URL'],
  otherHeaders: ['Number', 'Concentration', 'Rating_Count', 'Main_Accords', ...NOTE_HEADERS],
  complete: estimateLostVotes,
  translate(rawCell, { keepFabricated }) {
    const cell: CellReader = header => (rawCell(header) === 'NA' ? '' : rawCell(header));
    if (!keepFabricated && isFabricated(cell)) {
      throw new RowError('fabricated: it holds a planted note');
    }
    return {
      id: cell('URL'),
      brand: cell('Brand'),
      name: nameOf(cell),
      year: cell('Release_Year'),
      concentration: cell('Concentration'),
      top_notes: cell('Top_Notes'),
      heart_notes: cell('Middle_Notes'),
      base_notes: cell('Base_Notes'),
      accords: cell('Main_Accords'),
      popularity: cell('Rating_Count'),
    };
  },
};
