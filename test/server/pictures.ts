import sharp from 'sharp';

export const plainPicture = (width = 64, height = 64, background = 'plum') =>
  sharp({ create: { width, height, channels: 3, background } });

export const smallJpeg = () => plainPicture().jpeg().toBuffer();

/** Posts a small JPEG to `path` as `member`, and returns the response body. */
export async function uploadImage(member, path = '/admin/banner-images') {
  const response = await member.post(path).attach('file', await smallJpeg(), 'a.jpg');
  return response.body;
}
