import { deleteAccount, errorsIn, reachPurgeDate } from '../../../../test/server/deletion';
import {
  itemsAt,
  moderate,
  postComment,
  postReview,
  ratingOf,
  reportPost,
  targetOf,
} from '../../../../test/server/posts';
import { apiForSuite } from '../../../../test/server/test-api';
import { addTripwires, interleave } from '../../../../test/server/tripwire';

const api = apiForSuite({ prepare: addTripwires });

let author, reporter, bystander, moderator, perfumeId, review;
beforeEach(async () => {
  [author, reporter, bystander] = await Promise.all([1, 2, 3].map(() => api.signUp()));
  moderator = await api.signUpModerator();
  perfumeId = await api.addPerfume();
  await postReview(bystander, perfumeId, { rating: 5, text: 'Bystander’s review' });
  review = await postReview(author, perfumeId, { rating: 1, text: 'Author’s review' });
});
afterEach(() => expect(errorsIn(api.logs)).toEqual([]));

async function purge() {
  await reachPurgeDate(api);
  [moderator, bystander] = await Promise.all(
    [moderator, bystander].map(({ email }) => api.signIn(email)),
  );
}

const shown = (text, writer) => `${text || '(empty)'}${writer ? '' : ', by nobody'}`;
const postAsShown = post => shown(post.text, post.author);

const thread = async () =>
  (await itemsAt(api.guest, `/reviews/${review.id}/comments`))
    .flatMap(comment => [comment, ...comment.replies])
    .map(postAsShown);

const queued = async (queue = 'open') =>
  (await itemsAt(moderator, `/admin/reports?queue=${queue}`))
    .filter(post => post.reviewId === review.id)
    .flatMap(post => [
      postAsShown(post),
      ...post.reports.map(report => shown(report.reason, report.reporter)),
    ]);

async function community() {
  const profile = (await api.guest.get(`/users/${bystander.id}`)).body;
  return {
    review: postAsShown((await itemsAt(api.guest, `/perfumes/${perfumeId}/reviews`))[0]),
    thread: await thread(),
    queue: await queued(),
    rating: await ratingOf(api.guest, perfumeId),
    follows: [profile.followerCount, profile.followingCount],
  };
}

const PLACEHOLDER = '(empty), by nobody';

test.each([
  {
    who: 'the reporter',
    leaving: () => [reporter],
    erased: {
      review: 'Author’s review',
      thread: ['Wrong, by nobody', 'Not so', 'Peace'],
      queue: ['Author’s review', 'Rude, by nobody', 'Not so', 'Spam, by nobody'],
      rating: [3, 2],
      follows: [1, 1],
    },
    purged: {
      thread: [PLACEHOLDER, 'Not so', 'Peace'],
      queue: ['Author’s review', PLACEHOLDER, 'Not so', PLACEHOLDER],
    },
  },
  {
    who: 'the author',
    leaving: () => [author],
    erased: {
      review: 'Author’s review, by nobody',
      thread: ['Wrong', 'Not so, by nobody', 'Peace'],
      queue: ['Author’s review, by nobody', 'Rude', 'Not so, by nobody', 'Spam'],
      rating: [3, 2],
      follows: [1, 1],
    },
    purged: { review: PLACEHOLDER, thread: ['Wrong', 'Peace'], queue: [], rating: [5, 1] },
  },
  {
    who: 'both',
    leaving: () => [reporter, author],
    erased: {
      review: 'Author’s review, by nobody',
      thread: ['Wrong, by nobody', 'Not so, by nobody', 'Peace'],
      queue: [
        'Author’s review, by nobody',
        'Rude, by nobody',
        'Not so, by nobody',
        'Spam, by nobody',
      ],
      rating: [3, 2],
      follows: [0, 0],
    },
    purged: { review: PLACEHOLDER, thread: [PLACEHOLDER, 'Peace'], queue: [], rating: [5, 1] },
  },
])(
  'with $who deleted, queue, thread, average and follows are right before and after the purge',
  async ({ leaving, erased, purged }) => {
    const { id: parentId } = await postComment(reporter, review, { text: 'Wrong' });
    const retort = await postComment(author, review, { parentId, text: 'Not so' });
    await postComment(bystander, review, { parentId, text: 'Peace' });
    await reportPost(reporter, review, 'Rude').expect(204);
    await reportPost(reporter, retort, 'Spam').expect(204);
    for (const member of [author, reporter]) {
      await member.post('/follows').send({ followeeId: bystander.id }).expect(204);
      await bystander.post('/follows').send({ followeeId: member.id }).expect(204);
    }

    await Promise.all(leaving().map(member => deleteAccount(member)));
    expect(await community()).toEqual(erased);
    await purge();
    expect(await community()).toEqual({ ...erased, ...purged });
  },
);

test('a hidden review stays hidden, and the purge frees the comments on it', async () => {
  await postComment(bystander, review, { text: 'Peace' });
  await moderate(moderator, 'hide', review);
  await deleteAccount(author);
  await api.guest.get(`/reviews/${review.id}`).expect(404);
  expect(await queued('hidden')).toEqual(['Author’s review, by nobody']);

  await purge();
  expect(await queued('hidden')).toEqual([]);
  expect(await community()).toMatchObject({
    review: PLACEHOLDER,
    thread: ['Peace'],
    rating: [5, 1],
  });
});

test('a deleted member’s report unhides nothing, and does not count toward a new auto-hide', async () => {
  const comment = await postComment(author, review);
  for (const member of [reporter, bystander, moderator]) {
    await reportPost(member, comment).expect(204);
  }
  await reportPost(reporter, review).expect(204);
  await deleteAccount(reporter);
  await reportPost(bystander, review).expect(204);
  await reportPost(moderator, review).expect(204);
  expect(await community()).toMatchObject({ review: 'Author’s review', thread: [] });
});

test('placeholders go with the last words that hang from them', async () => {
  const { id: parentId } = await postComment(author, review);
  const reply = await postComment(bystander, review, { parentId, text: 'Peace' });
  await deleteAccount(author, { erasePostsNow: true });
  expect(await thread()).toEqual([PLACEHOLDER, 'Peace']);
  await bystander.delete(`/comments/${reply.id}`).expect(204);
  expect(await api.database.rows('SELECT FROM reviews WHERE id = $1', [review.id])).toEqual([]);
});

describe('in mid-purge', () => {
  const purgeNow = () => deleteAccount(author, { erasePostsNow: true });
  const restore = status => () =>
    moderator.post('/admin/reports/restore').send(targetOf(review)).expect(status);
  const replyTo = (comment, status) => () =>
    bystander
      .post('/comments')
      .send({ reviewId: review.id, parentId: comment.id, text: 'Peace' })
      .expect(status);

  test('a reply that came first survives under placeholders', async () => {
    await interleave(
      api.database,
      ['comments'],
      replyTo(await postComment(author, review), 201),
      purgeNow,
    );
    expect(await community()).toMatchObject({
      review: PLACEHOLDER,
      thread: [PLACEHOLDER, 'Peace'],
    });
  });

  test('a reply that came second finds its comment gone', async () => {
    await interleave(
      api.database,
      ['comments'],
      purgeNow,
      replyTo(await postComment(author, review), 404),
    );
    await api.guest.get(`/reviews/${review.id}`).expect(404);
  });

  test.each([
    ['first', () => [restore(204), purgeNow]],
    ['second', () => [purgeNow, restore(404)]],
  ])('a moderator’s restore that came %s brings nothing back', async (_order, parties) => {
    await moderate(moderator, 'hide', review);
    await interleave(api.database, ['reviews'], ...parties());
    await api.guest.get(`/reviews/${review.id}`).expect(404);
    expect(await ratingOf(api.guest, perfumeId)).toEqual([5, 1]);
  });
});
