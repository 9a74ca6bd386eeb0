import { deleteAccount, newReceiptKey, reachPurgeDate } from '../../../../test/server/deletion';
import { apiForSuite } from '../../../../test/server/test-api';

const api = apiForSuite();

const submit = (step, form, server = api) =>
  server.guest
    .post(`/delete-account/${step}`)
    .type('form')
    .send(form)
    .expect('Content-Type', /html/);

async function deleteByMail(email) {
  const asked = await submit('code', { email }).expect(200);
  const done = await submit('confirm', { email, code: await api.latestCode(email) }).expect(200);
  return [asked.text, done.text].map(page => page.replaceAll(email, 'ADDRESS'));
}

test('an address without an account gets the same pages, and no account', async () => {
  const member = await api.signUp();
  expect(await deleteByMail('nobody@scentiform.test')).toEqual(await deleteByMail(member.email));
  expect(await api.database.rows('SELECT id, auth_subject FROM users')).toEqual([
    { id: member.id, auth_subject: null },
  ]);
});

test('a sign-in code deletes nothing, and a deletion code signs nobody in', async () => {
  const member = await api.signUp();
  const { email } = member;
  await submit('confirm', { email, code: await api.askForCode(email) }).expect(
    401,
    /code is wrong/,
  );
  await submit('code', { email }).expect(200);
  await api.guest
    .post('/auth/signin')
    .send({ email, code: await api.latestCode(email) })
    .expect(401);
  await member.get('/me').expect(200);
});

test('after five wrong codes even the right one must wait', async () => {
  const member = await api.signUp();
  const { email } = member;
  for (let attempt = 0; attempt < 5; attempt++) {
    await submit('confirm', { email, code: '000000' }).expect(401);
  }
  await submit('code', { email }).expect(200);
  await submit('confirm', { email, code: await api.latestCode(email) }).expect(429, /in 15 min/);
  await member.get('/me').expect(200);
});

test('what was typed comes back as text, beside its error', async () => {
  const { text } = await submit('code', { email: '"><script>' }).expect(422, /valid email address/);
  expect(text).toContain('value="&quot;&gt;&lt;script&gt;"');
});

test('with mail down, the page says so', async () => {
  jest.spyOn(api.mailer, 'sendMail').mockRejectedValueOnce(new Error('Down'));
  await submit('code', { email: 'a@scentiform.test' }).expect(503, /can’t send email/);
});

test('the receipt page follows the deletion, in the language that is asked for', async () => {
  const { receiptKey, purgeBy } = await deleteAccount(await api.signUp());
  const path = `/delete-account/receipt/${receiptKey}`;
  await api.guest.get(path).expect(200, new RegExp(`Erased by ${new Date(purgeBy).getUTCDate()} `));
  await reachPurgeDate(api);
  await api.guest
    .get(path)
    .set('Accept-Language', 'fr-CA')
    .expect(200, /Tout est effacé/);
  await api.guest
    .get(`${path}?lang=en`)
    .set('Accept-Language', 'fr')
    .expect(200, /Everything is erased/);
});

test('an unknown receipt gets a page, which leaks no referrer and works over plain HTTP', async () => {
  const { headers } = await api.guest
    .get(`/delete-account/receipt/${newReceiptKey()}`)
    .expect(404, /no deletion was recorded/)
    .expect('Referrer-Policy', 'no-referrer')
    .expect('Cache-Control', 'no-store')
    .expect('Content-Security-Policy', /script-src 'none'/);
  expect(headers['content-security-policy']).not.toContain('upgrade-insecure-requests');
});

test('only the pages’ own files are served', async () => {
  await api.guest
    .get('/delete-account/assets/Fraunces-Bold.ttf')
    .expect('Content-Type', 'font/ttf');
  await api.guest.get('/delete-account/assets/..%2Frules.ts').expect(404);
});

describe('with a low limit per network address', () => {
  const limited = apiForSuite({ env: { RATE_LIMIT_PER_MINUTE: '20' } });

  test('the forms share sign-in’s allowance, and a refusal keeps what was typed', async () => {
    const email = 'a@scentiform.test';
    await limited.askForCode(email);
    for (const step of ['code', 'confirm']) {
      await submit(step, { email }, limited).expect(429, new RegExp(`value="${email}"`));
    }
  });
});
