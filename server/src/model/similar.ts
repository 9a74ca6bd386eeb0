import type { Model } from './model';
import { nearestPerfumes } from './nearest';
import { tasteOf } from './taste';

/** The ids of the twelve perfumes most like one, or none if the model has not seen it yet. */
export function similarPerfumes(model: Model, perfumeId: string): string[] {
  const taste = tasteOf(model, { axisScores: null, history: { owned: [perfumeId] } });
  return model.positions.has(perfumeId) ? nearestPerfumes(model, taste).slice(0, 12) : [];
}
