import { DAY, HOUR } from '../../../shared/durations';
import { uploadImage } from '../../../test/server/pictures';
import { startApi } from '../../../test/server/test-api';
import { ImagesService } from './images.service';

let api, moderator;

beforeEach(async () => {
  api = await startApi();
  moderator = await api.signUpModerator();
});

afterEach(() => api.stop());

const getStatus = async url => (await fetch(url)).status;

async function runCleanupAfter(duration) {
  api.clock.advance(duration);
  await api.app.get(ImagesService).deleteUnreferencedImages();
}

describe('the image cleanup', () => {
  test('deletes an unreferenced image older than one day', async () => {
    const { imageUrl } = await uploadImage(moderator);
    await runCleanupAfter(DAY + HOUR);
    expect(await getStatus(imageUrl)).toBe(404);
  });

  test('keeps an unreferenced image newer than one day', async () => {
    const { imageUrl } = await uploadImage(moderator);
    await runCleanupAfter(HOUR);
    expect(await getStatus(imageUrl)).toBe(200);
  });

  test('keeps a banner image', async () => {
    const { imageId, imageUrl } = await uploadImage(moderator);
    await moderator.post('/admin/banners').send({ title: 'Oud', imageId, filter: {} }).expect(201);
    await runCleanupAfter(DAY + HOUR);
    expect(await getStatus(imageUrl)).toBe(200);
  });

  test('keeps a perfume image', async () => {
    const { imageId, imageUrl } = await uploadImage(moderator);
    await api.addPerfume({ image_id: imageId });
    await runCleanupAfter(DAY + HOUR);
    expect(await getStatus(imageUrl)).toBe(200);
  });

  test('keeps an avatar', async () => {
    const { avatarUrl } = await uploadImage(moderator, '/me/avatar');
    await runCleanupAfter(DAY + HOUR);
    expect(await getStatus(avatarUrl)).toBe(200);
  });
});
