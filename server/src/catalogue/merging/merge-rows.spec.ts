import fc from 'fast-check';
import { mergeFacts } from './listings';
import { mergeRows } from './merge-rows';

function merge(catalogue, [source, ...rows]) {
  const { touched, untouched } = mergeRows(
    catalogue,
    source,
    rows.map(({ identity = null, ...facts }, line) => ({
      line,
      identity,
      image: null,
      facts: { brand: 'Aster', name: 'Vesper', ...facts },
    })),
  );
  return [...untouched, ...touched];
}

/** Each import is a source followed by its rows. */
const perfumesAfter = (...imports) => imports.reduce(merge, []).map(mergeFacts);

describe('rows are one perfume', () => {
  it.each([
    [
      { brand: 'Rose & Thorn', name: 'N°5' },
      { brand: 'rose thorn', name: 'no 5' },
    ],
    [{ name: "L'Été Cœur" }, { name: 'L Ete Coeur' }],
    [{ brand: 'Mugler' }, { brand: 'Thierry Mugler' }],
    [{ year: 2011, form: 'EDT' }, {}],
    [{ name: 'Vesper Intense' }, { form: 'Eau de Parfum Intense' }],
    [{ year: 2011 }, { name: 'Aster Vesper 2011', year: 2011 }],
    [{ form: 'EDP' }, { name: 'Vesper Eau de Parfum', form: 'Eau de Parfum' }],
  ])('for %j and %j', (one, other) => {
    expect(perfumesAfter(['parfumo', one], ['own', other])).toHaveLength(1);
    expect(perfumesAfter(['own', other], ['parfumo', one])).toHaveLength(1);
  });

  it('where one edition agrees best, in either order', () => {
    const editions = [
      'parfumo',
      { identity: 'a', form: 'Parfum' },
      { identity: 'b', year: 2011, form: 'After Shave' },
      { identity: 'c', year: 2011, form: 'EDT' },
    ];
    const vague = ['fragrantica', { identity: 'd', year: 2011, country: 'France' }];
    for (const perfumes of [perfumesAfter(editions, vague), perfumesAfter(vague, editions)]) {
      expect(perfumes).toHaveLength(3);
      expect(perfumes.filter(facts => facts.country)).toMatchObject([{ form: 'EDT' }]);
    }
  });

  it('where a URL repeats, and the row with votes stands', () => {
    const rows = [
      { identity: 'a', year: 1919 },
      { identity: 'a', popularity: 8 },
    ];
    expect(perfumesAfter(['parfumo', ...rows])).toEqual([
      { brand: 'Aster', name: 'Vesper', popularity: 8 },
    ]);
  });
});

describe('rows stay apart', () => {
  it.each([
    [{ year: 2011 }, { year: 2012 }],
    [{ form: 'EDT' }, { form: 'EDP' }],
    [{ form: 'EDP' }, { form: 'Eau de Parfum Intense' }],
    [{ form: 'Hair Mist' }, {}],
    [{ form: 'Hair Mist' }, { form: 'Body Spray' }],
    [{ brand: 'Birch' }, {}],
    [{ name: 'Asterisk' }, { name: 'Isk' }],
    [{ name: 'Vesper Parfum', form: 'EDP' }, { form: 'EDP' }],
    [{ name: 'Заря' }, { name: 'Ночь' }],
    [{ name: '$' }, { name: '+' }],
  ])('for %j and %j', (one, other) => {
    expect(perfumesAfter(['parfumo', one], ['own', other])).toHaveLength(2);
  });

  it('where one source gives them different ids', () => {
    expect(perfumesAfter(['own', { identity: '1' }, { identity: '2' }])).toHaveLength(2);
  });

  it('where two brands use the same id', () => {
    const other = { identity: '1', brand: 'Birch', name: 'Dawn' };
    expect(perfumesAfter(['own', { identity: '1' }], ['own', other])).toHaveLength(2);
  });

  it('where the match is not the only one, in either order', () => {
    const editions = ['parfumo', { identity: 'a', year: 1990 }, { identity: 'b', year: 2011 }];
    expect(perfumesAfter(editions, ['own', {}])).toHaveLength(3);
    expect(perfumesAfter(['own', {}], editions)).toHaveLength(3);
  });
});

describe('the facts of a merged perfume', () => {
  it('come from the first source, filled in by the second', () => {
    expect(
      perfumesAfter(
        ['parfumo', { accords: ['woody'], popularity: 5 }],
        ['own', { name: 'VESPER', accords: ['sweet'], year: 2011, popularity: 9 }],
      ),
    ).toMatchObject([{ name: 'Vesper', accords: ['woody'], year: 2011, popularity: 9 }]);
  });

  it('prefer an imported popularity to a higher starter popularity', () => {
    expect(
      perfumesAfter(['starter', { popularity: 9000 }], ['parfumo', { popularity: 40 }]),
    ).toMatchObject([{ popularity: 40 }]);
  });

  it('follow a source that corrects itself, where an empty cell erases nothing', () => {
    const before = { accords: ['woody'], discontinued: true };
    const after = { accords: ['sweet'], year: 2011 };
    const merged = { ...before, ...after };
    expect(perfumesAfter(['own', before], ['own', after])).toMatchObject([merged]);
    expect(
      perfumesAfter(
        ['own', { ...before, identity: '1' }],
        ['own', { ...after, identity: '1', name: 'Dusk' }],
      ),
    ).toMatchObject([{ ...merged, name: 'Dusk' }]);
  });

  it('follow an import rather than starter data, but not its slugs, in either order', () => {
    const starter = ['starter', { name: 'Vespér', accords: ['woody'], discontinued: true }];
    const imported = ['fragrantica', { accords: ['sweet'] }];
    const merged = [{ name: 'Vespér', accords: ['sweet'], discontinued: true }];
    expect(perfumesAfter(starter, imported)).toMatchObject(merged);
    expect(perfumesAfter(imported, starter)).toMatchObject(merged);
  });
});

it('keeps every id, and changes nothing when any of the sources is imported again', () => {
  const row = fc.record({
    identity: fc.constantFrom(null, null, '1', '2', '3'),
    name: fc.constantFrom('Vesper', 'VESPER', 'Dawn'),
    year: fc.constantFrom(undefined, 1990, 2011),
    form: fc.constantFrom(undefined, 'EDT', 'EDP', 'Hair Mist'),
    popularity: fc.constantFrom(undefined, 1, 2),
  });
  const importOf = source => fc.array(row).map(rows => [source, ...rows]);
  const factsById = catalogue =>
    Object.fromEntries(catalogue.map(perfume => [perfume.id, mergeFacts(perfume)]));

  fc.assert(
    fc.property(fc.tuple(...['starter', 'own', 'parfumo'].map(importOf)), imports => {
      const early = merge([], imports[0]);
      const catalogue = imports.slice(1).reduce(merge, early);
      expect(early.filter(({ id }) => !(id in factsById(catalogue)))).toEqual([]);
      for (const again of imports) {
        expect(factsById(merge(catalogue, again))).toEqual(factsById(catalogue));
      }
    }),
    { seed: 1, numRuns: 300 },
  );
});
