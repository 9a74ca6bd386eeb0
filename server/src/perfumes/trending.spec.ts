import { DAY, HOUR } from '../../../shared/durations';
import { apiForSuite, startApi } from '../../../test/server/test-api';
import { shifted } from '../common/clock';
import { recordInteraction } from '../interactions/record-interaction';

const api = apiForSuite();
/** Best known first. */
const perfumes = [];

const trending = async (server = api) =>
  (await server.guest.get('/perfumes/trending').expect(200)).body.items.map(({ id }) =>
    perfumes.indexOf(id),
  );
const view = (member, place) => member.get(`/perfumes/${perfumes[place]}`).expect(200);
const interact = (member, place, kind, ago = 0) =>
  recordInteraction(api.database, {
    memberId: member.id,
    perfumeId: perfumes[place],
    kind,
    at: shifted(api.clock.now(), -ago),
  });

beforeAll(async () => {
  for (let popularity = 20; popularity > 0; popularity--) {
    perfumes.push(await api.addPerfume({ popularity }));
  }
});
beforeEach(() => api.clock.advance(8 * DAY));

test('without interactions, the twelve best-known perfumes trend', async () => {
  expect(await trending()).toEqual([0, 1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11]);
});

test('trending counts members and not their actions, then fills up by popularity', async () => {
  const [keen, casual] = await Promise.all([api.signUp(), api.signUp()]);
  await trending();
  for (const kind of ['view', 'collect', 'review']) {
    await interact(keen, 15, kind);
    await interact(keen, 15, kind, DAY);
  }
  await Promise.all([view(keen, 19), view(casual, 19), view(casual, 3)]);
  expect(await trending()).toEqual([19, 3, 15, 0, 1, 2, 4, 5, 6, 7, 8, 9]);
});

test('a dismissal does not count, nor does anything after seven days', async () => {
  const member = await api.signUp();
  await interact(member, 17, 'dismiss');
  await interact(member, 18, 'view', 7 * DAY - HOUR);
  expect((await trending()).slice(0, 2)).toEqual([18, 0]);
  api.clock.advance(HOUR);
  expect((await trending()).slice(0, 2)).toEqual([0, 1]);
});

describe('in a busy week', () => {
  beforeEach(() =>
    api.database.rows(
      `WITH crowd AS (
         INSERT INTO users (auth_subject, created_at)
         SELECT gen_random_uuid(), $1 FROM generate_series(1, 60) RETURNING id
       )
       INSERT INTO interactions (user_id, perfume_id, kind, at)
       SELECT crowd.id, perfumes.id, 'view', $1 FROM crowd, perfumes`,
      [api.clock.now()],
    ),
  );

  test('trending catches up as time passes', async () => {
    await trending();
    await view(await api.signUp(), 16);
    api.clock.advance(HOUR);
    expect((await trending())[0]).toBe(16);
  });

  test('a deleted member stops counting at once, on every server', async () => {
    const other = await startApi({ env: api.env, clock: api.clock });
    try {
      const member = await api.signUp();
      await view(other.withToken(member.tokens.accessToken), 14);
      expect((await trending(other))[0]).toBe(14);
      await member.delete('/me').expect(200);
      expect(await trending(other)).not.toContain(14);
    } finally {
      await other.stop();
    }
  });
});
