import { catchUp, deleteAccount, errorsIn, reachPurgeDate } from '../../../../test/server/deletion';
import { signUpMarked } from '../../../../test/server/marked-member';
import { MovableClock } from '../../../../test/server/movable-clock';
import { apiForSuite, startApi } from '../../../../test/server/test-api';
import { createTestDatabase } from '../../../../test/server/test-database';
import { dumpDatabase, restoreDatabase, tablesHolding } from '../../../../test/server/traces';
import { addSmallCatalogue } from '../../../../test/server/training';

const api = apiForSuite({ prepare: addSmallCatalogue });
const backups = {};
let bystander, member, heir, receipt, copy, restored;

beforeAll(async () => {
  const backUp = async moment => (backups[moment] = await dumpDatabase(api.settings.databaseUrl));
  bystander = await api.signUp();
  await backUp('before the member joined');
  member = await signUpMarked(api);
  await backUp('before the deletion');
  receipt = await deleteAccount(member);
  heir = await api.signIn(member.email);
  await backUp('between erasure and purge');
  await reachPurgeDate(api);
  await backUp('after the purge');
});

async function restore(moment, clock) {
  copy = await createTestDatabase();
  await restoreDatabase(copy.url, backups[moment]);
  restored = await startApi({ env: { ...api.env, DATABASE_URL: copy.url }, clock });
}

afterEach(async () => {
  await restored.stop();
  await copy.drop();
});

const expectReceipt = state =>
  restored.guest
    .get(`/deletions/${receipt.receiptKey}`)
    .expect(200, { state, purgeBy: receipt.purgeBy });

test('a member in a restored backup is erased before the first request, with the old dates', async () => {
  expect(backups['before the deletion']).toContain(member.email);
  await restore('before the deletion', new MovableClock());

  await restored.withToken(member.tokens.accessToken).get('/me').expect(401);
  await restored.withToken(bystander.tokens.accessToken).get('/me').expect(200);
  expect(await tablesHolding(restored.database, member.email)).toEqual([]);
  const { body } = await restored.guest.get(`/reviews/${member.review.id}`);
  expect(body).toMatchObject({ text: member.marker, author: null });
  await expectReceipt('erased');
});

test.each([
  'before the member joined',
  'before the deletion',
  'between erasure and purge',
  'after the purge',
])('a backup from %s, restored after the purge date, is purged again', async moment => {
  await restore(moment, api.clock);
  await expectReceipt('purged');
  for (const trace of [member.id, member.marker, member.nickname]) {
    expect(await tablesHolding(restored.database, trace)).toEqual([]);
  }
  await restored.guest.get(`/users/${bystander.id}`).expect(200);
  expect(errorsIn(restored.logs)).toEqual([]);
});

test('a replay spares whoever took the address since', async () => {
  await restore('between erasure and purge', api.clock);
  await catchUp(restored);
  expect((await restored.signIn(member.email)).id).toBe(heir.id);
});
