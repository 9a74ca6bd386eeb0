import AsyncStorage from '@react-native-async-storage/async-storage';
import { DAY, HOUR } from '../shared/durations';
import { anAccount, tokensFor } from '../test/app/members';
import { memoryDevice } from '../test/app/memoryDevice';
import { API_URL, heldAnswer, lostConnection, refusal, scriptApi } from '../test/app/scriptedApi';
import { openSession } from './session';

const account = anAccount();

/** A session whose server accepts only the tokens that a refresh gives. */
function signedIn({ tokens = tokensFor(account), fresh = tokensFor(account), answers } = {}) {
  const server = scriptApi({
    'GET /me': ({ headers }) =>
      headers.Authorization === `Bearer ${fresh.accessToken}` ? account : refusal('unauthorized')(),
    'POST /auth/refresh': fresh,
    ...answers,
  });
  const device = Object.assign(memoryDevice(), { keychain: tokens });
  const ending = heldAnswer();
  const session = openSession({ apiUrl: API_URL, device, tokens, onEnd: ending.release });
  const refreshes = () => server.requestsTo('POST /auth/refresh');
  return { ...session, server, refreshes, device, ending, tokens, fresh };
}

test('ten parallel 401s cause one refresh, and the new tokens reach the keychain', async () => {
  const { api, refreshes, device, tokens, fresh } = signedIn();

  const answers = await Promise.all(Array.from({ length: 10 }, () => api.get('/me')));

  expect(answers).toEqual(Array(10).fill(account));
  expect(refreshes().map(({ body }) => body)).toEqual([{ refreshToken: tokens.refreshToken }]);
  expect(device.keychain).toEqual(fresh);
});

test('a 401 that arrives after the refresh is retried without another', async () => {
  const slow = heldAnswer();
  const { api, server, refreshes } = signedIn({ answers: { 'GET /banners': slow } });
  const banners = api.get('/banners');
  await api.get('/me');

  server.answer({ 'GET /banners': { items: [] } });
  slow.release(refusal('unauthorized')());

  expect(await banners).toEqual({ items: [] });
  expect(refreshes()).toHaveLength(1);
});

test('an expired token is refreshed before it is sent', async () => {
  const { api, server } = signedIn({ tokens: tokensFor(account, Date.now() - HOUR) });

  expect(await api.get('/me')).toEqual(account);
  expect(server.requestsTo('GET /me')).toHaveLength(1);
});

test('a device whose clock is a day ahead does not refresh at every request', async () => {
  const [tokens, fresh] = [0, 1].map(() => tokensFor(account, Date.now() - DAY));
  const { api, refreshes } = signedIn({ tokens, fresh });

  await api.get('/me');
  await api.get('/me');

  expect(refreshes()).toHaveLength(1);
});

test('a refused refresh ends the session', async () => {
  const { api, device, ending } = signedIn({
    answers: { 'POST /auth/refresh': refusal('unauthorized') },
  });

  await expect(api.get('/me')).rejects.toThrow('unauthorized');

  expect(await ending()).toBe('refused');
  expect(device.keychain).toBeNull();
});

test.each([
  ['a lost connection', lostConnection, 'unreachable'],
  ['a 503', refusal('unavailable'), 'unavailable'],
  ['a 429', refusal('rate_limited'), 'rate_limited'],
  ['a proxy’s own 401', () => new Response('<h1>Log in</h1>', { status: 401 }), 'unavailable'],
])('%s during a refresh keeps the member signed in', async (_name, failure, code) => {
  const { api, server, device, tokens, fresh } = signedIn({
    answers: { 'POST /auth/refresh': failure },
  });

  await expect(api.get('/me')).rejects.toThrow(code);
  expect(device.keychain).toEqual(tokens);

  server.answer({ 'POST /auth/refresh': fresh });
  expect(await api.get('/me')).toEqual(account);
});

test('nothing that arrives after the end is written back', async () => {
  const refresh = heldAnswer();
  const { api, storage, endSession, device, fresh } = signedIn({
    tokens: tokensFor(account, Date.now() - HOUR),
    answers: { 'POST /auth/refresh': refresh },
  });
  await storage.setItem('early', account.email);
  const request = api.get('/me');

  await endSession('left');
  refresh.release(fresh);
  await storage.setItem('late', account.email);

  await expect(request).rejects.toThrow('unauthorized');
  expect(device.keychain).toBeNull();
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});
