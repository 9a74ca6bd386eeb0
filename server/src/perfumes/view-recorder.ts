import { Injectable, Logger } from '@nestjs/common';
import { ApiError } from '../common/api-error';
import { BackgroundWork } from '../common/background-work';
import { Database } from '../database/database';
import { recordInteraction } from '../interactions/record-interaction';

/** Stores views beside the answer, since their transaction takes longer than the page itself. */
@Injectable()
export class ViewRecorder extends BackgroundWork {
  private readonly logger = new Logger(ViewRecorder.name);

  constructor(private readonly database: Database) {
    super();
  }

  record(memberId: string, perfumeId: string, at: Date): void {
    const recording = this.database
      .asMember(memberId, tx => recordInteraction(tx, { memberId, perfumeId, kind: 'view', at }))
      .catch((error: unknown) => {
        const memberIsGone = error instanceof ApiError;
        if (!memberIsGone) {
          this.logger.error('A view was not recorded', error);
        }
      });
    this.track(recording);
  }
}
