import { Injectable } from '@nestjs/common';
import type { NewReviewPayload, ReviewPayload } from '../../../shared/payloads/community';
import type { Review } from '../../../shared/responses/community';
import { ApiError, orNotFound } from '../common/api-error';
import { Clock } from '../common/clock';
import { Database } from '../database/database';
import { onDuplicate } from '../database/database-errors';
import { recordInteraction } from '../interactions/record-interaction';
import { spendDailyAllowance } from '../posts/daily-limit';
import { lockOwnPost } from '../posts/lock-post';
import { recomputeRatings } from '../posts/ratings';
import { closeReportsAbout } from '../posts/removal';
import { ReviewReader } from './review-reader';

const alreadyReviewed = () =>
  new ApiError('already_reviewed', 'You have already reviewed this perfume.');

@Injectable()
export class ReviewsService {
  constructor(
    private readonly database: Database,
    private readonly reader: ReviewReader,
    private readonly clock: Clock,
  ) {}

  createReview(memberId: string, payload: NewReviewPayload): Promise<Review> {
    const { perfumeId, rating, text, longevity, sillage } = payload;
    return this.database.asMember(memberId, async tx => {
      const now = this.clock.now();
      const insertedRow = await tx
        .first<{ id: string }>(
          `WITH withdrawn AS (
             DELETE FROM withdrawn_hidden_reviews WHERE user_id = $1 AND perfume_id = $2
             RETURNING 'hidden' AS status
           )
           INSERT INTO reviews (user_id, perfume_id, rating, text, longevity, sillage, created_at, status)
           SELECT $1, $2, $3, $4, $5, $6, $7, coalesce((SELECT status FROM withdrawn), 'visible')
           FROM perfumes WHERE id = $2
           RETURNING id`,
          [memberId, perfumeId, rating, text, longevity, sillage, now],
        )
        .catch(onDuplicate(alreadyReviewed));
      const { id } = orNotFound(insertedRow, 'perfume');
      await spendDailyAllowance(tx, memberId, 'review', now);
      await recordInteraction(tx, { memberId, perfumeId, kind: 'review', at: now });
      await recomputeRatings(tx, [perfumeId]);
      return this.reader.find(memberId, id, tx);
    });
  }

  updateReview(memberId: string, id: string, payload: ReviewPayload): Promise<Review> {
    const { rating, text, longevity = null, sillage = null } = payload;
    return this.database.asMember(memberId, async tx => {
      const { review } = await lockOwnPost(tx, memberId, { targetType: 'review', targetId: id });
      await tx.rows(
        `UPDATE reviews SET rating = $2, text = $3, longevity = $4, sillage = $5, edited_at = $6
         WHERE id = $1`,
        [id, rating, text, longevity, sillage, this.clock.now()],
      );
      await recomputeRatings(tx, [review.perfumeId]);
      return this.reader.find(memberId, id, tx);
    });
  }

  /** Takes the review's thread along. */
  remove(memberId: string, id: string): Promise<void> {
    return this.database.asMember(memberId, async tx => {
      const { review } = await lockOwnPost(tx, memberId, { targetType: 'review', targetId: id });
      if (review.status === 'hidden') {
        await tx.rows('INSERT INTO withdrawn_hidden_reviews VALUES ($1, $2)', [
          memberId,
          review.perfumeId,
        ]);
      }
      const thread = await tx.rows<{ id: string }>('SELECT id FROM comments WHERE review_id = $1', [
        id,
      ]);
      await closeReportsAbout(tx, [id, ...thread.map(comment => comment.id)]);
      await tx.rows('DELETE FROM reviews WHERE id = $1', [id]);
      await recomputeRatings(tx, [review.perfumeId]);
    });
  }
}
