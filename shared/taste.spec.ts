import fc from 'fast-check';
import { axisLean, scentCodeOf, scoreAnswers, topFamiliesOf } from './taste';

const answerSheets = fc.array(fc.constantFrom('A', 'B'), { minLength: 16, maxLength: 16 });
const seeded = { seed: 16 };

test.each([
  ['AAAAAAAAAAAAAAAA', { a: 0, b: 0, c: 0, d: 0 }, 'FLCQ'],
  ['BBBBBBBBBBBBBBBB', { a: 4, b: 4, c: 4, d: 4 }, 'WDSB'],
  ['BBBBAAAAAAAAAAAA', { a: 1, b: 1, c: 1, d: 1 }, 'FLCQ'],
  ['BBBBBBBABBAABAAA', { a: 4, b: 3, c: 2, d: 1 }, 'WDSQ'],
])('%s scores %j and reads %s', (answers, scores, code) => {
  expect(scoreAnswers([...answers])).toEqual(scores);
  expect(scentCodeOf(scores)).toBe(code);
});

test('turning question n from A to B raises axis (n - 1) mod 4 by one, and no other', () => {
  fc.assert(
    fc.property(answerSheets, fc.nat(15), (answers, index) => {
      const before = scoreAnswers(answers.with(index, 'A'));
      const axis = 'abcd'[index % 4];
      expect(scoreAnswers(answers.with(index, 'B'))).toEqual({
        ...before,
        [axis]: before[axis] + 1,
      });
    }),
    seeded,
  );
});

test('a lean grows with the score and changes sign where the letter changes', () => {
  expect([0, 1, 2, 3, 4].map(axisLean)).toEqual([-1, -0.5, 1 / 3, 2 / 3, 1]);
});

test.each([
  [{ a: 0, b: 0, c: 0, d: 0 }, ['fresh', 'citrus', 'musk']],
  [{ a: 4, b: 3, c: 2, d: 1 }, ['amber', 'woody', 'gourmand']],
  [{ a: 4, b: 4, c: 0, d: 4 }, ['leather', 'spicy', 'woody']],
])('the top families of %j are %j', (scores, families) => {
  expect(topFamiliesOf(scores)).toEqual(families);
});
