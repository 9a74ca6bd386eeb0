import { itemsAt, postComment, postReview } from '../server/posts';
import { expect, test } from './support/fixtures';
import { freshPerfume, openPerfume } from './support/perfumes';

const getComment = (page, text) => page.getByTestId('comment').filter({ hasText: text });

test('acceptance check 6: a 1-star review beside two of 4 stars gives 3.0 from 3', async ({
  app,
  api,
  page,
}) => {
  const perfume = await freshPerfume(api);
  await postReview(await api.signUp(), perfume.id, { rating: 4 });
  await postReview(await api.signUp(), perfume.id, { rating: 4 });
  await app.open(await api.signUp());
  await openPerfume(app, perfume);

  await app.button('Write review').click();
  await app.button('Save').click();
  await expect(app.text('Choose 1 to 5 stars.')).toBeVisible();
  await app.expectAccessible();
  await page.getByRole('radio', { name: '1 star' }).click();
  await app.field('Your review').fill('Gone before I reached the door.');
  await app.button('Save').click();

  await expect(page.getByRole('img', { name: '3.0 out of 5' })).toBeVisible();
  await expect(app.text(/^3\.0$/)).toBeVisible();
  await expect(app.text('3 reviews')).toBeVisible();
});

test('acceptance check 7: a reviewed perfume offers “Edit review”, until the review is deleted', async ({
  app,
  api,
}) => {
  const [member, perfume] = [await api.signUp(), await freshPerfume(api)];
  const review = await postReview(member, perfume.id);
  await app.open(member);
  await openPerfume(app, perfume);

  await expect(app.button('Edit review')).toBeVisible();
  await expect(app.button('Write review')).toHaveCount(0);
  await app.button('Edit review').click();
  await expect(app.field('Your review')).toHaveValue(review.text);
  await app.field('Your review').fill('Better on the second day.');
  await app.button('Save').click();

  await app.button(/Better on the second day/).click();
  await app.button('Edit').click();
  await app.field('Your review').fill('Half a thought');
  await app.button('Delete').click();
  await expect(app.text(/comments and replies will be deleted too/)).toBeVisible();
  await app.button('Delete review').click();
  await expect(app.button('Write review')).toBeVisible();
});

test('acceptance check 8: a deleted comment shows “Comment deleted”, and its replies remain', async ({
  app,
  api,
}) => {
  const [author, other, perfume] = [
    await api.signUp(),
    await api.signUp(),
    await freshPerfume(api),
  ];
  const review = await postReview(other, perfume.id);
  const { id: parentId } = await postComment(author, review, { text: 'Is it sweet?' });
  await postComment(other, review, { parentId, text: 'Not very.' });
  await postComment(other, review, { parentId, text: 'Only at first.' });
  await app.open(author);
  await openPerfume(app, perfume);
  await app.button(/3 comments/).click();

  await app.button('Delete').click();
  await app.button('Delete comment').click();

  await expect(app.text('Comment deleted')).toBeVisible();
  await expect(app.text('Is it sweet?')).toHaveCount(0);
  await expect(app.text(/Not very|Only at first/)).toHaveCount(2);
  await app.expectAccessible();
});

test('a guest’s reply is sent once they have signed in, and they can then report', async ({
  app,
  api,
  page,
}) => {
  const [author, perfume] = [await api.signUp(), await freshPerfume(api)];
  const review = await postReview(author, perfume.id);
  await postComment(author, review, { text: 'Decants for sale' });
  await app.open();
  await openPerfume(app, perfume);
  await app.button(/1 comment/).click();

  await app.button('Reply').click();
  await app.field('Your comment').fill('<b>No</b>, thank you');
  await app.button('Send').click();
  await app.signIn(`${perfume.id}@scentiform.test`, perfume.name);
  await expect(getComment(page, '<b>No</b>, thank you')).toContainText(perfume.name);
  expect(await itemsAt(api.guest, `/reviews/${review.id}/comments`)).toMatchObject([
    { replies: [{ text: '<b>No</b>, thank you' }] },
  ]);

  await getComment(page, 'Decants for sale').getByRole('button', { name: 'Report' }).click();
  await app.field('What’s wrong with it?').fill('Advertising');
  await app.expectAccessible();
  await app.button('Send report').click();
  await expect(app.text(/A moderator will take a look/)).toBeVisible();
});
