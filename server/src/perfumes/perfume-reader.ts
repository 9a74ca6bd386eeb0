import { Injectable } from '@nestjs/common';
import type { Perfume } from '../../../shared/responses/perfumes';
import { orNotFound } from '../common/api-error';
import { Database } from '../database/database';
import type { Queries } from '../database/queries';
import { ImagesService } from '../images/images.service';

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

export async function requirePerfume(queries: Queries, id: string): Promise<void> {
  orNotFound(await queries.first('SELECT id FROM perfumes WHERE id = $1', [id]), 'perfume');
}

@Injectable()
export class PerfumeReader {
  constructor(
    private readonly database: Database,
    private readonly images: ImagesService,
  ) {}

  fromRow({ perfume: { imageId, ...perfume } }: PerfumeRow): Perfume {
    return { ...perfume, imageUrl: imageId && this.images.urlOf(imageId) };
  }

  /** In the order of the ids. */
  async byIds(ids: string[]): Promise<Perfume[]> {
    const rows = await this.database.rows<PerfumeRow>(
      `SELECT ${PERFUME_COLUMN}
       FROM unnest($1::uuid[]) WITH ORDINALITY wanted (id, place)
       JOIN perfumes p USING (id) JOIN brands b ON b.id = p.brand_id
       ORDER BY place`,
      [ids],
    );
    return rows.map(row => this.fromRow(row));
  }
}
