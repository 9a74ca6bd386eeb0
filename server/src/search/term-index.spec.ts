import fc from 'fast-check';
import { TermIndex } from './term-index';

test('the index finds what reading every item finds', () => {
  const terms = fc.array(fc.constantFrom(...'aaaaaaaabbbbccde'), { maxLength: 4 });
  const items = fc.array(terms, { maxLength: 300, size: 'max' });
  const conditions = fc.array(terms, { maxLength: 3 });

  fc.assert(
    fc.property(items, conditions, fc.nat(30), fc.nat(30), (all, wanted, limit, offset) => {
      const index = new TermIndex();
      all.forEach((itemTerms, place) => index.add(place, itemTerms));
      const matching = [...all.keys()].filter(place =>
        wanted.every(anyOf => anyOf.some(term => all[place].includes(term))),
      );
      expect(index.find(wanted, limit, offset)).toEqual(matching.slice(offset, offset + limit));
    }),
    { seed: 1, numRuns: 300 },
  );
});
