import sharp from 'sharp';

export const plainPicture = (width = 64, height = 64, background = 'plum') =>
  sharp({ create: { width, height, channels: 3, background } });

export const smallJpeg = () => plainPicture().jpeg().toBuffer();
