import { smallJpeg } from '../server/pictures';
import { expect, test } from './support/fixtures';

test('a member changes their nickname and photo, and their profile shows both', async ({
  app,
  api,
  page,
}) => {
  const member = await api.signUp();
  await app.open(member);
  await app.openSettings();

  await app.field('Nickname').fill('Néroli 🍊');
  await app.button('Save nickname').click();
  await expect(app.text('Your nickname was saved.')).toBeVisible();

  const chooser = page.waitForEvent('filechooser');
  await app.button('Change photo').click();
  await (
    await chooser
  ).setFiles({ name: 'me.jpg', mimeType: 'image/jpeg', buffer: await smallJpeg() });
  await expect(app.text('Your photo was changed.')).toBeVisible();
  await app.expectAccessible();

  await app.button('Back').click();
  const { avatarUrl } = (await member.get('/me')).body;
  await expect(app.text('Néroli 🍊')).toBeVisible();
  await expect(page.locator(`img[src="${avatarUrl}"]`)).toBeVisible();
});

test('signing out ends the sign-in on the server', async ({ app, api }) => {
  const member = await api.signUp();
  await app.open(member);
  await app.openSettings();

  await app.button('Sign out').click();
  await app.expectAccessible();
  await app.button('Yes, sign out').click();

  await app.tab('Profile').click();
  await expect(app.button('Sign in')).toBeVisible();
  await member.get('/me').expect(401);
});

test.describe('on a French device', () => {
  test.use({ locale: 'fr-FR' });

  test('the app starts in French, and a guest can switch to English', async ({ app, page }) => {
    await app.open();
    await app.tab('Profil').click();
    await app.button('Réglages').click();

    await page.getByRole('combobox', { name: 'Langue' }).selectOption('English');
    await app.button('Back').click();

    await expect(app.tab('For you')).toBeVisible();
  });
});
