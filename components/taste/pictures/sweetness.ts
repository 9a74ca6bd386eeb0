import type { Paint } from '../../../theme/paints';
import { box, faded, fan, fill, group, land, line, mirrored, oval, place, scene } from './drawing';
import { cloud, drop, leaf, sparkle } from './motifs';

export const laundry = scene(
  'ice',
  place(cloud('mist'), [-96, -74], [104, -66, 0.8]),
  land('sage', 66, 'q90-18 170-4t150-6'),
  line('navy', 1.5, 'M-160-52Q0-24 160-52'),
  fill('white', 'M-116-45l76 6q-4 44 10 80q-20 10-38 2t-38 0q-14-40-10-88z'),
  line('sky', 2.5, 'M-109 26q18-7 37 1t36-1M-107 33q18-7 37 1t36-1'),
  fill(
    'white',
    'M-4-39H8q12 12 24 0h12l20 18-12 13-8-6q0 24 5 44q-26 6-49 0q-4-20-4-44l-8 6-12-13z',
  ),
  place(
    group(fill('sea', 'M-7 0H7v26l9 7c6 7-2 15-9 10L-7 32z'), fill('white', box(-7, 5, 14, 4))),
    [84, -42, 1, -6],
    [112, -45, 1, -10],
  ),
  place(
    line('amber', 4, 'M0-5V5'),
    [-108, -45],
    [-48, -40],
    [0, -39],
    [40, -40],
    [84, -43],
    [112, -46],
  ),
);

const cherry = group(line('pine', 1.5, 'M0-5q0-8 6-11'), fill('scarlet', oval(0, 0, 7)));

export const cake = scene(
  'blush',
  land('pink', 50),
  fill('amber', box(-58, -28, 116, 64, 6)),
  fill('sand', box(-58, -20, 116, 48)),
  line('berry', 5, 'M-57 12H57'),
  line('cream', 5, 'M-57 7H57'),
  fill(
    'cream',
    'M-61-14v-12q0-10 10-10H51q10 0 10 10v14c0 9-14 9-14 0s-13-9-13-2-14 7-14 0-13-7-13 4-14 11-14 0-13-11-13-4-14 7-14 0-13-7-13 2-14 9-14-2z',
  ),
  place(cherry, [-34, -41], [0, -41], [34, -41]),
  fill('white', box(-76, 35, 152, 7, 3.5), 'M-9 41H9q0 14 20 21h-58q20-7 20-21z'),
  place(sparkle('white'), [-100, -24, 1.4], [102, -34], [112, 8, 1.3], [-116, 14, 0.8]),
);

const bubble = group(
  faded(0.5, fill('white', oval(0, 0, 10))),
  line('white', 1.5, oval(0, 0, 10), 'M-6-1q1-4 5-5'),
);

export const bath = scene(
  'ice',
  land('sky', 56),
  line('navy', 4, 'M-76 0v-38c0-16 22-16 22 0'),
  fill(
    'white',
    oval(-46, -4, 15),
    oval(-22, -12, 20),
    oval(6, -20, 22),
    oval(34, -10, 18),
    oval(60, -2, 14),
  ),
  mirrored(line('navy', 6, 'M50 46l7 14')),
  fill('sea', 'M-82 4H82C80 36 68 52 40 52h-80C-68 52-80 36-82 4z'),
  fill('mist', box(-90, -2, 180, 10, 5)),
  fill('white', box(26, -3, 32, 40, 4)),
  line('sky', 2, 'M29 25h26M29 30h26'),
  place(
    bubble,
    [56, -44, 1.1],
    [88, -28, 0.7],
    [-22, -50, 0.7],
    [106, -56, 0.9],
    [-112, -16],
    [24, -72, 0.6],
  ),
);

const scoop = (paint: Paint) =>
  fill(
    paint,
    'M-25 0a25 25 0 0 1 50 0z',
    oval(-19, 1, 8),
    oval(-6, 3, 8),
    oval(7, 2, 8),
    oval(19, 1, 8),
  );
const sprinkle = (paint: Paint) => line(paint, 5, 'M-5 0H5');

export const iceCream = scene(
  'butter',
  fill('cream', oval(0, 0, 74)),
  fill('sand', 'M-27 2h54L0 68z'),
  line('amber', 1.5, 'M-20 16L9 44M-4 12l18 18M-10 41l13 14M20 16L-9 44M4 12l-18 18M10 41L-3 55'),
  place(scoop('pink'), [0, -28]),
  place(scoop('amber'), [18, 0, 0.9, 12]),
  place(scoop('rose'), [-17, 0, 0.9, -12]),
  place(cherry, [2, -55, 0.9]),
  place(
    sprinkle('white'),
    [-22, -10, 0.45, 30],
    [-10, -4, 0.45, -40],
    [-8, -40, 0.45, -20],
    [10, -36, 0.45, 50],
    [20, -10, 0.45],
  ),
  place(sprinkle('berry'), [-100, -36, 1, 40], [104, 34, 1, -30], [-118, 44, 1, 100]),
  place(sprinkle('white'), [96, -44, 1, -50], [-96, 10, 1, -20], [122, -6, 1, 60]),
);

const basil = group(
  line('pine', 2, 'M0 0v-46'),
  mirrored(place(leaf('leaf', 'sage'), [0, -8, 0.95, 62], [0, -28, 0.8, 50])),
  place(leaf('leaf', 'sage'), [0, -44, 0.75]),
);
const rosemary = line(
  'pine',
  2.5,
  'M0 0v-60M-7-24l7 8 7-8M-7-35l7 8 7-8M-7-46l7 8 7-8M-6-56l6 7 6-7',
);
const pot = group(
  fill('white', 'M-22 0h44l-5 36h-34z', box(-26, -2, 52, 10, 3)),
  line('sage', 2, 'M-19 10h38'),
);

export const herbs = scene(
  'mint',
  land('sage', 46),
  place(fan(3, 22, rosemary), [-78, 24]),
  place(basil, [0, 16, 1.1]),
  place(fan(7, 8, line('leaf', 2.5, 'M0 0v-68')), [78, 38]),
  place(fan(3, 16, fill('rose', oval(0, -70, 6))), [78, 38]),
  place(pot, [-78, 26, 0.9], [0, 20, 1.15], [78, 26, 0.9]),
  place(drop('sky'), [-42, -46, 0.8], [40, -52, 0.7], [122, -8, 0.8], [-124, 2, 0.7]),
);

const jar = (contents: Paint, lid: Paint) =>
  group(
    fill(contents, box(-32, -66, 64, 66, 16)),
    fill(lid, box(-27, -76, 54, 13, 4)),
    fill('cream', oval(0, -31, 18)),
    faded(0.5, line('white', 3, 'M-25-38v-10q0-7 5-10')),
  );
const bee = group(
  fill('white', oval(-4, -11, 5, 8), oval(5, -10, 4, 7)),
  fill('sun', oval(0, 0, 13, 9)),
  line('bark', 3, 'M-6-6V6M1-7V7M8-2v.1'),
);

export const honey = scene(
  'clay',
  land('amber', 46),
  place(jar('sun', 'wood'), [-34, 58, 1.3]),
  fill('amber', 'M-34 3l13 7v15l-13 7-13-7V10z'),
  place(jar('berry', 'white'), [52, 58]),
  fill('scarlet', 'M52 40C34 26 42 16 52 19C62 16 70 26 52 40z'),
  fill('pine', 'M52 23l-8-6 6 1 2-5 2 5 6-1z'),
  place(bee, [52, -44, 1, -12], [-106, -24, 0.85, 14]),
);

const pencil = (paint: Paint) =>
  group(
    fill(paint, box(-5, -36, 10, 80, 1)),
    fill('cream', 'M-5-36L0-52L5-36z'),
    fill('night', 'M-2-46L0-53L2-46z'),
  );

export const notebook = scene(
  'ice',
  place(
    group(
      fill('sea', box(-82, -52, 164, 106, 6)),
      mirrored(
        fill('white', box(1, -48, 76, 97, 4)),
        line('ice', 1.5, 'M14-30h52M14-17h52M14-4h52M14 9h52M14 22h52M14 35h52'),
      ),
      line('navy', 2.5, 'M-6-36H6M-6-18H6M-6 0H6M-6 18H6M-6 36H6'),
    ),
    [-24, 0, 1, -5],
  ),
  place(pencil('sun'), [86, 2, 1, 6]),
  place(pencil('leaf'), [110, 8, 0.9, 14]),
);

export const funfair = scene(
  'blush',
  place(
    group(
      fan(8, 45, line('white', 2, 'M0 0v-48')),
      line('rose', 3, oval(0, 0, 48), oval(0, 0, 26)),
      fan(4, 90, fill('sun', oval(0, -48, 8))),
      place(fan(4, 90, fill('berry', oval(0, -48, 8))), [0, 0, 1, 45]),
    ),
    [-62, -8, 1, 22.5],
  ),
  line('plum', 4, 'M-86 62l24-70 24 70'),
  land('pink', 58, 'q160-10 320 0'),
  fill('white', 'M34 0h16l-10 72z'),
  fill('rose', oval(42, -40, 22), oval(26, -22, 20), oval(60, -24, 20), oval(42, -6, 22)),
  line('pink', 3, 'M26-34q16-14 32-4M22-16q20 8 42-10M32 2q12 3 22-5'),
  line('wood', 4, 'M102 30l6-40'),
  fill('scarlet', 'M102 24c26-12 30 30 8 38H94c-22-8-18-50 8-38z', oval(102, 62, 20, 3)),
  line('white', 2.5, 'M88 40q0-7 5-9'),
);
