import { expect, test } from './support/fixtures';
import { freshPerfume, openPerfume } from './support/perfumes';

test.use({ viewport: { width: 320, height: 568 } });

test('"Clear filters" is above the tab bar without scrolling', async ({ app, page }) => {
  await app.open();
  await app.tab('Search').click();

  await app.field('Search perfumes').fill('xyzq');

  const buttonBox = await app.button('Clear filters').boundingBox();
  const tabBarBox = await page.getByRole('tablist').boundingBox();
  expect(buttonBox.y + buttonBox.height).toBeLessThan(tabBarBox.y);
});

test('a sheet’s button is visible when its options overflow', async ({ app }) => {
  await app.open();
  await app.tab('Search').click();

  await app.button('Mood').click();

  await expect(app.button('Done')).toBeInViewport({ ratio: 1 });
});

test('saving a review without a rating shows an error in the viewport', async ({ app, api }) => {
  await app.open(await api.signUp());
  await openPerfume(app, await freshPerfume(api));
  await app.button('Write review').click();
  await app.field('Your review').fill('Lovely from start to finish.');

  await app.button('Save').click();

  await expect(app.text('A field above needs')).toBeInViewport({ ratio: 1 });
});
