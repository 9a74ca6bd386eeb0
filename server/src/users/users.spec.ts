import { itemsAt, moderate, postReview } from '../../../test/server/posts';
import { apiForSuite } from '../../../test/server/test-api';

const api = apiForSuite();

let member, other;
beforeEach(async () => ([member, other] = [await api.signUp(), await api.signUp()]));

const profileFor = async visitor => (await visitor.get(`/users/${member.id}`).expect(200)).body;
const follow = (follower, followee) => follower.post('/follows').send({ followeeId: followee.id });

test('a profile holds only what is public', async () => {
  expect(await profileFor(api.guest)).toEqual({
    id: member.id,
    nickname: member.nickname,
    avatarUrl: null,
    scentCode: null,
    axisScores: null,
    topFamilies: null,
    followerCount: 0,
    followingCount: 0,
    followed: false,
    reviewCount: 0,
    shelfCounts: { owned: 0, wishlist: 0, tried: 0 },
  });
});

test('following counts once, also when two members follow each other at once', async () => {
  await Promise.all(
    [follow(other, member), follow(member, other), follow(other, member)].map(sent =>
      sent.expect(204),
    ),
  );
  expect(await profileFor(other)).toMatchObject({
    followed: true,
    followerCount: 1,
    followingCount: 1,
  });
  await other.delete(`/follows/${member.id}`).expect(204);
  expect(await profileFor(other)).toMatchObject({
    followed: false,
    followerCount: 0,
    followingCount: 1,
  });
});

test('nobody follows themselves', async () => {
  expect((await follow(member, member)).status).toBe(422);
});

test('a member without a nickname is not public', async () => {
  const nameless = await api.signUp(null);
  const answers = [
    api.guest.get(`/users/${nameless.id}`),
    api.guest.get(`/users/${nameless.id}/reviews`),
    follow(member, nameless),
  ];
  expect((await Promise.all(answers)).map(({ status }) => status)).toEqual([404, 404, 404]);
});

test('a hidden review is on the profile for its author alone', async () => {
  await moderate(
    await api.signUpModerator(),
    'hide',
    await postReview(member, await api.addPerfume()),
  );
  const seenBy = async visitor => [
    (await profileFor(visitor)).reviewCount,
    (await itemsAt(visitor, `/users/${member.id}/reviews`)).length,
  ];
  expect(await seenBy(member)).toEqual([1, 1]);
  expect(await seenBy(other)).toEqual([0, 0]);
});
