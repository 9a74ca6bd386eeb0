import { LRUCache } from 'lru-cache';
import type { Language } from '../../../../shared/enums';
import { NOTES } from '../../catalogue/notes/resolve-note';
import { createWording } from '../../common/language';
import type { Evidence } from '../../model/evidence';
import { ENGLISH_REASONS } from './english';
import { FRENCH_REASONS } from './french';

/** The model's evidence, or the fallback's. */
export type ReasonEvidence = Evidence | { kind: 'similarity'; noteIds: string[] };

interface FormatOptions {
  language: Language;
  /** The pick's index in its set. Adjacent picks use different templates. */
  index: number;
  getPerfumeName(perfumeId: string): string | undefined;
}

interface SentenceInput {
  evidence: ReasonEvidence;
  language: Language;
  variant: 1 | 2;
  favouriteName: string | undefined;
}

const PROPER_NAME = /^(Iso E|Peru|Sichuan) /;
const NOTE_NAMES = new Map(
  NOTES.map(({ id, name }) => [id, PROPER_NAME.test(name) ? name : name.toLowerCase()]),
);

const translate = createWording({ en: ENGLISH_REASONS, fr: FRENCH_REASONS });

const getNoteName = (id: string) => NOTE_NAMES.get(id) ?? id;

function buildSentence({ evidence, language, variant, favouriteName }: SentenceInput): string {
  const noteNames = evidence.noteIds.map(getNoteName);
  const [first, second] = noteNames;
  const notes = second ? translate(language, 'pair', { first, second }) : first;

  if ('favourite' in evidence) {
    const favourite = translate(language, evidence.favourite.relation, { name: favouriteName });
    const added =
      'addedNoteId' in evidence && evidence.addedNoteId && getNoteName(evidence.addedNoteId);
    return translate(language, `${added ? 'addedNote' : evidence.kind}${variant}`, {
      notes,
      favourite,
      added,
    });
  }
  switch (evidence.kind) {
    case 'similarity':
      return translate(language, 'similarity', { notes: noteNames.join(', ') });
    case 'answer':
      return translate(language, `${evidence.pole}${variant}`, { notes });
    case 'family':
      return translate(language, `family${variant}`, {
        notes,
        family: translate(language, `${evidence.family}Family`),
      });
    default:
      return translate(language, `${evidence.kind}${variant}`, { notes });
  }
}

// Each response would otherwise make up to three slow i18next calls per pick.
const sentenceCache = new LRUCache<string, string>({ max: 20_000 });

export function formatReason(evidence: ReasonEvidence, options: FormatOptions): string {
  const { language, index, getPerfumeName } = options;
  const input: SentenceInput = {
    evidence,
    language,
    variant: index % 2 === 0 ? 1 : 2,
    favouriteName:
      'favourite' in evidence ? getPerfumeName(evidence.favourite.perfumeId) : undefined,
  };
  const cacheKey = JSON.stringify(input);
  const sentence = sentenceCache.get(cacheKey) ?? buildSentence(input);
  sentenceCache.set(cacheKey, sentence);
  return sentence.charAt(0).toUpperCase() + sentence.slice(1);
}
