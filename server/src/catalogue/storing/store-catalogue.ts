import type { Brand } from '../../../../shared/responses/perfumes';
import type { Queries } from '../../database/queries';
import { describePerfume } from '../describe-perfume';
import { type ListedPerfume, mergeFacts } from '../merging/listings';
import { brandKey } from '../merging/match-keys';
import { mergeBrands } from '../merging/merge-brands';
import { NOTES } from '../notes/resolve-note';
import { saveChanged } from './save-changed';

const BATCH_SIZE = 5000;

export type ProgressListener = (saved: number, total: number) => void;

async function syncNotes(tx: Queries): Promise<number> {
  const ids = NOTES.map(note => note.id);
  const removed = await tx.rows('DELETE FROM notes WHERE id <> ALL ($1) RETURNING id', [ids]);
  return removed.length + (await saveChanged(tx, 'notes', NOTES));
}

function perfumeRow(perfume: ListedPerfume, brands: Map<string, Brand>) {
  const facts = mergeFacts(perfume);
  return {
    id: perfume.id,
    brandId: brands.get(brandKey(facts.brand))?.id,
    imageId: facts.imageId ?? null,
    ...describePerfume(facts),
  };
}

/** Brings notes, brands and perfumes into line with the listings, and says if any of them changed. */
export async function storeCatalogue(
  tx: Queries,
  { touched, untouched }: Record<'touched' | 'untouched', ListedPerfume[]>,
  onProgress?: ProgressListener,
): Promise<boolean> {
  const all = [...untouched, ...touched];
  const brands = mergeBrands(
    await tx.rows<Brand>('SELECT id, name, country, niche FROM brands'),
    all.flatMap(perfume => perfume.listings),
  );
  const changedNotes = await syncNotes(tx);
  let changes = changedNotes + (await saveChanged(tx, 'brands', [...brands.values()]));

  // An edited note table may read any perfume's notes differently.
  const due = changedNotes > 0 ? all : touched;
  for (let start = 0; start < due.length; start += BATCH_SIZE) {
    const batch = due.slice(start, start + BATCH_SIZE);
    const rows = batch.map(perfume => perfumeRow(perfume, brands));
    changes += await saveChanged(tx, 'perfumes', rows);
    await saveChanged(tx, 'perfume_listings', batch);
    onProgress?.(start + batch.length, due.length);
  }
  return changes > 0;
}
