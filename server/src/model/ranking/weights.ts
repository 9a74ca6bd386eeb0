/** Features that are the same for all members. Training sums them into `Model.priorScores`. */
export const PRIOR_FEATURE_NAMES = ['fame', 'likes', 'approval'] as const;

export const MEMBER_FEATURE_NAMES = [
  'scent',
  'notes',
  'sameBrand',
  'gender',
  'era',
  'reach',
  'triedTogether',
  'likedTogether',
  'brandsTogether',
  'audience',
  'likeMinded',
] as const;

export const FEATURE_NAMES = [...PRIOR_FEATURE_NAMES, ...MEMBER_FEATURE_NAMES];

export type MemberFeatureName = (typeof MEMBER_FEATURE_NAMES)[number];
export type Weights = Record<(typeof FEATURE_NAMES)[number], number>;

/** The weights without member data, and the prior of `refitWeights`. */
export const DEFAULT_WEIGHTS: Weights = {
  scent: 7,
  notes: 4,
  sameBrand: 0.15,
  gender: 0.6,
  era: 0.3,
  fame: 2.5,
  likes: 0.15,
  approval: 0.5,
  reach: 0.05,
  triedTogether: 0.1,
  likedTogether: 0.3,
  brandsTogether: 0.1,
  audience: 0.1,
  likeMinded: 1,
};
