import { itemsAt, postReview } from '../server/posts';
import { expect, test } from './support/fixtures';
import { freshPerfume, getPerfumeRail, openPerfume } from './support/perfumes';

const shelf = (page, name) => page.getByRole('checkbox', { name });

test('a guest’s shelf is saved after Sign in, and each change shows on the profile', async ({
  app,
  api,
  page,
}) => {
  const { email } = await api.signUp();
  const perfume = await freshPerfume(api);
  const row = app.button(new RegExp(perfume.name));
  await app.open();
  await openPerfume(app, perfume);

  await shelf(page, 'Owned').click();
  await app.signIn(email);
  await expect(shelf(page, 'Owned')).toBeChecked();
  await app.button('Back').click();
  await app.tab('Profile').click();

  await row.click();
  await shelf(page, 'Tried').click();
  await app.button('Back').click();
  await expect(app.text('No perfumes owned yet')).toBeVisible();

  await app.tab('1 Tried').click();
  await row.click();
  await shelf(page, 'Tried').click();
  await app.button('Back').click();
  await expect(app.text('Nothing tried yet')).toBeVisible();
});

test('Back from a similar perfume returns to the previous perfume', async ({ app, api, page }) => {
  const [start] = await itemsAt(api.guest, '/perfumes?q=shalimar');
  const [similar] = await itemsAt(api.guest, `/perfumes/${start.id}/similar`);
  const getHeading = ({ name }) => page.getByRole('heading', { name, exact: true });
  const tiles = getPerfumeRail(page, 'Similar perfumes').getByRole('button');
  await app.open();
  await openPerfume(app, start);
  await expect(tiles).toHaveCount(12);
  await app.expectAccessible();

  await tiles.first().click();
  await expect(getHeading(similar)).toBeVisible();

  await app.button('Back').click();
  await expect(getHeading(start)).toBeVisible();
});

test('reviews beyond the first page load on scrolling', async ({ app, api, page }) => {
  const perfume = await freshPerfume(api);
  for (let number = 1; number <= 21; number++) {
    await postReview(await api.signUp(), perfume.id, { text: `Impression ${number}.` });
  }
  await app.open();
  await openPerfume(app, perfume);
  await app.button('Write review').hover();

  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    expect(await app.text('Impression 1.').count()).toBe(1);
  }).toPass();
});
