import type { Database } from '../database/database';
import { trainModel } from '../model/train';
import { dueSources, type ModelSource, storeModel } from './model-store';
import { readSnapshot } from './read-snapshot';

/** Trains and stores a model, after any training that another process has under way. */
export function train(
  database: Database,
  source: ModelSource,
  now: Date,
  when: 'always' | 'if due',
): Promise<void> {
  return database.transaction(async tx => {
    // So that PostgreSQL frees the lock if this machine vanishes.
    await tx.orm.query('SET LOCAL tcp_keepalives_idle = 60');
    await tx.lock('training');
    let isDone = when === 'if due' && !(await dueSources(tx, now)).includes(source);
    while (!isDone) {
      const { input, versions } = await readSnapshot(database, source);
      isDone = await storeModel(tx, trainModel(input), { ...versions, source, trainedAt: now });
    }
  });
}
