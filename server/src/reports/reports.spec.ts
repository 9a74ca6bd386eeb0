import {
  itemsAt,
  moderate,
  postComment,
  postReview,
  ratingOf,
  reportPost,
} from '../../../test/server/posts';
import { apiForSuite } from '../../../test/server/test-api';

const api = apiForSuite();

let author, moderator, reporters, review;
beforeEach(async () => {
  [author, ...reporters] = await Promise.all([1, 2, 3, 4].map(() => api.signUp()));
  moderator = await api.signUpModerator();
  review = await postReview(author, await api.addPerfume({ name: 'Brume' }));
});

const entryIn = async (queue, post) =>
  (await itemsAt(moderator, `/admin/reports?queue=${queue}`)).find(
    ({ targetId }) => targetId === post.id,
  );
const edit = text => author.put(`/reviews/${review.id}`).send({ rating: 4, text }).expect(200);

test('the queue shows a post once, with its open reports', async () => {
  await reportPost(reporters[0], review, 'Rude').expect(204);
  await reportPost(reporters[1], review, 'Spam').expect(204);
  expect(await entryIn('open', review)).toMatchObject({
    targetType: 'review',
    perfumeName: 'Brume',
    text: review.text,
    status: 'visible',
    author: { id: author.id },
    reports: [{ reason: 'Spam', reporter: { id: reporters[1].id } }, { reason: 'Rude' }],
  });
});

test('three reporters at once hide a review until a moderator restores it', async () => {
  await Promise.all(reporters.map(reporter => reportPost(reporter, review).expect(204)));
  expect(await ratingOf(api.guest, review.perfumeId)).toEqual([0, 0]);
  expect((await entryIn('open', review)).status).toBe('hidden');

  await moderate(moderator, 'restore', review);
  expect(await entryIn('open', review)).toBeUndefined();
  await reportPost(await api.signUp(), review).expect(204);
  expect(await ratingOf(api.guest, review.perfumeId)).toEqual([4, 1]);
});

test('three reporters hide a comment and not its review', async () => {
  const comment = await postComment(author, review);
  await Promise.all(reporters.map(reporter => reportPost(reporter, comment).expect(204)));
  expect(await itemsAt(api.guest, `/reviews/${review.id}/comments`)).toEqual([]);
  expect(await entryIn('open', comment)).toMatchObject({
    targetType: 'comment',
    reviewId: review.id,
  });
});

test('a member reports a text once, and counts once however often it changes', async () => {
  await reportPost(reporters[0], review).expect(204);
  await edit(review.text);
  expect((await reportPost(reporters[0], review)).body.code).toBe('already_reported');
  for (const text of ['A second version.', 'A third version.']) {
    await edit(text);
    await reportPost(reporters[0], review).expect(204);
  }
  expect((await entryIn('open', review)).status).toBe('visible');
});

test('nobody reports their own post', async () => {
  expect((await reportPost(author, review)).body.code).toBe('own_post');
});

test('hiding resolves the reports, and the post can be found to be restored', async () => {
  await reportPost(reporters[0], review);
  await moderate(moderator, 'hide', review);
  expect(await entryIn('open', review)).toBeUndefined();
  expect((await entryIn('hidden', review)).reports).toMatchObject([{ reason: 'Spam' }]);
});

test('deleting a review closes the reports about it and its thread', async () => {
  const comment = await postComment(reporters[1], review);
  await Promise.all([review, comment].map(post => reportPost(reporters[0], post).expect(204)));
  await author.delete(`/reviews/${review.id}`).expect(204);
  const states = await api.database.rows('SELECT state FROM reports WHERE reporter_id = $1', [
    reporters[0].id,
  ]);
  expect(states).toEqual([{ state: 'resolved' }, { state: 'resolved' }]);
});
