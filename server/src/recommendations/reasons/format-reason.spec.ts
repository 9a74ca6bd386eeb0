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
  ...FAVOURITE_EVIDENCE.flatMap(citing =>
    ['owned', 'rated'].map(relation => ({ ...citing, favourite: { relation } })),
  ),
  { kind: 'likeMinded' },
  { kind: 'notes' },
];

const getReason = (grounds, { language = 'en', index = 0, name = 'Shalimar' } = {}) =>
  formatReason(
    { noteIds: ['tonka-bean', 'vanilla'], ...grounds },
    { language, index, getPerfumeName: () => name },
  );

test('each kind of evidence has its own whole sentences, which name all that it cites', () => {
  const sentences = new Set();
  for (const evidence of EVIDENCE) {
    for (const setting of LANGUAGES.flatMap(language =>
      [0, 1].map(index => ({ language, index })),
    )) {
      const sentence = getReason(evidence, setting);
      expect(sentence).toMatch(/^\p{Lu}[^{}]+\.$/u);
      expect(sentence).toMatch(
        setting.language === 'en' ? /tonka bean and vanilla/i : /tonka bean, vanilla/,
      );
      expect(sentence.includes('Shalimar')).toBe('favourite' in evidence);
      expect(sentence.includes('honey')).toBe(Boolean(evidence.addedNoteId));
      sentences.add(sentence);
    }
  }
  expect(sentences.size).toBe(EVIDENCE.length * 4);
});

test('the fallback lists its notes, and a proper name keeps its capitals', () => {
  const grounds = { kind: 'similarity', noteIds: ['bergamot', 'iso-e-super'] };
  expect(getReason(grounds)).toBe('Shares notes: bergamot, Iso E Super');
  expect(getReason(grounds, { language: 'fr' })).toBe(
    'Notes en commun\u00A0: bergamot, Iso E Super',
  );
});

test.each(['L’Eau & <Co>', '{{notes}}', '$t(pair)', '$& $1'])(
  'the name %s stays as it is',
  name => {
    const grounds = { kind: 'sameBrand', noteIds: ['iris'], favourite: { relation: 'owned' } };
    expect(getReason(grounds, { name })).toBe(`Iris, from the house behind your ${name}.`);
  },
);
