import { randomUUID } from 'node:crypto';

const brand = { id: randomUUID(), name: 'Maison Essai', country: null, niche: false };

export const aPerfume = (fields = {}) => ({
  id: randomUUID(),
  brandId: brand.id,
  brand,
  name: 'Essai',
  year: null,
  concentration: 'other',
  productType: null,
  topNotes: [],
  heartNotes: [],
  baseNotes: [],
  accords: [],
  families: [],
  moods: [],
  genderLean: 'shared',
  discontinued: false,
  imageUrl: null,
  ratingAvg: 0,
  ratingCount: 0,
  shelf: null,
  ownReviewId: null,
  ...fields,
});
