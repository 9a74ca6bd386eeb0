import { itemsAt, moderate, postComment, postReview } from '../../../test/server/posts';
import { apiForSuite } from '../../../test/server/test-api';

const api = apiForSuite();

let author, other, review, comment;
beforeEach(async () => {
  [author, other] = [await api.signUp(), await api.signUp()];
  review = await postReview(other, await api.addPerfume());
  comment = await postComment(author, review, { text: 'Top' });
});

const reply = (text, parent = comment) => postComment(other, review, { text, parentId: parent.id });
const threadFor = visitor => itemsAt(visitor, `/reviews/${review.id}/comments`);
const storedTexts = async () =>
  (
    await api.database.rows('SELECT text FROM comments WHERE review_id = $1 ORDER BY 1', [
      review.id,
    ])
  ).map(row => row.text);

test('a reply to a reply attaches to the top comment', async () => {
  const second = await reply('Second', await reply('First'));
  expect(second.parentId).toBe(comment.id);
  expect(await threadFor(api.guest)).toMatchObject([
    {
      text: 'Top',
      author: { id: author.id },
      replies: [{ text: 'First', replies: [] }, { text: 'Second' }],
    },
  ]);
  expect((await api.guest.get(`/reviews/${review.id}`)).body.commentCount).toBe(3);
});

test('a reply cannot name a comment of another thread', async () => {
  const elsewhere = await postReview(author, await api.addPerfume());
  const answer = await other
    .post('/comments')
    .send({ reviewId: elsewhere.id, parentId: comment.id, text: 'Hi' });
  expect(answer.status).toBe(404);
});

test('a deleted comment loses its text, and is a placeholder until its last reply goes', async () => {
  const replies = [await reply('First'), await reply('Second')];
  await author.delete(`/comments/${comment.id}`).expect(204);
  expect(await threadFor(api.guest)).toMatchObject([
    { status: 'deleted', text: '', author: null, replies },
  ]);
  expect(await storedTexts()).toEqual(['', 'First', 'Second']);

  await Promise.all(replies.map(({ id }) => other.delete(`/comments/${id}`).expect(204)));
  expect(await threadFor(api.guest)).toEqual([]);
  expect(await storedTexts()).toEqual([]);
});

test('a hidden comment is read by its author alone, and is a placeholder only with replies', async () => {
  const moderator = await api.signUpModerator();
  const first = await reply('First');
  await moderate(moderator, 'hide', comment);
  expect(await threadFor(author)).toMatchObject([{ status: 'hidden', text: 'Top' }]);
  for (const visitor of [api.guest, other, moderator]) {
    expect(await threadFor(visitor)).toMatchObject([{ text: '', author: null, replies: [first] }]);
  }

  await moderate(moderator, 'hide', first);
  expect(await threadFor(api.guest)).toEqual([]);
  expect((await api.guest.get(`/reviews/${review.id}`)).body.commentCount).toBe(0);
});

test('the thread of a hidden review is closed to all but its author', async () => {
  await moderate(await api.signUpModerator(), 'hide', review);
  await author.get(`/reviews/${review.id}`).expect(404);
  await author.get(`/reviews/${review.id}/comments`).expect(404);
  await author
    .post('/comments')
    .send({ reviewId: review.id, parentId: comment.id, text: 'Hi' })
    .expect(404);
  expect(await threadFor(other)).toHaveLength(1);
});

test('parallel comments stop at 60 a day, and page without loss', async () => {
  const answers = await Promise.all(
    Array.from({ length: 62 }, () =>
      author.post('/comments').send({ reviewId: review.id, text: 'More' }),
    ),
  );
  expect(answers.filter(answer => !answer.ok).map(({ body }) => body.code)).toEqual(
    Array(3).fill('daily_limit'),
  );
  const pages = await Promise.all(
    [1, 2, 3].map(page => itemsAt(api.guest, `/reviews/${review.id}/comments?page=${page}`)),
  );
  expect(new Set(pages.flat().map(({ id }) => id)).size).toBe(60);
});
