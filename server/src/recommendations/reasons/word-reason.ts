import type { Language } from '../../../../shared/enums';
import { NOTES } from '../../catalogue/notes/resolve-note';
import { createWording } from '../../common/language';
import type { Evidence } from '../../model/evidence';
import { ENGLISH_REASONS } from './english';
import { FRENCH_REASONS } from './french';

/** The model's evidence, or the fallback's. */
export type Grounds = Evidence | { kind: 'similarity'; noteIds: string[] };

interface Setting {
  language: Language;
  /** Neighbouring places use different wordings. */
  place: number;
  nameOf(perfumeId: string): string | undefined;
}

const PROPER_NAME = /^(Iso E|Peru|Sichuan) /;
const NOTE_NAMES = new Map(
  NOTES.map(({ id, name }) => [id, PROPER_NAME.test(name) ? name : name.toLowerCase()]),
);

const word = createWording({ en: ENGLISH_REASONS, fr: FRENCH_REASONS });

const noteName = (id: string) => NOTE_NAMES.get(id) ?? id;

function sentenceFor(grounds: Grounds, { language, place, nameOf }: Setting): string {
  const names = grounds.noteIds.map(noteName);
  const [first, second] = names;
  const notes = second ? word(language, 'pair', { first, second }) : first;
  const variant = place % 2 === 0 ? 1 : 2;

  if ('favourite' in grounds) {
    const { relation, perfumeId } = grounds.favourite;
    const favourite = word(language, relation, { name: nameOf(perfumeId) });
    const added = 'addedNoteId' in grounds && grounds.addedNoteId && noteName(grounds.addedNoteId);
    return word(language, `${added ? 'addedNote' : grounds.kind}${variant}`, {
      notes,
      favourite,
      added,
    });
  }
  switch (grounds.kind) {
    case 'similarity':
      return word(language, 'similarity', { notes: names.join(', ') });
    case 'answer':
      return word(language, `${grounds.pole}${variant}`, { notes });
    case 'family':
      return word(language, `family${variant}`, {
        notes,
        family: word(language, `${grounds.family}Family`),
      });
    default:
      return word(language, `${grounds.kind}${variant}`, { notes });
  }
}

export function wordReason(grounds: Grounds, setting: Setting): string {
  const sentence = sentenceFor(grounds, setting);
  return sentence.charAt(0).toUpperCase() + sentence.slice(1);
}
