import { randomUUID } from 'node:crypto';
import type { Brand } from '../../../../shared/responses/perfumes';
import type { Facts } from '../facts';
import { groupBy } from '../group-by';
import { bySpelling, byTrust, type Listing } from './listings';
import { brandKey } from './match-keys';

/** The stored value while one of the best listings still states it, so that disputes don't flicker. */
function settle<Field extends 'brand' | 'country' | 'niche'>(
  field: Field,
  listings: Listing[],
  stored: Facts[Field] | null | undefined,
): Facts[Field] {
  const order = field === 'brand' ? bySpelling : byTrust;
  const stating = listings.filter(({ facts }) => facts[field] !== undefined).sort(order);
  const values = stating
    .filter(listing => order(listing, stating[0]) === 0)
    .map(({ facts }) => facts[field]);
  return values.find(value => value === stored) ?? values[0];
}

/** The brands of these listings by `brandKey`, with the ids of those that are stored. */
export function mergeBrands(storedBrands: Brand[], allListings: Listing[]): Map<string, Brand> {
  const brands = new Map(storedBrands.map(brand => [brandKey(brand.name), brand]));
  const idsByName = new Map(storedBrands.map(brand => [brand.name, brand.id]));
  for (const [key, listings] of groupBy(allListings, ({ facts }) => brandKey(facts.brand))) {
    const stored = brands.get(key);
    const name = settle('brand', listings, stored?.name);
    brands.set(key, {
      // After an alias is added, two stored brands can share `key`, and `brands.name` is unique.
      id: idsByName.get(name) ?? stored?.id ?? randomUUID(),
      name,
      country: settle('country', listings, stored?.country) ?? stored?.country ?? null,
      niche: settle('niche', listings, stored?.niche) ?? stored?.niche ?? false,
    });
  }
  return brands;
}
