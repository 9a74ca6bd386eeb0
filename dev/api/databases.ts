import { Client, escapeIdentifier } from 'pg';
import { codeOf } from '../../server/src/common/error-code';
import { databaseNameOf, unreachableDatabase } from '../../server/src/database/open-database';

const NO_SUCH_DATABASE = '3D000';

async function run(url: string, sql: string): Promise<void> {
  const client = new Client(url);
  await client.connect();
  await client.query(sql).finally(() => client.end());
}

/** Another database on the same server. */
export function siblingDatabaseUrl(url: string, name: string): string {
  return Object.assign(new URL(url), { pathname: `/${name}` }).href;
}

const administer = (url: string, sql: (name: string) => string) =>
  run(siblingDatabaseUrl(url, 'postgres'), sql(escapeIdentifier(databaseNameOf(url)))).catch(
    (error: Error) => {
      throw unreachableDatabase(url, error);
    },
  );

/** Resolves to whether it was missing. */
export function createDatabaseIfMissing(url: string): Promise<boolean> {
  return run(url, 'SELECT 1').then(
    () => false,
    async (error: Error) => {
      if (codeOf(error) !== NO_SUCH_DATABASE) {
        throw unreachableDatabase(url, error);
      }
      await administer(url, name => `CREATE DATABASE ${name} ENCODING 'UTF8' TEMPLATE template0`);
      return true;
    },
  );
}

export const dropDatabase = (url: string) =>
  administer(url, name => `DROP DATABASE IF EXISTS ${name} WITH (FORCE)`);
