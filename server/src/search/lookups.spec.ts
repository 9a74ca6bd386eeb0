import { apiForSuite } from '../../../test/server/test-api';

const api = apiForSuite();
const lookUp = async (path, query) => (await api.guest.get(path).query(query).expect(200)).body;
const namesFound = async (path, query) => (await lookUp(path, query)).items.map(({ name }) => name);

beforeAll(async () => {
  await api.database.rows(
    `INSERT INTO notes (id, name, family, aliases) VALUES
       ('oud', 'Oud', 'woody', '{agarwood}'), ('cloudberry', 'Cloudberry', 'fresh', '{}'),
       ('pink-pepper', 'Pink pepper', 'spicy', '{}'), ('pepper', 'Pepper', 'spicy', '{}')`,
  );
  await api.addPerfume({ brand: 'Hermès', popularity: 60, note_ids: ['pink-pepper', 'oud'] });
  await api.addPerfume({ brand: 'Hermès', popularity: 60, note_ids: ['pink-pepper'] });
  await api.addPerfume({ brand: 'Carolina Herrera', popularity: 100 });
  for (let house = 0; house < 23; house++) {
    await api.addPerfume({ brand: `Atelier ${house}` });
  }
});

describe('brands', () => {
  test('are found by the start of any word, best known first', async () => {
    expect(await namesFound('/brands', { q: 'HER' })).toEqual(['Hermès', 'Carolina Herrera']);
    expect((await lookUp('/brands', { q: 'hermes' })).items).toEqual([
      { id: expect.any(String), name: 'Hermès', country: null, niche: false },
    ]);
  });

  test('are paged without text, and come in one page by id', async () => {
    const first = await lookUp('/brands', {});
    const second = await lookUp('/brands', { page: first.nextPage });
    const all = [...first.items, ...second.items];
    expect([all[0].name, all.length, second.nextPage]).toEqual(['Hermès', 25, null]);

    const items = all.slice(2);
    const ids = [...items.map(({ id }) => id), 'no-such-id'].join();
    expect(await lookUp('/brands', { ids })).toEqual({ items, nextPage: null });
  });
});

describe('notes', () => {
  test.each([
    ['', ['Pink pepper', 'Oud', 'Cloudberry', 'Pepper']],
    ['q=pep', ['Pink pepper', 'Pepper']],
    ['q=oud', ['Oud']],
    ['q=%25', []],
    ['ids=pepper,oud,unheard-of', ['Oud', 'Pepper']],
  ])('asked for with "%s" are %j', async (query, names) => {
    expect(await namesFound('/notes', query)).toEqual(names);
  });

  test('are found by an alias', async () => {
    expect((await lookUp('/notes', { q: 'Agar' })).items).toEqual([
      { id: 'oud', name: 'Oud', family: 'woody' },
    ]);
  });
});
