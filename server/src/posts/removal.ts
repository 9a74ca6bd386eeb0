import type { Queries } from '../database/queries';

/** For posts that are being removed: nothing is left to decide, and no trace of the text stays. */
export async function closeReportsAbout(tx: Queries, postIds: string[]): Promise<void> {
  await tx.rows(
    `UPDATE reports SET state = 'resolved', reported_text_hash = NULL WHERE target_id = ANY($1)`,
    [postIds],
  );
}

/**
 * Erases comments from threads that the caller has locked. An empty placeholder, of a comment or
 * of a review, stays only while other words hang from it.
 */
export async function removeComments(tx: Queries, commentIds: string[]): Promise<void> {
  await closeReportsAbout(tx, commentIds);
  const erased = await tx.rows<{ reviewId: string }>(
    `UPDATE comments SET status = 'deleted', text = '', user_id = NULL WHERE id = ANY($1)
     RETURNING review_id AS "reviewId"`,
    [commentIds],
  );
  await prunePlaceholders(
    tx,
    erased.map(comment => comment.reviewId),
  );
}

export async function prunePlaceholders(tx: Queries, reviewIds: string[]): Promise<void> {
  await tx.rows(
    `DELETE FROM comments c WHERE review_id = ANY($1) AND status = 'deleted'
       AND NOT EXISTS (SELECT FROM comments WHERE parent_id = c.id AND status <> 'deleted')`,
    [reviewIds],
  );
  await tx.rows(
    `DELETE FROM reviews r WHERE id = ANY($1) AND status = 'deleted'
       AND NOT EXISTS (SELECT FROM comments WHERE review_id = r.id)`,
    [reviewIds],
  );
}
