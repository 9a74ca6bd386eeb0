import { Injectable } from '@nestjs/common';
import { orNotFound, refusedField } from '../common/api-error';
import { Clock } from '../common/clock';
import { Database } from '../database/database';

@Injectable()
export class FollowsService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  async follow(memberId: string, followeeId: string): Promise<void> {
    if (followeeId === memberId) {
      throw refusedField('invalid_fields', 'followeeId', 'You can’t follow yourself.');
    }
    await this.database.asMember(memberId, async tx => {
      // A follow is the followee's data too, so it holds off their deletion as well.
      const followee = await tx.first(
        'SELECT id FROM users WHERE id = $1 AND nickname IS NOT NULL FOR KEY SHARE',
        [followeeId],
      );
      await tx.rows(
        `INSERT INTO follows (follower_id, followee_id, created_at) VALUES ($1, $2, $3)
         ON CONFLICT DO NOTHING`,
        [memberId, orNotFound(followee, 'member').id, this.clock.now()],
      );
    });
  }

  async unfollow(memberId: string, followeeId: string): Promise<void> {
    await this.database.asMember(memberId, tx =>
      tx.rows('DELETE FROM follows WHERE follower_id = $1 AND followee_id = $2', [
        memberId,
        followeeId,
      ]),
    );
  }
}
