import { once } from 'node:events';
import { trainedCurator } from '../../../server/src/recommendations/curator';
import { failingCurator } from '../../server/curators';
import { startApi } from '../../server/test-api';
import { addStarterCatalogue } from '../../server/training';

const CURATORS = { trained: trainedCurator, failing: failingCurator };

// A process of its own, because Playwright's compiler drops the decorator metadata that Nest needs.
async function serveUntilParentLeaves(model) {
  const parentLeft = Promise.race([once(process, 'disconnect'), once(process, 'SIGINT')]);
  const api = await startApi({ prepare: addStarterCatalogue, curator: CURATORS[model] });
  process.send({ url: api.url, databaseUrl: api.env.DATABASE_URL }, () => {});
  await parentLeft;
  await api.stop();
}

void serveUntilParentLeaves(process.argv[2]);
