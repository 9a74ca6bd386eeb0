import type { Database } from '../database/database';
import type { Queries } from '../database/queries';
import type { CataloguePerfume, TrainingInput } from '../model/inputs';
import { memberColumns, memberFromRow, type MemberRow } from './member-columns';
import type { ModelSource, Provenance } from './model-store';

const BATCH_ROWS = 2000;

const PERFUMES = `
  SELECT p.id, b.name AS brand, p.name, year, concentration, product_type AS "productType",
    top_notes AS "topNotes", heart_notes AS "heartNotes", base_notes AS "baseNotes",
    note_ids AS "noteIds", accords, families, gender_lean AS "genderLean", discontinued, popularity
  FROM perfumes p JOIN brands b ON b.id = p.brand_id`;

const MEMBERS = `SELECT ${memberColumns('training')} FROM users u WHERE deleted_at IS NULL ORDER BY id`;

/** Reads millions of ids and note names in little memory: in batches, keeping each text once. */
function compactReader(tx: Queries) {
  const texts = new Map<string, string>();
  const share = (_key: string, value: unknown) =>
    typeof value === 'string' ? (texts.get(value) ?? texts.set(value, value).get(value)) : value;

  return async <Row>(sql: string): Promise<Row[]> => {
    const rows: Row[] = [];
    await tx.orm.query(
      `DECLARE reading CURSOR FOR SELECT to_json(found)::text AS json FROM (${sql}) found`,
    );
    let batch: { json: string }[];
    do {
      batch = await tx.orm.query(`FETCH ${BATCH_ROWS} FROM reading`);
      rows.push(...batch.map(({ json }) => JSON.parse(json, share)));
    } while (batch.length === BATCH_ROWS);
    await tx.orm.query('CLOSE reading');
    return rows;
  };
}

/** All that a training learns from, as it stood at one moment. */
export function readSnapshot(database: Database, source: ModelSource) {
  return database.transaction(async tx => {
    await tx.orm.query('SET TRANSACTION ISOLATION LEVEL REPEATABLE READ');
    const readAll = compactReader(tx);
    const [versions] = await tx.rows<Pick<Provenance, 'catalogueVersion' | 'generation'>>(
      'SELECT version AS "catalogueVersion", latest AS generation FROM catalogue_version, model_generations',
    );
    const input: TrainingInput = {
      notes: await readAll('SELECT id, family FROM notes ORDER BY id'),
      perfumes: await readAll<CataloguePerfume>(PERFUMES),
      members: source === 'members' ? (await readAll<MemberRow>(MEMBERS)).map(memberFromRow) : [],
    };
    return { input, versions };
  });
}
