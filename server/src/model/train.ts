import { type Axis, FAMILY_POSITIONS } from '../../../shared/taste';
import type { TrainingInput } from './inputs';
import type { Model } from './model';

export function trainModel({ notes, perfumes }: TrainingInput): Model {
  const sorted = perfumes.toSorted((one, other) => (one.id < other.id ? -1 : 1));
  const places = new Map(notes.map(({ id, family }) => [id, FAMILY_POSITIONS[family]]));
  const uses = new Map<string, number>();
  sorted.forEach(({ noteIds }) => noteIds.forEach(id => uses.set(id, (uses.get(id) ?? 0) + 1)));
  const along = (axis: Axis) =>
    sorted.map(
      ({ noteIds }) =>
        noteIds.reduce((sum, id) => sum + (places.get(id)?.[axis] ?? 0), 0) / (noteIds.length + 1),
    );
  return {
    ids: sorted.map(({ id }) => id),
    positions: new Map(sorted.map(({ id }, position) => [id, position])),
    brands: sorted.map(({ brand }) => brand),
    noteIds: sorted.map(({ noteIds }) => noteIds),
    noteWeights: new Map([...uses].map(([id, count]) => [id, Math.log1p(sorted.length / count)])),
    isRecommendable: sorted.map(({ noteIds, productType }) => noteIds.length > 0 && !productType),
    fame: sorted.map(({ popularity }) => Math.log1p(popularity) / 10),
    axes: { a: along('a'), b: along('b'), c: along('c'), d: along('d') },
  };
}
