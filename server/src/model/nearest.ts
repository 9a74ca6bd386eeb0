import { AXES, axisLean } from '../../../shared/taste';
import type { Model } from './model';
import type { Taste } from './taste';

/** The ids of the 50 perfumes nearest to a taste after its exclusions, nearest first. */
export function nearestPerfumes(model: Model, { axisScores, notes, excluded }: Taste): string[] {
  const similarity = (perfume: number) =>
    model.fame[perfume] +
    model.noteIds[perfume].reduce((sum, id) => sum + (notes.get(id) ?? 0), 0) /
      model.noteIds[perfume].length +
    AXES.reduce(
      (sum, axis) =>
        sum + (axisScores ? axisLean(axisScores[axis]) : 0) * model.axes[axis][perfume],
      0,
    );
  return [...model.ids.keys()]
    .filter(perfume => model.isRecommendable[perfume] && !excluded.has(perfume))
    .map(perfume => ({ id: model.ids[perfume], score: similarity(perfume) }))
    .sort((one, other) => other.score - one.score)
    .slice(0, 50)
    .map(({ id }) => id);
}

/** The one or two notes of a perfume that weigh most in a taste. */
export function sharedNotes(model: Model, taste: Taste, perfumeId: string): string[] {
  return (model.noteIds[model.positions.get(perfumeId) ?? -1] ?? [])
    .toSorted((one, other) => (taste.notes.get(other) ?? 0) - (taste.notes.get(one) ?? 0))
    .slice(0, 2);
}
