import type { Author } from '../../../shared/responses/community';
import type { ImagesService } from '../images/images.service';

export type AuthorRow = Omit<Author, 'avatarUrl'> & { avatarId: string | null };

/** SQL for an `AuthorRow`. It is null once the account is deleted, so the old id never leaves. */
export const authorSql = (userIdColumn: string) => `(
  SELECT json_build_object('id', a.id, 'nickname', a.nickname, 'avatarId', a.avatar_id)
  FROM users a WHERE a.id = ${userIdColumn} AND a.deleted_at IS NULL
)`;

export function toAuthor({ id, nickname, avatarId }: AuthorRow, images: ImagesService): Author {
  return { id, nickname, avatarUrl: avatarId && images.urlOf(avatarId) };
}
