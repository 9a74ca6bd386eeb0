import fc from 'fast-check';
import { createPerfumeScorer } from './features';
import { MAX_RESULTS_PER_BRAND, searchPerfumes } from './search';

const RESULT_COUNT = 20;
const MAX_VALUE = 50;

const perfumesArbitrary = fc.array(
  fc.record({ brand: fc.nat(1), value: fc.nat(MAX_VALUE), lazyValue: fc.nat(MAX_VALUE) }),
  { size: 'medium' },
);

function runExhaustiveSearch(perfumes, lazyWeight, excluded) {
  const getScore = index => perfumes[index].value + lazyWeight * perfumes[index].lazyValue;
  const rankedIndices = [...perfumes.keys()]
    .filter(index => !excluded.includes(index))
    .sort((left, right) => getScore(right) - getScore(left));
  const getRankInBrand = index =>
    rankedIndices.filter(other => perfumes[other].brand === perfumes[index].brand).indexOf(index);
  return rankedIndices
    .filter(index => getRankInBrand(index) < MAX_RESULTS_PER_BRAND)
    .slice(0, RESULT_COUNT);
}

test('the pruned search returns the same results as an exhaustive one', () => {
  fc.assert(
    fc.property(
      perfumesArbitrary,
      fc.nat(3),
      fc.array(fc.nat(120)),
      (perfumes, lazyWeight, excluded) => {
        const catalogue = {
          recommendableCount: perfumes.length,
          brands: perfumes.map(({ brand }) => brand),
        };
        const query = [
          [1, createPerfumeScorer(Float32Array.from(perfumes, ({ value }) => value))],
          [lazyWeight, { maxValue: MAX_VALUE, getValue: index => perfumes[index].lazyValue }],
        ];
        expect(searchPerfumes(catalogue, query, excluded, RESULT_COUNT)).toEqual(
          runExhaustiveSearch(perfumes, lazyWeight, excluded),
        );
      },
    ),
    { seed: 1 },
  );
});
