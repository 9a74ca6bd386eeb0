import { postReview } from '../server/posts';
import { expect, test } from './support/fixtures';

const title = page => page.getByRole('heading', { level: 1 });

async function receiptLink(api, { email }) {
  const { body } = await api.guest.get('/dev/mail').query({ to: email });
  return body[0].text.match(/^http\S+$/m)[0];
}

test('the web page deletes an account by mailed code, and its receipt opens', async ({
  app,
  api,
  page,
}) => {
  const member = await api.signUp();
  await page.goto(`${api.url}/delete-account`);
  await app.expectAccessible();
  await app.field('The email of your account').fill(member.email);
  await app.button('Send me a code').click();

  await app.field('Six-digit code').fill('12');
  await app.button('Delete my account').click();
  await expect(app.field('Six-digit code')).toHaveAccessibleDescription(/Enter the six digits/);
  await app.expectAccessible();

  await app.field('Six-digit code').fill(await api.latestCode(member.email));
  await page.keyboard.press('Enter');
  await expect(title(page)).toHaveText('Your request is confirmed');
  await app.expectAccessible();
  await member.get('/me').expect(401);

  await page.goto(await receiptLink(api, member));
  await expect(title(page)).toHaveText('Your account is deleted');
  await expect(title(page)).toHaveCSS('font-family', /^Fraunces/);
  await app.expectAccessible();
  await page.getByRole('link', { name: 'Français' }).click();
  await expect(title(page)).toHaveText('Votre compte est supprimé');
});

test.describe('in French, without JavaScript', () => {
  test.use({ locale: 'fr-FR', javaScriptEnabled: false });

  test('the web page also erases posts at once, after a second code', async ({
    app,
    api,
    page,
  }) => {
    const member = await api.signUp();
    const [perfume] = await api.sql('SELECT id FROM perfumes LIMIT 1');
    const review = await postReview(member, perfume.id);

    await page.goto(`${api.url}/delete-account`);
    await app.field('L’e-mail de votre compte').fill(member.email);
    await app.button('Recevoir un code').click();
    await page.getByRole('checkbox').check();
    await app.button('Envoyer un nouveau code').click();
    await expect(page.getByRole('checkbox')).toHaveAttribute('checked');
    await app.field('Code à six chiffres').fill(await api.latestCode(member.email));
    await app.button('Supprimer mon compte').click();

    await expect(title(page)).toHaveText('Votre demande est confirmée');
    await api.guest.get(`/reviews/${review.id}`).expect(404);
  });
});
