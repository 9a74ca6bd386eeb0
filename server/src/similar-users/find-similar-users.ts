import type { SimilarUser } from '../../../shared/responses/community';
import { AXES, MAX_AXIS_SCORE } from '../../../shared/taste';
import type { Queries } from '../database/queries';
import type { AuthorRow } from '../users/author';

const COUNT = 20;
/** Where an axis changes letter. It is nobody's score, so nobody is a zero vector. */
const CENTRE = 1.5;

type SimilarUserRow = Omit<SimilarUser, 'avatarUrl'> & AuthorRow;

export interface Seeker {
  id: string;
  scores: number[];
  collectionSize: number;
}

/** The cosine between these scores and the seeker's, whose unit vector is $3 to $6. */
function cosineOf(scores: readonly string[]): string {
  const centred = scores.map(score => `(${score} - ${CENTRE}::float)`);
  const dot = centred.map((value, axis) => `${value} * $${axis + 3}`);
  const squares = centred.map(value => `${value} * ${value}`);
  return `(${dot.join(' + ')}) / sqrt(${squares.join(' + ')})`;
}

const LISTED = 'nickname IS NOT NULL AND deleted_at IS NULL AND users.id <> $1';

/**
 * Exact, without reading every member. Jaccard only adds, so whoever shares no perfume must be
 * among the closest by cosine alone, who are found by trying the 625 possible tastes in order.
 * Whoever shares some has their collection counted only if it could lift them among those.
 */
const QUERY = `
  WITH tastes AS (
    SELECT ARRAY[${AXES}]::smallint[] AS scores, ${cosineOf(AXES)} AS cosine
    FROM ${AXES.map(axis => `generate_series(0, ${MAX_AXIS_SCORE}) ${axis}`)}
    ORDER BY cosine DESC
  ), closest AS (
    SELECT id, cosine
    FROM tastes, LATERAL (
      SELECT id FROM users WHERE axis_scores = scores AND ${LISTED} ORDER BY id LIMIT ${COUNT}
    ) alike
    ORDER BY cosine DESC, id LIMIT ${COUNT}
  ), sharing AS (
    SELECT theirs.user_id AS id, count(*)::int AS shared
    FROM collection_items mine JOIN collection_items theirs USING (perfume_id)
    WHERE mine.user_id = $1
    GROUP BY theirs.user_id
  ), candidates AS (
    SELECT id, coalesce(shared, 0) AS shared FROM sharing FULL JOIN closest USING (id)
  )
  SELECT id, nickname, avatar_id AS "avatarId", scent_code AS "scentCode",
    shared AS "sharedPerfumes",
    cosine + shared / greatest(
      1, $2::float + (SELECT count(*) FROM collection_items WHERE user_id = id) - shared
    ) AS similarity
  FROM candidates, LATERAL (
    SELECT nickname, avatar_id, scent_code,
      ${cosineOf(AXES.map((_, axis) => `axis_scores[${axis + 1}]`))} AS cosine
    FROM users WHERE users.id = candidates.id AND ${LISTED}
    LIMIT 1 -- or the planner reads all users
  ) member
  WHERE cosine + shared / greatest(1, $2::float) >= (SELECT min(cosine) FROM closest)
  ORDER BY similarity DESC, id LIMIT ${COUNT}`;

export function findSimilarUsers(queries: Queries, { id, scores, collectionSize }: Seeker) {
  const centred = scores.map(score => score - CENTRE);
  const unitVector = centred.map(value => value / Math.hypot(...centred));
  return queries.rows<SimilarUserRow>(QUERY, [id, collectionSize, ...unitVector]);
}
