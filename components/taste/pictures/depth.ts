import type { Paint } from '../../../theme/paints';
import { box, faded, fan, fill, group, land, line, mirrored, oval, place, scene } from './drawing';
import { cloud, fir, gull, leaf, moon, sparkle } from './motifs';

const flower = (petals: Paint, heart: Paint) =>
  group(
    line('pine', 2, 'M0 0q4 25 0 52M2 36q7-3 10-12'),
    fan(9, 40, fill(petals, oval(0, -10, 3.4, 7))),
    fill(heart, oval(0, 0, 5)),
  );
const butterfly = group(
  mirrored(fill('rose', 'M0 0C4-18 22-14 14-1C20 10 4 16 0 0z')),
  line('plum', 2, 'M0-5V7'),
);

export const meadow = scene(
  'mist',
  place(cloud('white'), [-84, -46, 1.1], [92, -54, 0.8]),
  land('sage', 10, 'q70-28 160-4t160-12'),
  land('leaf', 44, 'q90-30 180-10t140-4'),
  place(flower('white', 'sun'), [-104, 24, 1.15, -6], [-56, 42, 0.9], [52, 22, 1.35, 6], [106, 44]),
  place(flower('butter', 'amber'), [-10, 50, 0.7], [-134, 62, 0.6], [136, 66, 0.6]),
  place(butterfly, [0, -30, 1.1, 20]),
);

const toadstool = group(
  fill('cream', box(-4, -4, 8, 18, 3)),
  fill('scarlet', 'M-16 0C-14-20 14-20 16 0z'),
  fill('cream', oval(-6, -6, 2), oval(2, -10, 2), oval(8, -4, 1.6)),
);
const trunk = group(
  fill('soot', 'M-13-190h26V-24q0 18 14 26h-54q14-8 14-26z'),
  line('bark', 2.5, 'M-5-20v-34M4-44v-40M-4-84v-36M5-112v-44'),
);

export const forest = scene(
  'pine',
  place(
    faded(0.45, fir('leaf')),
    [-60, 4, 2],
    [10, -6, 2.2],
    [74, 6, 1.9],
    [-140, 0, 2],
    [144, 0, 2],
  ),
  place(fir('moss'), [-44, 28, 1.7], [40, 24, 2], [-140, 26, 2], [146, 28, 1.8]),
  faded(0.14, fill('butter', 'M-40-110h26L70 70H0zM0-110h12L124 70H94z')),
  land('moss', 48, 'q80-14 160 0t160-4'),
  place(trunk, [-98, 68, 1.15], [102, 62]),
  fill('pine', oval(-108, 70, 40, 8), oval(108, 64, 34, 7)),
  place(toadstool, [-8, 48, 1.1], [18, 55, 0.7]),
);

export const sunrise = scene(
  'blush',
  fill('cream', oval(0, 30, 112)),
  place(fan(9, 20, line('butter', 5, 'M0-60v-24')), [0, 30]),
  fill('sun', oval(0, 30, 46)),
  place(cloud('white'), [-106, -8, 0.9], [112, 4, 0.7]),
  place(gull('slate'), [84, -48], [108, -34, 0.7]),
  land('pink', 22, 'q60-10 130 14t190-12'),
  land('ice', 62, 'q90-6 170-16t150 6'),
  land('sky', 70, 'q80-8 170 10t150-4'),
);

export const midnight = scene(
  'night',
  place(faded(0.3, fill('navy', oval(0, 0, 54))), [0, -20], [0, -20, 1.5]),
  place(moon, [0, -20]),
  place(
    sparkle('cream'),
    [-88, -40],
    [74, -46, 1.2],
    [112, -8, 0.7],
    [-58, -4, 0.6],
    [-122, -8, 0.5],
    [-44, -80, 0.6],
    [116, -80, 0.5],
  ),
  land(
    'navy',
    44,
    'h22V30l20-16 20 16v20h14V28h10v-8h8v8h18v26h16l22-18 22 18h18V36h30v12h12V22l12-22 12 22v22h16l18-14 18 14h12',
  ),
  place(fill('sun', box(-3, 0, 6, 9, 1)), [-118, 34], [-66, 40], [84, 26], [44, 48], [-10, 54]),
);

const palm = group(
  line('sand', 8, 'M112 74q4-60-12-112'),
  place(fan(6, 48, fill('leaf', 'M0 0C-14-14-10-36 4-48C10-32 10-14 0 0z')), [100, -38, 1, -8]),
  fill('wood', oval(96, -33, 5), oval(106, -33, 5)),
);

export const hammock = scene(
  'mist',
  place(cloud('white'), [-6, -44]),
  land('ice', 36),
  land('cream', 60, 'q160-16 320 0'),
  mirrored(palm, line('wood', 1.5, 'M108-4L74 7M108-4L70 18')),
  place(fill('sun', box(-17, -10, 34, 20, 8)), [-44, 10, 1, 18]),
  fill('rose', 'M-76 6Q0 30 76 6C56 64-56 64-76 6z'),
  line('white', 3, 'M-67 16Q0 44 67 16M-57 28Q0 54 57 28'),
);

const books = group(
  fill('rust', box(-24, -26, 9, 26), box(8, -22, 8, 22)),
  fill('sand', box(-14, -21, 10, 21), box(17, -27, 7, 27)),
  fill('pine', box(-3, -28, 10, 28)),
  line('wood', 4, 'M-28 2h56'),
);

export const armchair = scene(
  'moss',
  land('soot', 50),
  place(books, [-108, -26], [-108, 14]),
  faded(0.12, fill('butter', 'M86-26h40l26 76H60z')),
  line('sand', 3, 'M106-28v84M94 57h24'),
  fill('butter', 'M94-56h24l9 30H85z'),
  fill('rust', 'M-46 20v-54q0-24 46-24t46 24v54z'),
  mirrored(
    line('bark', 1, 'M0-44l28 26M0-18l14-13 14-13M0-18l14 13 14-13'),
    fill(
      'soot',
      oval(0, -44, 2),
      oval(28, -44, 2),
      oval(14, -31, 2),
      oval(0, -18, 2),
      oval(28, -18, 2),
      oval(14, -5, 2),
    ),
    line('wood', 7, 'M46 48l3 13'),
    fill('rust', box(-8, 24, 64, 26, 5)),
    fill('amber', oval(52, 0, 15), box(38, 0, 22, 50, 6)),
    line('rust', 2, oval(52, 0, 6)),
  ),
  fill('amber', box(-36, 12, 72, 18, 8)),
);

const notes = 'M-2 0v-22l18-5v22a5 4 0 1 1-2-3v-13L0-17V1a5 4 0 1 1-2-3z';

export const bird = scene(
  'mint',
  fill('white', oval(-16, -2, 66)),
  line('wood', 5, 'M-160 62Q-40 38 84 50'),
  place(
    leaf('leaf', 'mint'),
    [-104, 50, 0.9, -30],
    [56, 47, 0.8, 40],
    [84, 50, 0.9, 96],
    [-76, 52, 0.8, -140],
  ),
  line('bark', 2, 'M-22 28v18M-10 28v18'),
  fill('sea', 'M-48 8l-44 6 8 12 44-4z'),
  fill('sky', 'M-58 12C-36 6-28-6-24-24C-18-48 18-46 18-20C26 30-30 48-58 12z'),
  fill('butter', 'M18-18C24 16-4 38-32 29C-8 22-10-12 18-18z'),
  fill('sea', 'M-54 14C-36 6-28-12-14-6C-2 6-22 26-54 14z'),
  fill('amber', 'M15-32l16-6-10 11 11 3-14 3z'),
  fill('night', oval(4, -28, 2.6)),
  place(fill('sea', notes), [58, -26, 1, -8], [98, -2, 0.8, 10], [104, -46, 0.6, 6]),
);

export const cello = scene(
  'plum',
  place(faded(0.22, fill('berry', oval(0, 0, 66))), [0, 0], [0, 0, 1.5], [0, 0, 2.05]),
  place(
    group(
      line('dove', 2, 'M0 60v16'),
      mirrored(
        fill('amber', 'M-1-36C26-38 32-16 23-4C14-2 14 14 27 17C42 40 30 64-1 63z'),
        line('bark', 2, 'M9 6c-5 6 9 16 4 23'),
        line('sand', 3, 'M0-70h8M0-63h8'),
      ),
      fill('amber', box(-4, -78, 8, 22), oval(0, -79, 6)),
      fill('soot', 'M-4-58h8L6 6H-6zM-6 34H6L2 58h-4z'),
      line('cream', 0.6, 'M-2-58L-3 36M2-58L3 36'),
      line('cream', 2.5, 'M-6 21H6'),
    ),
    [-2, 6, 0.98, 40],
  ),
  line('sand', 2.5, 'M-66-20L64 36'),
  line('cream', 1, 'M-66-20l-1 5L56 38l2-4'),
  place(fill('sand', notes), [-98, 24, 1.1, -8], [96, -4, 1, 8]),
);
