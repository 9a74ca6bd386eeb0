import { jwtDecode } from 'jwt-decode';
import { DAY, MINUTE } from '../../../shared/durations';
import { apiForSuite } from '../../../test/server/test-api';
import { addTripwires, interleave } from '../../../test/server/tripwire';
import { TokensService } from './tokens.service';

const api = apiForSuite({ prepare: addTripwires });

const refresh = ({ refreshToken }) => api.guest.post('/auth/refresh').send({ refreshToken });
const refreshed = async tokens => (await refresh(tokens).expect(200)).body;
const statusWith = async ({ accessToken }, path = '/me') =>
  (await api.withToken(accessToken).get(path)).status;

test('an access token lasts 15 minutes, and a refresh gives a new pair with the current role', async () => {
  const { tokens } = await api.signUpModerator();
  api.clock.advance(15 * MINUTE);
  expect(await statusWith(tokens)).toBe(401);

  const next = await refreshed(tokens);
  expect(next.refreshToken).not.toBe(tokens.refreshToken);
  expect(jwtDecode(next.accessToken).role).toBe('moderator');
  expect(await statusWith(next)).toBe(200);
});

test('a refresh whose answer was lost can be repeated within the grace', async () => {
  const { tokens } = await api.signUp();
  await refreshed(tokens);
  const retried = await refreshed(tokens);
  api.clock.advance(DAY);
  expect(await statusWith(await refreshed(retried))).toBe(200);
});

test('reuse after the grace ends that sign-in and no other', async () => {
  const member = await api.signUp();
  const otherDevice = await api.signIn(member.email);
  const next = await refreshed(member.tokens);
  api.clock.advance(2 * MINUTE);

  await refresh(member.tokens).expect(401);
  await refresh(next).expect(401);
  expect(await statusWith(next)).toBe(401);
  expect(await statusWith(otherDevice.tokens)).toBe(200);
});

test('two pairs from one token cannot both live on', async () => {
  const { tokens } = await api.signUp();
  const [one, other] = [await refreshed(tokens), await refreshed(tokens)];
  await refreshed(one);
  api.clock.advance(2 * MINUTE);
  expect((await refresh(other)).status).toBe(401);
});

test('a sign-in that is unused for 60 days ends and is forgotten', async () => {
  const idle = await api.signUp();
  api.clock.advance(61 * DAY);
  const active = await api.signUp();
  await refresh(idle.tokens).expect(401);
  await api.app.get(TokensService).forgetExpired();
  expect(await api.database.rows('SELECT user_id FROM sign_ins')).toEqual([{ user_id: active.id }]);
});

test('signing out ends both tokens, on open routes too', async () => {
  const member = await api.signUp();
  await member.post('/auth/signout').expect(204);
  await refresh(member.tokens).expect(401);
  expect(await statusWith(member.tokens, `/perfumes/${await api.addPerfume()}`)).toBe(401);
});

test('signing out during a refresh revokes the new refresh token', async () => {
  const member = await api.signUp();
  const [newTokens] = await interleave(
    api.database,
    ['refresh_tokens'],
    () => refreshed(member.tokens),
    () => member.post('/auth/signout').expect(204),
  );
  await refresh(newTokens).expect(401);
});

test('a token with changed claims is refused', async () => {
  const { accessToken } = (await api.signUp()).tokens;
  const claims = Buffer.from(JSON.stringify({ ...jwtDecode(accessToken), role: 'moderator' }));
  const changed = accessToken.split('.').with(1, claims.toString('base64url')).join('.');
  expect(await statusWith({ accessToken: changed })).toBe(401);
});
