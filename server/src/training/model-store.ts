import { randomUUID } from 'node:crypto';
import { deserialize, serialize } from 'node:v8';
import type { Client } from 'pg';
import { DAY } from '../../../shared/durations';
import { shifted } from '../common/clock';
import type { Queries } from '../database/queries';
import { type Model, MODEL_FORMAT } from '../model/model';

/** pg reads a bytea as one string of twice its length. */
const CHUNK_BYTES = 1024 * 1024;

/** The model that also learned from members serves. That of the catalogue alone is its reserve. */
export type ModelSource = 'members' | 'catalogue';

export interface Provenance {
  source: ModelSource;
  catalogueVersion: number;
  generation: number;
  trainedAt: Date;
}

/** A subquery with the row of the model that requests must use, if there is one. */
export const SERVING_MODEL = `(
  SELECT * FROM models WHERE format = ${MODEL_FORMAT} ORDER BY source = 'catalogue' LIMIT 1
) serving`;

/** The sources whose model is missing or out of date, the more urgent first. */
export async function dueSources(queries: Queries, now: Date): Promise<ModelSource[]> {
  const fresh = await queries.rows<{ source: ModelSource }>(
    `SELECT source FROM models
     WHERE format = $1 AND catalogue_version = (SELECT version FROM catalogue_version) AND (
       source = 'catalogue' OR trained_at > $2 AND generation >= (SELECT required FROM model_generations)
     )`,
    [MODEL_FORMAT, shifted(now, -DAY)],
  );
  return (['members', 'catalogue'] as const).filter(
    source => !fresh.some(model => model.source === source),
  );
}

/** Replaces the source's model, unless this one saw a member who has been purged since. */
export async function storeModel(
  tx: Queries,
  model: Model,
  provenance: Provenance,
): Promise<boolean> {
  const { source, catalogueVersion, generation, trainedAt } = provenance;
  const id = randomUUID();
  const bytes = serialize(model);
  await tx.rows(
    `INSERT INTO models (id, source, format, catalogue_version, generation, byte_length, trained_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7)`,
    [id, source, MODEL_FORMAT, catalogueVersion, generation, bytes.length, trainedAt],
  );
  for (let start = 0; start < bytes.length; start += CHUNK_BYTES) {
    const chunk = bytes.subarray(start, start + CHUNK_BYTES);
    await tx.rows('INSERT INTO model_chunks VALUES ($1, $2, $3)', [id, start, chunk]);
  }

  // Locked only now, since erasures wait for this row.
  const [{ required }] = await tx.rows<{ required: number }>(
    'SELECT required FROM model_generations FOR SHARE',
  );
  if (source === 'members' && generation < required) {
    await tx.rows('DELETE FROM models WHERE id = $1', [id]);
    return false;
  }
  await tx.rows('DELETE FROM models WHERE source = $1 AND id <> $2', [source, id]);
  return true;
}

export async function readServingModel(client: Client): Promise<Model> {
  await client.query('BEGIN ISOLATION LEVEL REPEATABLE READ');
  const {
    rows: [stored],
  } = await client.query<{ id: string; length: number }>(
    `SELECT id, byte_length AS length FROM ${SERVING_MODEL}`,
  );
  const bytes = Buffer.alloc(stored.length);
  for (let start = 0; start < bytes.length;) {
    const { rows } = await client.query<{ bytes: Buffer }>(
      'SELECT bytes FROM model_chunks WHERE model_id = $1 AND start = $2',
      [stored.id, start],
    );
    start += rows[0].bytes.copy(bytes, start);
  }
  await client.query('COMMIT');
  return deserialize(bytes);
}
