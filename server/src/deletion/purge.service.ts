import { Injectable, Logger } from '@nestjs/common';
import { MINUTE } from '../../../shared/durations';
import { Clock, shifted } from '../common/clock';
import { Database } from '../database/database';
import type { Queries } from '../database/queries';
import { dropModelsBefore, isForgotten, requestForgetting } from '../training/forgetting';
import { MEMBER_TABLES } from './rules';

export const PURGE_BATCH = 100;
const OVERDUE_AFTER = 10 * MINUTE;

const PURGED_TABLES = MEMBER_TABLES.filter(rule => rule.fate === 'purged');

interface DuePurge {
  receiptHash: string;
  /** Null once only the retraining is left. */
  userId: string | null;
  purgeBy: Date;
  generation: number;
}

/** Keeps no record of its progress: what is left to do is what is left in the tables. */
@Injectable()
export class PurgeService {
  private readonly logger = new Logger(PurgeService.name);

  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  /** Takes each due purge, or one member's, a batch further. Resolves to whether batches remain. */
  async advance(onlyUserId?: string): Promise<boolean> {
    const due = await this.database.rows<DuePurge>(
      `SELECT receipt_hash AS "receiptHash", user_id AS "userId", purge_by AS "purgeBy",
         awaited_generation AS generation
       FROM deletions
       WHERE awaited_generation IS NOT NULL AND ($2::uuid IS NULL OR user_id = $2)
         AND (erase_posts_now OR purge_by <= $1 OR user_id IS NULL)
       ORDER BY purge_by`,
      [this.clock.now(), onlyUserId],
    );
    let batchesRemain = false;
    for (const purge of due) {
      try {
        if (purge.userId && !(await this.removeBatches(purge.userId))) {
          batchesRemain = true;
        } else {
          await this.finishOnceForgotten(purge);
        }
      } catch (error) {
        this.logger.error(`The purge of ${purge.receiptHash} failed and will be retried`, error);
      }
    }
    return batchesRemain;
  }

  async reportOverdue(): Promise<void> {
    const [{ overdue }] = await this.database.rows<{ overdue: number }>(
      `SELECT count(*)::int AS overdue FROM deletions
       WHERE awaited_generation IS NOT NULL AND purge_by < $1`,
      [shifted(this.clock.now(), -OVERDUE_AFTER)],
    );
    if (overdue > 0) {
      this.logger.error(`Purges overdue: ${overdue}`);
    }
  }

  /** One batch of each table, and the user row once they are empty. Resolves to whether it went. */
  private async removeBatches(userId: string): Promise<boolean> {
    for (const { table, rows, remove } of PURGED_TABLES) {
      const removed = await this.inTurn(userId, async tx => {
        const batch = await tx.rows<{ id: string }>(
          `SELECT id FROM ${table} WHERE ${rows} LIMIT ${PURGE_BATCH}`,
          [userId],
        );
        if (batch.length > 0) {
          await remove(
            tx,
            batch.map(row => row.id),
          );
        }
        return batch.length;
      });
      if (removed === PURGE_BATCH) {
        return false;
      }
    }
    await this.inTurn(userId, tx => tx.rows('DELETE FROM users WHERE id = $1', [userId]));
    return true;
  }

  /** Processes take turns on one account, and give up on a stuck lock to get on with the others. */
  private inTurn<Result>(userId: string, work: (tx: Queries) => Promise<Result>): Promise<Result> {
    return this.database.transaction(async tx => {
      await tx.rows(`SET LOCAL lock_timeout = '10s'`);
      await tx.lock(`purge ${userId}`);
      return work(tx);
    });
  }

  private async finishOnceForgotten({ receiptHash, purgeBy, generation }: DuePurge): Promise<void> {
    await requestForgetting(this.database, generation);
    if (purgeBy <= this.clock.now()) {
      await dropModelsBefore(this.database, generation);
    }
    if (await isForgotten(this.database, generation)) {
      await this.database.rows(
        'UPDATE deletions SET awaited_generation = NULL WHERE receipt_hash = $1',
        [receiptHash],
      );
    }
  }
}
