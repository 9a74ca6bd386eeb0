import type { PostStatus } from '../../../shared/enums';

/** SQL: the viewer, who is always `$1`, may read this post's text. */
export const readable = (post: string) => `(${post}.status = 'visible' OR ${post}.user_id = $1)`;

export const isHiddenFrom = (
  viewerId: string,
  post: { status: PostStatus; userId: string | null },
) => post.status === 'hidden' && post.userId !== viewerId;
