import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createDatabaseIfMissing, dropDatabase, siblingDatabaseUrl } from '../../dev/api/databases';
import { devDatabaseUrl } from '../../dev/api/dev-environment';

/** An empty database and ledger folder of the test's own, on the server that DATABASE_URL names. */
export async function createTestDatabase() {
  const name = `scentiform_test_${randomBytes(6).toString('hex')}`;
  const url = siblingDatabaseUrl(devDatabaseUrl(), name);
  await createDatabaseIfMissing(url);
  const ledgerDir = await mkdtemp(join(tmpdir(), name));
  return {
    url,
    ledgerDir,
    env: { DATABASE_URL: url, DELETION_LEDGER_DIR: ledgerDir },
    drop: () => Promise.all([dropDatabase(url), rm(ledgerDir, { recursive: true, force: true })]),
  };
}
