import type { Database } from '../database/database';
import type { Queries } from '../database/queries';
import type { TrainingInput } from '../model/inputs';
import { memberColumns, memberFromRow, type MemberRow } from './member-columns';
import type { ModelSource, Provenance } from './model-store';

const BATCH_ROWS = 2000;

const PERFUMES = `
  SELECT p.id, b.name AS brand, p.name, year, concentration, product_type AS "productType",
    top_notes AS "topNotes", heart_notes AS "heartNotes", base_notes AS "baseNotes",
    note_ids AS "noteIds", accords, families, gender_lean AS "genderLean", discontinued, popularity
  FROM perfumes p JOIN brands b ON b.id = p.brand_id`;

const MEMBERS = `SELECT ${memberColumns('training')} FROM users u WHERE deleted_at IS NULL ORDER BY id`;

/** Rows list the same ids and note names millions of times over. This keeps one copy of each. */
function shareTexts(value: unknown, texts: Map<string, string>): void {
  if (Array.isArray(value)) {
    value.forEach(
      (text, index) => (value[index] = texts.get(text) ?? texts.set(text, text).get(text)),
    );
  } else if (typeof value === 'object' && value) {
    Object.values(value).forEach(inner => shareTexts(inner, texts));
  }
}

async function readAll<Row>(tx: Queries, sql: string): Promise<Row[]> {
  const texts = new Map<string, string>();
  const rows: Row[] = [];
  let batch: { row: Row }[];
  await tx.orm.query(`DECLARE reading CURSOR FOR SELECT to_json(found) AS row FROM (${sql}) found`);
  do {
    batch = await tx.orm.query(`FETCH ${BATCH_ROWS} FROM reading`);
    for (const { row } of batch) {
      shareTexts(row, texts);
      rows.push(row);
    }
  } while (batch.length === BATCH_ROWS);
  await tx.orm.query('CLOSE reading');
  return rows;
}

/** All that a training learns from, as it stood at one moment. */
export function readSnapshot(database: Database, source: ModelSource) {
  return database.transaction(async tx => {
    await tx.orm.query('SET TRANSACTION ISOLATION LEVEL REPEATABLE READ');
    const [versions] = await tx.rows<Pick<Provenance, 'catalogueVersion' | 'generation'>>(
      'SELECT version AS "catalogueVersion", latest AS generation FROM catalogue_version, model_generations',
    );
    const input: TrainingInput = {
      notes: await readAll(tx, 'SELECT id, family FROM notes ORDER BY id'),
      perfumes: await readAll(tx, PERFUMES),
      members:
        source === 'members' ? (await readAll<MemberRow>(tx, MEMBERS)).map(memberFromRow) : [],
    };
    return { input, versions };
  });
}
