import { smallJpeg } from '../server/pictures';
import { itemsAt, moderate, postReview, ratingOf, reportPost } from '../server/posts';
import { expect, test } from './support/fixtures';
import { freshPerfume } from './support/perfumes';

async function openAdmin(app, api) {
  await app.open(await api.signUpModerator());
  await app.openSettings();
  await app.button('Admin').click();
}

test.describe('a reported review', () => {
  let perfume, review, queueEntry;

  test.beforeEach(async ({ api, page }) => {
    perfume = await freshPerfume(api);
    review = await postReview(await api.signUp(), perfume.id);
    await reportPost(await api.signUp(), review, 'Copied');
    queueEntry = page.getByTestId('reported-post').filter({ hasText: perfume.name });
  });

  test('can be hidden by a moderator', async ({ app, api }) => {
    await openAdmin(app, api);
    await expect(queueEntry).toContainText('Copied');

    await queueEntry.getByRole('button', { name: 'Hide' }).click();

    await expect(queueEntry).toHaveCount(0);
    expect(await ratingOf(api.guest, perfume.id)).toEqual([0, 0]);
  });

  test('can be restored by a moderator', async ({ app, api }) => {
    await moderate(await api.signUpModerator(), 'hide', review);
    await openAdmin(app, api);
    await app.tab('Hidden').click();

    await queueEntry.getByRole('button', { name: 'Restore' }).click();

    await expect(queueEntry).toHaveCount(0);
    expect(await ratingOf(api.guest, perfume.id)).toEqual([4, 1]);
  });
});

test('a moderator creates, reorders, edits and deactivates banners', async ({ app, api, page }) => {
  await api.sql('DELETE FROM banners');
  await openAdmin(app, api);
  await app.tab('Banners').click();
  const onHome = async () =>
    (await itemsAt(api.guest, '/banners')).map(({ title, filter }) => [title, filter.notes]);

  for (const title of ['First', 'Second']) {
    await app.button('New banner').click();
    const chooser = page.waitForEvent('filechooser');
    await app.button('Choose image').click();
    await (
      await chooser
    ).setFiles({ name: 'a.jpg', mimeType: 'image/jpeg', buffer: await smallJpeg() });
    await app.field('Title').fill(title);
    await expect(app.text(title)).toBeVisible();
    await app.button('Save').click();
  }
  await app.button('Move Second up').click();
  await expect(app.button('Move Second down')).toBeEnabled();
  await app.expectAccessible();

  await app.button('Edit First').click();
  await app.button('Notes').click();
  await app.field('Search notes').fill('agarwood');
  await page.getByRole('checkbox', { name: 'Oud' }).click();
  await app.button('Done').click();
  await app.expectAccessible();
  await app.button('Save').click();
  await expect.poll(onHome).toEqual([
    ['Second', undefined],
    ['First', ['oud']],
  ]);

  await app.button('Deactivate').first().click();
  await expect(app.text('Inactive')).toBeVisible();
  expect(await onHome()).toEqual([['First', ['oud']]]);
});
