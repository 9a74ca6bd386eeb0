import type { Queries } from '../database/queries';
import { recomputeRatings } from '../posts/ratings';
import { closeReportsAbout, prunePlaceholders, removeComments } from '../posts/removal';

export async function purgeComments(tx: Queries, ids: string[]): Promise<void> {
  await tx.rows(
    `SELECT FROM reviews WHERE id IN (SELECT review_id FROM comments WHERE id = ANY($1))
     ORDER BY id FOR UPDATE`,
    [ids],
  );
  await removeComments(tx, ids);
}

/** Unlike a review that its author deletes, a purged one leaves other people's comments standing. */
export async function purgeReviews(tx: Queries, ids: string[]): Promise<void> {
  const locked = await tx.rows<{ perfumeId: string }>(
    'SELECT perfume_id AS "perfumeId" FROM reviews WHERE id = ANY($1) ORDER BY id FOR UPDATE',
    [ids],
  );
  await tx.rows(
    `UPDATE reviews SET status = 'deleted', text = '',
       user_id = NULL, rating = NULL, longevity = NULL, sillage = NULL, edited_at = NULL
     WHERE id = ANY($1)`,
    [ids],
  );
  await closeReportsAbout(tx, ids);
  await prunePlaceholders(tx, ids);
  await recomputeRatings(
    tx,
    locked.map(review => review.perfumeId),
  );
}

/** The report itself stays in the queue, since the post may still deserve a look. */
export async function purgeReports(tx: Queries, ids: string[]): Promise<void> {
  await tx.rows(`UPDATE reports SET reporter_id = NULL, reason = '' WHERE id = ANY($1)`, [ids]);
}
