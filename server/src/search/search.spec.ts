import fc from 'fast-check';
import { postReview } from '../../../test/server/posts';
import { apiForSuite, startApi } from '../../../test/server/test-api';

const search = async (api, query) =>
  (await api.guest.get('/perfumes').query(query).expect(200)).body;
const namesFound = async (api, query) => (await search(api, query)).items.map(({ name }) => name);

describe('search by text', () => {
  const api = apiForSuite();

  beforeAll(async () => {
    const bestKnownFirst = [
      ['Chanel', 'N°5'],
      ['Dior', 'Sauvage'],
      ['Dolce & Gabbana', 'Light Blue'],
      ['Hermès', 'Terre d’Hermès'],
      ['Issey Miyake', "L'Eau d'Issey"],
      ['Dior', 'Eau Sauvage'],
      ['Chanel', 'No. 19'],
      ['Lancôme', 'Eau Légère'],
      ['Viktor and Rolf', 'Flowerbomb'],
      ['Viktor Rolf', 'Spicebomb'],
      ['Bjørk', 'Cœur-Joie'],
      ['Новая Заря', 'Красная Москва'],
      ['Odd', '100% "Love" \\ (Him)'],
    ];
    for (const [popularity, [brand, name]] of bestKnownFirst.reverse().entries()) {
      await api.addPerfume({ brand, name, popularity });
    }
  });

  test.each([
    [
      ['sauvage', 'SAUVAGE', 'sauv', 'dior sauvage', ' sau   di '],
      ['Sauvage', 'Eau Sauvage'],
    ],
    [['hermes', 'HERMÈS', 'herme\u0300s', "terre d'hermes", 'dhermes'], ['Terre d’Hermès']],
    [['bjork coeur', 'CŒUR', 'joie', 'coeur-joie', 'coeurjoie'], ['Cœur-Joie']],
    [["l'eau", 'l’eau', 'leau', 'eau issey', 'l eau d issey'], ["L'Eau d'Issey"]],
    [['dolce & gabbana', 'dolce and gabbana', 'dolce&gabbana', 'gabbana dolce'], ['Light Blue']],
    [
      ['viktor & rolf', 'viktor and rolf'],
      ['Flowerbomb', 'Spicebomb'],
    ],
    [
      ['&', 'and'],
      ['Light Blue', 'Flowerbomb'],
    ],
    [['N°5', 'n° 5', 'nº5', 'no 5', 'no. 5', 'No5', 'chanel 5'], ['N°5']],
    [['n°19', 'no19'], ['No. 19']],
    [['МОСКВА', 'заря красн'], ['Красная Москва']],
    [['100%', '"love"', '\\love\\', 'love:* & !(him)', "love' --"], ['100% "Love" \\ (Him)']],
    [['xyzq', 'auvage', 'dior chanel', 'dior | chanel', 'lean:shared', 'constructor'], []],
    [['%', '_', '*', "'", '\\', '!:()|<->', '🌹'], []],
  ])('each of %j finds %j', async (texts, names) => {
    for (const q of texts) {
      expect([q, await namesFound(api, { q })]).toEqual([q, names]);
    }
  });

  test('puts the best known first, also without text', async () => {
    expect(await namesFound(api, { q: 'e' })).toEqual([
      "L'Eau d'Issey",
      'Eau Sauvage',
      'Eau Légère',
    ]);
    expect((await namesFound(api, { q: '  ' })).slice(0, 3)).toEqual([
      'N°5',
      'Sauvage',
      'Light Blue',
    ]);
  });

  test('finds any perfume by its own name', () =>
    fc.assert(
      fc.asyncProperty(fc.oneof(fc.string(), fc.string({ unit: 'grapheme' })), async text => {
        const name = `Zz${text}`;
        const id = await api.addPerfume({ name });
        expect((await search(api, { q: name })).items).toMatchObject([{ id }]);
        await api.database.rows('DELETE FROM perfumes WHERE id = $1', [id]);
      }),
      { seed: 1, numRuns: 60 },
    ));
});

describe('search by filters', () => {
  const api = apiForSuite();

  beforeAll(async () => {
    for (const perfume of [
      { name: 'A', brand: 'One', note_ids: ['oud', 'rose'], moods: ['sensual', 'calm'] },
      { name: 'B', brand: 'Two', note_ids: ['oud'], moods: ['calm'], gender_lean: 'masculine' },
      { name: 'C', brand: 'Three', note_ids: ['rose', 'cloudberry'], moods: ['playful'] },
      { name: 'D', brand: 'One', note_ids: ['oud'], discontinued: true },
      { name: 'Oud in Name Only', brand: 'Three', note_ids: ['rosemary'] },
    ]) {
      await api.addPerfume(perfume);
    }
  });

  test.each([
    ['notes=oud', ['A', 'B']],
    ['notes=rose', ['A', 'C']],
    ['notes=oud,rose', ['A']],
    ['notes=oud,unheard-of', []],
    ['moods=calm', ['A', 'B']],
    ['moods=calm,sensual,playful', ['A', 'B', 'C']],
    ['genderLean=masculine', ['B']],
    ['notes=oud&discontinued=false', ['A', 'B']],
    ['notes=oud&discontinued=true', ['A', 'B', 'D']],
    ['q=one&notes=oud&moods=calm,playful&genderLean=shared', ['A']],
    [
      'q=&brandIds=&notes=&moods=&genderLean=&discontinued=&page=',
      ['A', 'B', 'C', 'Oud in Name Only'],
    ],
  ])('%s finds %j', async (query, names) => {
    expect(await namesFound(api, query)).toEqual(names);
  });

  test('finds the perfumes of any chosen brand', async () => {
    const [one, two] = (await search(api, {})).items.map(({ brand }) => brand.id);
    expect(await namesFound(api, { brandIds: `${one},${two.toUpperCase()}` })).toEqual(['A', 'B']);
  });

  test.each(['brandIds=7', 'moods=grumpy', 'genderLean=x', 'discontinued=2', 'page=0', 'q=%00'])(
    '%s is refused on its field',
    async query => {
      const { status, body } = await api.guest.get('/perfumes').query(query);
      expect([status, Object.keys(body.fields)]).toEqual([422, [query.split('=')[0]]]);
    },
  );
});

describe('search results', () => {
  const api = apiForSuite();

  test('come 20 a page, none repeated or skipped, while ratings and the catalogue change', async () => {
    const original = await api.addPerfume({ name: 'Twin' });
    const copies = await api.database.rows(
      `INSERT INTO perfumes (brand_id, name, popularity)
       SELECT brand_id, name, copy % 2 FROM perfumes, generate_series(1, 519) copy RETURNING id`,
    );
    const seen = [];
    for (let page = 1; page;) {
      const { items, nextPage } = await search(api, { q: 'twin', page });
      expect(items).toHaveLength(20);
      seen.push(...items.map(({ id }) => id));
      await api.database.rows('UPDATE perfumes SET rating_count = 9 WHERE id = $1', [seen.at(-1)]);
      await api.addPerfume({ name: 'Newcomer' });
      page = nextPage;
    }
    expect(seen.sort()).toEqual([original, ...copies.map(({ id }) => id)].sort());
    expect(await search(api, { q: 'twin', page: 27 })).toEqual({ items: [], nextPage: null });
  });

  test('show a new review without the catalogue being indexed again', async () => {
    const id = await api.addPerfume({ name: 'Reviewed' });
    const lastChange = () =>
      api.database.first("SELECT at::text FROM last_changes WHERE subject = 'catalogue'");
    const before = await lastChange();
    await search(api, 'q=reviewed');
    await postReview(await api.signUp(), id);
    expect((await search(api, 'q=reviewed')).items).toMatchObject([{ ratingCount: 1 }]);
    expect(await lastChange()).toEqual(before);
  });

  test('follow every change to the catalogue at once, on every server', async () => {
    const other = await startApi({ env: api.env });
    try {
      await api.addPerfume({ brand: 'Early', name: 'Draft' });
      for (const [change, query, expected] of [
        ["perfumes SET name = 'Final' WHERE name = 'Draft'", 'q=final', [{ name: 'Final' }]],
        ["brands SET name = 'Late' WHERE name = 'Early'", 'q=late', [{ brand: { name: 'Late' } }]],
        ["perfumes SET note_ids = '{fig}' WHERE name = 'Final'", 'notes=fig', [{ name: 'Final' }]],
        ["perfumes SET rating_avg = 4.5 WHERE name = 'Final'", 'q=final', [{ ratingAvg: 4.5 }]],
        ["perfumes SET discontinued = true WHERE name = 'Final'", 'q=final', []],
      ]) {
        await api.database.rows(`UPDATE ${change}`);
        expect((await search(api, query)).items).toMatchObject(expected);
        expect((await search(other, query)).items).toMatchObject(expected);
      }
    } finally {
      await other.stop();
    }
  });
});
