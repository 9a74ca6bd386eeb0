import sharp from 'sharp';
import { english } from '../../locales/english';
import { french } from '../../locales/french';
import { signUpTested, takeTest } from '../server/taste';
import { expect, test } from './support/fixtures';
import { cardOn } from './support/taste-test';

const EXTREME_SCORES = Array.from({ length: 16 }, (_, index) =>
  [...index.toString(2).padStart(4, '0')].map(bit => 4 * Number(bit)),
);

/** Runs in the page: the texts that come near an edge, or touch another text, the radar or a dot. */
function crampedTexts(card) {
  const { left, right } = card.getBoundingClientRect();
  const parts = [...card.querySelectorAll('text, polygon, circle')];
  const overlap = (one, other) =>
    one.left < other.right &&
    other.left < one.right &&
    one.top + 1 < other.bottom &&
    other.top + 1 < one.bottom;
  return [...card.querySelectorAll('text')]
    .filter(text => {
      const box = text.getBoundingClientRect();
      return (
        box.left < left + 12 ||
        box.right > right - 12 ||
        parts.some(part => part !== text && overlap(box, part.getBoundingClientRect()))
      );
    })
    .map(text => text.textContent);
}

test('the card has a text equivalent, explains its letters, and is shared 1080 pixels wide', async ({
  app,
  api,
  page,
}) => {
  await app.open(await signUpTested(api, [4, 3, 2, 1]));
  await app.tab('Profile').click();
  await app.button('My identity').click();
  await expect(app.text('You wear perfume for yourself')).toBeVisible();
  await expect(cardOn(page, 'WDSQ')).toHaveAccessibleName(
    /The Velvet Ember\. Rich, warm .* Warm: Warmth 4 out of 4\. .* Quiet: Boldness 1 out of 4\. Top families: Amber, Woody, Gourmand\.$/,
  );

  const [file] = await Promise.all([
    page.waitForEvent('download'),
    app.button('Share card').click(),
  ]);

  const image = sharp(await file.path());
  expect(file.suggestedFilename()).toBe('scentiform-WDSQ.png');
  expect(await image.metadata()).toMatchObject({ format: 'png', width: 1080, height: 1680 });
  expect((await image.stats()).isOpaque).toBe(true);
});

for (const [locale, translations] of Object.entries({ 'en-GB': english, 'fr-FR': french })) {
  test.describe(locale, () => {
    test.use({ locale });

    test('nothing clips or overlaps on any of the sixteen cards', async ({
      app,
      api,
      page,
      context,
    }) => {
      const member = await api.signUp();
      await page.clock.install();
      await app.open(member);
      await app.tab(translations.common.tabs.Profile).click();
      await app.button(translations.discovery.invitation.action).waitFor();

      for (const scores of EXTREME_SCORES) {
        // Reconnecting refetches the stale profile query, which is faster than a page reload.
        await context.setOffline(true);
        await expect(app.text(translations.common.offline.banner)).toBeVisible();
        const { scentCode } = (await takeTest(member, scores)).body;
        await page.clock.fastForward('00:45');
        await context.setOffline(false);

        const card = cardOn(page, scentCode);
        await expect(card).toContainText(translations.taste.identities[scentCode].title);
        expect(await card.evaluate(crampedTexts), scentCode).toEqual([]);
      }
    });
  });
}
