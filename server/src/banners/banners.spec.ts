import { uploadImage } from '../../../test/server/pictures';
import { itemsAt } from '../../../test/server/posts';
import { apiForSuite } from '../../../test/server/test-api';

const api = apiForSuite();

let moderator, imageId;
beforeEach(async () => {
  await api.database.rows('DELETE FROM banners');
  moderator = await api.signUpModerator();
  ({ imageId } = await uploadImage(moderator));
});

const create = fields =>
  moderator.post('/admin/banners').send({ title: 'Oud', imageId, filter: {}, ...fields });
const titlesAt = async (visitor, path) => (await itemsAt(visitor, path)).map(({ title }) => title);

test('a banner keeps its filter, and serves its image', async () => {
  const filter = {
    q: 'noir',
    notes: ['oud'],
    moods: ['cosy'],
    genderLean: 'shared',
    discontinued: true,
  };
  await create({ filter: { ...filter, unknown: 1 } }).expect(201);
  const [banner] = await itemsAt(api.guest, '/banners');
  expect(banner.filter).toEqual(filter);
  expect((await fetch(banner.imageUrl)).headers.get('content-type')).toBe('image/jpeg');
});

test('banners are reordered, edited and deactivated', async () => {
  const banners = [];
  for (const title of ['A', 'B', 'C']) {
    banners.push((await create({ title })).body);
  }
  const [a, b, c] = banners;
  await moderator
    .put('/admin/banner-order')
    .send({ ids: [c.id, a.id, a.id] })
    .expect(409);
  await moderator
    .put('/admin/banner-order')
    .send({ ids: [c.id, a.id, b.id] })
    .expect(204);
  await moderator
    .put(`/admin/banners/${a.id}`)
    .send({ ...a, title: 'Off', active: false })
    .expect(200);
  expect(await titlesAt(api.guest, '/banners')).toEqual(['C', 'B']);
  expect(await titlesAt(moderator, '/admin/banners')).toEqual(['C', 'Off', 'B']);
});

test('a filter that Search would refuse is refused', async () => {
  const { body } = await create({ filter: { moods: ['grumpy'], brandIds: ['7'] } }).expect(422);
  expect(Object.keys(body.fields)).toEqual(['filter.brandIds', 'filter.moods']);
});

test('an avatar cannot be a banner’s image', async () => {
  const { avatarUrl } = await uploadImage(moderator, '/me/avatar');
  expect((await create({ imageId: avatarUrl.split('/').pop() })).status).toBe(404);
});
