import { json } from 'node:stream/consumers';
import { postReview } from '../server/posts';
import { expect, test } from './support/fixtures';
import { freshPerfume, openPerfume } from './support/perfumes';
import { answerQuestions } from './support/taste-test';

const storageOf = async page =>
  JSON.stringify(await page.context().storageState({ indexedDB: true }));

async function openDeletion(app) {
  await app.openSettings();
  await app.button('Delete account').click();
}

async function confirm(app, member) {
  await app.field('Nickname').fill(member.nickname);
  await app.button('Delete my account').click();
}

/** Breaks the connection of a deletion, after the server has done it or before. */
const cutDeletion = (page, api, { afterServer }) =>
  page.route(`${api.url}/me`, async route => {
    if (route.request().method() !== 'DELETE') {
      return route.continue();
    }
    if (afterServer) {
      await route.fetch();
    }
    await route.abort();
  });

test('acceptance check 12: a deleted member’s review reads "Deleted user"', async ({
  app,
  api,
}) => {
  const [author, reader, perfume] = [
    await api.signUp(),
    await api.signUp(),
    await freshPerfume(api),
  ];
  const review = await postReview(author, perfume.id);
  await app.open(author);
  await openDeletion(app);
  await expect(app.text('1 review and 0 comments.')).toBeVisible();
  await app.expectAccessible();

  await confirm(app, author);
  await expect(app.text('Your account is deleted')).toBeVisible();
  await app.expectAccessible();

  await app.open(reader);
  await openPerfume(app, perfume);
  await expect(app.text(review.text)).toBeVisible();
  await expect(app.text('Deleted user')).toBeVisible();
  await expect(app.text(author.nickname)).toHaveCount(0);
});

test('the deletion preview omits posts for a member who has none', async ({ app, api }) => {
  await app.open(await api.signUp());

  await openDeletion(app);
  await app.text('Erased right now').waitFor();

  await expect(app.text('Deleted user')).toHaveCount(0);
});

test('after deletion the device holds no personal marker, and the receipt’s link opens', async ({
  app,
  api,
  page,
  context,
}) => {
  const member = await api.signUp();
  const markers = [member.id, member.email, member.nickname, ...Object.values(member.tokens)];
  const markersOnDevice = async () => {
    const storage = await storageOf(page);
    return markers.filter(marker => storage.includes(marker));
  };
  await app.open(member);
  await app.button('Take the taste test').click();
  await answerQuestions(page, 'B');
  await page.reload();
  await openDeletion(app);
  const download = page.waitForEvent('download');
  await app.button('Download my data first').click();
  expect(JSON.stringify(await json(await (await download).createReadStream()))).toContain(
    member.email,
  );
  await expect.poll(markersOnDevice).toEqual(markers);

  await confirm(app, member);
  const receiptPage = context.waitForEvent('page');
  await app.button('Check on the deletion').click();
  await expect((await receiptPage).getByRole('heading', { level: 1 })).toContainText(/deleted/i);
  expect(await markersOnDevice()).toEqual([]);

  await app.button('Done').click();
  await expect
    .poll(() => page.evaluate(() => Object.keys(localStorage).sort()))
    .toEqual(['launched', 'offlineCache']);
  expect(await markersOnDevice()).toEqual([]);
});

test('a deletion whose answer is lost still ends in a receipt', async ({ app, api, page }) => {
  const member = await api.signUp();
  await app.open(member);
  await openDeletion(app);
  await cutDeletion(page, api, { afterServer: true });

  await confirm(app, member);

  await expect(app.text('Your account is deleted')).toBeVisible();
  await member.get('/me').expect(401);
});

test('a deletion that never arrived deletes nothing, and can be tried again', async ({
  app,
  api,
  page,
}) => {
  const member = await api.signUp();
  await app.open(member);
  await openDeletion(app);
  await cutDeletion(page, api, { afterServer: false });

  await confirm(app, member);
  await expect(app.text('Nothing was deleted')).toBeVisible();
  await app.expectAccessible();
  await member.get('/me').expect(200);

  await page.unrouteAll();
  await app.button('Try again').click();
  await expect(app.text('Your account is deleted')).toBeVisible();
});

test('the member’s other device clears itself at its next contact', async ({ app, api, page }) => {
  const member = await api.signUp();
  await app.open(member);
  await expect.poll(() => storageOf(page)).toContain(member.email);
  await page.waitForLoadState('networkidle');

  await member.delete('/me').expect(200);
  await app.tab('Search').click();

  await expect(app.text('You’ve been signed out on this device.')).toBeVisible();
  expect(await storageOf(page)).not.toContain(member.id);
});
