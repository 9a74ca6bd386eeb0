import { Injectable, Logger, type OnApplicationShutdown } from '@nestjs/common';
import { ApiError } from '../common/api-error';
import { Database } from '../database/database';
import { recordInteraction } from '../interactions/record-interaction';

/** Stores views beside the answer, since their transaction takes longer than the page itself. */
@Injectable()
export class ViewRecorder implements OnApplicationShutdown {
  private readonly logger = new Logger(ViewRecorder.name);
  private readonly underWay = new Set<Promise<void>>();

  constructor(private readonly database: Database) {}

  record(memberId: string, perfumeId: string, at: Date): void {
    const recording = this.database
      .asMember(memberId, tx => recordInteraction(tx, { memberId, perfumeId, kind: 'view', at }))
      .catch((error: unknown) => {
        const memberIsGone = error instanceof ApiError;
        if (!memberIsGone) {
          this.logger.error('A view was not recorded', error);
        }
      })
      .finally(() => this.underWay.delete(recording));
    this.underWay.add(recording);
  }

  async caughtUp(): Promise<void> {
    await Promise.all(this.underWay);
  }

  onApplicationShutdown(): Promise<void> {
    return this.caughtUp();
  }
}
