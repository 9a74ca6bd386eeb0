import fc from 'fast-check';
import { SearchIndex } from './search-index';

const word = fc.string({ unit: fc.constantFrom(...'aaaab'), minLength: 1, maxLength: 7 });
const tags = fc.array(fc.constantFrom(':1', ':1', ':1', ':2', ':3'), { maxLength: 3 });
const entry = fc.record({ words: fc.array(word, { maxLength: 4 }), tags });
const entries = fc.array(entry, { maxLength: 200, size: 'max' });
const criteria = fc.record({
  prefixes: fc.array(word, { maxLength: 2 }),
  tagGroups: fc.array(tags, { maxLength: 2 }),
});

const meets = (item, { prefixes, tagGroups }) =>
  prefixes.every(prefix => item.words.some(text => text.startsWith(prefix))) &&
  tagGroups.every(group => group.some(tag => item.tags.includes(tag)));

test('the index finds what reading every item finds', () =>
  fc.assert(
    fc.property(entries, criteria, fc.nat(30), fc.nat(5), (all, wanted, limit, offset) => {
      const index = new SearchIndex();
      all.forEach((item, place) => index.add(place, item));
      const matching = [...all.keys()].filter(place => meets(all[place], wanted));
      expect(index.find(wanted, limit, offset)).toEqual(matching.slice(offset, offset + limit));
    }),
    { seed: 1, numRuns: 200 },
  ));
