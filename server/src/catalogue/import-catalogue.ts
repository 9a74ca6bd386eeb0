import { dirname } from 'node:path';
import { isDeepStrictEqual } from 'node:util';
import type { Database } from '../database/database';
import { noteSpellings } from './facts';
import { groupBy } from './group-by';
import { type ListedPerfume, mergeFacts } from './merging/listings';
import { mergeRows } from './merging/merge-rows';
import { resolveNote } from './notes/resolve-note';
import {
  type CatalogueRow,
  readCatalogue,
  type ReadOptions,
  type Remark,
} from './reading/read-catalogue';
import { type ProgressListener, storeCatalogue } from './storing/store-catalogue';
import { storeImages } from './storing/store-images';

interface ImportOptions extends ReadOptions {
  /** Marks the file as starter data, which any other import replaces. */
  starter?: boolean;
  onProgress?: ProgressListener;
}

export interface ImportReport {
  added: number;
  updated: number;
  unchanged: number;
  skipped: Remark[];
  warnings: Remark[];
  unreadColumns: string[];
  noteMentions: number;
  /** Commonest first. */
  unknownNotes: { spelling: string; mentions: number }[];
}

function countChanges(before: Map<string, ListedPerfume>, touched: ListedPerfume[]) {
  const counts = { added: 0, updated: 0, unchanged: 0 };
  for (const perfume of touched) {
    const old = before.get(perfume.id);
    if (old) {
      counts[isDeepStrictEqual(mergeFacts(old), mergeFacts(perfume)) ? 'unchanged' : 'updated']++;
    } else {
      counts.added++;
    }
  }
  return counts;
}

function countNotes(rows: CatalogueRow[]) {
  const spellings = rows.flatMap(row => noteSpellings(row.facts));
  const unknown = spellings.filter(spelling => !resolveNote(spelling));
  const unknownNotes = [...groupBy(unknown, spelling => spelling.toLowerCase()).values()]
    .map(same => ({ spelling: same[0], mentions: same.length }))
    .sort((one, other) => other.mentions - one.mentions);
  return { noteMentions: spellings.length, unknownNotes };
}

const byLine = (...remarks: Remark[][]) =>
  remarks.flat().sort((one, other) => one.line - other.line);

/** Imports the file at `path` in one transaction. A lock serializes concurrent imports. */
export async function importCatalogue(
  database: Database,
  path: string,
  options: ImportOptions = {},
): Promise<ImportReport> {
  const file = await readCatalogue(path, options);
  return database.transaction(async tx => {
    await tx.lock('catalogue import');
    const stored = await tx.rows<ListedPerfume>('SELECT id, listings FROM perfume_listings');
    const imageResult = await storeImages(tx, dirname(path), file.rows);
    const merge = mergeRows(stored, options.starter ? 'starter' : file.source, imageResult.rows);

    if (await storeCatalogue(tx, merge, options.onProgress)) {
      await tx.rows('ANALYZE brands, notes, perfumes');
      await tx.rows('UPDATE catalogue_version SET version = version + 1');
    }

    return {
      ...countChanges(new Map(stored.map(perfume => [perfume.id, perfume])), merge.touched),
      ...countNotes(file.rows),
      skipped: byLine(file.skipped, merge.skipped),
      warnings: byLine(file.warnings, imageResult.warnings, merge.warnings),
      unreadColumns: file.unreadColumns,
    };
  });
}
