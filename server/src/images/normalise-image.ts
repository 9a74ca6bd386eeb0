import pLimit from 'p-limit';
import sharp, { type ResizeOptions } from 'sharp';
import { refusedField } from '../common/api-error';

const MAX_MEGAPIXELS = 52;
const FORMATS = ['jpeg', 'png', 'webp'];

const FRAMES = {
  avatar: { width: 400, height: 400, fit: 'cover' },
  banner: { width: 1200, height: 520, fit: 'cover' },
  perfume: { width: 800, height: 800, fit: 'inside', withoutEnlargement: true },
} satisfies Record<string, ResizeOptions>;

// Limits memory use: no operation cache, and one image at a time on one thread.
sharp.cache(false);
sharp.concurrency(1);
const runSerially = pLimit(1);

/** Re-encodes `bytes` as an auto-oriented JPEG without metadata, resized to `frame`. */
export async function normaliseImage(bytes: Buffer, frame: keyof typeof FRAMES): Promise<Buffer> {
  try {
    const image = sharp(bytes, { limitInputPixels: MAX_MEGAPIXELS * 1e6, failOn: 'error' });
    const { format } = await image.metadata();
    if (FORMATS.includes(format)) {
      image.rotate().resize(FRAMES[frame]).flatten({ background: 'white' }).jpeg({ quality: 85 });
      return await runSerially(() => image.toBuffer());
    }
  } catch {
    // sharp's errors have no codes, so each maps to `invalid_image`.
  }
  const message = `Use an undamaged JPEG, PNG or WebP image of at most ${MAX_MEGAPIXELS} megapixels.`;
  throw refusedField('invalid_image', 'file', message);
}
