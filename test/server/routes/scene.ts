import { smallJpeg } from '../pictures';
import { moderate, postComment, postReview, reportPost } from '../posts';
import { dismiss, shelve, signUpTested } from '../taste';

/**
 * Something for every route to act on, so that each request of the route table changes a row when
 * `owner` sends it. The server needs a catalogue, such as that of `addSmallCatalogue`.
 */
export async function buildScene(api) {
  const perfumes = await api.database.rows('SELECT id, brand_id FROM perfumes ORDER BY id LIMIT 2');
  const [perfumeId, untouchedPerfumeId] = perfumes.map(({ id }) => id);
  const [owner, friend, stranger, editor, jpeg] = await Promise.all([
    signUpTested(api),
    api.signUp(),
    api.signUp(),
    api.signUpModerator(),
    smallJpeg(),
  ]);

  const review = await postReview(owner, perfumeId);
  const friendsReview = await postReview(friend, perfumeId);
  const hiddenComment = await postComment(friend, review);
  const comment = await postComment(owner, friendsReview);
  await reportPost(stranger, comment).expect(204);
  await moderate(editor, 'hide', hiddenComment);
  await shelve(owner, perfumeId);
  await dismiss(owner, perfumeId);
  await owner.post('/follows').send({ followeeId: friend.id }).expect(204);
  await friend.post('/follows').send({ followeeId: owner.id }).expect(204);

  const image = await editor.post('/admin/banner-images').attach('file', jpeg, 'a.jpg').expect(201);
  const { body: banner } = await editor
    .post('/admin/banners')
    .send({ title: 'Iris', imageId: image.body.imageId, filter: {} })
    .expect(201);

  return {
    api,
    owner,
    friend,
    stranger,
    perfumeId,
    untouchedPerfumeId,
    brandId: perfumes[0].brand_id,
    review,
    comment,
    friendsReview,
    hiddenComment,
    banner,
    jpeg,
  };
}
