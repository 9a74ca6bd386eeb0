import { readFileSync } from 'node:fs';
import { parse } from 'csv-parse/sync';
import { describePerfume } from '../../server/src/catalogue/describe-perfume';
import { readCatalogue } from '../../server/src/catalogue/reading/read-catalogue';
import type { CataloguePerfume } from '../../server/src/model/inputs';

export function readRows(file: string): Record<string, string>[] {
  return parse(readFileSync(file), { columns: true, bom: true, skip_empty_lines: true });
}

/** The perfumes as an import would store them, under the file's own ids or else their lines. */
export async function readPerfumes(file: string): Promise<CataloguePerfume[]> {
  const { rows } = await readCatalogue(file);
  return rows.map(({ identity, line, facts }) => ({
    id: identity ?? `line ${line}`,
    brand: facts.brand,
    ...describePerfume(facts),
  }));
}
