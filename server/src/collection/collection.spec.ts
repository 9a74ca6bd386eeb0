import { SECOND } from '../../../shared/durations';
import { dismiss, idsOf, shelve } from '../../../test/server/taste';
import { apiForSuite } from '../../../test/server/test-api';

const api = apiForSuite();

const shelfOf = async (member, query = {}) =>
  (await api.guest.get(`/users/${member.id}/collection`).query(query).expect(200)).body;

test('a perfume is on one shelf at a time, until it is removed', async () => {
  const member = await api.signUp();
  const perfumeId = await api.addPerfume({ name: 'Aube' });
  await Promise.all([shelve(member, perfumeId, 'wishlist'), shelve(member, perfumeId, 'tried')]);
  await shelve(member, perfumeId, 'owned');

  expect((await shelfOf(member)).items).toEqual([
    {
      perfumeId,
      shelf: 'owned',
      addedAt: expect.stringMatching(/Z$/),
      perfume: expect.objectContaining({ name: 'Aube' }),
    },
  ]);
  expect(idsOf(await shelfOf(member, { shelf: 'wishlist' }))).toEqual([]);

  await member.delete(`/collection/${perfumeId}`).expect(204);
  await member.delete(`/collection/${perfumeId}`).expect(204);
  expect(idsOf(await shelfOf(member))).toEqual([]);
});

test('a shelf is paged, newest first', async () => {
  const member = await api.signUp();
  const newestFirst = [];
  while (newestFirst.length < 21) {
    newestFirst.unshift(await api.addPerfume());
    await shelve(member, newestFirst[0]);
    api.clock.advance(SECOND);
  }
  const pages = await Promise.all([1, 2].map(page => shelfOf(member, { shelf: 'owned', page })));
  expect(pages.flatMap(idsOf)).toEqual(newestFirst);
  expect(pages.map(page => page.nextPage)).toEqual([2, null]);
});

test('an unknown perfume or shelf is refused', async () => {
  const member = await api.signUp();
  await member.put(`/collection/${crypto.randomUUID()}`).send({ shelf: 'owned' }).expect(404);
  await member.put(`/me/dismissals/${crypto.randomUUID()}`).expect(404);
  await member
    .put(`/collection/${await api.addPerfume()}`)
    .send({ shelf: 'sold' })
    .expect(422);
  await member.get(`/users/${member.id}/collection?shelf=sold`).expect(422);
});

test('only its owner sees a collection without a nickname, and nobody a deleted one', async () => {
  const [unnamed, deleted] = await Promise.all([api.signUp(null), api.signUp()]);
  await deleted.delete('/me').expect(200);
  await unnamed.get(`/users/${unnamed.id}/collection`).expect(200);
  await api.guest.get(`/users/${unnamed.id}/collection`).expect(404);
  await api.guest.get(`/users/${deleted.id}/collection`).expect(404);
});

test('shelving and dismissing are each recorded once a day, and undo takes the dismissal back', async () => {
  const member = await api.signUp();
  const perfumeId = await api.addPerfume();
  const recorded = () =>
    api.database.rows('SELECT kind FROM interactions WHERE user_id = $1 ORDER BY kind', [
      member.id,
    ]);
  for (const shelf of ['wishlist', 'tried']) {
    await shelve(member, perfumeId, shelf);
    await dismiss(member, perfumeId);
  }
  expect(await recorded()).toEqual([{ kind: 'collect' }, { kind: 'dismiss' }]);
  await member.delete(`/me/dismissals/${perfumeId}`).expect(204);
  expect(await recorded()).toEqual([{ kind: 'collect' }]);
});
