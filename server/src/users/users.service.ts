import { Injectable } from '@nestjs/common';
import type { TestResult } from '../../../shared/responses/accounts';
import type { Author, Profile } from '../../../shared/responses/community';
import { orNotFound } from '../common/api-error';
import { Database } from '../database/database';
import { ImagesService } from '../images/images.service';
import { readable } from '../posts/visibility';
import { type AuthorRow, toAuthor } from './author';
import { storedTestResult } from './test-result';

interface ProfileRow extends AuthorRow {
  scores: number[] | null;
  activity: Omit<Profile, keyof Author | keyof TestResult>;
}

@Injectable()
export class UsersService {
  constructor(
    private readonly database: Database,
    private readonly images: ImagesService,
  ) {}

  /** Without a nickname there is no profile, and a deleted member has none. */
  async profile(viewerId: string | null, userId: string): Promise<Profile> {
    const found = await this.database.first<ProfileRow>(
      `SELECT id, nickname, avatar_id AS "avatarId", axis_scores AS scores, json_build_object(
         'followerCount', (SELECT count(*) FROM follows WHERE followee_id = $2),
         'followingCount', (SELECT count(*) FROM follows WHERE follower_id = $2),
         'followed', EXISTS (SELECT FROM follows WHERE follower_id = $1 AND followee_id = $2),
         'reviewCount', (SELECT count(*) FROM reviews r WHERE user_id = $2 AND ${readable('r')}),
         'shelfCounts', (
           SELECT json_build_object(
             'owned', count(*) FILTER (WHERE shelf = 'owned'),
             'wishlist', count(*) FILTER (WHERE shelf = 'wishlist'),
             'tried', count(*) FILTER (WHERE shelf = 'tried')
           ) FROM collection_items WHERE user_id = $2
         )
       ) AS activity
       FROM users WHERE id = $2 AND nickname IS NOT NULL`,
      [viewerId, userId],
    );
    const row = orNotFound(found, 'member');
    return { ...toAuthor(row, this.images), ...storedTestResult(row.scores), ...row.activity };
  }
}
