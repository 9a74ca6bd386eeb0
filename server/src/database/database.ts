import type { OnApplicationShutdown } from '@nestjs/common';
import { signInRequired } from '../common/api-error';
import { isDeadlock } from './database-errors';
import { Queries } from './queries';

const DEADLOCK_ATTEMPTS = 4;

type Work<Result> = (tx: Queries) => Promise<Result>;

export class Database extends Queries implements OnApplicationShutdown {
  /** Runs `work` again after a deadlock, so it must have no effect outside the transaction. */
  async transaction<Result>(work: Work<Result>): Promise<Result> {
    for (let attempt = 1; ; attempt++) {
      try {
        return await this.orm.transaction(manager => work(new Queries(manager)));
      } catch (error) {
        if (!isDeadlock(error) || attempt === DEADLOCK_ATTEMPTS) {
          throw error;
        }
      }
    }
  }

  /**
   * Every write on a member's behalf goes through here. It first locks their row, as deleting the
   * account does, so the write either commits before the erasure and is erased by it, or finds the
   * member gone. One member's writes also take turns, so parallel requests cannot pass a limit.
   */
  asMember<Result>(memberId: string, work: Work<Result>): Promise<Result> {
    return this.transaction(async tx => {
      const member = await tx.first(
        'SELECT id FROM users WHERE id = $1 AND deleted_at IS NULL FOR NO KEY UPDATE',
        [memberId],
      );
      if (!member) {
        throw signInRequired();
      }
      return work(tx);
    });
  }

  close(): Promise<void> {
    return this.orm.dataSource.destroy();
  }

  onApplicationShutdown(): Promise<void> {
    return this.close();
  }
}
