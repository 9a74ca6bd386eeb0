import { openDatabase } from '../../server/src/database/open-database';
import { waitUntil } from '../../test/server/wait-until';
import { freePort } from '../../test/server/free-port';
import { itemsAt } from '../../test/server/posts';
import { runProgram } from '../../test/server/run-program';
import { createTestDatabase } from '../../test/server/test-database';
import { countLockWaiters } from '../../test/server/tripwire';
import { visitorsOf } from '../../test/server/visitors';

let testDatabase, database, env, devApi;

beforeEach(async () => {
  testDatabase = await createTestDatabase();
  database = await openDatabase(testDatabase.url);
  // Without this option, a session that waits for a lock does not detect a client disconnect.
  const url = new URL(testDatabase.url);
  url.searchParams.set('options', '--client_connection_check_interval=50');
  env = { ...testDatabase.env, DATABASE_URL: url.href, PORT: await freePort() };
});

afterEach(async () => {
  await devApi.stop('SIGKILL');
  await database.close();
  await testDatabase.drop();
});

function startDevApi() {
  devApi = runProgram('dev/api/main.ts', { env });
}

const waitForLockWaiters = expectedCount =>
  waitUntil(async () => expect(await countLockWaiters(database)).toBe(expectedCount));

test('an interrupted seed runs again at the next start', async () => {
  await database.transaction(async tx => {
    // Banners are seeded last.
    await tx.lock('banners');
    startDevApi();
    await waitForLockWaiters(1);
    await devApi.stop('SIGINT');
  });
  startDevApi();
  await devApi.printed('API: ');
  const { guest } = visitorsOf(`http://127.0.0.1:${env.PORT}`);
  expect(await itemsAt(guest, '/banners')).toHaveLength(3);
});

test('the training process exits when the server gets SIGKILL', async () => {
  await database.transaction(async tx => {
    await tx.lock('training');
    startDevApi();
    await waitForLockWaiters(1);
    await devApi.stop('SIGKILL');
    await waitForLockWaiters(0);
  });
});
