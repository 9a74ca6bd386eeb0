import type { Paint } from '../../../theme/paints';
import { box, faded, fan, fill, group, land, line, mirrored, oval, place, scene } from './drawing';
import { leaf, moon, sparkle } from './motifs';

export const book = scene(
  'clay',
  fill('cream', oval(62, -24, 62)),
  fill('white', box(-116, -60, 62, 48, 6)),
  fill('navy', box(-112, -56, 54, 40, 3)),
  place(moon, [-92, -36, 0.34]),
  place(sparkle('cream'), [-73, -45, 0.5], [-67, -28, 0.35]),
  land('wood', 46),
  fill('plum', box(59, -20, 6, 30), 'M54 4h16C92 24 88 54 76 54H48C36 54 32 24 54 4z'),
  line('amber', 1.5, 'M82-16V0', oval(82, 2, 1.5)),
  fill('sun', 'M42-58h40l16 44H26z'),
  place(
    mirrored(
      fill('berry', 'M-1 6H64L56-38H-1z'),
      fill('white', 'M0 2Q26-10 58 0L50-44Q22-54 0-40z'),
      line('dove', 1.5, 'M0 1v-40M9-33q16-8 34-3M9-23q17-8 36-3M9-13q18-8 38-3'),
    ),
    [-36, 54, 1.1],
  ),
);

const dancerInDress = group(
  fill('amber', 'M6-48C-8-60-14-44-26-38C-16-28 0-30 6-48z'),
  line('sand', 4.5, 'M5-27l14-9 4-17M-6-26l-15 6-13-7M-6 14l2 16-4 16 5 2M10 12l12 12-8 13 3 4'),
  fill('sand', oval(1, -41, 7, 8), box(-2, -36, 5, 9)),
  fill('sun', 'M-8-30q8 4 16 0L5-12Q16-2 32 4C16 26-12 24-28 14Q-12 4-6-12z'),
);
const dancerInFlares = group(
  fill('night', oval(0, -46, 12)),
  fill('amber', oval(-1, -41, 7, 8), oval(-27, -55, 3)),
  line('white', 6, 'M-7-27l-13-10-5-13M8-27l14 10-12 9'),
  fill('white', 'M-10-31H11L9-5H-5z'),
  fill('sky', 'M-5-6H9L16 20L30 45l-16 4L8 22L1 8l-9 13 2 28h-16l5-30z'),
);

export const danceFloor = scene(
  'plum',
  place(faded(0.4, fan(9, 40, fill('berry', 'M0 0l-44 240h88z'))), [0, -30]),
  land('night', 50),
  fill('berry', oval(0, 64, 120, 11)),
  line('dove', 2, 'M0-110v56'),
  fill('pearl', oval(0, -30, 24)),
  line('slate', 1.2, oval(0, -30, 8, 24), oval(0, -30, 18, 24), 'M-24-30h48M-20-42h40M-20-18h40'),
  place(dancerInDress, [-70, 8, 1.15]),
  place(dancerInFlares, [72, 8, 1.15]),
  place(sparkle('white'), [20, -48, 1.3], [-6, 22, 0.8], [-122, -44], [122, -20, 0.8]),
);

const hanger = line('wood', 3, 'M0-46v-8c10-4 6-14-1-13q-5 1-5 5M-30-36L0-48l30 12');

export const jumper = scene(
  'pearl',
  fill('white', oval(0, 0, 82)),
  hanger,
  mirrored(
    fill('slate', box(-4, 48, 40, 12, 3), 'M51 42l17-3 1 12-15 3z'),
    fill('dove', 'M-1-36q11 0 16-8l22 7C56-30 66 4 71 40l-22 4-10-42v48H-1z'),
    line('slate', 5, 'M0-34q11 0 15-9'),
    line('slate', 1.5, 'M39 2l-2-16'),
    line('pearl', 2, 'M0-22l8 8-16 16 16 16-16 16 8 8M22-24v66'),
  ),
);

export const jacket = scene(
  'sun',
  faded(0.55, fan(12, 30, fill('butter', 'M0 0l-28-210h56z'))),
  hanger,
  fill('soot', 'M-16-44h32V20h-32z'),
  mirrored(
    fill('scarlet', 'M-1 10L15-46l32 9q8 2 10 14l12 72-18 3-14-56q-6 22 4 62L6 62-1 44z'),
    fill('rust', 'M0 12L14-47l14 14-7 6 9 5z'),
    line('rust', 2.5, 'M17 34h15M37-4l-1-16'),
  ),
  line('rust', 1.5, 'M0 12v32'),
  fill('butter', oval(5, 20, 3), oval(5, 34, 3)),
  place(sparkle('white'), [-92, -30, 1.8], [96, -14, 1.4], [-104, 30], [108, 38, 0.9]),
);

export const candle = scene(
  'plum',
  place(faded(0.26, fill('amber', oval(0, 0, 34))), [0, -30], [0, -30, 1.8], [0, -30, 2.9]),
  land('soot', 52),
  line('amber', 4, oval(46, 42, 9)),
  fill('cream', box(-17, -8, 34, 60, 4)),
  line('white', 6, 'M-13-5v20M-6-5v9M-13-5h26'),
  fill('amber', 'M-44 48h88q-6 13-24 13h-40q-18 0-24-13z'),
  fill('sun', 'M1-56C6-42 12-36 12-26a12 12 0 0 1-24 0C-12-38-2-42 1-56z'),
  fill('cream', oval(0, -24, 5, 8)),
  line('soot', 2, 'M0-9v-11'),
);

const burst = (rays: Paint, tips: Paint) =>
  group(
    fan(14, 360 / 14, fill(rays, 'M0-7l-2.5-27q2.5-5 5 0z')),
    fan(7, 360 / 7, fill(tips, oval(0, -44, 2), oval(0, 44, 2))),
  );

export const fireworks = scene(
  'night',
  line('plum', 2, 'M4 70q0-40-4-80M-60 70q-6-40-26-64M64 70q4-50 24-84'),
  place(burst('sun', 'cream'), [0, -18, 1.1]),
  place(burst('rose', 'pink'), [-88, 0, 0.8]),
  place(burst('sky', 'white'), [90, -20, 0.75]),
  place(sparkle('butter'), [-62, -58, 0.7], [56, 26, 0.7], [126, 22, 0.6], [52, -78, 0.6]),
  land('plum', 60, 'h26V48h24v16h20V54h30v12h18V46h22v14h26V52h28v14h22V44h20v14h26V50h28v12h30'),
  place(fill('butter', box(0, 0, 4, 5)), [-124, 55], [-34, 53], [18, 59], [64, 51], [114, 57]),
);

export const cat = scene(
  'pearl',
  land('dove', 50),
  fill('rose', box(-92, 32, 184, 30, 15)),
  fill('sand', 'M-50 40C-60-10-24-36 16-36C62-36 82-4 74 22q-4 18-24 18z'),
  line('amber', 5, 'M8-33q6 8 4 18M28-32q6 9 2 19M48-24q4 9-2 17'),
  line('amber', 15, 'M68 16C66 40 30 40-2 36'),
  place(
    group(
      line('amber', 2, 'M30-12q8 18-6 32'),
      mirrored(
        fill('sand', 'M-1-23h11l17-15q5 12 3 26C40 14 20 27-1 27z'),
        fill('pink', 'M16-21l9-9 1 14z'),
        fill('cream', oval(6, 14, 9, 7)),
        line('bark', 2, 'M8 0q6 6 13 0'),
        line('bark', 1, 'M0 10q1 8 7 5M20 11l18-1M20 15l16 5'),
      ),
      fill('berry', 'M-4 7h8l-4 5z'),
    ),
    [-42, 10, 1.05, -10],
  ),
  place(line('slate', 2.5, 'M-5-5H5L-5 5H5'), [-88, -28, 0.8], [-104, -48, 1.2]),
);

const feather = group(
  fill('pine', 'M0 0L-15-82C-16-108 16-108 15-82z'),
  fill('sun', oval(0, -85, 8, 10)),
  fill('navy', oval(0, -83, 4.5, 5.5)),
);

export const peacock = scene(
  'butter',
  land('sun', 54),
  place(fan(11, 17, feather), [0, 42, 1.06]),
  place(fan(9, 21, fill('sage', 'M0 0L-12-60C-12-80 12-80 12-60z')), [0, 42]),
  place(fan(8, 21, line('leaf', 1.5, 'M0 0v-60')), [0, 42]),
  mirrored(line('bark', 2, 'M6 50v13l5 2')),
  fill('navy', 'M-8-8C-8-22 10-22 9-8C6 10 20 22 19 36C17 60-17 60-19 36C-20 22-6 10-8-8z'),
  place(leaf('sea', 'sea'), [0, 48, 0.9]),
  place(fan(3, 26, line('navy', 2, 'M0 0v-11')), [0, -18]),
  fill('white', oval(2, -10, 2)),
  fill('amber', 'M8-12l10 5-10 2z'),
);
