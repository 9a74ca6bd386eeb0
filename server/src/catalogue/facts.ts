import type { GenderLean, Mood } from '../../../shared/enums';

export type Source = 'own' | 'parfumo' | 'fragrantica' | 'starter';

/** What one source says about a perfume. What it does not say is left out, never defaulted. */
export interface Facts {
  brand: string;
  name: string;
  year?: number;
  /** As written: "EDT", "Eau de Parfum", "Hair Mist". */
  form?: string;
  notes?: { top: string[]; heart: string[]; base: string[] };
  accords?: string[];
  moods?: Mood[];
  genderLean?: GenderLean;
  discontinued?: boolean;
  country?: string;
  niche?: boolean;
  popularity?: number;
  imageId?: string;
}

/** The first's facts, with its gaps filled from the others in turn. */
export function fillIn(first: Facts, others: Facts[]): Facts {
  const stated = (facts: Facts) => Object.entries(facts).filter(([, value]) => value !== undefined);
  const { brand, name } = first;
  return { brand, name, ...Object.fromEntries([first, ...others].reverse().flatMap(stated)) };
}

export function noteSpellings({ notes }: Facts): string[] {
  return notes ? [...notes.top, ...notes.heart, ...notes.base] : [];
}
