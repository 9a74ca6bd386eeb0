import { randomUUID } from 'node:crypto';
import { HOUR } from '../../../shared/durations';
import { itemsAt, moderate, postComment, postReview, ratingOf } from '../../../test/server/posts';
import { apiForSuite, startApi } from '../../../test/server/test-api';

const api = apiForSuite();
const several = (count, make) =>
  Promise.all(Array.from({ length: count }, (_, index) => make(index)));
const text = 'Lovely from start to finish.';

let member, perfumeId;
beforeEach(async () => {
  member = await api.signUp();
  perfumeId = await api.addPerfume();
});

test('the average follows each create, edit and delete, to one decimal', async () => {
  await several(2, async () => postReview(await api.signUp(), perfumeId, { rating: 4 }));
  const review = await postReview(member, perfumeId, { rating: 1 });
  expect(await ratingOf(api.guest, perfumeId)).toEqual([3, 3]);
  await member.put(`/reviews/${review.id}`).send({ rating: 3, text }).expect(200);
  expect(await ratingOf(api.guest, perfumeId)).toEqual([3.7, 3]);
  await member.delete(`/reviews/${review.id}`).expect(204);
  expect(await ratingOf(api.guest, perfumeId)).toEqual([4, 2]);
});

test('25 parallel reviews give the right average and two whole pages', async () => {
  const members = await several(25, () => api.signUp());
  const reviews = await several(25, index =>
    postReview(members[index], perfumeId, { rating: (index % 5) + 1 }),
  );
  expect(await ratingOf(api.guest, perfumeId)).toEqual([3, 25]);

  const pages = await several(2, index =>
    api.guest.get(`/perfumes/${perfumeId}/reviews?page=${index + 1}`),
  );
  expect(pages.map(({ body }) => [body.items.length, body.nextPage])).toEqual([
    [20, 2],
    [5, null],
  ]);
  expect(new Set(pages.flatMap(({ body }) => body.items))).toEqual(new Set(reviews));
});

test('a member has one review of a perfume, and the perfume names it', async () => {
  const answers = await several(3, () =>
    member.post('/reviews').send({ perfumeId, rating: 5, text }),
  );
  expect(answers.map(({ status }) => status).sort()).toEqual([201, 409, 409]);
  const { ownReviewId } = (await member.get(`/perfumes/${perfumeId}`)).body;
  expect(ownReviewId).toBe(answers.find(answer => answer.ok).body.id);
});

test('an edit replaces every field, and is dated', async () => {
  const review = await postReview(member, perfumeId, { longevity: 5, sillage: 2 });
  expect(review).toMatchObject({
    author: { id: member.id, nickname: member.nickname },
    longevity: 5,
    editedAt: null,
  });
  const { body } = await member
    .put(`/reviews/${review.id}`)
    .send({ rating: 2, text: '  It faded on me.\n', sillage: 1 });
  expect(body).toMatchObject({ rating: 2, text: 'It faded on me.', longevity: null, sillage: 1 });
  expect(new Date(body.editedAt).toISOString()).toBe(body.editedAt);
});

test('a 422 words each broken rule on its field, in the request’s language', async () => {
  const broken = { perfumeId, rating: 4.5, text: '🌹'.repeat(9), sillage: 6 };
  const { body } = await member
    .post('/reviews')
    .set('Accept-Language', 'fr')
    .send(broken)
    .expect(422);
  expect(body.fields).toEqual({
    rating: 'Choisissez un nombre entier de 1 à 5.',
    text: 'Utilisez de 10 à 2000 caractères.',
    sillage: 'Choisissez un nombre entier de 1 à 5.',
  });
});

test('2,000 emoji fit, and one more character does not', async () => {
  const longest = '👍🏽❤️🇫🇷🌹'.repeat(500);
  await member
    .post('/reviews')
    .send({ perfumeId, rating: 3, text: `${longest}!` })
    .expect(422);
  expect((await postReview(member, perfumeId, { text: longest })).text).toBe(longest);
});

test('a review needs a nickname and a perfume', async () => {
  const nameless = await api.signUp(null);
  const refusal = await nameless.post('/reviews').send({ perfumeId, rating: 3, text });
  expect(refusal.body.code).toBe('nickname_required');
  await member.post('/reviews').send({ perfumeId: randomUUID(), rating: 3, text }).expect(404);
  await api.guest.get(`/perfumes/${randomUUID()}/reviews`).expect(404);
});

test('a deleted review takes its thread along', async () => {
  const review = await postReview(member, perfumeId);
  const comment = await postComment(await api.signUp(), review);
  await postComment(member, review, { parentId: comment.id });
  await member.delete(`/reviews/${review.id}`).expect(204);
  await api.guest.get(`/reviews/${review.id}/comments`).expect(404);
  expect(await api.database.rows('SELECT FROM comments WHERE review_id = $1', [review.id])).toEqual(
    [],
  );
});

test('neither editing nor rewriting a hidden review unhides it', async () => {
  const moderator = await api.signUpModerator();
  const review = await postReview(member, perfumeId);
  await moderate(moderator, 'hide', review);
  expect((await member.put(`/reviews/${review.id}`).send({ rating: 5, text })).body.status).toBe(
    'hidden',
  );

  await member.delete(`/reviews/${review.id}`).expect(204);
  const rewritten = await postReview(member, perfumeId);
  expect(await itemsAt(member, `/perfumes/${perfumeId}/reviews`)).toMatchObject([
    { status: 'hidden' },
  ]);
  expect(await itemsAt(api.guest, `/perfumes/${perfumeId}/reviews`)).toEqual([]);
  expect(await ratingOf(api.guest, perfumeId)).toEqual([0, 0]);

  await moderate(moderator, 'restore', rewritten);
  await member.delete(`/reviews/${rewritten.id}`).expect(204);
  expect((await postReview(member, perfumeId)).status).toBe('visible');
});

test('ten reviews in any 24 hours, across servers, and deleting one gives nothing back', async () => {
  const second = await startApi({ env: api.env, clock: api.clock });
  const devices = [member, second.withToken(member.tokens.accessToken)];
  const answers = await several(13, async index =>
    devices[index % 2]
      .post('/reviews')
      .send({ perfumeId: await api.addPerfume(), rating: 3, text }),
  );
  await second.stop();
  expect(answers.map(({ status }) => status).sort()).toEqual([
    ...Array(10).fill(201),
    429,
    429,
    429,
  ]);
  await member.delete(`/reviews/${answers.find(answer => answer.ok).body.id}`).expect(204);

  api.clock.advance(23 * HOUR);
  const refusal = await (
    await api.signIn(member.email)
  )
    .post('/reviews')
    .send({ perfumeId, rating: 3, text });
  expect(refusal.body.code).toBe('daily_limit');
  api.clock.advance(refusal.body.retryAfterSeconds * 1000);
  await postReview(await api.signIn(member.email), perfumeId);
});
