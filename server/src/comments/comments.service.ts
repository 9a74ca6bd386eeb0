import { Injectable } from '@nestjs/common';
import { randomUUID } from 'node:crypto';
import type { CommentPayload, PostTarget } from '../../../shared/payloads/community';
import type { Comment } from '../../../shared/responses/community';
import { orNotFound } from '../common/api-error';
import { Clock } from '../common/clock';
import { Database } from '../database/database';
import { spendDailyAllowance } from '../posts/daily-limit';
import { lockOwnPost, lockShownPost } from '../posts/lock-post';
import { removeComments } from '../posts/removal';
import { CommentReader } from './comment-reader';

@Injectable()
export class CommentsService {
  constructor(
    private readonly database: Database,
    private readonly reader: CommentReader,
    private readonly clock: Clock,
  ) {}

  createComment(memberId: string, { reviewId, parentId, text }: CommentPayload): Promise<Comment> {
    const parentPost: PostTarget = parentId
      ? { targetType: 'comment', targetId: parentId }
      : { targetType: 'review', targetId: reviewId };
    return this.database.asMember(memberId, async tx => {
      const { post, review } = await lockShownPost(tx, memberId, parentPost);
      orNotFound(review.id === reviewId, 'comment');
      const id = randomUUID();
      const createdAt = this.clock.now();
      const topCommentId = parentId ? (post.parentId ?? post.id) : null;
      await spendDailyAllowance(tx, memberId, 'comment', createdAt);
      await tx.rows(
        `INSERT INTO comments (id, review_id, parent_id, user_id, text, created_at)
         VALUES ($1, $2, $3, $4, $5, $6)`,
        [id, reviewId, topCommentId, memberId, text, createdAt],
      );
      return this.reader.find(tx, memberId, id);
    });
  }

  remove(memberId: string, id: string): Promise<void> {
    return this.database.asMember(memberId, async tx => {
      await lockOwnPost(tx, memberId, { targetType: 'comment', targetId: id });
      await removeComments(tx, [id]);
    });
  }
}
