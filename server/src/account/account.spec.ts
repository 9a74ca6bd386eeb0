import sharp from 'sharp';
import { MAX_UPLOAD_BYTES } from '../../../shared/limits';
import { plainPicture, smallJpeg } from '../../../test/server/pictures';
import { apiForSuite } from '../../../test/server/test-api';

const api = apiForSuite();

describe('a nickname', () => {
  const choose = async nickname => (await api.signUp(null)).put('/me/nickname').send({ nickname });

  test('is missing at first', async () => {
    const member = await api.signUp(null);
    expect((await member.get('/me')).body).toMatchObject({
      email: member.email,
      nickname: null,
      avatarUrl: null,
      scentCode: null,
      role: 'member',
    });
  });

  test.each([
    ['  amber \n hours ', 'amber hours'],
    ['Chloe\u0301', 'Chloé'],
    ['ｏｕｄ', 'oud'],
    ['\u202Eiris', 'iris'],
    ['👩‍👩‍👧'.repeat(20), '👩‍👩‍👧'.repeat(20)],
    ["<b>'); --", "<b>'); --"],
  ])('typed as %j is kept as %j', async (typed, kept) => {
    expect((await choose(typed)).body.nickname).toBe(kept);
  });

  test.each([
    'x',
    ' x ',
    '🌹',
    'x'.repeat(21),
    '\u3164\u3164',
    'a\ud800b',
    'DELETED  user',
    'deleted_user',
    'utilisateur supprime',
    7,
    null,
  ])('%j is refused on its field', async typed => {
    const { status, body } = await choose(typed);
    expect([status, Object.keys(body.fields)]).toEqual([422, ['nickname']]);
  });

  test('is unique ignoring case, also when asked for at once, and its owner may recase it', async () => {
    const members = await Promise.all([api.signUp(null), api.signUp(null), api.signUp(null)]);
    const spellings = ['Éclat', 'ÉCLAT', 'écl\u200Dat'];
    const answers = await Promise.all(
      members.map((member, index) =>
        member.put('/me/nickname').send({ nickname: spellings[index] }),
      ),
    );
    expect(answers.map(answer => answer.status).sort()).toEqual([200, 409, 409]);
    await members[answers.findIndex(answer => answer.ok)]
      .put('/me/nickname')
      .send({ nickname: 'éClat' })
      .expect(200);
  });
});

describe('an avatar', () => {
  const upload = (member, bytes) => member.post('/me/avatar').attach('file', bytes, 'photo.jpg');
  const download = url => api.guest.get(new URL(url).pathname);

  test('is turned upright, re-encoded and stripped of metadata', async () => {
    const redLeftHalf = await plainPicture(50, 100, 'red')
      .extend({ right: 50, background: 'blue' })
      .png()
      .toBuffer();
    const sideways = sharp(redLeftHalf)
      .withMetadata({ orientation: 6 })
      .withExifMerge({ IFD0: { Artist: 'Secret Name' } });
    const { body } = await upload(await api.signUp(), await sideways.jpeg().toBuffer()).expect(200);

    const served = await download(body.avatarUrl)
      .expect('Content-Type', 'image/jpeg')
      .expect('Cache-Control', 'no-store');
    const { width, height, exif } = await sharp(served.body).metadata();
    const [red, , blue] = await sharp(served.body)
      .extract({ left: 350, top: 20, width: 1, height: 1 })
      .raw()
      .toBuffer();
    expect({ width, height, exif }).toEqual({ width: 400, height: 400, exif: undefined });
    expect(red - blue).toBeGreaterThan(200);
  });

  test('takes the earlier one away', async () => {
    const member = await api.signUp();
    const earlier = await upload(member, await smallJpeg());
    await upload(member, await smallJpeg()).expect(200);
    expect((await download(earlier.body.avatarUrl)).status).toBe(404);
  });

  test.each([
    ['text', async () => Buffer.from('not a picture'), 'invalid_image'],
    ['an empty file', async () => Buffer.alloc(0), 'invalid_image'],
    [
      'SVG',
      async () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
      'invalid_image',
    ],
    [
      'a cut-off JPEG',
      async () => (await plainPicture(900, 900).jpeg().toBuffer()).subarray(0, 900),
      'invalid_image',
    ],
    [
      'too many pixels',
      () => plainPicture(8000, 7000).png({ compressionLevel: 1 }).toBuffer(),
      'invalid_image',
    ],
    ['too many bytes', async () => Buffer.alloc(MAX_UPLOAD_BYTES + 1), 'too_large'],
  ])('stays as it was after an upload of %s', async (_, makeBytes, code) => {
    const member = await api.signUp();
    const { avatarUrl } = (await upload(member, await smallJpeg()).expect(200)).body;
    expect((await upload(member, await makeBytes())).body.code).toBe(code);
    expect((await member.get('/me')).body.avatarUrl).toBe(avatarUrl);
  });
});
