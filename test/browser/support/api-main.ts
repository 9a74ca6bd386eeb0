import { once } from 'node:events';
import { join } from 'node:path';
import { importCatalogue } from '../../../server/src/catalogue/import-catalogue';
import { startApi } from '../../server/test-api';

const STARTER_CATALOGUE = join(__dirname, '../../../dev/seed/starter-catalogue.csv');

// A process of its own, because Playwright's compiler drops the decorator metadata that Nest needs.
async function serveUntilParentLeaves() {
  const parentLeft = Promise.race([once(process, 'disconnect'), once(process, 'SIGINT')]);
  const api = await startApi({
    prepare: database => importCatalogue(database, STARTER_CATALOGUE, { starter: true }),
  });
  process.send({ url: api.url, databaseUrl: api.env.DATABASE_URL }, () => {});
  await parentLeft;
  await api.stop();
}

void serveUntilParentLeaves();
