import type Svg from 'react-native-svg';
import { CARD_IMAGE_PIXELS, type CardCapture } from '../../services/device';
import { FONT_FACES } from './fonts';

/** In a browser, react-native-svg keeps the DOM element here. */
type BrowserSvg = Svg & { elementRef: { current: SVGSVGElement } };

export const browserCardCapture: CardCapture = {
  mountWidth: CARD_IMAGE_PIXELS,

  async toPng(card: BrowserSvg) {
    const copy = card.elementRef.current.cloneNode(true);
    copy
      .appendChild(document.createElementNS('http://www.w3.org/2000/svg', 'style'))
      .append(FONT_FACES);

    const image = new Image();
    image.src = `data:image/svg+xml,${encodeURIComponent(new XMLSerializer().serializeToString(copy))}`;
    await image.decode();

    const { clientWidth: width, clientHeight: height } = card.elementRef.current;
    const canvas = Object.assign(document.createElement('canvas'), { width, height });
    canvas.getContext('2d')?.drawImage(image, 0, 0, width, height);
    return canvas.toDataURL('image/png').split(',')[1];
  },
};
