import { smallJpeg } from '../server/pictures';
import { setOf, signUpTested } from '../server/taste';
import { expect, test } from './support/fixtures';
import { getPerfumeRail, perfumeRows } from './support/perfumes';

const BANNERS = {
  'A season for oud': { notes: ['oud'] },
  'Quiet waters': { q: 'eau', moods: ['calm'], genderLean: 'shared', discontinued: true },
};

const activeChips = page => page.getByRole('checkbox', { checked: true });

test.beforeAll(async ({ api }) => {
  await api.sql('DELETE FROM banners');
  const moderator = await api.signUpModerator();
  const { body: image } = await moderator
    .post('/admin/banner-images')
    .attach('file', await smallJpeg(), 'banner.jpg');
  for (const [title, filter] of Object.entries(BANNERS)) {
    await moderator
      .post('/admin/banners')
      .send({ ...image, title, filter })
      .expect(201);
  }
});

test.afterAll(({ api }) => api.sql('DELETE FROM banners'));

test('acceptance check 4: the oud banner opens Search with only oud perfumes', async ({
  app,
  api,
  page,
}) => {
  const withOud = await api.sql(`SELECT name FROM perfumes WHERE 'oud' = ANY(note_ids)`);
  await app.open();

  await app.button(/A season for oud/).click();

  await expect(activeChips(page)).toHaveText(['Oud']);
  await perfumeRows(page).nth(19).waitFor();
  const listed = (await perfumeRows(page).allInnerTexts()).map(row => row.split('\n')[1]);
  expect(withOud.map(({ name }) => name)).toEqual(expect.arrayContaining(listed));
});

test('a banner applies its filter again after the filter was changed', async ({ app, page }) => {
  await app.open();
  await app.button(/A season for oud/).click();
  await activeChips(page).click();
  await app.field('Search perfumes').fill('chanel');

  await app.tab('Home').click();
  await app.tab('Search').click();
  await expect(app.field('Search perfumes')).toHaveValue('chanel');
  await expect(activeChips(page)).toHaveCount(0);

  await app.tab('Home').click();
  await app.button(/A season for oud/).click();
  await expect(app.field('Search perfumes')).toHaveValue('');
  await expect(activeChips(page)).toHaveText(['Oud']);
});

test('the carousel turns by a drag and by its button', async ({ app, page }) => {
  const [oud, waters] = [/oud, banner 1 of 2/, /waters, banner 2 of 2/].map(app.button);
  await app.open();

  await oud.hover({ position: { x: 250, y: 100 } });
  await page.mouse.down();
  await page.mouse.move(80, (await oud.boundingBox()).y + 100, { steps: 10 });
  await page.mouse.up();
  await expect(waters).toBeInViewport({ ratio: 1 });
  await expect(oud).toBeHidden();
  await app.expectAccessible();

  await app.button('Next banner').click();
  await expect(oud).toBeInViewport({ ratio: 1 });
  await app.button('Next banner').click();
  await waters.click();
  await expect(app.field('Search perfumes')).toHaveValue('eau');
  await expect(activeChips(page)).toHaveText(['Calm', 'Shared', 'Include discontinued']);

  await app.tab('Home').click();
  await expect(waters).toBeInViewport({ ratio: 1 });
});

test('a guest has no For you rail', async ({ app, page }) => {
  await app.open();
  await expect(getPerfumeRail(page, 'Trending').getByRole('button')).toHaveCount(12);

  await expect(getPerfumeRail(page, 'For you')).toBeHidden();
});

test('the taste test opens after a guest signs in from its invitation', async ({ app, api }) => {
  const { email } = await api.signUp();
  await app.open();

  await app.button('Take the taste test').click();
  await app.signIn(email);

  await expect(app.text('1 of 16')).toBeVisible();
});

test('a member’s rail opens their picks', async ({ app, api, page }) => {
  const member = await signUpTested(api);
  const [{ perfume }] = (await setOf(member)).items;
  await app.open(member);
  const tile = getPerfumeRail(page, 'For you').getByText(perfume.name, { exact: true }).first();
  await tile.waitFor();
  await app.expectAccessible();

  await tile.click();

  await expect(page.getByRole('heading', { name: perfume.name, exact: true })).toBeVisible();
});

for (const width of [320, 360, 390, 412, 430]) {
  test(`a rail's third tile is partly visible at a width of ${width}`, async ({ app, page }) => {
    await page.setViewportSize({ width, height: 844 });
    await app.open();

    const tileBox = await getPerfumeRail(page, 'Trending').getByRole('button').nth(2).boundingBox();

    const visibleRatio = (width - tileBox.x) / tileBox.width;
    expect(visibleRatio).toBeGreaterThan(0.15);
    expect(visibleRatio).toBeLessThan(0.85);
  });
}

test('an ad that has not loaded adds no height to the screen', async ({ app, page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await app.open();
  await app.button(/A season for oud/).waitFor();
  await getPerfumeRail(page, 'Trending').getByRole('button').first().waitFor();

  const addedHeight = await page.getByText('Advertisement').evaluate(({ parentElement: slot }) => {
    const content = slot.parentElement;
    const heightWithSlot = content.offsetHeight;
    slot.remove();
    return heightWithSlot - content.offsetHeight;
  });

  expect(addedHeight).toBe(0);
});
