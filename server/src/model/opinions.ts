import type { Member, Signal } from './inputs';
import { addTo, mapRow, type Row } from './math/sparse';
import type { Catalogue } from './model';

const VIEWED = 0.1;
const DISMISSED = -0.5;

/** What each signal says of a perfume. Where it has several, the last in this list decides. */
const OPINIONS: [Signal, number][] = [
  ['viewed', VIEWED],
  ['tried', 0.4],
  ['wishlist', 0.8],
  ['owned', 1],
  ['rated3', 0.5],
  ['rated4', 1],
  ['rated5', 1.2],
  ['dismissed', DISMISSED],
  ['rated2', -0.7],
  ['rated1', -1],
];
const LIKED_FROM = 0.75;
const WORST_FOR_BRAND = -0.1;

export function positionsOf({ positions }: Catalogue, ids: string[] = []): number[] {
  return ids.flatMap(id => positions.get(id) ?? []);
}

/** One opinion of each perfume, however often the member acted on it. Below zero is against. */
export function opinionsOf(catalogue: Catalogue, history: Member['history']): Row {
  const opinions: Row = new Map();
  for (const [signal, opinion] of OPINIONS) {
    positionsOf(catalogue, history[signal]).forEach(perfume => opinions.set(perfume, opinion));
  }
  return new Map([...opinions].sort((one, other) => one[0] - other[0]));
}

export const favourable = (opinions: Row) => mapRow(opinions, opinion => Math.max(opinion, 0));

/** For training: even a poor rating shows what kind of perfume a member seeks out. */
export const tried = (opinions: Row) =>
  mapRow(opinions, opinion => (opinion === DISMISSED ? 0 : Math.sqrt(Math.abs(opinion))));

/** Training stores opinions as 32-bit floats, hence `Math.fround`. */
export const isView = (opinion: number) => opinion === Math.fround(VIEWED);

export const liked = (opinions: Row) =>
  mapRow(opinions, opinion => (opinion >= LIKED_FROM ? opinion : 0));

/** The brands that come out well, by the sum of the opinions. One flop does not spoil a house. */
export function brandOpinions({ brands }: Catalogue, opinions: Row): Row {
  const totals: Row = new Map();
  opinions.forEach((opinion, perfume) =>
    addTo(totals, brands[perfume], Math.max(opinion, WORST_FOR_BRAND)),
  );
  return favourable(totals);
}
