import { type NoteFamily, SHELVES } from '../../../shared/enums';
import { type AxisScores, topFamiliesOf } from '../../../shared/taste';
import type { Member, Signal } from './inputs';
import { dot } from './math/embedding';
import { type Row, rowOf } from './math/sparse';
import type { Model } from './model';
import { opinionsOf, positionsOf } from './opinions';
import { leansOf } from './ranking/answers';
import { termProfile } from './ranking/features';

/** A member in the model's terms, where a perfume is its position. */
export interface Taste {
  axisScores: AxisScores | null;
  topFamilies: NoteFamily[];
  opinions: Row;
  /** The notes that the opinions speak most for and against. */
  noteProfile: Row;
  owned: Set<number>;
  shelved: Set<number>;
  /** What a reason may name: owned or rated well, with nothing said against it. */
  favourites: number[];
  /** Owned, dismissed or reviewed. */
  excluded: Set<number>;
}

export function buildTaste(model: Model, { axisScores, history }: Member): Taste {
  const collectPerfumes = (...signals: Signal[]) =>
    new Set(signals.flatMap(signal => positionsOf(model, history[signal])));
  const positives = collectPerfumes('owned', 'rated4', 'rated5');
  const nonPositives = collectPerfumes('dismissed', 'rated1', 'rated2', 'rated3');
  // Views are a training signal only.
  const opinions = opinionsOf(model, { ...history, viewed: [] });
  return {
    axisScores,
    topFamilies: axisScores ? topFamiliesOf(axisScores) : [],
    opinions,
    noteProfile: termProfile(model.notes, opinions),
    owned: collectPerfumes('owned'),
    shelved: collectPerfumes(...SHELVES),
    favourites: [...positives]
      .filter(perfume => !nonPositives.has(perfume))
      .sort((one, other) => one - other),
    excluded: new Set([...positives, ...nonPositives]),
  };
}

/** How much each note of a perfume weighs in a taste. */
export function weighNotes(model: Model, taste: Taste, perfume: number): Row {
  const leans = taste.axisScores && leansOf(taste.axisScores);
  const fitToAnswers = (note: number) =>
    leans ? dot(model.noteAxes, note, leans) / leans.length : 0;
  const notes = [...rowOf(model.notes.byPerfume, perfume).keys()];
  return new Map(
    notes.map(note => [note, 2 * (taste.noteProfile.get(note) ?? 0) + fitToAnswers(note)]),
  );
}
