import { Injectable } from '@nestjs/common';
import type { Page } from '../../../shared/responses/common';
import type { Review } from '../../../shared/responses/community';
import { orNotFound } from '../common/api-error';
import { offsetOf, PAGE_FETCH, toPage } from '../common/paging';
import { Database } from '../database/database';
import type { Queries } from '../database/queries';
import { ImagesService } from '../images/images.service';
import { requirePerfume } from '../perfumes/perfume-reader';
import { readable } from '../posts/visibility';
import { type AuthorRow, authorSql, toAuthor } from '../users/author';
import { requireProfile } from '../users/require-profile';

type ReviewRow = Omit<Review, 'author'> & { author: AuthorRow | null };

const READABLE_COMMENTS = `FROM comments c WHERE c.review_id = r.id AND ${readable('c')}`;
const SHOWN = `(${readable('r')} OR r.status = 'deleted' AND (SELECT true ${READABLE_COMMENTS} LIMIT 1))`;

@Injectable()
export class ReviewReader {
  constructor(
    private readonly database: Database,
    private readonly images: ImagesService,
  ) {}

  async find(viewerId: string | null, id: string, queries: Queries = this.database) {
    const [review] = await this.select(queries, 'id', [viewerId, id, 0]);
    return orNotFound(review, 'review');
  }

  async ofPerfume(viewerId: string | null, perfumeId: string, page: number): Promise<Page<Review>> {
    const found = await this.select(this.database, 'perfume_id', [
      viewerId,
      perfumeId,
      offsetOf(page),
    ]);
    if (found.length === 0) {
      await requirePerfume(this.database, perfumeId);
    }
    return toPage(found, page);
  }

  async ofUser(viewerId: string | null, userId: string, page: number): Promise<Page<Review>> {
    await requireProfile(this.database, viewerId, userId);
    return toPage(
      await this.select(this.database, 'user_id', [viewerId, userId, offsetOf(page)]),
      page,
    );
  }

  private async select(
    queries: Queries,
    column: 'id' | 'perfume_id' | 'user_id',
    values: [viewerId: string | null, value: string, offset: number],
  ): Promise<Review[]> {
    const rows = await queries.rows<ReviewRow>(
      `SELECT r.id, r.perfume_id AS "perfumeId", r.rating, r.text, r.longevity, r.sillage, r.status,
         iso_time(r.created_at) AS "createdAt", iso_time(r.edited_at) AS "editedAt",
         ${authorSql('r.user_id')} AS author,
         (SELECT count(*)::int ${READABLE_COMMENTS}) AS "commentCount",
         json_build_object(
           'id', p.id, 'name', p.name, 'brand', json_build_object('id', b.id, 'name', b.name)
         ) AS perfume
       FROM (
         SELECT * FROM reviews r WHERE r.${column} = $2 AND ${SHOWN}
         ORDER BY created_at DESC, id LIMIT ${PAGE_FETCH} OFFSET $3
       ) r JOIN perfumes p ON p.id = r.perfume_id JOIN brands b ON b.id = p.brand_id
       ORDER BY r.created_at DESC, r.id`,
      values,
    );
    return rows.map(row => ({ ...row, author: row.author && toAuthor(row.author, this.images) }));
  }
}
