import { CARD_COLORS } from './cardColors';

function luminance(color) {
  const [red, green, blue] = color
    .match(/\w\w/g)
    .map(pair => parseInt(pair, 16) / 255)
    .map(part => (part <= 0.04045 ? part / 12.92 : ((part + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(one, other) {
  const ratio = (luminance(one) + 0.05) / (luminance(other) + 0.05);
  return Math.max(ratio, 1 / ratio);
}

// Axe cannot judge text on a gradient.
test.each(Object.entries(CARD_COLORS))('%s has AA contrast across its card', (_, colors) => {
  for (const backdrop of [colors.glow, colors.haze, colors.ground]) {
    expect(contrast(colors.ink, backdrop)).toBeGreaterThanOrEqual(4.5);
  }
  for (const backdrop of [colors.haze, colors.ground]) {
    expect(contrast(colors.chart, backdrop)).toBeGreaterThanOrEqual(3);
  }
});
