import { box, faded, fan, fill, group, land, line, oval, place, scene } from './drawing';
import { cloud, drop, fir, gull, leaf, sparkle } from './motifs';

const lemonSlice = group(
  fill('sun', oval(0, 0, 24)),
  fill('cream', oval(0, 0, 21)),
  fan(8, 45, fill('sun', 'M0-3l-6-14q6-3 12 0z')),
);

export const lemonade = scene(
  'mist',
  land('ice', 44),
  place(lemonSlice, [32, -38]),
  fill('white', 'M-36-42h72l-8 94q-1 8-9 8h-38q-8 0-9-8z'),
  fill('butter', 'M-30-26h60l-6 76q0 5-6 5h-36q-6 0-6-5z'),
  line('sea', 5, 'M4 46L-16-54l-20-5'),
  place(
    faded(0.8, fill('white', box(-10, -10, 20, 20, 5))),
    [-13, -12, 1, -14],
    [13, -4, 1, 18],
    [-8, 18, 1, 30],
  ),
  fill('white', oval(14, 26, 2.5), oval(16, 40, 2), oval(-14, 42, 2)),
  place(leaf('leaf', 'mint'), [-66, 56, 1.1, -62], [-64, 56, 1.25, -12]),
  fill('sun', 'M52 40q4-2 6-7c10-18 40-18 50 0q2 5 6 7q-4 2-6 7c-10 18-40 18-50 0q-2-5-6-7z'),
  line('butter', 3, 'M68 33q6-7 15-7'),
  place(sparkle('white'), [-84, -30, 1.4], [-108, -6], [96, -16, 1.2]),
);

const cinnamon = group(fill('wood', box(-30, -5, 60, 10, 4)), line('bark', 1.5, 'M-27 0h54'));
const starAnise = group(
  fan(8, 45, fill('bark', 'M0 0Q-7-8 0-18Q7-8 0 0z')),
  fan(8, 45, fill('sand', oval(0, -9, 1.3, 2.5))),
);

export const tea = scene(
  'clay',
  land('sand', 38),
  place(
    line('white', 4, 'M0 0c-10-11 10-17 0-30'),
    [-20, -26, 0.9],
    [0, -28, 1.15],
    [20, -26, 0.9],
  ),
  fill('cream', oval(0, 52, 64, 10)),
  line('rust', 8, 'M42 2c30-6 28 34-8 32'),
  fill('rust', 'M-47-10h94c0 38-16 62-34 62h-26c-18 0-34-24-34-62z'),
  fill('cream', oval(0, -10, 47, 10)),
  fill('amber', oval(0, -9, 41, 7)),
  place(sparkle('sand'), [-24, 18, 0.7], [0, 22], [24, 18, 0.7]),
  place(cinnamon, [-98, 56, 1, 6], [-98, 46, 1, -18]),
  place(starAnise, [96, 52]),
);

export const peaks = scene(
  'ice',
  place(cloud('white'), [-104, -46, 0.8], [104, -62, 0.6]),
  land('sky', 30, 'l56-46 60 50 118-66 86 72'),
  fill('white', 'M-104-16l24 20-14-2-8 9-8-9-18 2zM74-32l31 26-17-3-9 11-11-12-26-4z'),
  fill('sea', 'M-130 76L-10-58L112 76z'),
  fill('navy', 'M-10-58L112 76H22L-2 22l8-30z'),
  fill('white', 'M-10-58l42 46-18-6-9 16-15-15-15 12-5-13-22 7z'),
  fill('mist', 'M-10-58l42 46-18-6-9 16z'),
  land('mist', 56, 'q80-16 170 4t150-12'),
  land('ice', 84, 'q90-24 190-6t130 0'),
  place(fir('moss'), [-112, 50, 0.8], [-86, 56, 0.55], [108, 52, 0.7]),
);

const camel = group(
  fill(
    'bark',
    'M-20 0c0-10 6-10 9-17q5-8 11 0q5 9 12 9q5 0 5-11q0-6 6-6l8 3q1 4-7 4c0 12-3 22-15 23h-24z',
  ),
  line('bark', 3, 'M-18 0l-3 12v12M-13 3l1 10 3 11M5 3l-1 11-2 10M9 2l4 10v12'),
);

export const dunes = scene(
  'cream',
  fill('butter', oval(-58, -16, 58)),
  fill('scarlet', oval(-58, -16, 34)),
  land('sand', 18, 'q44-30 100-6t110 2t110 8'),
  place(camel, [56, -14, 1.15], [108, -6, 0.7]),
  land('amber', 62, 'q70-6 120-32q70 36 200 16'),
  fill('rust', 'M-160 62q70-6 120-32c-22 26 44 36 10 80h-130z'),
);

export const seaside = scene(
  'mist',
  fill('sun', oval(84, -32, 26)),
  place(gull('sea'), [-104, -40], [22, -50, 0.8], [40, -34, 0.6]),
  land('sky', 22, 'q50-22 110-2t110 4t100-12'),
  fill('white', 'M-40-56q-6 40-40 72h40z'),
  fill('sea', 'M-34-46q26 26 32 62h-32z'),
  line('navy', 2.5, 'M-37-58v82'),
  fill('navy', 'M-82 22H6q-6 18-20 22h-50q-14-6-18-22z'),
  land('sea', 50, 'q70-22 150-6t170-2'),
  place(line('sky', 2.5, 'M-16 0q8 6 16 0q8 6 16 0'), [-96, 62], [10, 66], [98, 72], [-40, 88]),
);

const flame =
  'M0 0C-36 0-46-30-28-56q2 12 10 15C-22-64-8-80 6-92C4-70 22-64 23-46q7-4 8-14C48-30 36 0 0 0z';
const log = group(
  fill('bark', box(-56, -8, 112, 16, 8)),
  line('wood', 1.5, 'M-44-2h36M2 3h30'),
  fill('sand', oval(49, 0, 7, 8)),
);

export const fire = scene(
  'rust',
  place(faded(0.3, fill('sand', oval(0, 0, 64))), [0, 4], [0, 4, 1.5], [0, 4, 2.1]),
  land('soot', 58, 'q160-20 320 0'),
  place(fill('scarlet', flame), [0, 38, 1.08]),
  place(fill('sun', flame), [0, 38, 0.72]),
  place(fill('cream', flame), [0, 38, 0.36]),
  place(log, [0, 45, 1, 13], [0, 45, 1, 167]),
  place(sparkle('butter'), [-54, -36, 0.7], [48, -48, 0.8], [66, -12, 0.5], [-28, -62, 0.45]),
);

const tulip = group(
  line('pine', 2, 'M0 0v34M0 30q-9-5-10-16'),
  fill('rose', 'M-9-16l5 5 4-7 4 7 5-5C12 8-12 8-9-16z'),
);

export const rain = scene(
  'mist',
  place(cloud('white'), [-96, -62, 1.5], [100, -66, 1.3], [0, -92, 1.1]),
  place(
    drop('sky'),
    [-124, -18],
    [-92, -26, 0.8],
    [-78, 4],
    [-50, -52, 0.8],
    [58, -46, 0.8],
    [84, -14],
    [118, -28, 0.8],
    [126, 6],
  ),
  land('sage', 54, 'q80-16 160-2t160-4'),
  place(
    group(
      line('navy', 3.5, 'M0-54V44a9 9 0 0 1-18 0'),
      fill('sea', 'M-62 0C-58-64 58-64 62 0q-20-14-40 0q-22-14-44 0q-20-14-40 0z'),
      fill('sky', 'M-22 0Q-22-36 0-48Q22-36 22 0q-22-14-44 0z'),
    ),
    [0, -4, 1, 12],
  ),
  place(tulip, [-108, 36], [-78, 44, 0.85], [72, 42, 0.85], [102, 36]),
  land('leaf', 72, 'q80-12 160 2t160-8'),
);

export const autumn = scene(
  'cream',
  fill('butter', oval(70, -6, 60)),
  fill('sun', oval(70, -6, 34)),
  land('sand', 42, 'q90-12 170-4t150-18'),
  fill('rust', oval(-86, -10, 27), oval(-20, -14, 27)),
  fill('amber', oval(-54, -30, 34), oval(-52, -2, 24)),
  line('bark', 8, 'M-54 64V8'),
  line('bark', 4, 'M-54 10v-42M-54 18l-26-26M-54 8l26-24'),
  land('amber', 64, 'q90-14 180 0t140-6'),
  place(
    leaf('rust', 'sand'),
    [14, 14, 0.6, 120],
    [60, 52, 0.7, 70],
    [-104, 54, 0.6, -70],
    [-10, 82, 0.7, 100],
  ),
  place(leaf('scarlet', 'sand'), [16, -44, 0.55, 50], [-22, 38, 0.55, 140], [108, 44, 0.6, 30]),
);
