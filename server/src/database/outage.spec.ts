import { startDatabaseProxy } from '../../../test/server/database-proxy';
import { itemsAt, postReview } from '../../../test/server/posts';
import { startApi } from '../../../test/server/test-api';
import { createTestDatabase } from '../../../test/server/test-database';

let testDatabase, proxy, api;

beforeAll(async () => {
  testDatabase = await createTestDatabase();
  proxy = await startDatabaseProxy(testDatabase.url);
  api = await startApi({ env: { ...testDatabase.env, DATABASE_URL: proxy.url } });
});

afterAll(async () => {
  await api.stop();
  await proxy.stop();
  await testDatabase.drop();
});

test('without the database every answer is 503, never 401, and the server then recovers', async () => {
  const member = await api.signUp();
  const statuses = async () => {
    const answers = await Promise.all([
      api.guest.get('/health'),
      member.get('/me'),
      member.put('/me/nickname').send({ nickname: 'patient' }),
      api.guest.post('/auth/refresh').send(member.tokens),
    ]);
    return answers.map(({ status }) => status);
  };
  proxy.cut();
  expect(await statuses()).toEqual([503, 503, 503, 503]);
  proxy.mend();
  expect(await statuses()).toEqual([200, 200, 200, 200]);
});

test.each([1, 4, 9])(
  'a cut after %i of 20 parallel writes loses none that was acknowledged',
  async cutAfter => {
    const member = await api.signUp();
    const review = await postReview(member, await api.addPerfume());
    let answered = 0;
    const answers = await Promise.all(
      Array.from({ length: 20 }, async () => {
        const answer = await member.post('/comments').send({ reviewId: review.id, text: 'Hello' });
        if (++answered === cutAfter) {
          proxy.cut();
        }
        return answer;
      }),
    );
    proxy.mend();

    expect(new Set(answers.map(({ status }) => status))).toEqual(new Set([201, 503]));
    const acknowledged = answers.filter(answer => answer.ok).map(answer => answer.body);
    expect(await itemsAt(member, `/reviews/${review.id}/comments`)).toEqual(
      expect.arrayContaining(acknowledged),
    );
  },
);
