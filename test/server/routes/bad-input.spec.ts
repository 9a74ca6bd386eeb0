import fc from 'fast-check';
import { apiForSuite } from '../test-api';
import { addSmallCatalogue } from '../training';
import { byName, ROUTES } from './route-table';
import { buildScene } from './scene';
import { sendRequest } from './send-request';

const api = apiForSuite({ prepare: addSmallCatalogue });

let scene;
beforeAll(async () => {
  scene = await buildScene(api);
  await api.setRole(scene.owner, 'moderator');
});

const validRequestFor = route => route.build({ ...scene, caller: scene.owner });
const send = (route, request) => sendRequest(scene.owner, route, request);
const nested = depth => JSON.parse('['.repeat(depth) + ']'.repeat(depth));

// No field of any route accepts one of these.
const badText = fc.oneof(
  fc.string().map(text => `${text}\0${text}x`.padEnd(25, 'x')),
  fc.constant('9'.repeat(2500)),
);
const badJson = fc.oneof(
  badText,
  fc.string().map(text => `ten letters ${text}\ud800`),
  fc.constantFrom(
    1e308,
    -(2 ** 53),
    2 ** 31,
    0.5,
    [[]],
    [null],
    [7],
    [{}],
    nested(3),
    nested(2000),
  ),
  fc
    .dictionary(
      fc.constantFrom('toString', 'constructor', '__proto__', 'length'),
      fc.jsonValue({ maxDepth: 1 }),
    )
    .map(odd => ({ ...odd, q: 7 })),
);
const BAD_VALUES = { params: badText, query: badText, form: badText, body: badJson };

// A page falls back to the browser's language.
const fieldsOf = request =>
  Object.keys(BAD_VALUES).flatMap(part =>
    Object.keys(request[part] ?? {})
      .filter(field => field !== 'lang')
      .map(field => [part, field]),
  );

function expectRefusal({ status, type, body }, field?) {
  expect([400, 404, 413, 422]).toContain(status);
  if (type === 'application/json') {
    expect(body).toMatchObject({ code: expect.any(String), message: expect.any(String) });
  }
  if (field && body.fields) {
    expect(Object.keys(body.fields).join()).toContain(field);
  }
}

test.each(byName(ROUTES))('%s refuses bad values and an oversized body', async (_, route) => {
  const request = await validRequestFor(route);
  for (const [part, field] of fieldsOf(request)) {
    await fc.assert(
      fc.asyncProperty(BAD_VALUES[part], async value => {
        expectRefusal(
          await send(route, { ...request, [part]: { ...request[part], [field]: value } }),
          field,
        );
      }),
      { seed: 422, numRuns: part === 'body' ? 25 : 6 },
    );
  }
  const oversized = { [request.form ? 'form' : 'body']: { padding: 'x'.repeat(200_000) } };
  expect((await send(route, { params: request.params, ...oversized })).status).toBe(413);
});

test.each(['/me/avatar', '/admin/banner-images'])(
  '%s refuses a broken image or upload',
  async path => {
    const broken = fc
      .tuple(fc.nat(150), fc.uint8Array())
      .map(([kept, noise]) => Buffer.concat([scene.jpeg.subarray(0, kept), noise]));
    await fc.assert(
      fc.asyncProperty(broken, async file =>
        expectRefusal(await send({ method: 'POST', path }, { file }), 'file'),
      ),
      { seed: 422, numRuns: 25 },
    );
    const upload = () => scene.owner.post(path);
    expectRefusal(await upload().attach('photo', scene.jpeg, 'a.jpg'));
    expectRefusal(await upload().send({ file: 'a.jpg' }));
    expectRefusal(await upload().type('multipart/form-data').send('no boundary'));
    expectRefusal(await upload().type('multipart/form-data; boundary=b').send('--b\r\nCut: off'));
    expectRefusal(await upload().type('multipart/mixed; boundary=b').send('--b--'));
  },
);

test.each([
  ['cut-off JSON', '{"email":', {}],
  ['a list', '[]', {}],
  ['nothing but nesting', '['.repeat(50_000) + ']'.repeat(50_000), {}],
  ['deep nesting in an unknown field', `{"a":${'['.repeat(50_000)}${']'.repeat(50_000)}}`, {}],
  ['an unknown character set', '{}', { 'Content-Type': 'application/json; charset=ebcdic' }],
  ['false compression', '{}', { 'Content-Encoding': 'gzip' }],
])('a body of %s is a bad request', async (_, body, headers) => {
  const answer = await api.guest.post('/auth/code').type('json').set(headers).send(body);
  expect([answer.status, answer.body.code]).toEqual([400, 'bad_request']);
});

test.each(['/perfumes/%E0%A4%A', '/perfumes?q=a&q=b', '/perfumes?page=1e9', '/perfumes?page=-1'])(
  'GET %s is refused',
  async path => {
    expectRefusal(await api.guest.get(path));
  },
);
