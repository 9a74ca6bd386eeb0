import fc from 'fast-check';
import { checkExtremes } from '../../../dev/evaluation/extremes';
import {
  createMemberArbitrary,
  idsFor,
  member,
  nearestFor,
  picksFor,
  readStarterPerfumes,
  train,
} from '../../../test/server/model';
import { groupBy } from '../catalogue/group-by';
import { vectorOf } from './math/embedding';
import { pickPerfumes } from './pick';
import { buildTaste } from './taste';

let perfumes, model;
beforeAll(async () => {
  perfumes = await readStarterPerfumes();
  model = train(perfumes);
});

const setFor = someone =>
  idsFor(model, someone).map(id => perfumes.find(perfume => perfume.id === id));
const named = (...ids) =>
  ids.map(id => ({
    ...perfumes[0],
    id,
    brand: id.split(': ')[0],
    name: id.split(': ')[1],
    genderLean: 'shared',
  }));
const others = count =>
  named(...Array.from({ length: count }, (_, index) => `House ${index}: Scent`));

function pickInOrder(catalogue, history = {}) {
  const small = train(catalogue);
  const candidates = catalogue.map(({ id }) => id).filter(id => !history.owned?.includes(id));
  return pickPerfumes(small, buildTaste(small, member('2222', history)), candidates).map(
    pick => pick.perfumeId,
  );
}

test('a set has twelve, at most three of a brand, and nothing from the member’s shelves', () => {
  fc.assert(
    fc.property(createMemberArbitrary(perfumes), someone => {
      const set = setFor(someone);
      const { owned = [], wishlist = [], tried = [] } = someone.history;
      expect(new Set(set).size).toBe(12);
      expect(set.filter(({ id }) => [...owned, ...wishlist, ...tried].includes(id))).toEqual([]);
      groupBy(set, ({ brand }) => brand).forEach(group => expect(group.length).toBeLessThan(4));
    }),
    { seed: 1, numRuns: 50 },
  );
});

test('a set has at most three of a brand that has all of the 50 highest scores', () => {
  const largeBrand = named(...Array.from({ length: 70 }, (_, index) => `Large: Scent${index}`));
  const owned = largeBrand.slice(0, 10).map(({ id }) => id);
  const ids = idsFor(train([...largeBrand, ...others(12)]), member('2222', { owned }));
  expect(ids.filter(id => id.startsWith('Large'))).toHaveLength(3);
});

test('a set has one perfume of a line, unless it needs more to reach twelve', () => {
  const poisons = named('Dior: Poison', 'Dior: Poison Girl', 'Dior: Hypnotic Poison');
  const poisonsBeside = count =>
    pickInOrder([...poisons, ...others(count)]).filter(id => id.includes('Poison'));
  expect(poisonsBeside(11)).toEqual(['Dior: Poison']);
  expect(poisonsBeside(10)).toEqual(['Dior: Poison', 'Dior: Poison Girl']);
});

test('another concentration of an owned perfume is passed over, but a flanker is not', () => {
  const line = named('Chanel: Coco', 'Chanel: Coco Eau de Toilette', 'Chanel: Coco Noir');
  const picks = pickInOrder([...line, ...others(12)], { owned: ['Chanel: Coco'] });
  expect(picks.filter(id => id.includes('Coco'))).toEqual(['Chanel: Coco Noir']);
});

test('no gender fills over half of a set, unless the shelf speaks for it', () => {
  const countOf = (lean, someone) =>
    setFor(someone).filter(({ genderLean }) => genderLean === lean).length;
  fc.assert(
    fc.property(
      createMemberArbitrary(perfumes),
      fc.constantFrom('feminine', 'masculine'),
      ({ axisScores }, lean) => {
        expect(countOf(lean, { axisScores, history: {} })).toBeLessThanOrEqual(6);
      },
    ),
    { seed: 1, numRuns: 100 },
  );
  const owned = perfumes
    .filter(({ genderLean }) => genderLean === 'feminine')
    .slice(0, 10)
    .map(({ id }) => id);
  expect(countOf('feminine', member('2242', { owned }))).toBeGreaterThan(6);
});

test('a newcomer gets mostly well-known perfumes, and a few discoveries', () => {
  const catalogue = others(3020).map((perfume, index) => ({
    ...perfume,
    popularity: index < 3010 ? 500 : 5,
  }));
  const obscure = catalogue.slice(3010).map(({ id }) => id);
  const discoveriesFrom = candidates => pickInOrder(candidates).filter(id => obscure.includes(id));
  expect(discoveriesFrom(catalogue)).toHaveLength(2);
  expect(discoveriesFrom(catalogue.toReversed())).toHaveLength(3);
});

test.each(['0000', '2222', '4444'])(
  'two opposite tastes both show, with the answers %s',
  scores => {
    const ledBy = accord => perfumes.filter(({ accords }) => accords[0] === accord).slice(0, 3);
    const owned = [...ledBy('citrus'), ...ledBy('leather')].map(({ id }) => id);
    const set = setFor(member(scores, { owned }));
    for (const accord of ['citrus', 'leather']) {
      expect(set.filter(({ accords }) => accords.includes(accord)).length).toBeGreaterThanOrEqual(
        3,
      );
    }
  },
);

test('each axis moves the set its own way, and the extreme answers get sets of their own', () => {
  const places = new Map(model.ids.map((id, perfume) => [id, vectorOf(model.axes, perfume)]));
  const { rightFlips, distinct, sharedByOpposites } = checkExtremes(model, places);
  expect({ rightFlips, sharedByOpposites }).toEqual({ rightFlips: 32, sharedByOpposites: 0 });
  expect(distinct).toBeGreaterThanOrEqual(150);
});

test('the starter catalogue has recommendable perfumes for all 16 codes', () => {
  const codes = Array.from({ length: model.recommendableCount }, (_, perfume) =>
    Array.from(vectorOf(model.axes, perfume), value => value > 0).join(),
  );
  expect(new Set(codes).size).toBe(16);
});

test('kept picks stay as they are, and the set is filled up with new ones', () => {
  const [gone, ...kept] = picksFor(model, member('4400'));
  const someone = member('4400', { dismissed: [gone.perfumeId] });
  const picks = pickPerfumes(model, buildTaste(model, someone), nearestFor(model, someone), kept);
  expect(picks.slice(0, 11)).toEqual(kept);
  expect(new Set([gone, ...picks].map(pick => pick.perfumeId)).size).toBe(13);
});
