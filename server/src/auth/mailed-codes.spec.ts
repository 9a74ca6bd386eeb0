import { randomUUID } from 'node:crypto';
import { MINUTE } from '../../../shared/durations';
import { apiForSuite, startApi } from '../../../test/server/test-api';
import { MailedCodesService } from './mailed-codes.service';

const api = apiForSuite();
let email;
beforeEach(() => (email = `${randomUUID()}@scentiform.test`));

const ask = (server = api) => server.guest.post('/auth/code').send({ email });
const attempt = (code, server = api) => server.guest.post('/auth/signin').send({ email, code });
const otherThan = code => String((Number(code) + 1) % 1e6).padStart(6, '0');
const statusesOf = responses => responses.map(response => response.status).sort();

test('a mailed code signs in once', async () => {
  const code = await api.askForCode(email);
  expect(statusesOf(await Promise.all([attempt(code), attempt(code), attempt(code)]))).toEqual([
    200, 401, 401,
  ]);
});

test('an address is trimmed and case-folded', async () => {
  const first = await api.signIn(email);
  const again = await api.signIn(`  ${email.toUpperCase()} `);
  expect(again.id).toBe(first.id);
});

test('a code works only for its own address', async () => {
  const code = await api.askForCode(`other-${email}`);
  expect((await attempt(code)).body.code).toBe('wrong_code');
});

test('a code lasts ten minutes, and asking again does not kill it', async () => {
  const [first, second] = [await api.askForCode(email), await api.askForCode(email)];
  api.clock.advance(9 * MINUTE);
  await attempt(first).expect(200);
  api.clock.advance(MINUTE);
  await attempt(second).expect(401);
});

test('five wrong tries lock the address for the rest of 15 minutes, new code or not', async () => {
  const code = await api.askForCode(email);
  const tries = await Promise.all(Array.from({ length: 7 }, () => attempt(otherThan(code))));
  expect(statusesOf(tries)).toEqual([401, 401, 401, 401, 401, 429, 429]);

  api.clock.advance(10 * MINUTE);
  const newCode = await api.askForCode(email);
  const refusal = await attempt(newCode).expect(429);
  expect(refusal.body.message).toBe('Too many wrong codes were tried. Try again in 5 minutes.');
  expect(Number(refusal.headers['retry-after'])).toBe(refusal.body.retryAfterSeconds);

  api.clock.advance(5 * MINUTE);
  await attempt(newCode).expect(200);
});

test('two servers share the codes and the five mails of an address', async () => {
  const second = await startApi({ env: api.env, clock: api.clock, mailer: api.mailer });
  const asks = await Promise.all([api, second, api, second, api, second].map(ask));
  const signIn = await attempt(await api.latestCode(email), second);
  await second.stop();
  expect(statusesOf(asks)).toEqual([204, 204, 204, 204, 204, 429]);
  expect(api.mailer.read(email)).toHaveLength(5);
  expect(signIn.status).toBe(200);
});

test('no answer tells whether an address has an account', async () => {
  const answersFor = async () => {
    const refusal = await attempt(otherThan(await api.askForCode(email)));
    return [refusal.status, refusal.body, api.mailer.read(email)[0].subject];
  };
  const withoutAccount = await answersFor();
  await api.signIn(email);
  expect(await answersFor()).toEqual(withoutAccount);
});

test('neither the code nor the address is stored or logged, and the row goes after 15 minutes', async () => {
  const code = await api.askForCode(email);
  const stored = () =>
    api.database.rows(`SELECT encode(address_hash || code_hash, 'escape') FROM sign_in_codes`);
  const kept = JSON.stringify([await stored(), api.logs]);
  expect(kept).not.toContain(email);
  expect(kept).not.toMatch(new RegExp(`\\b${code}\\b`));

  api.clock.advance(16 * MINUTE);
  await api.app.get(MailedCodesService).forgetExpired();
  expect(await stored()).toEqual([]);
});

test('the mail is in the language of the request', async () => {
  await ask().set('Accept-Language', 'fr-CA,fr;q=0.9,en;q=0.5');
  expect(api.mailer.read(email)[0].subject).toBe('Votre code de connexion Scentiform');
});

test('with mail down, asking says so and uses up none of the five mails', async () => {
  const down = jest.spyOn(api.mailer, 'sendMail').mockRejectedValue(new Error(`550 no ${email}`));
  for (let time = 0; time < 6; time++) {
    expect((await ask().expect(503)).body.code).toBe('mail_unavailable');
  }
  down.mockRestore();
  await ask().expect(204);
  expect(api.logs.join()).not.toContain(email);
});

test.each([
  '',
  'nobody',
  'a@b.test,c@d.test',
  '"a\r\nBcc: c@d.test"@b.test',
  `${'a'.repeat(300)}@b.test`,
])('the address %j is refused on its field', async address => {
  email = address;
  expect((await ask().expect(422)).body.fields).toEqual({ email: 'Enter a valid email address.' });
});
