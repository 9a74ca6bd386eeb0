import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

/** Every row of every table, as sorted text. It knows nothing of deletion's rules. */
export async function allRows(database) {
  const tables = await database.rows(`SELECT tablename FROM pg_tables WHERE schemaname = 'public'`);
  const contents = tables.map(
    ({ tablename }) => `ARRAY(SELECT t::text FROM ${tablename} t ORDER BY 1) AS ${tablename}`,
  );
  return database.first(`SELECT ${contents}`);
}

export const tablesHolding = async (database, text) =>
  Object.entries(await allRows(database))
    .filter(([, rows]) => rows.some(row => row.includes(text)))
    .map(([table]) => table)
    .sort();

export async function dumpDatabase(url) {
  return (await promisify(execFile)('pg_dump', [url], { maxBuffer: Infinity })).stdout;
}

export async function restoreDatabase(emptyDatabaseUrl, dump) {
  const restoring = promisify(execFile)('psql', ['-Xq', '-v', 'ON_ERROR_STOP=1', emptyDatabaseUrl]);
  restoring.child.stdin.end(dump);
  await restoring;
}
