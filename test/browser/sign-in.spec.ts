import { postReview } from '../server/posts';
import { expect, test } from './support/fixtures';
import { freshPerfume, openPerfume } from './support/perfumes';

const wishlist = page => page.getByRole('checkbox', { name: 'Wishlist' });

test('a guest who shelves a perfume joins, and comes back to find it shelved', async ({
  app,
  api,
  page,
}) => {
  const email = 'newcomer@scentiform.test';
  await app.open();
  await openPerfume(app, await freshPerfume(api));

  await wishlist(page).click();
  await app.expectAccessible();
  await app.signIn(email);
  await app.field('Nickname').fill('newcomer');
  await app.expectAccessible();
  await app.button('Continue').click();

  await expect(wishlist(page)).toBeChecked();
  const member = await api.signIn(email);
  await expect
    .poll(async () => (await member.get(`/users/${member.id}`)).body)
    .toMatchObject({ nickname: 'newcomer', shelfCounts: { wishlist: 1 } });
});

test('a member who signs in to write a review gets the one that they already wrote', async ({
  app,
  api,
  page,
}) => {
  const [member, perfume] = [await api.signUp(), await freshPerfume(api)];
  const review = await postReview(member, perfume.id);
  await app.open();
  await openPerfume(app, perfume);

  await app.button('Write review').click();
  await app.signIn(member.email);

  await expect(page.getByRole('textbox')).toHaveValue(review.text);
});

test('what a guest backed out of is not done at a later sign-in', async ({ app, api, page }) => {
  const member = await api.signUp();
  await app.open();
  await openPerfume(app, await freshPerfume(api));
  await wishlist(page).click();
  await app.button('Back').click();

  await app.button('Write review').click();
  await app.signIn(member.email);
  await page.getByRole('textbox').waitFor();
  await app.button('Back').click();

  await expect(wishlist(page)).not.toBeChecked();
});

test('after five wrong codes the app says how long to wait', async ({ app, api }) => {
  const email = 'guesser@scentiform.test';
  await app.open();
  await app.openSettings();
  await app.button('Sign in').click();
  await app.field('Email').fill(email);
  await app.button('Send me a code').click();
  await app.field('Six-digit code').waitFor();
  await app
    .field('Six-digit code')
    .fill((await api.latestCode(email)) === '000000' ? '111111' : '000000');

  for (let attempt = 0; attempt < 5; attempt++) {
    await app.button('Sign in').click();
    await expect(app.text('That code is wrong or has expired.')).toBeVisible();
  }
  await app.button('Sign in').click();

  await expect(app.text(/^Too many tries. Try again in 1\d minutes.$/)).toBeVisible();
  await app.expectAccessible();
});
