import { Injectable } from '@nestjs/common';
import { LRUCache } from 'lru-cache';
import type { Perfume } from '../../../shared/responses/perfumes';
import { orNotFound } from '../common/api-error';
import { Database } from '../database/database';
import type { Queries } from '../database/queries';
import { ImagesService } from '../images/images.service';

const REMEMBERED_PERFUMES = 5000;

/** Selects the column `perfume` from `perfumes p JOIN brands b`. */
export const PERFUME_COLUMN = `json_build_object(
  'id', p.id, 'brandId', b.id, 'name', p.name, 'year', p.year,
  'brand', json_build_object('id', b.id, 'name', b.name, 'country', b.country, 'niche', b.niche),
  'concentration', p.concentration, 'productType', p.product_type,
  'topNotes', p.top_notes, 'heartNotes', p.heart_notes, 'baseNotes', p.base_notes,
  'accords', p.accords, 'families', p.families, 'moods', p.moods,
  'genderLean', p.gender_lean, 'discontinued', p.discontinued, 'imageId', p.image_id,
  'ratingAvg', p.rating_avg, 'ratingCount', p.rating_count
) AS perfume`;

export interface PerfumeRow {
  perfume: Omit<Perfume, 'imageUrl'> & { imageId: string | null };
}

interface ChangeRow {
  index: number;
  version: string;
  /** Null if unchanged. */
  perfume: PerfumeRow['perfume'] | null;
}

export async function requirePerfume(queries: Queries, id: string): Promise<void> {
  orNotFound(await queries.first('SELECT id FROM perfumes WHERE id = $1', [id]), 'perfume');
}

@Injectable()
export class PerfumeReader {
  private readonly lastRead = new LRUCache<string, { version: string; perfume: Perfume }>({
    max: REMEMBERED_PERFUMES,
  });

  constructor(
    private readonly database: Database,
    private readonly images: ImagesService,
  ) {}

  fromRow({ perfume: { imageId, ...perfume } }: PerfumeRow): Perfume {
    return { ...perfume, imageUrl: imageId && this.images.urlOf(imageId) };
  }

  /**
   * In the order of the ids. Building a perfume's JSON costs more than finding it, so that is skipped
   * while its rows are as last read: `xmin` is the transaction that wrote a row.
   */
  async byIds(ids: string[]): Promise<Perfume[]> {
    const known = ids.map(id => this.lastRead.get(id));
    const rows = await this.database.rows<ChangeRow>(
      `SELECT place::int - 1 AS index, version,
         (SELECT ${PERFUME_COLUMN} WHERE version IS DISTINCT FROM known_version)
       FROM unnest($1::uuid[], $2::text[]) WITH ORDINALITY wanted (id, known_version, place)
       JOIN perfumes p USING (id) JOIN brands b ON b.id = p.brand_id,
         LATERAL (SELECT p.xmin || '.' || b.xmin AS version) written
       ORDER BY place`,
      [ids, known.map(read => read?.version)],
    );
    return rows.flatMap(({ index, version, perfume }) => {
      if (perfume) {
        known[index] = { version, perfume: this.fromRow({ perfume }) };
        this.lastRead.set(perfume.id, known[index]);
      }
      return known[index]?.perfume ?? [];
    });
  }
}
