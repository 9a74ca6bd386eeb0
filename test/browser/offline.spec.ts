import { signUpTested } from '../server/taste';
import { expect, test } from './support/fixtures';
import { getPerfumeRail, openPerfume } from './support/perfumes';

const perfume = { name: 'Philosykos' };

test.beforeEach(async ({ app, api, page }) => {
  await app.open(await signUpTested(api));
  await getPerfumeRail(page, 'For you').getByRole('button').nth(12).waitFor();
  await openPerfume(app, perfume);
  await expect(app.button('Write review')).toBeEnabled();
  await app.button('Back').click();
});

async function expectReadOnlyPerfume(app, page) {
  await expect(page.getByRole('heading', perfume)).toBeVisible();
  await expect(app.text(/fig leaf/i)).toBeVisible();
  await expect(app.button('Write review')).toBeDisabled();
  await expect(page.getByRole('checkbox', { disabled: true })).toHaveCount(3);
  await expect(app.text('Reconnect to make changes')).toBeVisible();
}

test('acceptance check 11: offline, a viewed perfume shows and cannot be reviewed', async ({
  app,
  page,
  context,
}) => {
  await context.setOffline(true);

  await openPerfume(app, perfume);
  await expectReadOnlyPerfume(app, page);
  await app.expectAccessible();

  await context.setOffline(false);
  await expect(app.button('Write review')).toBeEnabled();
});

test('a cold start offline shows the saved rails, results and perfume', async ({
  app,
  page,
  context,
}) => {
  await page.waitForFunction(() => JSON.stringify(localStorage).includes('ownReviewId'));
  // A phone has the app installed, so only the page's own files still load.
  await page.route(`${process.env.PAGE_URL}**`, async route => {
    const file = await fetch(route.request().url());
    const contentType = file.headers.get('content-type');
    await route.fulfill({ contentType, body: Buffer.from(await file.arrayBuffer()) });
  });
  await context.setOffline(true);

  await page.reload();

  await expect(app.text('Offline. Showing what was saved.')).toBeVisible();
  for (const name of ['For you', 'Trending this week']) {
    await expect(getPerfumeRail(page, name).getByRole('button').nth(11)).toBeVisible();
  }
  await openPerfume(app, perfume);
  await expectReadOnlyPerfume(app, page);
});
