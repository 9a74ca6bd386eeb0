import { Injectable } from '@nestjs/common';
import type { Shelf } from '../../../shared/enums';
import type { Page } from '../../../shared/responses/common';
import type { CollectionItem } from '../../../shared/responses/community';
import { Clock } from '../common/clock';
import { offsetOf, PAGE_FETCH, toPage } from '../common/paging';
import { Database } from '../database/database';
import { recordInteraction } from '../interactions/record-interaction';
import {
  PERFUME_COLUMN,
  PerfumeReader,
  type PerfumeRow,
  requirePerfume,
} from '../perfumes/perfume-reader';
import { endSet } from '../recommendations/set-store';
import { requireProfile } from '../users/require-profile';

type ItemRow = PerfumeRow & Omit<CollectionItem, 'perfume'>;

@Injectable()
export class CollectionService {
  constructor(
    private readonly database: Database,
    private readonly perfumes: PerfumeReader,
    private readonly clock: Clock,
  ) {}

  shelve(memberId: string, perfumeId: string, shelf: Shelf): Promise<void> {
    return this.database.asMember(memberId, async tx => {
      const at = this.clock.now();
      const changed = await tx.first(
        `INSERT INTO collection_items AS item (user_id, perfume_id, shelf, added_at)
         SELECT $1, id, $3, $4 FROM perfumes WHERE id = $2
         ON CONFLICT (user_id, perfume_id) DO UPDATE SET shelf = $3, added_at = $4 WHERE item.shelf <> $3
         RETURNING shelf`,
        [memberId, perfumeId, shelf, at],
      );
      if (changed) {
        await recordInteraction(tx, { memberId, perfumeId, kind: 'collect', at });
        await endSet(tx, memberId);
      } else {
        await requirePerfume(tx, perfumeId);
      }
    });
  }

  unshelve(memberId: string, perfumeId: string): Promise<void> {
    return this.database.asMember(memberId, async tx => {
      const removed = await tx.first(
        'DELETE FROM collection_items WHERE user_id = $1 AND perfume_id = $2 RETURNING shelf',
        [memberId, perfumeId],
      );
      if (removed) {
        await endSet(tx, memberId);
      }
    });
  }

  /** Newest first. */
  async list(
    viewerId: string | null,
    userId: string,
    page: number,
    shelf?: Shelf,
  ): Promise<Page<CollectionItem>> {
    await requireProfile(this.database, viewerId, userId);
    const rows = await this.database.rows<ItemRow>(
      `SELECT p.id AS "perfumeId", shelf, iso_time(added_at) AS "addedAt", ${PERFUME_COLUMN}
       FROM (
         SELECT * FROM collection_items WHERE user_id = $1 AND ($2::text IS NULL OR shelf = $2)
         ORDER BY added_at DESC, perfume_id LIMIT ${PAGE_FETCH} OFFSET $3
       ) item
       JOIN perfumes p ON p.id = perfume_id JOIN brands b ON b.id = p.brand_id
       ORDER BY added_at DESC, perfume_id`,
      [userId, shelf, offsetOf(page)],
    );
    return toPage(
      rows.map(row => ({ ...row, perfume: this.perfumes.fromRow(row) })),
      page,
    );
  }
}
