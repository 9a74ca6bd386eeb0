import { type Paint, PAINTS } from '../../../theme/paints';

interface Layer {
  d: string;
  fill: string;
  stroke?: string;
  strokeWidth?: number;
  opacity?: number;
  transform?: string;
}

/** SVG paths, from back to front. */
export type Picture = Layer[];

type Spot = [x: number, y: number, scale?: number, degrees?: number];

/** The origin is the centre. A small phone shows only 64 above and below it. */
export const CANVAS = [-160, -110, 320, 220] as const;

export const oval = (x: number, y: number, rx: number, ry = rx) =>
  `M${x - rx} ${y}a${rx} ${ry} 0 0 1 ${2 * rx} 0a${rx} ${ry} 0 0 1 ${-2 * rx} 0z`;

export function box(x: number, y: number, width: number, height: number, r = 0): string {
  const [right, bottom] = [x + width, y + height];
  return `M${x + r} ${y}H${right - r}q${r} 0 ${r} ${r}V${bottom - r}q0 ${r} ${-r} ${r}H${x + r}q${-r} 0 ${-r} ${-r}V${y + r}q0 ${-r} ${r} ${-r}z`;
}

export const fill = (paint: Paint, ...paths: string[]): Picture => [
  { d: paths.join(''), fill: PAINTS[paint] },
];

export const line = (paint: Paint, strokeWidth: number, ...paths: string[]): Picture => [
  { d: paths.join(''), fill: 'none', stroke: PAINTS[paint], strokeWidth },
];

export const group = (...parts: Picture[]): Picture => parts.flat();

export const scene = (backdrop: Paint, ...parts: Picture[]) =>
  group(fill(backdrop, box(...CANVAS)), ...parts);

/** Fills the canvas below a horizon that starts on its left edge at `y`. */
export const land = (paint: Paint, y: number, horizon = 'h320') =>
  fill(paint, `M-160 ${y}${horizon}V110H-160z`);

export const faded = (opacity: number, part: Picture): Picture =>
  part.map(layer => ({ ...layer, opacity }));

/** Draws a copy of the part at each spot. */
export const place = (part: Picture, ...spots: Spot[]): Picture =>
  spots.flatMap(([x, y, scale = 1, degrees = 0]) =>
    transformed(part, `translate(${x} ${y}) scale(${scale}) rotate(${degrees})`),
  );

/** Spreads copies of the part around the origin, evenly to both sides. */
export const fan = (count: number, degreesApart: number, part: Picture): Picture =>
  Array.from({ length: count }, (_, index) =>
    transformed(part, `rotate(${(index - (count - 1) / 2) * degreesApart})`),
  ).flat();

export const mirrored = (...halves: Picture[]): Picture =>
  halves.flatMap(half => group(half, transformed(half, 'scale(-1 1)')));

function transformed(part: Picture, outer: string): Picture {
  return part.map(({ transform = '', ...layer }) => ({
    ...layer,
    transform: `${outer} ${transform}`.trim(),
  }));
}
