import { randomBytes } from 'node:crypto';
import { plainPicture } from './pictures';
import { moderate, postComment, postReview, reportPost } from './posts';
import { dismiss, setOf, shelve, takeTest } from './taste';

/**
 * A member who has used every feature, and so has rows in every table that can hold any. All that
 * they wrote carries `marker`. The server needs a catalogue.
 */
export async function signUpMarked(api, email?) {
  const perfumes = await api.database.rows('SELECT id FROM perfumes ORDER BY id LIMIT 2');
  const [perfumeId, dislikedId] = perfumes.map(({ id }) => id);
  const marker = `marker-${randomBytes(6).toString('hex')}`;
  const member = await (email ? api.signIn(email) : api.signUp());
  const moderator = await api.signUpModerator();

  const portrait = await plainPicture(8, 8, `#${marker.slice(-6)}`)
    .png()
    .toBuffer();
  const account = await member
    .post('/me/avatar')
    .attach('file', portrait, `${marker}.png`)
    .expect(200);
  await takeTest(member);
  await member.get('/perfumes').query({ q: marker }).expect(200);
  await member.get(`/perfumes/${perfumeId}`).expect(200);
  await shelve(member, perfumeId);
  await dismiss(member, dislikedId);
  await member.post('/follows').send({ followeeId: moderator.id }).expect(204);
  await moderator.post('/follows').send({ followeeId: member.id }).expect(204);

  const withdrawn = await postReview(member, dislikedId, { text: marker });
  await moderate(moderator, 'hide', withdrawn);
  await member.delete(`/reviews/${withdrawn.id}`).expect(204);
  const review = await postReview(member, perfumeId, { text: marker });
  const comment = await postComment(member, review, { text: marker });
  const reply = await postComment(moderator, review, { parentId: comment.id });
  await reportPost(member, reply, marker).expect(204);

  await setOf(member);
  await api.askForCode(member.email);
  await api.guest.post('/auth/signin').send({ email: member.email, code: '000000' }).expect(401);
  return Object.assign(member, {
    marker,
    review,
    avatarUrl: account.body.avatarUrl,
    followee: moderator,
  });
}
