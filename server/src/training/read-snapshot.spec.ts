import { postReview } from '../../../test/server/posts';
import { signUpTested } from '../../../test/server/taste';
import { apiForSuite } from '../../../test/server/test-api';
import { addSmallCatalogue } from '../../../test/server/training';
import { readSnapshot } from './read-snapshot';

const api = apiForSuite({ prepare: addSmallCatalogue });

test('a hidden review is excluded from the training input', async () => {
  const [visible, hidden] = await api.database.rows('SELECT id FROM perfumes LIMIT 2');
  const member = await signUpTested(api);
  await postReview(member, visible.id, { rating: 4 });
  await postReview(member, hidden.id, { rating: 4 });
  await api.database.rows(`UPDATE reviews SET status = 'hidden' WHERE perfume_id = $1`, [
    hidden.id,
  ]);

  const { input } = await readSnapshot(api.database, 'members');
  expect([...input.members].map(({ history }) => history)).toEqual([{ rated4: [visible.id] }]);
});
