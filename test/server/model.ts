import fc from 'fast-check';
import { readPerfumes } from '../../dev/evaluation/files';
import { STARTER_CATALOGUE } from '../../dev/seed/starter-catalogue';
import { NOTES } from '../../server/src/catalogue/notes/resolve-note';
import { findNearestPerfumes } from '../../server/src/model/nearest';
import { pickPerfumes } from '../../server/src/model/pick';
import { buildTaste } from '../../server/src/model/taste';
import { trainModel } from '../../server/src/model/train';

const SIGNALS = 'owned wishlist tried viewed dismissed rated1 rated2 rated3 rated4 rated5'.split(
  ' ',
);

/** The starter catalogue, where a perfume's id is "Brand: Name". */
export async function readStarterPerfumes() {
  const perfumes = await readPerfumes(STARTER_CATALOGUE);
  return perfumes.map(perfume => ({ ...perfume, id: `${perfume.brand}: ${perfume.name}` }));
}

export const train = (perfumes, members = []) => trainModel({ notes: NOTES, perfumes, members });

/** `scores` are the four axis scores as digits, such as "0040". */
export function member(scores, history = {}) {
  const [a, b, c, d] = [...scores].map(Number);
  return { axisScores: { a, b, c, d }, history };
}

export const nearestFor = (model, someone) =>
  findNearestPerfumes(model, buildTaste(model, someone));

export const picksFor = (model, someone) =>
  pickPerfumes(model, buildTaste(model, someone), nearestFor(model, someone));

export const idsFor = (model, someone) => picksFor(model, someone).map(pick => pick.perfumeId);

/** A member has one review per perfume, so only an id's first rating is kept. */
function removeDuplicateRatings(history) {
  const ratingSignals = Object.keys(history).filter(signal => signal.startsWith('rated'));
  const findFirstSignal = id => ratingSignals.find(signal => history[signal].includes(id));
  const ratings = ratingSignals.map(signal => [
    signal,
    history[signal].filter(id => findFirstSignal(id) === signal),
  ]);
  return { ...history, ...Object.fromEntries(ratings) };
}

export function createMemberArbitrary(perfumes) {
  const score = fc.integer({ min: 0, max: 4 });
  const ids = fc.array(fc.constantFrom(...perfumes.map(({ id }) => id)), { maxLength: 6 });
  return fc.record({
    axisScores: fc.record({ a: score, b: score, c: score, d: score }),
    history: fc.dictionary(fc.constantFrom(...SIGNALS), ids).map(removeDuplicateRatings),
  });
}
