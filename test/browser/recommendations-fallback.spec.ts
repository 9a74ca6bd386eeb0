import { signUpTested } from '../server/taste';
import { expect, test } from './support/fixtures';

test.use({ model: 'failing' });

test('acceptance check 9: when the model fails, twelve perfumes have templated reasons', async ({
  app,
  api,
  page,
}) => {
  await app.open(await signUpTested(api));
  await app.tab('For you').click();

  await app.button('Refresh').click();

  await expect(app.text('Your picks are up to date.')).toBeVisible();
  await expect(page.getByTestId('pick')).toHaveText(Array(12).fill(/Shares notes: \w/));
});
