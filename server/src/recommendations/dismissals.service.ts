import { Injectable } from '@nestjs/common';
import { Clock } from '../common/clock';
import { Database } from '../database/database';
import { recordInteraction } from '../interactions/record-interaction';
import { requirePerfume } from '../perfumes/perfume-reader';

@Injectable()
export class DismissalsService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  dismiss(memberId: string, perfumeId: string): Promise<void> {
    return this.database.asMember(memberId, async tx => {
      await requirePerfume(tx, perfumeId);
      await recordInteraction(tx, { memberId, perfumeId, kind: 'dismiss', at: this.clock.now() });
    });
  }

  undo(memberId: string, perfumeId: string): Promise<void> {
    return this.database.asMember(memberId, async tx => {
      await tx.rows(
        `DELETE FROM interactions WHERE user_id = $1 AND kind = 'dismiss' AND perfume_id = $2`,
        [memberId, perfumeId],
      );
    });
  }
}
