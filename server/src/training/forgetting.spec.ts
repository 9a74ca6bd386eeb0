import { Client } from 'pg';
import { catchUp, deleteAccount, reachPurgeDate, stateOf } from '../../../test/server/deletion';
import { waitUntil } from '../../../test/server/wait-until';
import { postReview } from '../../../test/server/posts';
import { dismiss, setOf, shelve, signUpTested } from '../../../test/server/taste';
import { apiForSuite } from '../../../test/server/test-api';
import { createTestDatabase } from '../../../test/server/test-database';
import { addSmallCatalogue, breakTraining, finishTraining } from '../../../test/server/training';
import { openDatabase } from '../database/open-database';
import { isForgotten, nextGeneration, requestForgetting } from './forgetting';
import { readServingModel } from './model-store';
import { train } from './train';

describe('a model that learned from a member', () => {
  const api = apiForSuite({ prepare: addSmallCatalogue });
  let ofCatalogueAlone, ofOthers, member;

  async function servingModel() {
    const client = new Client(api.settings.databaseUrl);
    await client.connect();
    return readServingModel(client).finally(() => client.end());
  }

  async function trainedNow() {
    await finishTraining(api);
    await train(api.database, 'members', api.clock.now(), 'always');
    return servingModel();
  }

  async function addActiveMember(from) {
    const perfumes = await api.database.rows(
      'SELECT id FROM perfumes ORDER BY name LIMIT 8 OFFSET $1',
      [from],
    );
    const [viewed, dismissed, reviewed, ...owned] = perfumes.map(({ id }) => id);
    const active = await signUpTested(api);
    await active.get(`/perfumes/${viewed}`).expect(200);
    await dismiss(active, dismissed);
    await postReview(active, reviewed);
    await Promise.all(owned.map(id => shelve(active, id)));
    return active;
  }

  async function purgeAndTrain() {
    const receipt = await deleteAccount(member, { erasePostsNow: true });
    await catchUp(api);
    await finishTraining(api);
    await catchUp(api);
    return receipt;
  }

  beforeAll(async () => {
    ofCatalogueAlone = await trainedNow();
    await Promise.all([0, 0, 1, 1, 2].map(addActiveMember));
    ofOthers = await trainedNow();
  });

  beforeEach(async () => {
    member = await addActiveMember(2);
    expect(await trainedNow()).not.toEqual(ofOthers);
  });

  test('is replaced after their purge by one equal to a model that never saw them', async () => {
    const receipt = await purgeAndTrain();
    expect(await stateOf(api, receipt)).toBe('purged');
    expect(await servingModel()).toEqual(ofOthers);
  });

  test('gives way at the purge date to that of the catalogue alone, if training keeps failing', async () => {
    await breakTraining(api.database);
    const receipt = await purgeAndTrain();
    expect(await stateOf(api, receipt)).toBe('erased');

    await reachPurgeDate(api);
    expect(await stateOf(api, receipt)).toBe('purged');
    expect(await servingModel()).toEqual(ofCatalogueAlone);
    expect((await setOf(await signUpTested(api))).items).toHaveLength(12);
  });
});

test('a training that read its data before an erasure cannot store it after the purge', async () => {
  const { url, drop } = await createTestDatabase();
  const database = await openDatabase(url);
  try {
    const { training, generation } = await database.transaction(async obstacle => {
      await obstacle.rows('LOCK model_chunks');
      const underWay = train(database, 'members', new Date(), 'always');
      await waitUntil(async () =>
        expect(
          await database.rows(
            `SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event = 'relation'`,
          ),
        ).toHaveLength(1),
      );
      const erasedIn = await nextGeneration(database);
      expect(await isForgotten(database, erasedIn)).toBe(false);
      await requestForgetting(database, erasedIn);
      expect(await isForgotten(database, erasedIn)).toBe(true);
      return { training: underWay, generation: erasedIn };
    });
    await training;
    expect(await database.rows('SELECT generation FROM models')).toEqual([{ generation }]);
  } finally {
    await database.close();
    await drop();
  }
});
