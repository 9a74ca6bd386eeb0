import { setOf, signUpTested } from '../server/taste';
import { expect, test } from './support/fixtures';

const textsOf = ({ items }) => items.map(({ perfume, reason }) => perfume.name + reason);

async function openPicks({ app, api, page }) {
  const member = await signUpTested(api);
  const set = await setOf(member);
  const picks = page.getByTestId('pick');
  await app.open(member);
  await app.tab('For you').click();
  await expect(picks).toContainText(textsOf(set));
  return { member, set, picks };
}

test('acceptance check 1: a guest who opens For you is asked to sign in', async ({
  app,
  api,
  page,
}) => {
  const { email } = await signUpTested(api);
  await app.open();

  await app.tab('For you').click();
  await expect(app.text('Sign in and take the taste test')).toBeVisible();
  await app.expectAccessible();

  await app.button('Sign in').click();
  await app.signIn(email);
  await expect(page.getByTestId('pick')).toHaveCount(12);
  await app.expectAccessible();
});

test('acceptance check 10: a perfume that the member owns is not recommended', async ({
  app,
  api,
  page,
}) => {
  const { set, picks } = await openPicks({ app, api, page });
  const owned = picks.filter({ has: page.getByText(set.items[0].perfume.name, { exact: true }) });

  await owned.getByRole('button').first().click();
  await Promise.all([
    page.waitForResponse(response => response.request().method() === 'PUT'),
    page.getByRole('checkbox', { name: 'Owned' }).click(),
  ]);
  await app.button('Back').click();
  await expect(owned.getByRole('checkbox', { name: 'Owned' })).toBeChecked();
  await app.button('Refresh').click();

  await expect(owned).toHaveCount(0);
  await expect(picks).toHaveCount(12);
});

test('the screen and the server agree after "Not for me", and after its undo', async ({
  app,
  api,
  page,
}) => {
  const { member, set, picks } = await openPicks({ app, api, page });

  await app.button('Not for me').nth(1).click();
  await app.button('Undo').waitFor();
  const replaced = textsOf(await setOf(member));
  expect(replaced).not.toEqual(textsOf(set));
  await expect(picks).toContainText(replaced);

  await app.button('Undo').click();
  await expect(picks).toContainText(textsOf(set));
  expect(await setOf(member)).toEqual(set);
});
