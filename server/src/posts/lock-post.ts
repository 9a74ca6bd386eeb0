import type { PostStatus } from '../../../shared/enums';
import type { PostTarget } from '../../../shared/payloads/community';
import { ApiError, orNotFound } from '../common/api-error';
import type { Queries } from '../database/queries';
import { isHiddenFrom } from './visibility';

interface PostState {
  id: string;
  userId: string | null;
  text: string;
  status: PostStatus;
  parentId?: string | null;
}

export interface LockedPost {
  post: PostState;
  /** The post itself, or the review that it comments on. */
  review: PostState & { perfumeId: string };
}

const STATE = 'id, user_id AS "userId", text, status';

/** Every change to a thread first locks its review, so changes to one thread take turns. */
export async function lockPost(
  tx: Queries,
  { targetType, targetId }: PostTarget,
): Promise<LockedPost> {
  const reviewId =
    targetType === 'review' ? '$1' : '(SELECT review_id FROM comments WHERE id = $1)';
  const review = await tx.first<LockedPost['review']>(
    `SELECT ${STATE}, perfume_id AS "perfumeId" FROM reviews WHERE id = ${reviewId} FOR UPDATE`,
    [targetId],
  );
  const post =
    targetType === 'review'
      ? review
      : await tx.first<PostState>(
          `SELECT ${STATE}, parent_id AS "parentId" FROM comments WHERE id = $1`,
          [targetId],
        );
  return orNotFound(review && post && { review, post }, targetType);
}

export async function lockShownPost(tx: Queries, memberId: string, target: PostTarget) {
  const locked = await lockPost(tx, target);
  const hidden = isHiddenFrom(memberId, locked.post) || isHiddenFrom(memberId, locked.review);
  return orNotFound(!hidden && locked, target.targetType);
}

export async function lockOwnPost(tx: Queries, memberId: string, target: PostTarget) {
  const locked = await lockPost(tx, target);
  if (locked.post.userId !== memberId) {
    orNotFound(locked.post.status === 'visible', target.targetType);
    throw new ApiError('forbidden', `Only its author can change this ${target.targetType}.`);
  }
  return locked;
}
