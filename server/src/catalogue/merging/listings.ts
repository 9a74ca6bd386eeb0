import { type Facts, fillIn, type Source } from '../facts';

/** One row of one source, as it was last imported. */
export interface Listing {
  source: Source;
  /** The row's URL or id. */
  identity: string | null;
  facts: Facts;
}

/** A perfume is all that its listings say. They stand in the order in which they arrived. */
export interface ListedPerfume {
  id: string;
  listings: Listing[];
}

const puttingLast = (sources: Source[]) => (one: Listing, other: Listing) =>
  sources.indexOf(one.source) - sources.indexOf(other.source);

/** Starter data gives way to any import. */
export const byTrust = puttingLast(['starter']);

/** Any spelling is better than one rebuilt from a slug. */
export const bySpelling = puttingLast(['starter', 'fragrantica']);

/** Each field comes from the earliest source that has it, and there from the newest listing. */
export function mergeFacts({ listings }: ListedPerfume): Facts {
  if (listings.length === 1) {
    return listings[0].facts;
  }
  const getSourceIndex = ({ source }: Listing) =>
    listings.findIndex(other => other.source === source);
  const factsByPriority = listings
    .toReversed()
    .sort((left, right) => getSourceIndex(left) - getSourceIndex(right))
    .sort(byTrust)
    .map(listing => listing.facts);
  const { brand, name } = listings.toSorted(bySpelling)[0].facts;
  const importedListings = listings.filter(({ source }) => source !== 'starter');
  const popularity =
    Math.max(0, ...importedListings.map(({ facts }) => facts.popularity ?? 0)) || undefined;
  return fillIn({ brand, name, popularity }, factsByPriority);
}
