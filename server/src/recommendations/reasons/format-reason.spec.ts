import { LANGUAGES, NOTE_FAMILIES } from '../../../../shared/enums';
import { formatReason } from './format-reason';

const POLES = ['fresh', 'warm', 'light', 'deep', 'clean', 'sweet', 'quiet', 'bold'];
const FAVOURITE_EVIDENCE = [
  { kind: 'sharedNotes', addedNoteId: null },
  { kind: 'sharedNotes', addedNoteId: 'honey' },
  { kind: 'similarScent' },
  { kind: 'sameBrand' },
  { kind: 'likedTogether' },
];
const EVIDENCE = [
  ...POLES.map(pole => ({ kind: 'answer', pole })),
  ...NOTE_FAMILIES.map(family => ({ kind: 'family', family })),
  ...FAVOURITE_EVIDENCE.flatMap(evidence =>
    ['owned', 'rated'].map(relation => ({ ...evidence, favourite: { relation } })),
  ),
  { kind: 'likeMinded' },
  { kind: 'notes' },
];

const getReason = (evidence, { language = 'en', index = 0, name = 'Shalimar' } = {}) =>
  formatReason(
    { noteIds: ['tonka-bean', 'vanilla'], ...evidence },
    { language, index, getPerfumeName: () => name },
  );

const SAMPLES = EVIDENCE.flatMap(evidence =>
  LANGUAGES.flatMap(language =>
    [0, 1].map(index => ({ evidence, language, reason: getReason(evidence, { language, index }) })),
  ),
);

describe('every reason', () => {
  test('is a sentence with no unfilled placeholder', () => {
    for (const { reason } of SAMPLES) {
      expect(reason).toMatch(/^\p{Lu}[^{}]+\.$/u);
    }
  });

  test('names the notes and the favourite in its evidence', () => {
    for (const { evidence, language, reason } of SAMPLES) {
      expect(reason).toMatch(language === 'en' ? /tonka bean and vanilla/i : /tonka bean, vanilla/);
      expect(reason.includes('Shalimar')).toBe('favourite' in evidence);
      expect(reason.includes('honey')).toBe(Boolean(evidence.addedNoteId));
    }
  });

  test('is unique to its evidence, language and index', () => {
    expect(new Set(SAMPLES.map(({ reason }) => reason)).size).toBe(SAMPLES.length);
  });
});

test.each([
  ['en', 'Shares notes: bergamot, iris'],
  ['fr', 'Notes en commun\u00A0: bergamot, iris'],
])('the fallback lists its notes in language %s', (language, expectedReason) => {
  const evidence = { kind: 'similarity', noteIds: ['bergamot', 'iris'] };
  expect(getReason(evidence, { language })).toBe(expectedReason);
});

test('a note with a proper name keeps its capitalisation', () => {
  expect(getReason({ kind: 'similarity', noteIds: ['iso-e-super'] })).toContain('Iso E Super');
});

test.each(['L’Eau & <Co>', '{{notes}}', '$t(pair)', '$& $1'])(
  'the perfume name %s is inserted verbatim',
  name => {
    const evidence = { kind: 'sameBrand', noteIds: ['iris'], favourite: { relation: 'owned' } };
    expect(getReason(evidence, { name })).toBe(`Iris, from the house behind your ${name}.`);
  },
);
