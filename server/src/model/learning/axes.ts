import { AXES } from '../../../../shared/taste';
import { foldWords } from '../../catalogue/fold';
import { POLES } from '../evidence';
import type { CataloguePerfume } from '../inputs';
import { fromDimensions } from '../math/embedding';
import { percentiles, sum } from '../math/numbers';
import { isUnknown, predictByRidge, UNKNOWN } from '../math/ridge';
import { rowOf, type Sparse } from '../math/sparse';
import type { Catalogue } from '../model';
import {
  ACCORD_CUES,
  AIRY_NAME_WORDS,
  CONCENTRATION_CUES,
  HEAVY_NAME_WORDS,
  NOTE_CUES,
} from './axis-cues';
import { rankedTerms } from './terms';

/** How much each source says of warm, deep, sweet and bold. Tuned on people's votes. */
const SAY = {
  accords: [1.8, 1.6, 1.1, 1.4],
  notesFor: [0.35, 0.45, 1.3, 0.3],
  notesAgainst: [0.2, 0.25, 0.1, 0.3],
  brand: [0, 0.4, 0.6, 3],
  name: [0.25, 0.35, 0.1, 0.15],
  concentration: [0.1, 0.05, 0, 0.3],
  age: [0.1, 0, 0, 0.5],
};
const BRAND_DOUBT = 5;
const PREDICTION_PULL = 0.2;
const NOTE_CUE_PULL = 0.3;

type Known = Pick<Catalogue, 'notes' | 'noteFamilies' | 'brands' | 'brandSizes' | 'eras'>;

function accordCue({ accords }: CataloguePerfume, axis: number): number {
  const known = rankedTerms(accords.filter(accord => ACCORD_CUES.has(accord)));
  const cues = [...known].map(
    ([accord, strength]) => strength * (ACCORD_CUES.get(accord)?.[axis] ?? 0),
  );
  return known.size > 0 ? sum(cues) / sum(known.values()) : UNKNOWN;
}

function nameCue({ name }: CataloguePerfume): number {
  const words = foldWords(name);
  const has = (cues: Set<string>) => Number(words.some(word => cues.has(word)));
  return has(HEAVY_NAME_WORDS) - has(AIRY_NAME_WORDS);
}

function noteCue({ noteFamilies }: Known, noteId: string, axis: number): number {
  const [first, second] = POLES[axis].map(
    pole => NOTE_CUES[pole].has(noteId) || NOTE_CUES[pole].has(noteFamilies.get(noteId) ?? ''),
  );
  return Number(second) - Number(first);
}

function placePerfumes(perfumes: CataloguePerfume[], known: Known, traits: Sparse, axis: number) {
  const { brands, brandSizes, eras } = known;
  const stated = Float32Array.from(perfumes, perfume => accordCue(perfume, axis));
  const predicted = predictByRidge(traits, stated);
  const accords = stated.map((cue, at) =>
    isUnknown(cue) ? predicted[at] : cue + PREDICTION_PULL * (predicted[at] - cue),
  );
  const brandStyles = new Float32Array(brandSizes.length);
  brands.forEach(
    (brand, at) => (brandStyles[brand] += accords[at] / (brandSizes[brand] + BRAND_DOUBT)),
  );

  const values = perfumes.map((perfume, at) => {
    const cues = perfume.noteIds.map(noteId => noteCue(known, noteId, axis));
    const notesOn = (side: number) =>
      cues.filter(cue => cue === side).length / Math.sqrt(cues.length + 1);
    return (
      SAY.accords[axis] * accords[at] +
      SAY.notesFor[axis] * notesOn(1) -
      SAY.notesAgainst[axis] * notesOn(-1) +
      SAY.brand[axis] * brandStyles[brands[at]] +
      SAY.name[axis] * nameCue(perfume) +
      SAY.concentration[axis] * CONCENTRATION_CUES[perfume.concentration] +
      SAY.age[axis] * (1 - eras.bands[at] / eras.shares.length)
    );
  });
  return percentiles(values).map(percentile => 2 * percentile - 1);
}

/** A note lies between its own cue and the mean of the perfumes that have it. */
function placeNotes(known: Known, places: Float32Array, axis: number): number[] {
  return known.notes.terms.map((noteId, note) => {
    const holders = [...rowOf(known.notes.byTerm, note).keys()];
    const mean = sum(holders.map(perfume => places[perfume])) / (holders.length + 1);
    return mean + NOTE_CUE_PULL * (noteCue(known, noteId, axis) - mean);
  });
}

export function learnAxes(
  perfumes: CataloguePerfume[],
  known: Known,
  traits: Sparse,
): Pick<Catalogue, 'axes' | 'noteAxes'> {
  const places = AXES.map((_, axis) => placePerfumes(perfumes, known, traits, axis));
  return {
    axes: fromDimensions(places),
    noteAxes: fromDimensions(places.map((along, axis) => placeNotes(known, along, axis))),
  };
}
