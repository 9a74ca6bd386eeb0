import { Injectable } from '@nestjs/common';
import type { Page } from '../../../shared/responses/common';
import type { SimilarUser } from '../../../shared/responses/community';
import { testRequired } from '../common/api-error';
import { onlyPage } from '../common/paging';
import { Database } from '../database/database';
import { ImagesService } from '../images/images.service';
import { toAuthor } from '../users/author';
import { findSimilarUsers, type Seeker } from './find-similar-users';

@Injectable()
export class SimilarUsersService {
  constructor(
    private readonly database: Database,
    private readonly images: ImagesService,
  ) {}

  async list(memberId: string): Promise<Page<SimilarUser>> {
    const seeker = await this.database.first<Seeker>(
      `SELECT id, axis_scores AS scores,
         (SELECT count(*)::int FROM collection_items WHERE user_id = $1) AS "collectionSize"
       FROM users WHERE id = $1 AND axis_scores IS NOT NULL`,
      [memberId],
    );
    if (!seeker) {
      throw testRequired();
    }
    const rows = await findSimilarUsers(this.database, seeker);
    return onlyPage(
      rows.map(({ scentCode, similarity, sharedPerfumes, ...author }) => ({
        ...toAuthor(author, this.images),
        scentCode,
        similarity,
        sharedPerfumes,
      })),
    );
  }
}
