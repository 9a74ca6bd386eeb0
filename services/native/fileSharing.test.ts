import { Platform } from 'react-native';
import { createFileSharing } from './fileSharing';

const UUID = '3f2b8c1e-7a4d-4e9b-b6c5-0d1e2f3a4b5c';
const CARD = { name: 'my card.png', mimeType: 'image/png', content: 'cG5n', encoding: 'base64' };

function phoneWith(platform, paths = []) {
  jest.replaceProperty(Platform, 'OS', platform);
  const disk = new Map(paths.map(path => [path, []]));
  const under = folder => [...disk.keys()].filter(path => path.startsWith(`${folder}/`));
  const fs = {
    dirs: { CacheDir: '/app/cache', DocumentDir: '/app/Documents' },
    exists: async folder => under(folder).length > 0,
    ls: async folder =>
      (await fs.exists(folder))
        ? under(folder).map(path => path.slice(folder.length + 1))
        : Promise.reject(new Error('No such folder')),
    writeFile: async (path, ...written) => disk.set(path, written),
    unlink: async path => disk.delete(path),
  };
  const shareSheet = jest.fn();
  return { disk, shareSheet, files: createFileSharing(fs, shareSheet) };
}

afterEach(() => jest.restoreAllMocks());

test('a shared file is written to the cache and stays for the app that receives it', async () => {
  const { disk, shareSheet, files } = phoneWith('android');

  await files.share(CARD);

  expect(disk.get('/app/cache/outgoing/my card.png')).toEqual(['cG5n', 'base64']);
  expect(shareSheet).toHaveBeenCalledWith({
    url: 'file:///app/cache/outgoing/my%20card.png',
    type: 'image/png',
    failOnCancel: false,
  });
});

test.each([
  ['ios', `/app/tmp/${UUID.toUpperCase()}.jpg`, '/app/tmp/CFNetworkDownload_a1.tmp'],
  ['android', `/app/cache/rn_image_picker_lib_temp_${UUID}.heic`, '/app/cache/storage.lck'],
])('on %s, shared files and picked photos go and others stay', async (platform, photo, other) => {
  const { disk, files } = phoneWith(platform, [photo, other]);
  await files.share(CARD);

  await files.removeWrittenFiles();

  expect([...disk.keys()]).toEqual([other]);
});

test('having nothing to remove is not an error', async () => {
  await expect(phoneWith('android').files.removeWrittenFiles()).resolves.toBeUndefined();
});
