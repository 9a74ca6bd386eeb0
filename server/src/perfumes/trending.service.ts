import { Injectable } from '@nestjs/common';
import { DAY, MINUTE } from '../../../shared/durations';
import type { Page } from '../../../shared/responses/common';
import type { Perfume } from '../../../shared/responses/perfumes';
import { Clock, shifted } from '../common/clock';
import { onlyPage } from '../common/paging';
import { Reusable } from '../common/reusable';
import { Database } from '../database/database';
import { PerfumeReader } from './perfume-reader';
import { ViewRecorder } from './view-recorder';

const TRENDING_COUNT = 12;
const WEEK = 7 * DAY;
const RECOUNT_EVERY = 10 * MINUTE;
/** In a week with fewer interactions, each one can change the list, and counting costs little. */
const BUSY_WEEK = 1000;

@Injectable()
export class TrendingService {
  private readonly ranking = new Reusable({
    readStamp: () => this.reasonsToRecount(),
    compute: () => this.rank(),
  });

  constructor(
    private readonly database: Database,
    private readonly reader: PerfumeReader,
    private readonly views: ViewRecorder,
    private readonly clock: Clock,
  ) {}

  async list(): Promise<Page<Perfume>> {
    await this.views.caughtUp();
    return onlyPage(await this.reader.byIds(await this.ranking.current()));
  }

  private async rank(): Promise<string[]> {
    const rows = await this.database.orm.query<{ id: string }[]>(
      `WITH noticed AS (
         SELECT perfume_id AS id, count(DISTINCT user_id) AS members
         FROM interactions WHERE at > $1 AND kind <> 'dismiss'
         GROUP BY perfume_id
         ORDER BY members DESC FETCH FIRST ${TRENDING_COUNT} ROWS WITH TIES
       ), best_known AS (
         SELECT id FROM perfumes ORDER BY popularity DESC, id LIMIT ${TRENDING_COUNT}
       )
       SELECT id FROM noticed FULL JOIN best_known USING (id) JOIN perfumes USING (id)
       ORDER BY members DESC NULLS LAST, popularity DESC, id LIMIT ${TRENDING_COUNT}`,
      [this.weekAgo()],
    );
    return rows.map(({ id }) => id);
  }

  /** Time passing, an import, a deleted member, or any interaction while the week is not busy. */
  private async reasonsToRecount(): Promise<string> {
    const [changes] = await this.database.rows(
      `SELECT count(*) AS interactions,
         (SELECT array_agg(at ORDER BY subject)::text FROM last_changes) AS changes
       FROM (SELECT FROM interactions WHERE at > $1 ORDER BY at LIMIT ${BUSY_WEEK}) week`,
      [this.weekAgo()],
    );
    return JSON.stringify([Math.floor(this.clock.now().getTime() / RECOUNT_EVERY), changes]);
  }

  private weekAgo(): Date {
    return shifted(this.clock.now(), -WEEK);
  }
}
