import { randomUUID } from 'node:crypto';
import { type Facts, fillIn, type Source } from '../facts';
import { groupBy } from '../group-by';
import type { CatalogueRow, Remark } from '../reading/read-catalogue';
import { type ListedPerfume, type Listing, mergeFacts } from './listings';
import { closeness, CONFLICT, nameKey, rowKey } from './match-keys';

interface Merge {
  /** The perfumes that the rows belong to, new ones among them, with their listings now. */
  touched: ListedPerfume[];
  untouched: ListedPerfume[];
  skipped: Remark[];
  warnings: Remark[];
}

function closest<T>(facts: Facts, options: T[], factsOf: (option: T) => Facts): T[] {
  const scores = options.map(option => closeness(facts, factsOf(option)));
  const best = Math.max(...scores);
  return best === CONFLICT ? [] : options.filter((_, index) => scores[index] === best);
}

/** Of rows with one URL or id, the most voted stands. Equal rows without one fill each other in. */
function withoutRepeats(rows: CatalogueRow[], skipped: Remark[]): Map<string, CatalogueRow> {
  const votes = (row: CatalogueRow) => row.facts.popularity ?? 0;
  return new Map(
    [...groupBy(rows, rowKey)].map(([key, twins]) => {
      const [kept, ...repeats] = twins.sort((one, other) => votes(other) - votes(one));
      skipped.push(...repeats.map(({ line }) => ({ line, cause: `repeats line ${kept.line}` })));
      const extra = kept.identity === null ? repeats.map(row => row.facts) : [];
      return [key, { ...kept, facts: fillIn(kept.facts, extra) }];
    }),
  );
}

/** An empty cell erases nothing, and only a row with a URL or id can respell a name. */
function relisted(listing: Listing, { identity, facts }: CatalogueRow): Listing {
  const { brand, name } = identity === null ? listing.facts : facts;
  return { ...listing, facts: fillIn({ ...facts, brand, name }, [listing.facts]) };
}

const detail = ({ facts }: CatalogueRow) => [facts.year, facts.form].filter(Boolean).length;

/** Decides which perfume each row of a source is. */
export function mergeRows(catalogue: ListedPerfume[], source: Source, rows: CatalogueRow[]): Merge {
  const skipped: Remark[] = [];
  const warnings: Remark[] = [];
  const unplaced = withoutRepeats(rows, skipped);
  const touched = new Set<ListedPerfume>();

  const perfumes = catalogue.map(({ id, listings }) => ({ id, listings: [...listings] }));
  for (const perfume of perfumes) {
    for (const [index, listing] of perfume.listings.entries()) {
      const key = listing.source === source ? rowKey(listing) : '';
      const row = unplaced.get(key);
      if (row) {
        perfume.listings[index] = relisted(listing, row);
        touched.add(perfume);
        unplaced.delete(key);
      }
    }
  }

  const perfumesByName = groupBy(perfumes, perfume => nameKey(mergeFacts(perfume)));
  for (const [name, newRows] of groupBy(unplaced.values(), row => nameKey(row.facts))) {
    const namesakes = perfumesByName.get(name) ?? [];
    // Vague rows go last, so that they meet every edition they could be.
    for (const row of newRows.sort((one, other) => detail(other) - detail(one))) {
      const matches = matchesOf(row, { source, newRows, namesakes });
      let [perfume] = matches;
      if (matches.length !== 1) {
        perfume = { id: randomUUID(), listings: [] };
        namesakes.push(perfume);
      }
      if (matches.length > 1) {
        warnings.push({ line: row.line, cause: 'added apart: it matches several editions' });
      }
      perfume.listings.push({ source, identity: row.identity, facts: row.facts });
      touched.add(perfume);
    }
  }
  const untouched = perfumes.filter(perfume => !touched.has(perfume));
  return { touched: [...touched], untouched, skipped, warnings };
}

interface SameName {
  source: Source;
  newRows: CatalogueRow[];
  namesakes: ListedPerfume[];
}

function matchesOf(row: CatalogueRow, { source, newRows, namesakes }: SameName): ListedPerfume[] {
  if (row.identity === null) {
    return closest(row.facts, namesakes, mergeFacts);
  }
  // A source's URLs or ids stay apart, so a perfume takes one of them at most: the closest.
  const free = namesakes.filter(({ listings }) =>
    listings.every(listing => listing.source !== source || listing.identity === null),
  );
  const wantsRow = (perfume: ListedPerfume) =>
    closest(mergeFacts(perfume), newRows, rival => rival.facts).every(rival => rival === row);
  return closest(row.facts, free.filter(wantsRow), mergeFacts);
}
