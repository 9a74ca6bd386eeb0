import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { DAY } from '../../../shared/durations';
import { apiForSuite, startApi } from '../../../test/server/test-api';
import { ViewRecorder } from './view-recorder';

const api = apiForSuite();
const open = async (visitor, id) => (await visitor.get(`/perfumes/${id}`).expect(200)).body;

async function interactionsWith(id) {
  await api.app.get(ViewRecorder).caughtUp();
  return api.database.rows('SELECT user_id, kind FROM interactions WHERE perfume_id = $1', [id]);
}

test('a perfume shows its notes as written, and no imported votes as a rating', async () => {
  const id = await api.addPerfume({
    brand: 'Maison Nuit',
    name: 'Braise',
    year: 2019,
    concentration: 'EDP',
    top_notes: ['Calabrian bergamot'],
    base_notes: ['Indian oud', 'Smoke, "cold"'],
    note_ids: ['bergamot', 'oud'],
    accords: ['smoky'],
    families: ['woody', 'citrus'],
    moods: ['mysterious'],
    discontinued: true,
    popularity: 900,
  });
  const perfume = await open(api.guest, id);
  expect(perfume).toEqual({
    id,
    brandId: perfume.brand.id,
    brand: { id: expect.any(String), name: 'Maison Nuit', country: null, niche: false },
    name: 'Braise',
    year: 2019,
    concentration: 'EDP',
    productType: null,
    topNotes: ['Calabrian bergamot'],
    heartNotes: [],
    baseNotes: ['Indian oud', 'Smoke, "cold"'],
    accords: ['smoky'],
    families: ['woody', 'citrus'],
    moods: ['mysterious'],
    genderLean: 'shared',
    discontinued: true,
    imageUrl: null,
    ratingAvg: 0,
    ratingCount: 0,
    shelf: null,
    ownReviewId: null,
  });
});

test.each([randomUUID(), 'not-an-id'])('an unknown perfume is not found (%#)', async id => {
  const { status, body } = await (await api.signUp()).get(`/perfumes/${id}`);
  expect([status, body.code]).toEqual([404, 'not_found']);
});

test("a perfume carries the viewer's own shelf and review, and nobody else's", async () => {
  const [perfumeId, member, other] = await Promise.all([
    api.addPerfume(),
    api.signUp(),
    api.signUp(),
  ]);
  await member.put(`/collection/${perfumeId}`).send({ shelf: 'tried' }).expect(204);
  const review = await member
    .post('/reviews')
    .send({ perfumeId, rating: 4, text: 'Warm and dry.' });

  expect(await open(member, perfumeId)).toMatchObject({
    shelf: 'tried',
    ownReviewId: review.body.id,
  });
  expect(await open(other, perfumeId)).toMatchObject({
    shelf: null,
    ownReviewId: null,
    ratingAvg: 4,
  });
});

test('a view is recorded once per member, perfume and day, and never for a guest', async () => {
  const startNextDay = () => api.clock.advance(DAY - (api.clock.now().getTime() % DAY));
  startNextDay();
  const [id, member] = await Promise.all([api.addPerfume(), api.signUp()]);
  const view = { user_id: member.id, kind: 'view' };

  await Promise.all([api.guest, member, member].map(visitor => open(visitor, id)));
  await open(member, id);
  expect(await interactionsWith(id)).toEqual([view]);

  startNextDay();
  await open(await api.signIn(member.email), id);
  expect(await interactionsWith(id)).toEqual([view, view]);
});

test('a page does not wait for its view to be stored, but a shutdown does', async () => {
  const [id, member] = await Promise.all([api.addPerfume(), api.signUp()]);
  const other = await startApi({ env: api.env, clock: api.clock });
  const { stopping } = await api.database.asMember(member.id, async () => {
    await open(other.withToken(member.tokens.accessToken), id);
    const closed = once(other.app.getHttpServer(), 'close');
    const shutdown = { stopping: other.stop() };
    await closed;
    return shutdown;
  });
  await stopping;
  expect(await interactionsWith(id)).toHaveLength(1);
});
