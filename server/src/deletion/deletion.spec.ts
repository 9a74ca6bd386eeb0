import { DAY } from '../../../shared/durations';
import {
  catchUp,
  deleteAccount,
  errorsIn,
  newReceiptKey,
  stateOf,
} from '../../../test/server/deletion';
import { itemsAt, postComment, postReview, ratingOf } from '../../../test/server/posts';
import { apiForSuite, startApi } from '../../../test/server/test-api';

const api = apiForSuite();

let member, perfumeId, review;
beforeEach(async () => {
  member = await api.signUp();
  perfumeId = await api.addPerfume();
  review = await postReview(member, perfumeId);
});
afterEach(() => jest.restoreAllMocks());

const daysUntil = time => Math.round((new Date(time) - api.clock.now()) / DAY);

test('the preview counts what the member would lose, and dates the purge', async () => {
  const other = await api.signUp();
  await member.put(`/collection/${perfumeId}`).send({ shelf: 'owned' }).expect(204);
  await member.post('/follows').send({ followeeId: other.id }).expect(204);
  await other.post('/follows').send({ followeeId: member.id }).expect(204);
  await Promise.all([member, member, member, other].map(author => postComment(author, review)));

  const { purgeBy, ...counts } = (await member.get('/me/deletion-preview').expect(200)).body;
  expect(counts).toEqual({ shelved: 1, follows: 2, reviews: 1, comments: 3 });
  expect(daysUntil(purgeBy)).toBe(14);
});

test('posts stay without an author for 14 days, and then go', async () => {
  const receipt = (await member.delete('/me').expect(200)).body;
  expect(receipt.state).toBe('erased');
  expect(daysUntil(receipt.purgeBy)).toBe(14);

  api.clock.advance(13.9 * DAY);
  await catchUp(api);
  expect(await itemsAt(api.guest, `/perfumes/${perfumeId}/reviews`)).toEqual([
    { ...review, author: null },
  ]);
  expect(await stateOf(api, receipt)).toBe('erased');

  api.clock.advance(0.1 * DAY);
  await catchUp(api);
  expect(await itemsAt(api.guest, `/perfumes/${perfumeId}/reviews`)).toEqual([]);
  await api.guest
    .get(`/deletions/${receipt.receiptKey}`)
    .expect(200, { state: 'purged', purgeBy: receipt.purgeBy });
  expect(errorsIn(api.logs)).toEqual([]);
});

test('on request, the posts are gone when the answer arrives', async () => {
  await deleteAccount(member, { erasePostsNow: true });
  await api.guest.get(`/reviews/${review.id}`).expect(404);
  expect(await ratingOf(api.guest, perfumeId)).toEqual([0, 0]);
});

test('every token of every device fails at once, on another API process too', async () => {
  const second = await startApi({ env: api.env, clock: api.clock });
  const { accessToken, refreshToken } = (await second.signIn(member.email)).tokens;
  await deleteAccount(member);
  await second.withToken(accessToken).get('/me').expect(401);
  await second.guest.post('/auth/refresh').send({ refreshToken }).expect(401);
  await second.stop();
});

test('someone without a nickname can delete their account', async () => {
  const nameless = await api.signUp(null);
  await nameless.get('/me/deletion-preview').expect(200);
  await deleteAccount(nameless);
  await nameless.get('/me').expect(401);
});

test('the key that the app made is unknown before the deletion, and its receipt after', async () => {
  const receiptKey = newReceiptKey();
  await api.guest.get(`/deletions/${receiptKey}`).expect(404);
  expect(await deleteAccount(member, { receiptKey })).toMatchObject({ receiptKey });
  await member.get(`/deletions/${receiptKey}`).expect(200);
});

test('a key that another member used deletes nothing, and leaves their receipt alone', async () => {
  const receipt = await deleteAccount(await api.signUp());
  const { receiptKey } = receipt;
  await member.delete('/me').send({ receiptKey, erasePostsNow: true }).expect(409);
  await catchUp(api);
  await member.get('/me').expect(200);
  expect(await stateOf(api, receipt)).toBe('erased');
});

test.each([{ receiptKey: 'short' }, { receiptKey: '../'.repeat(9) }, { erasePostsNow: 'yes' }])(
  '%j is refused and deletes nothing',
  async wishes => {
    await member.delete('/me').send(wishes).expect(422);
    await member.get('/me').expect(200);
  },
);

test.each([
  ['en', 'Your Scentiform account is deleted'],
  ['fr', 'Votre compte Scentiform est supprimé'],
])('the confirmation mail in %s links to the receipt', async (language, subject) => {
  const { body } = await member.delete('/me').set('Accept-Language', language).expect(200);
  expect(api.mailer.read(member.email)[0]).toMatchObject({
    subject,
    text: expect.stringContaining(`\n${api.url}/delete-account/receipt/${body.receiptKey}\n`),
  });
});

test('a mail server that hangs and then fails does not hold up the deletion', async () => {
  let refuse;
  jest.spyOn(api.mailer, 'sendMail').mockReturnValue(new Promise((_, reject) => (refuse = reject)));
  const receipt = await deleteAccount(member);
  refuse(new Error(`No mailbox ${member.email}`));
  expect(await stateOf(api, receipt)).toBe('erased');
  expect(api.logs.join()).not.toContain(member.email);
});
