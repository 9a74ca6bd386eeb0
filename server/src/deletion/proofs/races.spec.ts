import { heldCurator } from '../../../../test/server/curators';
import {
  catchUp,
  deleteAccount,
  errorsIn,
  newReceiptKey,
  reachPurgeDate,
  stateOf,
} from '../../../../test/server/deletion';
import { postComment, postReview, ratingOf, reportPost } from '../../../../test/server/posts';
import { byName, ROUTES } from '../../../../test/server/routes/route-table';
import { buildScene } from '../../../../test/server/routes/scene';
import { sendRequest } from '../../../../test/server/routes/send-request';
import { signUpTested } from '../../../../test/server/taste';
import { apiForSuite, startApi } from '../../../../test/server/test-api';
import { tablesHolding } from '../../../../test/server/traces';
import { addSmallCatalogue } from '../../../../test/server/training';
import { addTripwires, interleave } from '../../../../test/server/tripwire';
import { sha256 } from '../../common/sha256';
import { ViewRecorder } from '../../perfumes/view-recorder';
import { MEMBER_TABLES } from '../rules';

const api = apiForSuite({
  prepare: database => addSmallCatalogue(database).then(() => addTripwires(database)),
});
afterEach(() => expect(errorsIn(api.logs.splice(0))).toEqual([]));

const FIRST_WRITE = ['users', 'banners', ...MEMBER_TABLES.map(({ table }) => table)];
const LAST_WRITE_OF_ERASURE = ['deletions'];
const KEPT_UNTIL_PURGE = ['comments', 'deletions', 'reports', 'reviews', 'users'];
// These routes need no account, or are idempotent.
const ALLOWED_AFTER_ERASURE = [
  'GET /perfumes/:id',
  'POST /auth/code',
  'POST /delete-account/code',
  'DELETE /me',
];

async function expectErased({ id, email }) {
  const tables = await tablesHolding(api.database, id);
  expect(tables.filter(table => !KEPT_UNTIL_PURGE.includes(table))).toEqual([]);
  expect(await tablesHolding(api.database, email)).toEqual([]);
  expect(await tablesHolding(api.database, sha256(email).toString('hex'))).toEqual([]);
  const user = await api.database.first('SELECT * FROM users WHERE id = $1', [id]);
  const values = Object.values(user ?? {}).filter(value => value && !value.getTime);
  expect([id, 'member']).toEqual(expect.arrayContaining(values));
}

describe.each(byName(ROUTES.filter(route => route.writes)))('%s', (name, route) => {
  let owner, send;

  beforeEach(async () => {
    const scene = await buildScene(api);
    ({ owner } = scene);
    await api.setRole(owner, 'moderator');
    const request = await route.build({ ...scene, caller: owner });
    send = () =>
      sendRequest(owner, route, request).finally(() => api.app.get(ViewRecorder).caughtUp());
  });

  test('overtaken by the deletion just before it writes, leaves nothing behind', async () => {
    const [response] = await interleave(api.database, FIRST_WRITE, send, () =>
      deleteAccount(owner),
    );
    expect(response.status).toBe(route.status);
    await expectErased(owner);
  });

  test('let in just before the erasure commits, leaves nothing behind', async () => {
    const [, response] = await interleave(
      api.database,
      LAST_WRITE_OF_ERASURE,
      () => deleteAccount(owner),
      send,
    );
    expect(response.status).toBe(ALLOWED_AFTER_ERASURE.includes(name) ? route.status : 401);
    await expectErased(owner);
  });
});

describe('following a member who is being deleted', () => {
  let member, follow;
  beforeEach(async () => {
    const fan = await api.signUp();
    member = await api.signUp();
    follow = status => () => fan.post('/follows').send({ followeeId: member.id }).expect(status);
  });

  test('is erased with them if it came first', async () => {
    await interleave(api.database, FIRST_WRITE, follow(204), () => deleteAccount(member));
    await expectErased(member);
  });

  test('finds nobody if it came second', async () => {
    await interleave(api.database, LAST_WRITE_OF_ERASURE, () => deleteAccount(member), follow(404));
    await expectErased(member);
  });
});

test('a slow recommendation call on another API process stores no set', async () => {
  const curator = heldCurator();
  const slow = await startApi({ env: api.env, clock: api.clock, curator });
  const member = await signUpTested(slow);
  const answer = Promise.resolve(member.get('/me/recommendations'));
  await curator.asked;
  await deleteAccount(api.withToken(member.tokens.accessToken));
  curator.release();
  expect((await answer).status).toBe(401);
  await slow.stop();
  await expectErased(member);
});

test('two members who follow, answer and report each other can delete at the same moment', async () => {
  const pair = [await api.signUp(), await api.signUp()];
  const perfumeIds = [await api.addPerfume(), await api.addPerfume()];
  for (const [one, other] of [pair, [...pair].reverse()]) {
    await one.post('/follows').send({ followeeId: other.id }).expect(204);
    for (const perfumeId of perfumeIds.reverse()) {
      const review = await postReview(one, perfumeId);
      await postComment(other, review);
      await reportPost(other, review).expect(204);
    }
  }

  const deletions = pair.map(member => () => deleteAccount(member, { erasePostsNow: true }));
  await interleave(api.database, ['follows'], ...deletions);
  await catchUp(api);
  for (const { id } of pair) {
    expect(await tablesHolding(api.database, id)).toEqual([]);
  }
  for (const perfumeId of perfumeIds) {
    expect(await ratingOf(api.guest, perfumeId)).toEqual([0, 0]);
    expect(await tablesHolding(api.database, perfumeId)).toEqual(['perfumes']);
  }
});

test.each([
  ['different keys', () => [newReceiptKey(), newReceiptKey()]],
  ['one key', () => Array(2).fill(newReceiptKey())],
])(
  'two requests at once to delete one account with %s both get a lasting receipt',
  async (_, keys) => {
    const member = await api.signUp();
    const deletions = keys().map(receiptKey => () => deleteAccount(member, { receiptKey }));
    const receipts = await interleave(api.database, LAST_WRITE_OF_ERASURE, ...deletions);
    const states = () => Promise.all(receipts.map(receipt => stateOf(api, receipt)));
    expect(await states()).toEqual(['erased', 'erased']);
    await reachPurgeDate(api);
    expect(await states()).toEqual(['purged', 'purged']);
  },
);
