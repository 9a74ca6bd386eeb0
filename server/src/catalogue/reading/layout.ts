import type { Facts, Source } from '../facts';

export const OWN_COLUMNS = [
  'id',
  'brand',
  'name',
  'year',
  'concentration',
  'top_notes',
  'heart_notes',
  'base_notes',
  'accords',
  'moods',
  'gender',
  'discontinued',
  'country',
  'niche',
  'popularity',
  'image',
] as const;

export type OwnCells = Partial<Record<(typeof OWN_COLUMNS)[number], string>>;

/** A row's text under a header, or '' where the file has no such column. */
export type CellReader = (header: string) => string;

/** A kind of file, known by its headers, and how its rows read in our own layout. */
export interface Layout {
  source: Source;
  requiredHeaders: string[];
  otherHeaders: readonly string[];
  translate(cell: CellReader, options: { keepFabricated?: boolean }): OwnCells;
  /** Fills in what only the whole file can tell. */
  complete?(all: Facts[]): void;
}

/** A fault of one row. Its message is the cause in the report. */
export class RowError extends Error {}

export const OWN_LAYOUT: Layout = {
  source: 'own',
  requiredHeaders: ['brand', 'name'],
  otherHeaders: OWN_COLUMNS,
  translate: cell => Object.fromEntries(OWN_COLUMNS.map(column => [column, cell(column)])),
};
