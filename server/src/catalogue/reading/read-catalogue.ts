import { SetupError } from '../../common/setup-error';
import type { Facts, Source } from '../facts';
import { fold } from '../fold';
import { type CellReader, RowError } from './layout';
import { parseFacts } from './parse-facts';
import { readTable } from './read-table';

const MAX_CELL_LENGTH = 5000;

export interface ReadOptions {
  encoding?: string;
  keepFabricated?: boolean;
}

export interface CatalogueRow {
  line: number;
  /** The row's URL or id. */
  identity: string | null;
  /** A path from the file's folder. */
  image: string | null;
  facts: Facts;
}

export interface Remark {
  line: number;
  cause: string;
}

export interface CatalogueFile {
  source: Source;
  rows: CatalogueRow[];
  skipped: Remark[];
  warnings: Remark[];
  unreadColumns: string[];
}

function checkCells(cells: string[], headers: string[]): void {
  if (cells.slice(headers.length).some(Boolean)) {
    throw new RowError('more cells than the header has; put quotes around a list');
  }
  if (cells.every((cell, index) => !cell || cell === 'NA' || fold(cell) === fold(headers[index]))) {
    throw new RowError('repeats the header');
  }
  if (cells.some(cell => cell.length > MAX_CELL_LENGTH)) {
    throw new RowError(`a cell is longer than ${MAX_CELL_LENGTH} characters`);
  }
  if (cells.some(cell => /\p{Cc}/u.test(cell))) {
    throw new RowError('holds a control character');
  }
}

/** Reads a file in any of the layouts. A bad row is skipped; a bad file throws. */
export async function readCatalogue(
  file: string,
  options: ReadOptions = {},
): Promise<CatalogueFile> {
  const { layout, headers, records } = await readTable(file, options.encoding).catch(
    (error: Error) => {
      throw new SetupError(`Cannot read ${file}. ${error.message}`);
    },
  );
  const columns = new Map(
    [...layout.requiredHeaders, ...layout.otherHeaders].map(header => [
      header,
      headers.map(fold).indexOf(fold(header)),
    ]),
  );
  const rows: CatalogueRow[] = [];
  const skipped: Remark[] = [];
  const warnings: Remark[] = [];

  for (const { line, cells } of records) {
    const cell: CellReader = header => cells[columns.get(header) ?? -1] ?? '';
    try {
      checkCells(cells, headers);
      const own = layout.translate(cell, options);
      const facts = parseFacts(own, cause => warnings.push({ line, cause }));
      rows.push({ line, identity: own.id || null, image: own.image || null, facts });
    } catch (error) {
      if (!(error instanceof RowError)) {
        throw error;
      }
      skipped.push({ line, cause: error.message });
    }
  }

  layout.complete?.(rows.map(row => row.facts));
  const read = new Set(columns.values());
  const unreadColumns = headers.filter((header, index) => header && !read.has(index));
  return { source: layout.source, rows, skipped, warnings, unreadColumns };
}
