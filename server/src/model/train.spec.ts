import { deserialize, serialize } from 'node:v8';
import fc from 'fast-check';
import {
  createMemberArbitrary,
  idsFor,
  member,
  nearestFor,
  picksFor,
  readStarterPerfumes,
  train,
} from '../../../test/server/model';
import { vectorOf } from './math/embedding';
import { DEFAULT_WEIGHTS } from './ranking/weights';

const SHALIMAR = 'Guerlain: Shalimar';

let perfumes, untaught, crowd;
beforeAll(async () => {
  perfumes = await readStarterPerfumes();
  untaught = train(perfumes);
  crowd = fc.sample(createMemberArbitrary(perfumes), { seed: 1, numRuns: 100 });
});

const times = (count, someone) => Array(count).fill(someone);

describe('from the catalogue', () => {
  test.each([0, 1, 5])('a catalogue of %i perfumes gives them all', count => {
    const few = perfumes.slice(0, count);
    expect(idsFor(train(few, crowd), member('1234')).sort()).toEqual(
      few.map(({ id }) => id).sort(),
    );
  });

  test('a perfume without accords is placed on the axes by its notes', () => {
    const bare = (id, noteIds) => ({ ...perfumes[0], id, brand: id, accords: [], noteIds });
    const model = train([
      ...perfumes,
      bare('cologne', ['bergamot', 'mandarin', 'basil']),
      bare('dessert', ['vanilla', 'almond', 'benzoin']),
    ]);
    const signsOf = id =>
      [...vectorOf(model.axes, model.positions.get(id))].slice(0, 3).map(Math.sign);
    expect(signsOf('cologne')).toEqual([-1, -1, -1]);
    expect(signsOf('dessert')).toEqual([1, 1, 1]);
  });
});

describe('the model', () => {
  test('is the same in whatever order the data comes', () => {
    const backwards = crowd.toReversed().map(({ axisScores, history }) => ({
      axisScores,
      history: Object.fromEntries(
        Object.entries(history).map(([signal, ids]) => [signal, ids.toReversed()]),
      ),
    }));
    expect(train(perfumes.toReversed(), backwards)).toEqual(train(perfumes, crowd));
  });

  test('gives the same picks after it was stored', () => {
    const model = train(perfumes, crowd);
    const someone = member('4310', { owned: [SHALIMAR] });
    expect(picksFor(deserialize(serialize(model)), someone)).toEqual(picksFor(model, someone));
  });
});

describe('from members', () => {
  const owner = member('4444', { owned: [SHALIMAR] });
  const placeOf = (id, model, someone) => [...nearestFor(model, someone), id].indexOf(id);

  test.each(['owned', 'wishlist', 'rated5', 'viewed'])(
    'a perfume rises for owners of another when others who own that have it %s',
    signal => {
      const distant = nearestFor(untaught, owner)[30];
      const history = { rated4: [SHALIMAR], [signal]: [distant] };
      const model = train(perfumes, times(10, { axisScores: null, history }));
      expect(placeOf(distant, model, owner)).toBeLessThan(30);
    },
  );

  test.each(['dismissed', 'rated1'])(
    'a perfume ranks lower when many members have it %s',
    signal => {
      const perfumeId = nearestFor(untaught, owner)[5];
      const model = train(perfumes, times(30, member('0000', { [signal]: [perfumeId] })));
      expect(placeOf(perfumeId, model, owner)).toBeGreaterThan(5);
    },
  );

  test('views do not lower a perfume’s approval', () => {
    const model = train(perfumes, times(30, member('0000', { viewed: [SHALIMAR] })));
    expect(model.approval[model.positions.get(SHALIMAR)]).toBe(0);
  });

  test('a brand ranks higher for owners of a brand that it co-occurs with', () => {
    const listBrandIds = name => perfumes.filter(({ brand }) => brand === name).map(({ id }) => id);
    const perfumeId = nearestFor(untaught, owner).findLast(id => id.startsWith('Tom Ford'));
    const owned = [
      listBrandIds('Guerlain').find(id => id !== SHALIMAR),
      listBrandIds('Tom Ford').find(id => id !== perfumeId),
    ];
    const model = train(perfumes, times(10, { axisScores: null, history: { owned } }));
    expect(placeOf(perfumeId, model, owner)).toBeLessThan(placeOf(perfumeId, untaught, owner));
  });

  test('a perfume rises most for those with the code of its fans', () => {
    const newcomer = member('4444');
    const distant = nearestFor(untaught, newcomer)[25];
    const placeWithFans = (fans, others) => {
      const members = [
        ...times(30, member(fans, { owned: [distant] })),
        ...times(200, member(others, { owned: [perfumes[0].id] })),
      ];
      return placeOf(distant, train(perfumes, members), newcomer);
    };
    expect(placeWithFans('3333', '0000')).toBeLessThan(placeWithFans('0000', '3333'));
  });

  test('one member alone teaches nothing', () => {
    fc.assert(
      fc.property(createMemberArbitrary(perfumes), loner => {
        const model = train(perfumes, [loner]);
        for (const someone of [owner, loner]) {
          expect(picksFor(model, someone)).toEqual(picksFor(untaught, someone));
        }
      }),
      { seed: 1, numRuns: 5 },
    );
  });

  test('repeating an action adds nothing', () => {
    const acting = count =>
      member('4444', { viewed: times(count, SHALIMAR), rated5: times(count, perfumes[0].id) });
    expect(train(perfumes, [...crowd, acting(500)])).toEqual(
      train(perfumes, [...crowd, acting(1)]),
    );
  });

  test('the weights follow what members do, the more the more members there are', () => {
    const brands = [...new Set(perfumes.map(({ brand }) => brand))]
      .map(name => perfumes.filter(({ brand }) => brand === name).map(({ id }) => id))
      .filter(ids => ids.length >= 3);
    const weightsWith = count =>
      train(
        perfumes,
        brands.slice(0, count).map(owned => member('2222', { owned })),
      ).weights;
    const [few, some, many] = [5, 20, 40].map(weightsWith);
    expect(few).toEqual(DEFAULT_WEIGHTS);
    expect(some.sameBrand).toBeGreaterThan(few.sameBrand);
    expect(many.sameBrand).toBeGreaterThan(some.sameBrand);
    expect(Math.min(...Object.values(many))).toBeGreaterThan(0);
  });
});
