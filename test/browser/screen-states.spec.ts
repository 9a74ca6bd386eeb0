import { expect, test } from './support/fixtures';

test.describe('axe finds no serious violation', () => {
  test('in a skeleton', async ({ app, api, page }) => {
    await page.route(`${api.url}/perfumes/trending*`, () => {});
    await app.open();
    await page.getByRole('progressbar').first().waitFor();

    await app.expectAccessible();
  });

  for (const tabName of ['Home', 'Search']) {
    test(`in the error state of ${tabName}`, async ({ app, api, page }) => {
      await page.route(new RegExp(`^${api.url}/perfumes`), route => route.abort());
      await app.open();
      await app.tab(tabName).click();
      await app.button('Try again').waitFor();

      await app.expectAccessible();
    });
  }

  test('in a guest’s profile', async ({ app }) => {
    await app.open();
    await app.tab('Profile').click();
    await app.button('Sign in').waitFor();

    await app.expectAccessible();
  });

  test('in a new member’s empty profile', async ({ app, api }) => {
    await app.open(await api.signUp());
    await app.tab('Profile').click();
    await app.button('Find a perfume').waitFor();

    await app.expectAccessible();
  });
});

test('offline with no cached account, Delete account shows one offline state', async ({
  app,
  api,
  page,
  context,
}) => {
  await page.route(`${api.url}/me`, route => route.abort());
  await app.open(await api.signUp());
  await app.openSettings();
  await context.setOffline(true);

  await app.button('Delete account').click();
  await page.getByRole('heading', { name: 'Delete account' }).waitFor();

  await expect(app.text('You’re offline')).toHaveCount(1);
});
