import { postReview } from '../server/posts';
import { shelve, signUpTested } from '../server/taste';
import { expect, test } from './support/fixtures';
import { freshPerfume } from './support/perfumes';

test('a member finds someone similar, browses their shelves and follows them', async ({
  app,
  api,
  page,
}) => {
  const [member, twin] = [
    await signUpTested(api, [0, 4, 0, 4]),
    await signUpTested(api, [0, 4, 0, 4]),
  ];
  const [shared, wanted] = [await freshPerfume(api), await freshPerfume(api)];
  await Promise.all([
    shelve(member, shared.id),
    shelve(twin, shared.id),
    shelve(twin, wanted.id, 'wishlist'),
  ]);
  await postReview(twin, shared.id, { text: 'My signature for years.' });
  await app.open(member);

  await app.tab('Profile').click();
  await expect(app.text(shared.name)).toBeVisible();
  await app.expectAccessible();
  await app.button('Similar users').click();
  const row = app.button(new RegExp(twin.nickname));
  await expect(row).toContainText('1 perfume in common');
  await app.expectAccessible();

  await row.click();
  await expect(page.getByRole('img', { name: /^FDCB/ })).toBeVisible();
  await app.tab('1 Wishlist').click();
  await expect(app.text(wanted.name)).toBeVisible();
  await app.tab('1 Reviews').click();
  await expect(app.text('My signature for years.')).toBeVisible();

  await app.button('Follow').click();
  await expect(app.text('1 follower · 0 following')).toBeVisible();
  await app.expectAccessible();
  await app.button('Unfollow').click();
  await expect(app.text('0 followers · 0 following')).toBeVisible();
});
