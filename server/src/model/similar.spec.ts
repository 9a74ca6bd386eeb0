import { readStarterPerfumes, train } from '../../../test/server/model';
import { similarPerfumes } from './similar';

const LEATHER = 'Tom Ford: Tuscan Leather';

let perfumes, model;
beforeAll(async () => {
  const starter = await readStarterPerfumes();
  const leather = starter.find(({ id }) => id === LEATHER);
  perfumes = [
    ...starter,
    { ...leather, id: 'extrait', concentration: 'parfum' },
    { ...leather, id: 'accords only', brand: 'Unknown', name: 'Unknown', noteIds: [] },
  ];
  model = train(perfumes);
});

test.each([LEATHER, 'accords only'])('most of the twelve like "%s" are leathers too', perfumeId => {
  const similar = similarPerfumes(model, perfumeId);
  const leathers = perfumes.filter(
    ({ id, accords }) => similar.includes(id) && accords.includes('leather'),
  );
  expect(new Set(similar).size).toBe(12);
  expect(leathers.length).toBeGreaterThan(6);
});

test('a perfume is not similar to itself, in any concentration', () => {
  const similar = similarPerfumes(model, LEATHER);
  expect(similar).not.toContain(LEATHER);
  expect(similar).not.toContain('extrait');
});

test('a perfume that the model has not seen has none', () => {
  expect(similarPerfumes(model, 'imported since')).toEqual([]);
});
