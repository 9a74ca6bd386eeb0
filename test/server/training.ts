import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { STARTER_CATALOGUE } from '../../dev/seed/starter-catalogue';
import { importCatalogue } from '../../server/src/catalogue/import-catalogue';
import { Trainer } from '../../server/src/training/trainer';

export const addStarterCatalogue = database => importCatalogue(database, STARTER_CATALOGUE);

/** So few perfumes that each of them is always among the nearest 50. */
export async function addSmallCatalogue(database, count = 40) {
  const lines = (await readFile(STARTER_CATALOGUE, 'utf8')).split('\n');
  const sample = lines.filter((_, index) => index % 10 === 0).slice(0, count + 1);
  const folder = await mkdtemp(join(tmpdir(), 'scentiform-files-'));
  await writeFile(join(folder, 'small.csv'), sample.join('\n'));
  await importCatalogue(database, join(folder, 'small.csv'));
  await rm(folder, { recursive: true });
}

/** Waits until the server has no training left to try. */
export async function finishTraining(api) {
  // The first call may join a look that began before the test's last change.
  await api.app.get(Trainer).trainNext('normal');
  while (await api.app.get(Trainer).trainNext('normal')) {
    continue;
  }
}

/** Makes every training fail, and resolves to the function that mends it. */
export async function breakTraining(database) {
  await database.orm.query('ALTER TABLE models ADD CONSTRAINT broken CHECK (false) NOT VALID');
  return () => database.orm.query('ALTER TABLE models DROP CONSTRAINT broken');
}
