import { Injectable } from '@nestjs/common';
import type { Page } from '../../../shared/responses/common';
import type { SimilarUser } from '../../../shared/responses/community';
import { ApiError } from '../common/api-error';
import { onlyPage } from '../common/paging';
import { Database } from '../database/database';
import { ImagesService } from '../images/images.service';
import { SIMILAR_USERS_QUERY } from './similar-users.query';

type SimilarUserRow = Omit<SimilarUser, 'avatarUrl'> & { avatarId: string | null };

@Injectable()
export class SimilarUsersService {
  constructor(
    private readonly database: Database,
    private readonly images: ImagesService,
  ) {}

  async list(memberId: string): Promise<Page<SimilarUser>> {
    const tested = await this.database.first(
      'SELECT id FROM users WHERE id = $1 AND axis_scores IS NOT NULL',
      [memberId],
    );
    if (!tested) {
      throw new ApiError('test_required', 'Take the taste test first.');
    }
    const rows = await this.database.rows<SimilarUserRow>(SIMILAR_USERS_QUERY, [memberId]);
    return onlyPage(
      rows.map(({ avatarId, ...user }) => ({
        ...user,
        avatarUrl: avatarId && this.images.urlOf(avatarId),
      })),
    );
  }
}
