import { Injectable } from '@nestjs/common';
import type { Page } from '../../../shared/responses/common';
import type { Comment } from '../../../shared/responses/community';
import { offsetOf, PAGE_FETCH, toPage } from '../common/paging';
import { Database } from '../database/database';
import type { Queries } from '../database/queries';
import { ImagesService } from '../images/images.service';
import { readable } from '../posts/visibility';
import { ReviewReader } from '../reviews/review-reader';
import { type AuthorRow, authorSql, toAuthor } from '../users/author';

type CommentRow = Omit<Comment, 'author' | 'replies'> & { author: AuthorRow | null };

const COLUMNS = `c.id, c.review_id AS "reviewId", c.parent_id AS "parentId", c.status,
  iso_time(c.created_at) AS "createdAt",
  CASE WHEN ${readable('c')} THEN c.text ELSE '' END AS text,
  CASE WHEN ${readable('c')} THEN ${authorSql('c.user_id')} END AS author`;

const READABLE_REPLIES = `FROM comments reply WHERE reply.parent_id = top.id AND ${readable('reply')}`;

@Injectable()
export class CommentReader {
  constructor(
    private readonly database: Database,
    private readonly reviews: ReviewReader,
    private readonly images: ImagesService,
  ) {}

  async find(tx: Queries, viewerId: string, id: string): Promise<Comment> {
    const [row] = await tx.rows<CommentRow>(`SELECT ${COLUMNS} FROM comments c WHERE id = $2`, [
      viewerId,
      id,
    ]);
    return this.fromRow(row, []);
  }

  /** Oldest first. A comment that the viewer can't read is a placeholder, if it has replies. */
  async ofReview(viewerId: string | null, reviewId: string, page: number): Promise<Page<Comment>> {
    const rows = await this.database.rows<CommentRow>(
      `SELECT ${COLUMNS}
       FROM (
         SELECT * FROM comments top
         WHERE review_id = $2 AND parent_id IS NULL
           AND (SELECT ${readable('r')} OR r.status = 'deleted' FROM reviews r WHERE id = $2)
           AND (${readable('top')} OR (SELECT true ${READABLE_REPLIES} LIMIT 1))
         ORDER BY created_at, id LIMIT ${PAGE_FETCH} OFFSET $3
       ) top, LATERAL (SELECT top.* UNION ALL SELECT reply.* ${READABLE_REPLIES}) c
       ORDER BY c.created_at, c.id`,
      [viewerId, reviewId, offsetOf(page)],
    );
    if (rows.length === 0) {
      await this.reviews.find(viewerId, reviewId);
    }
    const topComments = rows.filter(row => !row.parentId).map(row => this.fromRow(row, rows));
    return toPage(topComments, page);
  }

  private fromRow(row: CommentRow, thread: CommentRow[]): Comment {
    return {
      ...row,
      author: row.author && toAuthor(row.author, this.images),
      replies: thread
        .filter(reply => reply.parentId === row.id)
        .map(reply => this.fromRow(reply, [])),
    };
  }
}
