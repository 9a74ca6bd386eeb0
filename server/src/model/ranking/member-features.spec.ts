import fc from 'fast-check';
import { createMemberArbitrary, readStarterPerfumes, train } from '../../../../test/server/model';
import { buildTaste } from '../taste';
import { buildMemberFeatures } from './member-features';

const FLOAT_TOLERANCE = 1e-5;

test('no lazy feature exceeds its maxValue', async () => {
  const perfumes = await readStarterPerfumes();
  const model = train(
    perfumes,
    fc.sample(createMemberArbitrary(perfumes), { seed: 2, numRuns: 100 }),
  );
  fc.assert(
    fc.property(createMemberArbitrary(perfumes), member => {
      const features = buildMemberFeatures(model, null, buildTaste(model, member).opinions);
      const lazyFeatures = Object.values(features).filter(feature => 'maxValue' in feature);
      for (const { maxValue, getValue } of lazyFeatures) {
        const values = model.ids.map((_, perfume) => getValue(perfume));
        expect(Math.max(...values)).toBeLessThan(maxValue + FLOAT_TOLERANCE);
      }
    }),
    { seed: 1, numRuns: 30 },
  );
});
