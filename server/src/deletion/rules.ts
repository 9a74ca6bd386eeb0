import type { Queries } from '../database/queries';
import { purgeComments, purgeReports, purgeReviews } from './purge-posts';

interface MemberRows {
  /** SQL that picks the rows of member `$1`. */
  rows: string;
  /** The export's section and its columns. `rows` narrows it where some are also other people's. */
  exported: { as: string; columns: string; rows?: string } | 'never: credentials';
}

interface PurgedRows extends MemberRows {
  fate: 'purged';
  remove: (tx: Queries, ids: string[]) => Promise<void>;
}

type TableRule = (MemberRows & { fate: 'erased' }) | PurgedRows | { fate: 'not personal' };

const OWN = 'user_id = $1';
const OWN_ADDRESS = `address_hash =
  (SELECT sha256(convert_to(auth_subject, 'UTF8')) FROM users WHERE id = $1)`;

const CREATED_AT = 'iso_time(created_at) AS "createdAt"';
const PERFUME = `perfume_id AS "perfumeId", (
  SELECT b.name || ', ' || p.name FROM perfumes p JOIN brands b ON b.id = p.brand_id
  WHERE p.id = perfume_id
) AS perfume`;

/**
 * What deleting an account does with each table but `users`, in this order. Rows are `erased` at
 * once, or `purged` later. The erasure, the purge, the preview and the export all follow from this.
 */
export const TABLE_RULES = {
  sign_ins: { fate: 'erased', rows: OWN, exported: { as: 'signIns', columns: CREATED_AT } },
  refresh_tokens: {
    fate: 'erased',
    rows: `sign_in_id IN (SELECT id FROM sign_ins WHERE ${OWN})`,
    exported: 'never: credentials',
  },
  sign_in_codes: { fate: 'erased', rows: OWN_ADDRESS, exported: 'never: credentials' },
  wrong_code_tries: {
    fate: 'erased',
    rows: OWN_ADDRESS,
    exported: { as: 'wrongCodeTries', columns: CREATED_AT },
  },
  images: {
    fate: 'erased',
    rows: 'owner_id = $1',
    exported: {
      as: 'avatars',
      columns: `replace(encode(jpeg, 'base64'), chr(10), '') AS "jpegBase64", ${CREATED_AT}`,
    },
  },
  test_answers: {
    fate: 'erased',
    rows: OWN,
    exported: {
      as: 'testAnswers',
      columns: 'question_no AS "questionNo", choice, iso_time(answered_at) AS "answeredAt"',
    },
  },
  collection_items: {
    fate: 'erased',
    rows: OWN,
    exported: { as: 'collection', columns: `${PERFUME}, shelf, iso_time(added_at) AS "addedAt"` },
  },
  interactions: {
    fate: 'erased',
    rows: OWN,
    exported: { as: 'interactions', columns: `${PERFUME}, kind, iso_time(at) AS at` },
  },
  recommendation_sets: {
    fate: 'erased',
    rows: OWN,
    exported: { as: 'recommendationSets', columns: `picks, ${CREATED_AT}` },
  },
  recent_posts: {
    fate: 'erased',
    rows: OWN,
    exported: { as: 'dailyLimitUse', columns: `type, ${CREATED_AT}` },
  },
  withdrawn_hidden_reviews: {
    fate: 'erased',
    rows: OWN,
    exported: { as: 'withdrawnHiddenReviews', columns: PERFUME },
  },
  follows: {
    fate: 'erased',
    rows: 'follower_id = $1 OR followee_id = $1',
    exported: {
      as: 'follows',
      rows: 'follower_id = $1',
      columns: `followee_id AS "followeeId", (SELECT nickname FROM users WHERE id = followee_id),
        ${CREATED_AT}`,
    },
  },

  comments: {
    fate: 'purged',
    rows: OWN,
    remove: purgeComments,
    exported: {
      as: 'comments',
      columns: `id, review_id AS "reviewId", parent_id AS "parentId", text, status, ${CREATED_AT}`,
    },
  },
  reviews: {
    fate: 'purged',
    rows: OWN,
    remove: purgeReviews,
    exported: {
      as: 'reviews',
      columns: `id, ${PERFUME}, rating, text, longevity, sillage, status, ${CREATED_AT},
        iso_time(edited_at) AS "editedAt"`,
    },
  },
  reports: {
    fate: 'purged',
    rows: 'reporter_id = $1',
    remove: purgeReports,
    exported: {
      as: 'reports',
      columns: `target_type AS "targetType", target_id AS "targetId", reason, state, ${CREATED_AT}`,
    },
  },

  // Its `user_id` goes with the user row.
  deletions: { fate: 'not personal' },
  // They name nobody, but have learned from members, so a purge waits until they are replaced.
  models: { fate: 'not personal' },
  model_chunks: { fate: 'not personal' },
  model_generations: { fate: 'not personal' },
  banners: { fate: 'not personal' },
  brands: { fate: 'not personal' },
  notes: { fate: 'not personal' },
  perfumes: { fate: 'not personal' },
  perfume_listings: { fate: 'not personal' },
  catalogue_version: { fate: 'not personal' },
  last_changes: { fate: 'not personal' },
  migrations: { fate: 'not personal' },
  sample_data_mark: { fate: 'not personal' },
} satisfies Record<string, TableRule>;

interface ColumnRule {
  fate: 'erased' | 'purged';
  /** Left out where the column only repeats another, or is empty in a living account. */
  exported?: string;
}

/** An `erased` column returns to its default at once. The others go with the row, at the purge. */
export const USER_COLUMN_RULES: Record<string, ColumnRule> = {
  id: { fate: 'purged', exported: 'id' },
  auth_subject: { fate: 'erased', exported: 'auth_subject AS email' },
  nickname: { fate: 'erased', exported: 'nickname' },
  nickname_key: { fate: 'erased' },
  avatar_id: { fate: 'erased' },
  role: { fate: 'erased', exported: 'role' },
  scent_code: { fate: 'erased', exported: 'scent_code AS "scentCode"' },
  axis_scores: { fate: 'erased', exported: 'axis_scores AS "axisScores"' },
  created_at: { fate: 'purged', exported: CREATED_AT },
  deleted_at: { fate: 'purged' },
};

export const MEMBER_TABLES = Object.entries<TableRule>(TABLE_RULES).flatMap(([table, rule]) =>
  rule.fate === 'not personal' ? [] : [{ table, ...rule }],
);
