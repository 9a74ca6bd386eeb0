import { once } from 'node:events';
import { API_URL, scriptApi } from '../test/app/scriptedApi';
import { createTransport } from './transport';

const send = createTransport(API_URL, () => 'fr');

test('a query keeps its text, joins its lists and drops its empty values', async () => {
  const server = scriptApi({ 'GET /perfumes': null });
  const query = { q: 'D&G #1+', notes: ['oud', 'rose'], moods: [], genderLean: undefined, page: 2 };

  await send({ method: 'GET', path: '/perfumes', query });

  const [request] = server.requestsTo('GET /perfumes');
  expect(request.query).toEqual({ q: 'D&G #1+', notes: 'oud,rose', page: '2' });
  expect(request.headers).toEqual({ 'Accept-Language': 'fr' });
});

test('an upload leaves its content type to the platform, which adds the boundary', async () => {
  const server = scriptApi({ 'POST /me/avatar': null });
  const form = new FormData();

  await send({ method: 'POST', path: '/me/avatar', body: form });

  const [{ body, headers }] = server.requestsTo('POST /me/avatar');
  expect(body).toBe(form);
  expect(headers).not.toHaveProperty('Content-Type');
});

test('a request without a response times out', async () => {
  scriptApi({
    'GET /me': ({ signal }) => once(signal, 'abort').then(() => signal.throwIfAborted()),
  });

  const request = send({ method: 'GET', path: '/me' });
  jest.runOnlyPendingTimers();

  await expect(request).rejects.toThrow('timeout');
});
