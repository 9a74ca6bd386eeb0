import fc from 'fast-check';
import {
  createMemberArbitrary,
  member,
  nearestFor,
  readStarterPerfumes,
  train,
} from '../../../test/server/model';
import { sharedNotes } from './nearest';
import { buildTaste } from './taste';

let perfumes, model;
beforeAll(async () => {
  perfumes = await readStarterPerfumes();
  model = train(perfumes);
});

const ledBy = accord => perfumes.filter(({ accords }) => accords[0] === accord).map(({ id }) => id);

test('there are always 50, and none is owned, dismissed or reviewed', () => {
  fc.assert(
    fc.property(createMemberArbitrary(perfumes), someone => {
      const excluded = Object.entries(someone.history).flatMap(([signal, ids]) =>
        /owned|dismissed|rated/.test(signal) ? ids : [],
      );
      const nearest = nearestFor(model, someone);
      expect(new Set(nearest).size).toBe(50);
      expect(nearest.filter(id => excluded.includes(id))).toEqual([]);
    }),
    { seed: 1, numRuns: 50 },
  );
});

describe('the sources of a taste', () => {
  const leathersNear = history => {
    const leathers = perfumes.filter(
      ({ id, accords }) => accords.includes('leather') && !acted().includes(id),
    );
    const nearest = nearestFor(model, member('3303', history));
    return leathers
      .filter(({ id }) => nearest.includes(id))
      .reduce((total, { id }) => total + 50 - nearest.indexOf(id), 0);
  };
  const acted = () => ledBy('leather').slice(0, 3);
  const historyOf = signals =>
    Object.fromEntries(signals.split(' and ').map(signal => [signal, acted()]));

  test.each(['owned', 'wishlist', 'tried', 'rated4', 'rated5'])(
    'leathers that are %s bring other leathers nearer',
    signals => {
      expect(leathersNear(historyOf(signals))).toBeGreaterThan(leathersNear({}));
    },
  );

  test.each(['dismissed', 'rated1', 'owned and rated2', 'wishlist and dismissed'])(
    'leathers that are %s count against other leathers',
    signals => {
      expect(leathersNear(historyOf(signals))).toBeLessThan(leathersNear({}));
    },
  );

  test('views are none of them', () => {
    expect(leathersNear(historyOf('viewed'))).toBe(leathersNear({}));
  });
});

test('a discontinued perfume ranks lower, and a side product or one without notes not at all', () => {
  const copy = (id, change) => ({ ...perfumes[0], id, ...change });
  const small = train([
    copy('discontinued', { discontinued: true }),
    copy('on sale', { discontinued: false }),
    copy('mist', { productType: 'Hair Mist' }),
    copy('blank', { noteIds: [] }),
  ]);
  expect(nearestFor(small, member('2222'))).toEqual(['on sale', 'discontinued']);
});

test('the shared notes are those of the perfume that weigh most in the taste', () => {
  const notesFor = someone => sharedNotes(model, buildTaste(model, someone), 'Guerlain: Shalimar');
  const irises = perfumes.filter(({ noteIds }) => noteIds.includes('iris')).map(({ id }) => id);
  expect(notesFor(member('0000')).sort()).toEqual(['bergamot', 'lemon']);
  expect(notesFor(member('4444'))).toContain('vanilla');
  expect(notesFor(member('4444', { wishlist: irises }))[0]).toBe('iris');
});
