import { PixelRatio } from 'react-native';
import { SECOND } from '../../shared/durations';
import { CARD_IMAGE_PIXELS, type CardCapture } from '../device';

const CAPTURE_TIMEOUT = 10 * SECOND;

export const cardCapture: CardCapture = {
  // Given a size, iOS enlarges the canvas without scaling the drawing, so the view sets the size.
  mountWidth: CARD_IMAGE_PIXELS / PixelRatio.get(),

  async toPng(card) {
    // On failure the library calls back with nothing, or never.
    const png = await new Promise<string | undefined>(resolve => {
      const timer = setTimeout(() => resolve(undefined), CAPTURE_TIMEOUT);
      card.toDataURL(base64 => {
        clearTimeout(timer);
        resolve(base64);
      });
    });
    if (!png) {
      throw new Error('The card could not be captured.');
    }
    return png;
  },
};
