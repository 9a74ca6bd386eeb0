import { AXES, MAX_AXIS_SCORE } from '../../../shared/taste';

const COUNT = 20;
/** Between the two letters of an axis, and no score, so that nobody is a zero vector. */
const CENTRE = 1.5;

const centred = (scores: string, axis: number) => `(${scores}[${axis + 1}] - ${CENTRE}::float)`;
const dot = (one: string, other: string) =>
  `(${AXES.map((_, axis) => `${centred(one, axis)} * ${centred(other, axis)}`).join(' + ')})`;
const cosine = (one: string, other: string) =>
  `${dot(one, other)} / sqrt(${dot(one, one)} * ${dot(other, other)})`;

const LISTED = 'u.nickname IS NOT NULL AND u.deleted_at IS NULL AND u.id <> $1';

export const SIMILAR_USERS_QUERY = `
  WITH me AS MATERIALIZED (
    SELECT axis_scores AS scores, (SELECT count(*) FROM collection_items WHERE user_id = $1)::float AS size
    FROM users WHERE id = $1
  ), tastes AS (
    SELECT taste.scores, ${cosine('taste.scores', 'me.scores')} AS cosine
    FROM me, (
      SELECT ARRAY[${AXES}]::smallint[] AS scores
      FROM ${AXES.map(axis => `generate_series(0, ${MAX_AXIS_SCORE}) ${axis}`)} OFFSET 0
    ) taste
    ORDER BY cosine DESC
  ), closest AS (
    SELECT id, cosine
    FROM tastes, LATERAL (
      SELECT id FROM users u WHERE axis_scores = scores AND ${LISTED} ORDER BY id LIMIT ${COUNT}
    ) alike
    ORDER BY cosine DESC, id LIMIT ${COUNT}
  ), sharing AS (
    SELECT theirs.user_id AS id, count(*)::int AS shared
    FROM collection_items mine JOIN collection_items theirs USING (perfume_id)
    WHERE mine.user_id = $1
    GROUP BY theirs.user_id
  ), candidates AS (
    SELECT u.id, u.nickname, u.avatar_id, u.scent_code, coalesce(shared, 0) AS shared,
      ${cosine('u.axis_scores', 'me.scores')} AS cosine
    FROM me, sharing FULL JOIN closest USING (id) JOIN users u USING (id)
    WHERE ${LISTED} AND u.axis_scores IS NOT NULL
  )
  SELECT id, nickname, avatar_id AS "avatarId", scent_code AS "scentCode", shared AS "sharedPerfumes",
    cosine + shared / greatest(1, me.size - shared + (SELECT count(*) FROM collection_items WHERE user_id = id)) AS similarity
  FROM me, candidates
  WHERE cosine + shared / greatest(1, me.size) >= coalesce((SELECT min(cosine) FROM closest HAVING count(*) = ${COUNT}), -2)
  ORDER BY similarity DESC, id LIMIT ${COUNT}`;
