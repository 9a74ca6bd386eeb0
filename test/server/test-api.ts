import { devSettings, LOOPBACK } from '../../dev/api/dev-environment';
import { createDevServer } from '../../dev/api/dev-server';
import { Mailbox } from '../../dev/api/mailbox';
import { openServingDatabase } from '../../server/src/database/open-database';
import { trainedCurator } from '../../server/src/recommendations/curator';
import { addPerfume } from './add-perfume';
import { MovableClock } from './movable-clock';
import { createTestDatabase } from './test-database';
import { visitorsOf } from './visitors';

/**
 * Starts the real server in this process. It gets a database of its own, unless `env` names one.
 * `prepare` fills the database first, and any other option replaces what the server is handed.
 */
export async function startApi({ env = {}, prepare = async _database => {}, ...standIns } = {}) {
  const ownDatabase = env.DATABASE_URL ? undefined : await createTestDatabase();
  const settings = devSettings({ ...ownDatabase?.env, ...env });
  const database = await openServingDatabase(settings.databaseUrl);
  await prepare(database);

  const options = {
    settings,
    database,
    mailer: new Mailbox(),
    clock: new MovableClock(),
    curator: trainedCurator,
    ...standIns,
  };
  const logs = [];
  const app = await createDevServer(options, { write: line => logs.push(line) });
  await app.listen(0, LOOPBACK);
  const url = await app.getUrl();
  settings.publicUrl = url;
  const visitors = visitorsOf(url);
  const setRole = (member, role) =>
    database.rows('UPDATE users SET role = $2 WHERE id = $1', [member.id, role]);

  return {
    ...options,
    ...visitors,
    app,
    url,
    logs,
    /** Hand this to a second server to share the database and ledger. */
    env: { ...ownDatabase?.env, ...env },
    setRole,
    addPerfume: fields => addPerfume(database, fields),
    async signUpModerator() {
      const member = await visitors.signUp();
      await setRole(member, 'moderator');
      return member;
    },
    async stop() {
      await app.close();
      await ownDatabase?.drop();
    },
  };
}

/** One server for the tests of a file or `describe` block. */
export function apiForSuite(options?): Awaited<ReturnType<typeof startApi>> {
  const api = {};
  beforeAll(async () => Object.assign(api, await startApi(options)));
  afterAll(() => api.stop());
  return api;
}
