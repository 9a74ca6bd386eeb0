import { pickPhoto } from './pickPhoto';

afterEach(() => jest.restoreAllMocks());

test.each([
  ['cancelled', { didCancel: true }],
  ['refused', { errorCode: 'permission' }],
  ['failed', { errorCode: 'others' }],
  ['failed', { assets: [] }],
])('a pick is %s when the picker answers %j', async (outcome, answer) => {
  expect(await pickPhoto(async () => answer)).toEqual({ outcome });
});

test.each([
  ['image/png', 'image/png'],
  [null, 'image/jpeg'],
])('a photo of type %s is sent as %s, without its own file name', async (type, sentType) => {
  const append = jest.spyOn(FormData.prototype, 'append');
  const uri = 'file:///cache/copy';

  const pick = await pickPhoto(async () => ({ assets: [{ uri, type, fileName: 'At home.heic' }] }));

  expect(pick).toEqual({ outcome: 'picked', form: expect.any(FormData) });
  expect(append.mock.calls).toEqual([['file', { uri, name: 'photo', type: sentType }]]);
});
