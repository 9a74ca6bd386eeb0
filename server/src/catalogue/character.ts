import { type Mood, MOODS, NOTE_FAMILIES, type NoteFamily } from '../../../shared/enums';
import type { Note, Perfume } from '../../../shared/responses/perfumes';

/** Besides its own name, the accords that speak for each family. */
const FAMILY_ACCORDS: Record<NoteFamily, string[]> = {
  citrus: [],
  floral: ['white floral', 'yellow floral', 'rose', 'iris', 'violet', 'tuberose'],
  woody: ['earthy', 'chypre', 'mossy', 'oud', 'patchouli', 'conifer'],
  amber: ['resinous', 'balsamic'],
  fresh: ['aquatic', 'marine', 'ozonic', 'aldehydic', 'salty', 'soapy', 'lavender'],
  gourmand: ['sweet', 'vanilla', 'caramel', 'cacao', 'chocolate', 'coffee', 'honey', 'almond'],
  green: ['aromatic', 'herbal', 'fougère'],
  leather: ['smoky', 'tobacco'],
  musk: ['powdery', 'animalic'],
  spicy: ['warm spicy', 'fresh spicy', 'soft spicy', 'cinnamon'],
};

/** The accords and note families that speak for each mood. */
const MOOD_TRAITS: Record<Mood, string[]> = {
  uplifting: ['citrus', 'fresh', 'fresh spicy', 'aldehydic'],
  calm: ['green', 'aquatic', 'marine', 'ozonic', 'musk', 'powdery', 'herbal', 'lavender', 'soapy'],
  romantic: ['floral', ...FAMILY_ACCORDS.floral],
  playful: ['fruity', 'tropical', 'cherry', 'coconut', 'caramel', 'gourmand'],
  cosy: [
    'gourmand',
    'sweet',
    'vanilla',
    'creamy',
    'lactonic',
    'cacao',
    'coffee',
    'almond',
    'honey',
  ],
  sensual: ['amber', 'animalic', 'musk', 'balsamic', 'warm spicy', 'tuberose'],
  mysterious: ['smoky', 'resinous', 'earthy', 'leather', 'oud', 'patchouli', 'tobacco'],
  confident: ['woody', 'spicy', 'chypre', 'fougère', 'aromatic'],
};

const FIRST_ACCORD_VOTES = 5;
const ALL_NOTES_VOTES = 10;
const MOST_WINNERS = 3;
const LEAST_SHARE_OF_LEADER = 0.4;

/** Accords vote 5, 4, 3, 2, 1 in their order, and the notes share ten votes among their families. */
export function characterOf(accords: string[], notes: Note[]): Pick<Perfume, 'families' | 'moods'> {
  const ballots = [
    ...accords.map((trait, rank) => ({ trait, votes: Math.max(FIRST_ACCORD_VOTES - rank, 1) })),
    ...notes.map(note => ({ trait: note.family, votes: ALL_NOTES_VOTES / notes.length })),
  ];
  const votesFor = (traits: string[]) =>
    ballots.reduce((sum, { trait, votes }) => (traits.includes(trait) ? sum + votes : sum), 0);

  return {
    families: winners(NOTE_FAMILIES, family => votesFor([family, ...FAMILY_ACCORDS[family]])),
    moods: winners(MOODS, mood => votesFor(MOOD_TRAITS[mood])),
  };
}

function winners<T>(options: readonly T[], votesOf: (option: T) => number): T[] {
  const ranked = options
    .map(option => ({ option, votes: votesOf(option) }))
    .sort((one, other) => other.votes - one.votes);
  return ranked
    .slice(0, MOST_WINNERS)
    .filter(({ votes }) => votes > ranked[0].votes * LEAST_SHARE_OF_LEADER)
    .map(({ option }) => option);
}
