import { signUpTested } from '../server/taste';
import { expect, test } from './support/fixtures';
import { answerQuestions, cardOn, getQuestionOptions } from './support/taste-test';

async function openTest(app) {
  await app.tab('For you').click();
  await app.button('Take the taste test').click();
}

const codeOf = async member => (await member.get('/me')).body.scentCode;

test('acceptance check 2: sixteen A answers give FLCQ, on the card and on the profile', async ({
  app,
  api,
  page,
}) => {
  await app.open(await api.signUp());
  await app.tab('Profile').click();
  await app.button('Take the taste test').click();
  await expect(getQuestionOptions(page).first()).toBeEnabled();
  await app.expectAccessible();

  await answerQuestions(page, 'A'.repeat(16));

  await expect(cardOn(page, 'FLCQ')).toContainText('FLCQ');
  await app.expectAccessible();
  await app.button('Back').click();
  await expect(app.tab('Profile')).toHaveAttribute('aria-selected', 'true');
  await expect(cardOn(page, 'FLCQ')).toContainText('FLCQ');
});

test('acceptance check 3: after seven answers and a restart, the test resumes at question 8', async ({
  app,
  api,
  page,
}) => {
  const member = await api.signUp();
  await app.open(member);
  await openTest(app);
  await answerQuestions(page, 'ABABABA');

  await page.reload();
  await openTest(app);

  await expect(app.text('8 of 16')).toBeVisible();
  await expect(app.text('What would you wear to a party?')).toBeVisible();
  expect(await codeOf(member)).toBeNull();
});

test('a retake keeps the old code until the last answer, then changes the picks', async ({
  app,
  api,
  page,
}) => {
  const member = await signUpTested(api, [0, 0, 0, 0]);
  await app.open(member);
  await app.tab('For you').click();
  await expect(app.text('for The Morning Dew')).toBeVisible();
  await app.tab('Profile').click();
  await app.button('My identity').click();

  await app.button('Retake test').click();
  await answerQuestions(page, 'B'.repeat(15));
  expect(await codeOf(member)).toBe('FLCQ');
  await answerQuestions(page, 'B');

  await expect(cardOn(page, 'WDSB')).toBeVisible();
  await app.button('See my 12 perfumes').click();
  await expect(app.text('for The Crimson Flame')).toBeVisible();
});

test('offline, a member can answer but not submit', async ({ app, api, page, context }) => {
  await app.open(await api.signUp());
  await openTest(app);
  await context.setOffline(true);

  await answerQuestions(page, 'BA'.repeat(8));

  await expect(app.text('You’re offline. Reconnect')).toBeVisible();
  await expect(app.button('Reveal my card')).toBeDisabled();
  await app.expectAccessible();
  await context.setOffline(false);
  await app.button('Reveal my card').click();
  await expect(cardOn(page, 'WLSQ')).toBeVisible();
});

test('both options of every question fit the smallest phone', async ({ app, api, page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await app.open(await api.signUp());
  await openTest(app);

  for (let number = 1; number <= 16; number++) {
    await expect(app.text(`${number} of 16`)).toBeVisible();
    await expect(getQuestionOptions(page).last()).toBeInViewport({ ratio: 1 });
    await answerQuestions(page, 'A');
  }
});

test('where a question has to scroll, the next one starts from its top', async ({
  app,
  api,
  page,
}) => {
  await app.open(await api.signUp());
  await openTest(app);
  await page.setViewportSize({ width: 320, height: 300 });

  await answerQuestions(page, 'B');

  await expect(app.text('Where would you go for a long walk?')).toBeInViewport();
});
