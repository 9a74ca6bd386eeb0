import type { Concentration, GenderLean, Mood, NoteFamily, Shelf } from '../enums';
import type { PerfumeFilter } from '../payloads/search';

export interface Brand {
  id: string;
  name: string;
  country: string | null;
  niche: boolean;
}

export interface Note {
  id: string;
  name: string;
  family: NoteFamily;
}

export interface Perfume {
  id: string;
  brandId: string;
  brand: Brand;
  name: string;
  year: number | null;
  concentration: Concentration;
  /** What the source called a concentration of `other`, such as "Hair Mist". */
  productType: string | null;
  topNotes: string[];
  heartNotes: string[];
  baseNotes: string[];
  accords: string[];
  /** Up to three, strongest first. They colour the drawn bottle. */
  families: NoteFamily[];
  moods: Mood[];
  genderLean: GenderLean;
  discontinued: boolean;
  imageUrl: string | null;
  ratingAvg: number;
  ratingCount: number;
}

/** With the viewer's own shelf and review, which are null for a guest. */
export interface PerfumeDetail extends Perfume {
  shelf: Shelf | null;
  ownReviewId: string | null;
}

export interface Recommendation {
  perfumeId: string;
  reason: string;
  perfume: Perfume;
  shelf: Shelf | null;
}

export interface RecommendationSet {
  items: Recommendation[];
  createdAt: string;
}

export interface StoredImage {
  imageId: string;
  imageUrl: string;
}

export interface Banner extends StoredImage {
  id: string;
  title: string;
  filter: PerfumeFilter;
  order: number;
  active: boolean;
}
