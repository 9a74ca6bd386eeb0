import { Injectable } from '@nestjs/common';
import type { PerfumeDetail } from '../../../shared/responses/perfumes';
import { orNotFound } from '../common/api-error';
import { Clock } from '../common/clock';
import { Database } from '../database/database';
import { PERFUME_COLUMN, PerfumeReader, type PerfumeRow } from './perfume-reader';
import { ViewRecorder } from './view-recorder';

type DetailRow = PerfumeRow &
  Pick<PerfumeDetail, 'shelf' | 'ownReviewId'> & { viewedToday: boolean };

@Injectable()
export class PerfumesService {
  constructor(
    private readonly database: Database,
    private readonly reader: PerfumeReader,
    private readonly views: ViewRecorder,
    private readonly clock: Clock,
  ) {}

  async view(perfumeId: string, memberId: string | null): Promise<PerfumeDetail> {
    const at = this.clock.now();
    const found = await this.database.first<DetailRow>(
      `SELECT ${PERFUME_COLUMN},
         (SELECT shelf FROM collection_items WHERE user_id = $2 AND perfume_id = $1),
         (SELECT id FROM reviews WHERE user_id = $2 AND perfume_id = $1) AS "ownReviewId",
         EXISTS (
           SELECT FROM interactions WHERE (user_id, kind, perfume_id, day) = ($2, 'view', $1, $3)
         ) AS "viewedToday"
       FROM perfumes p JOIN brands b ON b.id = p.brand_id
       WHERE p.id = $1`,
      [perfumeId, memberId, at.toISOString()],
    );
    const row = orNotFound(found, 'perfume');
    if (memberId && !row.viewedToday) {
      this.views.record(memberId, perfumeId, at);
    }
    return { ...this.reader.fromRow(row), shelf: row.shelf, ownReviewId: row.ownReviewId };
  }
}
