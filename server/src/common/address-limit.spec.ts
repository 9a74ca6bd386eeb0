import { apiForSuite } from '../../../test/server/test-api';

const api = apiForSuite({ env: { RATE_LIMIT_PER_MINUTE: '40', TRUST_PROXY: '1' } });

async function refusalsAmong(count, send) {
  const answers = await Promise.all(Array.from({ length: count }, (_, index) => send(index)));
  return answers.filter(answer => !answer.ok).map(answer => answer.body.code);
}

test('each network address has its own allowance', async () => {
  const from = address => () => api.guest.get('/banners').set('X-Forwarded-For', address);
  expect(await refusalsAmong(41, from('192.0.2.1'))).toEqual(['rate_limited']);
  expect(await refusalsAmong(40, from('192.0.2.2'))).toEqual([]);
});

test('asking for codes gets a twentieth of it, whatever the mail addresses', async () => {
  const ask = index => api.guest.post('/auth/code').send({ email: `${index}@scentiform.test` });
  expect(await refusalsAmong(3, ask)).toEqual(['rate_limited']);
});
