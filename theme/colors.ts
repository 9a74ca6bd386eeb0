import type { NoteFamily } from '../shared/enums';

/** Each is also a Tailwind colour: `bg-page`, `border-rule`. */
export const COLORS = {
  page: '#FBF8F6',
  card: '#FFFFFF',
  rule: '#EAE2E6',
  control: '#998D9C',
  ink: '#241A26',
  quiet: '#6C6070',
  inverse: '#FFFFFF',
  accent: '#6B2D5C',
  tint: '#F5E9F1',
  danger: '#B3261E',
  blush: '#FBEAE8',
} as const;

export type ColorName = keyof typeof COLORS;

export const FAMILY_COLORS: Record<NoteFamily, string> = {
  citrus: '#E9B93A',
  floral: '#DE8FAB',
  woody: '#8A6244',
  amber: '#C9782F',
  fresh: '#72B4CE',
  gourmand: '#B9805E',
  green: '#79A069',
  leather: '#5C4038',
  musk: '#B9A9C6',
  spicy: '#B5482F',
};
