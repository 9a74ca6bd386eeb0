import { DAY } from '../../../shared/durations';
import type { PostType } from '../../../shared/enums';
import { DAILY_POSTS } from '../../../shared/limits';
import { shifted } from '../common/clock';
import { enforceLimit } from '../common/rolling-limit';
import type { Queries } from '../database/queries';

/** Counts one more post. A refusal, here or later in the transaction, takes the count back. */
export async function spendDailyAllowance(
  tx: Queries,
  memberId: string,
  type: PostType,
  now: Date,
) {
  const earlierPosts = await tx.rows<{ createdAt: Date }>(
    `WITH expired AS (DELETE FROM recent_posts WHERE user_id = $1 AND created_at <= $4),
       counted AS (INSERT INTO recent_posts (user_id, type, created_at) VALUES ($1, $2, $3))
     SELECT created_at AS "createdAt" FROM recent_posts WHERE user_id = $1 AND type = $2`,
    [memberId, type, now, shifted(now, -DAY)],
  );
  const count = DAILY_POSTS[type];
  const message = `You can post ${count} ${type}s a day.`;
  enforceLimit({ count, window: DAY, code: 'daily_limit', message }, earlierPosts, now);
}
