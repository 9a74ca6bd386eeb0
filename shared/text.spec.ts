import fc from 'fast-check';
import { openDatabase } from '../server/src/database/open-database';
import { createTestDatabase } from '../test/server/test-database';
import { isStorable, textLength } from './text';

const seeded = { seed: 2000 };

test('a letter or an emoji of any make counts once', () => {
  const characters = fc.constantFrom(
    'a',
    'é',
    '香',
    ' ',
    '\n',
    '🌹',
    '❤️',
    '👍🏽',
    '1️⃣',
    '🇫🇷',
    '👨‍👩‍👧‍👦',
    '🏴󠁧󠁢󠁳󠁣󠁴󠁿',
  );
  fc.assert(
    fc.property(fc.array(characters), typed => {
      expect(textLength(typed.join(''))).toBe(typed.length);
    }),
    seeded,
  );
});

test('piled-up joiners and modifiers do not hide a long text', () => {
  expect(textLength('a' + '\u200Db'.repeat(400))).toBeGreaterThan(50);
  expect(textLength('a' + '\uFE0F'.repeat(900))).toBeGreaterThan(50);
});

test('NUL and lone surrogates cannot be stored, and whole pairs can', () => {
  expect(['a\0', '\ud83c', 'a\udf39', '🌹'].map(isStorable)).toEqual([false, false, false, true]);
});

test('the database’s constraints count alike', async () => {
  const unit = fc.constantFrom(...'a\n🌹🏽🇫🇷\u200D\uFE0F\u20E3\u{E0067}');
  const texts = fc.sample(fc.string({ unit, maxLength: 40, size: 'max' }), {
    ...seeded,
    numRuns: 1000,
  });
  const { url, drop } = await createTestDatabase();
  const database = await openDatabase(url);
  const rows = await database.rows('SELECT text_length(unnest($1::text[])) AS length', [texts]);
  await database.close();
  await drop();
  expect(rows.map(row => row.length)).toEqual(texts.map(textLength));
});
