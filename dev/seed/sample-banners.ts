import sharp from 'sharp';
import type { PerfumeFilter } from '../../shared/payloads/search';

interface SampleBanner {
  title: string;
  filter: PerfumeFilter;
  ground: string;
  glow: string;
  /** SVG shapes on a 1200 × 520 canvas. The left stays dark for the title. */
  motif: string;
}

const turns = (count: number, shape: string) =>
  Array.from(
    { length: count },
    (_, index) => `<g transform="rotate(${(360 / count) * index})">${shape}</g>`,
  ).join('');

const smoke = [0, 46, 92]
  .map(
    shift =>
      `<path transform="translate(${shift})" d="M900 540C820 420 1010 370 930 260S860 110 950-20"/>`,
  )
  .join('');

export const SAMPLE_BANNERS: SampleBanner[] = [
  {
    title: 'A season for oud',
    filter: { notes: ['oud'] },
    ground: '#2E1830',
    glow: '#C9782F',
    motif: `<g fill="none" stroke="#FBE3C0" stroke-opacity=".5" stroke-width="5">${smoke}</g>`,
  },
  {
    title: 'Sunshine in a bottle',
    filter: { notes: ['lemon'], moods: ['uplifting'] },
    ground: '#12343F',
    glow: '#3F9AA8',
    motif: `<g transform="translate(980 190)" fill="#E9B93A">
      <circle r="190"/><circle r="172" fill="#FBF1CF"/>
      ${turns(9, '<path d="M0-16-47-150A158 158 0 0 1 47-150Z"/>')}
    </g>`,
  },
  {
    title: 'Roses after dark',
    filter: { notes: ['rose', 'patchouli'] },
    ground: '#341229',
    glow: '#A63D6B',
    motif: `<g transform="translate(970 220)" fill="#F3BFD1" fill-opacity=".3">
      ${turns(7, '<ellipse cy="-110" rx="80" ry="110"/>')}
      ${turns(5, '<ellipse cy="-52" rx="46" ry="58"/>')}
    </g>`,
  },
];

export function drawBanner({ ground, glow, motif }: SampleBanner): Promise<Buffer> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="520">
    <radialGradient id="glow" gradientUnits="userSpaceOnUse" cx="1000" cy="150" r="820">
      <stop stop-color="${glow}"/><stop offset="1" stop-color="${ground}"/>
    </radialGradient>
    <rect width="1200" height="520" fill="url(#glow)"/>${motif}
  </svg>`;
  return sharp(Buffer.from(svg)).png().toBuffer();
}
