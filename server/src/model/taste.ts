import type { AxisScores } from '../../../shared/taste';
import type { Member, Signal } from './inputs';
import type { Model } from './model';

export interface Taste {
  axisScores: AxisScores | null;
  notes: Map<string, number>;
  excluded: Set<number>;
}

export function tasteOf(model: Model, { axisScores, history }: Member): Taste {
  const having = (...signals: Signal[]) =>
    new Set(
      signals.flatMap(signal => history[signal] ?? []).flatMap(id => model.positions.get(id) ?? []),
    );
  const disliked = having('rated1', 'rated2', 'dismissed');
  const known = new Set([...disliked, ...having('owned', 'wishlist', 'rated4', 'rated5')]);
  const notes = new Map<string, number>();
  for (const perfume of known) {
    const share = (disliked.has(perfume) ? -1 : 1) / known.size;
    for (const id of model.noteIds[perfume]) {
      notes.set(id, (notes.get(id) ?? 0) + share * (model.noteWeights.get(id) ?? 0));
    }
  }
  const excluded = new Set([...disliked, ...having('owned', 'rated3', 'rated4', 'rated5')]);
  return { axisScores, notes, excluded };
}
