import type { Queries } from '../database/queries';

/**
 * The last statement of an erasure. A training reads the generation and the members in one
 * snapshot, so a model of this generation or a later one never saw the erased member.
 */
export async function nextGeneration(tx: Queries): Promise<number> {
  const [{ latest }] = await tx.rows<{ latest: number }>(
    'UPDATE model_generations SET latest = latest + 1 RETURNING latest',
  );
  return latest;
}

/** Makes an older model due for training, and bars a training under way from storing one. */
export async function requestForgetting(queries: Queries, generation: number): Promise<void> {
  await queries.rows('UPDATE model_generations SET required = $1 WHERE required < $1', [
    generation,
  ]);
}

/** Whether no older model is stored, or ever can be. A model that is not stored is never used. */
export async function isForgotten(queries: Queries, generation: number): Promise<boolean> {
  const [{ forgotten }] = await queries.rows<{ forgotten: boolean }>(
    `SELECT required >= $1 AND NOT EXISTS (
       SELECT FROM models WHERE source = 'members' AND generation < $1
     ) AS forgotten
     FROM model_generations`,
    [generation],
  );
  return forgotten;
}

/** The model of the catalogue alone then serves, until a training succeeds. */
export async function dropModelsBefore(queries: Queries, generation: number): Promise<void> {
  await queries.rows(`DELETE FROM models WHERE source = 'members' AND generation < $1`, [
    generation,
  ]);
}
