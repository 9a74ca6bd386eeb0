import { readFile } from 'node:fs/promises';
import { gunzipSync } from 'node:zlib';
import { parse } from 'csv-parse/sync';
import { fold } from '../fold';
import { FRAGRANTICA_LAYOUT } from './fragrantica-layout';
import { type Layout, OWN_LAYOUT } from './layout';
import { PARFUMO_LAYOUT } from './parfumo-layout';

// Parfumo's headers include those that ours requires, so it is tried first.
const LAYOUTS = [PARFUMO_LAYOUT, OWN_LAYOUT, FRAGRANTICA_LAYOUT];
const DELIMITERS = [',', ';', '\t', '|'];
const LINES_TO_FIND_HEADER = 50;

interface Table {
  layout: Layout;
  headers: string[];
  records: { line: number; cells: string[] }[];
}

async function readText(file: string, encoding: string): Promise<string> {
  const decoder = new TextDecoder(encoding, { fatal: true });
  const stored = await readFile(file);
  const bytes = /\.gz$/i.test(file) ? gunzipSync(stored) : stored;
  try {
    return decoder.decode(bytes);
  } catch {
    throw new Error(
      `It is not ${encoding} text. Name its encoding with --encoding, such as --encoding latin1.`,
    );
  }
}

function findHeader(lines: string[]): { index: number; delimiter: string; layout: Layout } {
  for (const [index, line] of lines.slice(0, LINES_TO_FIND_HEADER).entries()) {
    for (const delimiter of DELIMITERS) {
      const headers = line.split(delimiter).map(fold);
      const layout = LAYOUTS.find(({ requiredHeaders }) =>
        requiredHeaders.every(header => headers.includes(fold(header))),
      );
      if (layout) {
        return { index, delimiter, layout };
      }
    }
  }
  throw new Error('It has no header row with the columns "brand" and "name".');
}

const tidy = (cell: string) => cell.normalize().replace(/\s+/g, ' ').trim();

/** The rows of a CSV file from its header on, without the empty ones. */
export async function readTable(file: string, encoding = 'UTF-8'): Promise<Table> {
  const lines = (await readText(file, encoding)).split(/\r*\n|\r/);
  const { index, delimiter, layout } = findHeader(lines);
  const rows: Table['records'] = [];
  // Title rows are blanked rather than cut, so that line numbers stay the file's own.
  parse(lines.fill('', 0, index).join('\n'), {
    delimiter,
    trim: true,
    relax_column_count: true,
    skip_records_with_empty_values: true,
    on_record: (cells, { lines: lastLine }) => {
      const line = lastLine - (cells.join('').match(/\n/g)?.length ?? 0);
      rows.push({ line, cells: cells.map(tidy) });
      return null;
    },
  });
  return { layout, headers: rows[0].cells, records: rows.slice(1) };
}
