import { Injectable } from '@nestjs/common';
import type { ReportQueue } from '../../../shared/enums';
import { PAGE_SIZE } from '../../../shared/limits';
import type { ReportQueueQuery } from '../../../shared/payloads/admin';
import type { Page } from '../../../shared/responses/common';
import type { Report, ReportedPost } from '../../../shared/responses/community';
import { offsetOf, PAGE_FETCH, toPage } from '../common/paging';
import { Database } from '../database/database';
import { ImagesService } from '../images/images.service';
import { type AuthorRow, authorSql, toAuthor } from '../users/author';

type ReportedPostRow = Omit<ReportedPost, 'author' | 'reports'> & {
  author: AuthorRow | null;
  reports: (Omit<Report, 'reporter'> & { reporter: AuthorRow | null })[];
};

const POSTS = `(
  SELECT 'review' AS type, id, id AS review_id, user_id, text, status, created_at FROM reviews
  UNION ALL
  SELECT 'comment', id, review_id, user_id, text, status, created_at FROM comments
)`;

/** Each queue's post ids and their order: the longest wait first, or the newest post first. */
const QUEUES: Record<ReportQueue, { entries: string; order: string; reports: string }> = {
  open: {
    entries: `SELECT target_id AS id, min(created_at) AS since FROM reports WHERE state = 'open' GROUP BY 1`,
    order: 'since, id',
    reports: `state = 'open'`,
  },
  hidden: {
    entries: `SELECT id, created_at AS since FROM ${POSTS} post WHERE status = 'hidden'`,
    order: 'since DESC, id',
    reports: `reason <> ''`,
  },
};

@Injectable()
export class ReportQueueReader {
  constructor(
    private readonly database: Database,
    private readonly images: ImagesService,
  ) {}

  async listPosts({ queue, page }: ReportQueueQuery): Promise<Page<ReportedPost>> {
    const { entries, order, reports } = QUEUES[queue];
    const rows = await this.database.rows<ReportedPostRow>(
      `SELECT type AS "targetType", id AS "targetId", review_id AS "reviewId", text, status,
         iso_time(created_at) AS "createdAt", ${authorSql('post.user_id')} AS author,
         (SELECT p.name FROM reviews r JOIN perfumes p ON p.id = r.perfume_id
          WHERE r.id = post.review_id) AS "perfumeName",
         to_json(ARRAY(
           SELECT json_build_object('id', id, 'reason', reason, 'createdAt', iso_time(created_at),
             'reporter', ${authorSql('reporter_id')})
           FROM reports WHERE target_id = post.id AND ${reports}
           ORDER BY created_at DESC, id LIMIT ${PAGE_SIZE}
         )) AS reports
       FROM (${entries} ORDER BY ${order} LIMIT ${PAGE_FETCH} OFFSET $1) entry
       JOIN LATERAL (
         SELECT * FROM ${POSTS} posts WHERE id = entry.id
         LIMIT 1 -- forces an index lookup per entry instead of a scan of both tables
       ) post USING (id)
       ORDER BY ${order}`,
      [offsetOf(page)],
    );
    const toOptionalAuthor = (member: AuthorRow | null) => member && toAuthor(member, this.images);
    const posts = rows.map(row => ({
      ...row,
      author: toOptionalAuthor(row.author),
      reports: row.reports.map(report => ({
        ...report,
        reporter: toOptionalAuthor(report.reporter),
      })),
    }));
    return toPage(posts, page);
  }
}
