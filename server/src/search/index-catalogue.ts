import type { Brand, Note } from '../../../shared/responses/perfumes';
import type { Queries } from '../database/queries';
import { SearchIndex } from './search-index';
import { type SearchablePerfume, lookupEntry, perfumeEntry } from './terms';

/** Other requests are served between batches. */
const BATCH_SIZE = 500;

/** Each holds the best known first. Perfumes are held by id, since their ratings keep changing. */
interface CatalogueIndex {
  perfumeIds: SearchIndex<string>;
  brands: SearchIndex<Brand>;
  notes: SearchIndex<Note>;
}

async function indexPerfumes(tx: Queries): Promise<SearchIndex<string>> {
  await tx.orm.query(
    `DECLARE searchable CURSOR FOR
     SELECT p.id, p.name, b.id AS "brandId", b.name AS brand, to_json(p.note_ids) AS "noteIds",
       to_json(p.moods) AS moods, p.gender_lean AS "genderLean", p.discontinued
     FROM perfumes p JOIN brands b ON b.id = p.brand_id
     ORDER BY p.popularity DESC, p.name, p.id`,
  );
  const index = new SearchIndex<string>();
  let batch: SearchablePerfume[];
  do {
    batch = await tx.orm.query(`FETCH ${BATCH_SIZE} FROM searchable`);
    batch.forEach(perfume => index.add(perfume.id, perfumeEntry(perfume)));
  } while (batch.length === BATCH_SIZE);
  return index;
}

async function indexBrands(tx: Queries): Promise<SearchIndex<Brand>> {
  const brands = await tx.rows<Brand>(
    `SELECT b.id, b.name, b.country, b.niche
     FROM brands b LEFT JOIN perfumes p ON p.brand_id = b.id
     GROUP BY b.id
     ORDER BY sum(p.popularity) DESC NULLS LAST, count(p.id) DESC, b.name`,
  );
  const index = new SearchIndex<Brand>();
  brands.forEach(brand => index.add(brand, lookupEntry(brand.id, [brand.name])));
  return index;
}

async function indexNotes(tx: Queries): Promise<SearchIndex<Note>> {
  const notes = await tx.rows<Note & { aliases: string[] }>(
    `WITH mentions AS (SELECT unnest(note_ids) AS id FROM perfumes)
     SELECT id, name, family, aliases
     FROM notes LEFT JOIN (SELECT id, count(*) FROM mentions GROUP BY id) uses USING (id)
     ORDER BY uses.count DESC NULLS LAST, id`,
  );
  const index = new SearchIndex<Note>();
  for (const { aliases, ...note } of notes) {
    index.add(note, lookupEntry(note.id, [note.name, ...aliases]));
  }
  return index;
}

export async function indexCatalogue(tx: Queries): Promise<CatalogueIndex> {
  return {
    perfumeIds: await indexPerfumes(tx),
    brands: await indexBrands(tx),
    notes: await indexNotes(tx),
  };
}
