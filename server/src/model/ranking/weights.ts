export const FEATURE_NAMES = [
  'scent',
  'notes',
  'sameBrand',
  'gender',
  'era',
  'fame',
  'likes',
  'reach',
  'triedTogether',
  'likedTogether',
  'brandsTogether',
  'audience',
  'likeMinded',
] as const;

export type FeatureName = (typeof FEATURE_NAMES)[number];
export type Weights = Record<FeatureName, number>;

/** For day one, when the catalogue is all there is to go by. Training refits them. */
export const DEFAULT_WEIGHTS: Weights = {
  scent: 7,
  notes: 4,
  sameBrand: 0.4,
  gender: 0.6,
  era: 0.3,
  fame: 2.5,
  likes: 0.15,
  reach: 0.05,
  triedTogether: 0.1,
  likedTogether: 0.3,
  brandsTogether: 0.05,
  audience: 0.1,
  likeMinded: 1,
};
