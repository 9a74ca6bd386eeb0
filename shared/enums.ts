export const LANGUAGES = ['en', 'fr'] as const;
export type Language = (typeof LANGUAGES)[number];

export type Role = 'member' | 'moderator';

export type Concentration = 'EDC' | 'EDT' | 'EDP' | 'parfum' | 'other';

export const GENDER_LEANS = ['feminine', 'masculine', 'shared'] as const;
export type GenderLean = (typeof GENDER_LEANS)[number];

export const NOTE_FAMILIES = [
  'citrus',
  'floral',
  'woody',
  'amber',
  'fresh',
  'gourmand',
  'green',
  'leather',
  'musk',
  'spicy',
] as const;
export type NoteFamily = (typeof NOTE_FAMILIES)[number];

export const MOODS = [
  'uplifting',
  'calm',
  'romantic',
  'playful',
  'cosy',
  'sensual',
  'mysterious',
  'confident',
] as const;
export type Mood = (typeof MOODS)[number];

export const CHOICES = ['A', 'B'] as const;
export type Choice = (typeof CHOICES)[number];

export const SHELVES = ['owned', 'wishlist', 'tried'] as const;
export type Shelf = (typeof SHELVES)[number];

export const WEAR_QUALITIES = ['longevity', 'sillage'] as const;
export type WearQuality = (typeof WEAR_QUALITIES)[number];

export const POST_TYPES = ['review', 'comment'] as const;
export type PostType = (typeof POST_TYPES)[number];

/** A `deleted` post is an empty placeholder that keeps other people's replies reachable. */
export type PostStatus = 'visible' | 'hidden' | 'deleted';

/** `open` lists posts that await a decision; `hidden` lists those that can be restored. */
export const REPORT_QUEUES = ['open', 'hidden'] as const;
export type ReportQueue = (typeof REPORT_QUEUES)[number];

export type InteractionKind = 'view' | 'collect' | 'review' | 'dismiss';
