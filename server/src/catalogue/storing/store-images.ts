import { hash } from 'node:crypto';
import { readFile, realpath, stat } from 'node:fs/promises';
import { join, resolve, sep } from 'node:path';
import { MAX_UPLOAD_BYTES } from '../../../../shared/limits';
import { ApiError } from '../../common/api-error';
import type { Queries } from '../../database/queries';
import { lockUnownedImage } from '../../images/lock-image';
import { normaliseImage } from '../../images/normalise-image';
import { RowError } from '../reading/layout';
import type { CatalogueRow, Remark } from '../reading/read-catalogue';

async function readImage(folder: string, name: string): Promise<Buffer> {
  const path = await realpath(resolve(folder, name)).catch(() => '');
  const file = path.startsWith(join(folder, sep)) ? await stat(path) : undefined;
  if (!file?.isFile()) {
    throw new RowError('it is not a file beside or below the CSV');
  }
  if (file.size > MAX_UPLOAD_BYTES) {
    throw new RowError(`it is larger than ${MAX_UPLOAD_BYTES / 2 ** 20} MB`);
  }
  return readFile(path);
}

/** A name-based UUID, so that the same file keeps its URL and is stored once. */
function imageIdOf(bytes: Buffer): string {
  return hash('sha256', bytes).replace(/^(.{8})(.{4}).(.{3}).(.{3})(.{12}).*/, '$1-$2-5$3-8$4-$5');
}

async function storeImage(tx: Queries, bytes: Buffer): Promise<string> {
  const id = imageIdOf(bytes);
  if (!(await lockUnownedImage(tx, id))) {
    const jpeg = await normaliseImage(bytes, 'perfume');
    await tx.rows('INSERT INTO images (id, jpeg) VALUES ($1, $2)', [id, jpeg]);
  }
  return id;
}

/** Gives the rows their image ids. A row whose image cannot be used goes on without it. */
export async function storeImages(
  tx: Queries,
  csvFolder: string,
  rowsAsRead: CatalogueRow[],
): Promise<{ rows: CatalogueRow[]; warnings: Remark[] }> {
  const folder = await realpath(csvFolder);
  const rows: CatalogueRow[] = [];
  const warnings: Remark[] = [];
  for (const row of rowsAsRead) {
    try {
      const imageId = row.image && (await storeImage(tx, await readImage(folder, row.image)));
      rows.push(imageId ? { ...row, facts: { ...row.facts, imageId } } : row);
    } catch (error) {
      if (!(error instanceof RowError || error instanceof ApiError)) {
        throw error;
      }
      warnings.push({
        line: row.line,
        cause: `image "${row.image}" is left out: ${error.message}`,
      });
      rows.push(row);
    }
  }
  return { rows, warnings };
}
