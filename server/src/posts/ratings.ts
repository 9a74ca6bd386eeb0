import type { Queries } from '../database/queries';

export async function recomputeRatings(tx: Queries, perfumeIds: string[]): Promise<void> {
  // Locked in a statement of its own, so that the next one sees what we waited for.
  await tx.rows('SELECT FROM perfumes WHERE id = ANY($1) ORDER BY id FOR NO KEY UPDATE', [
    perfumeIds,
  ]);
  await tx.rows(
    `UPDATE perfumes p SET (rating_avg, rating_count) = (
       SELECT coalesce(round(avg(rating), 1), 0), count(*)
       FROM reviews WHERE perfume_id = p.id AND status = 'visible'
     ) WHERE id = ANY($1)`,
    [perfumeIds],
  );
}
