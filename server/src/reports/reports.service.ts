import { Injectable } from '@nestjs/common';
import type { PostTarget, ReportPayload } from '../../../shared/payloads/community';
import { ApiError, orNotFound } from '../common/api-error';
import { Clock } from '../common/clock';
import { sha256 } from '../common/sha256';
import { Database } from '../database/database';
import { onDuplicate } from '../database/database-errors';
import type { Queries } from '../database/queries';
import { type LockedPost, lockPost, lockShownPost } from '../posts/lock-post';
import { recomputeRatings } from '../posts/ratings';
import { ReportEntity } from './entities/report.entity';

const REPORTERS_TO_HIDE = 3;

type Verdict = 'hidden' | 'visible';

@Injectable()
export class ReportsService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  report(reporterId: string, report: ReportPayload): Promise<void> {
    return this.database.asMember(reporterId, async tx => {
      const locked = await lockShownPost(tx, reporterId, report);
      const { id, userId, text } = orNotFound(
        locked.post.status !== 'deleted' && locked.post,
        report.targetType,
      );
      if (userId === reporterId) {
        throw new ApiError('own_post', 'You can’t report your own post.');
      }
      await tx.orm
        .insert(ReportEntity, {
          ...report,
          reporterId,
          reportedTextHash: sha256(text),
          createdAt: this.clock.now(),
        })
        .catch(
          onDuplicate(() => new ApiError('already_reported', 'You have already reported this.')),
        );
      if ((await this.countReporters(tx, id)) >= REPORTERS_TO_HIDE) {
        await this.setStatus(tx, locked, 'hidden');
      }
    });
  }

  decide(moderatorId: string, target: PostTarget, verdict: Verdict): Promise<void> {
    return this.database.asMember(moderatorId, async tx => {
      const locked = await lockPost(tx, target);
      orNotFound(locked.post.status !== 'deleted', target.targetType);
      await this.setStatus(tx, locked, verdict);
      await tx.orm.update(
        ReportEntity,
        { targetId: target.targetId, state: 'open' },
        { state: 'resolved' },
      );
    });
  }

  // A deleted member doesn't count, since one person could rejoin and report again.
  private async countReporters(tx: Queries, postId: string): Promise<number> {
    const reporters = await tx.rows(
      `SELECT DISTINCT u.id FROM reports JOIN users u ON u.id = reporter_id
       WHERE target_id = $1 AND state = 'open' AND u.deleted_at IS NULL`,
      [postId],
    );
    return reporters.length;
  }

  private async setStatus(tx: Queries, { post, review }: LockedPost, status: Verdict) {
    if (post.id === review.id) {
      await tx.rows('UPDATE reviews SET status = $2 WHERE id = $1', [post.id, status]);
      await recomputeRatings(tx, [review.perfumeId]);
    } else {
      await tx.rows('UPDATE comments SET status = $2 WHERE id = $1', [post.id, status]);
    }
  }
}
