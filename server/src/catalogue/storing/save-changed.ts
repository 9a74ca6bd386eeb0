import type { Queries } from '../../database/queries';

const columnOf = (field: string) => field.replace(/[A-Z]/g, letter => `_${letter.toLowerCase()}`);

/**
 * Inserts or updates records by id in one statement, and says how many it wrote. A row that is
 * already right is neither written nor locked, so members' reviews don't wait for an import.
 */
export async function saveChanged(
  tx: Queries,
  table: 'notes' | 'brands' | 'perfumes' | 'perfume_listings',
  records: { id: string }[],
): Promise<number> {
  if (records.length === 0) {
    return 0;
  }
  const columnsByField = new Map(Object.keys(records[0]).map(field => [field, columnOf(field)]));
  const columns = [...columnsByField.values()];
  const rows = records.map(record =>
    Object.fromEntries(
      Object.entries(record).map(([field, value]) => [columnsByField.get(field), value]),
    ),
  );
  const updates = columns
    .filter(column => column !== 'id')
    .map(column => `${column} = excluded.${column}`);
  const written = await tx.rows(
    `WITH incoming AS (SELECT ${columns} FROM jsonb_populate_recordset(NULL::${table}, $1))
     INSERT INTO ${table} (${columns})
     SELECT * FROM incoming
     EXCEPT SELECT ${columns} FROM ${table} WHERE id = ANY (ARRAY(SELECT id FROM incoming))
     ON CONFLICT (id) DO UPDATE SET ${updates}
     RETURNING id`,
    [JSON.stringify(rows)],
  );
  return written.length;
}
