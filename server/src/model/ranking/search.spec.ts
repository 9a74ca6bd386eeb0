import fc from 'fast-check';
import { perPerfume, search } from './search';

const hundredths = max => fc.nat(100 * max).map(value => value / 100);
const towards = angle => [Math.cos(angle), Math.sin(angle)];

test('skipping cosines finds the same scores as computing them all', () => {
  const anyPerfumes = fc.array(fc.record({ value: hundredths(5), angle: hundredths(6) }), {
    size: 'medium',
  });
  fc.assert(
    fc.property(anyPerfumes, hundredths(5), fc.array(fc.nat(120)), (perfumes, weight, excluded) => {
      const embedding = {
        size: 2,
        values: new Float32Array(perfumes.flatMap(({ angle }) => towards(angle))),
      };
      const query = [
        [1, perPerfume(Float32Array.from(perfumes, ({ value }) => value))],
        [weight, { embedding, direction: new Float32Array(towards(1)) }],
      ];
      const scores = perfumes.map(({ value, angle }) => value + weight * Math.cos(angle - 1));
      const best = scores
        .filter((_, perfume) => !excluded.includes(perfume))
        .sort((one, other) => other - one)
        .slice(0, 5);

      const found = search({ recommendableCount: perfumes.length }, query, excluded, 5);
      expect(found.map(perfume => scores[perfume])).toEqual(
        best.map(score => expect.closeTo(score, 4)),
      );
    }),
    { seed: 1 },
  );
});
