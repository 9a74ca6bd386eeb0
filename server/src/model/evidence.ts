import type { NoteFamily } from '../../../shared/enums';

/** The two ends of each axis, in the order of `AXES`. */
export const POLES = [
  ['fresh', 'warm'],
  ['light', 'deep'],
  ['clean', 'sweet'],
  ['quiet', 'bold'],
] as const;
export type Pole = (typeof POLES)[number][number];

/** A perfume that the member owns, or rated with four or five stars. */
export interface Favourite {
  perfumeId: string;
  relation: 'owned' | 'rated';
}

/** Why a perfume was picked. `noteIds` are always one or two notes that the pick has. */
export type Evidence =
  // The member's answers lean to this pole, and so do the pick and these notes.
  | { kind: 'answer'; noteIds: string[]; pole: Pole }
  // The notes are of a family on the member's card.
  | { kind: 'family'; noteIds: string[]; family: NoteFamily }
  // The favourite has these notes too. Only the pick has the added one.
  | { kind: 'sharedNotes'; noteIds: string[]; favourite: Favourite; addedNoteId: string | null }
  // The favourite's scent embedding is close to the pick's. The favourite may have no notes.
  | { kind: 'similarScent'; noteIds: string[]; favourite: Favourite }
  // The favourite is of the pick's brand.
  | { kind: 'sameBrand'; noteIds: string[]; favourite: Favourite }
  // Several members who like the favourite like the pick too.
  | { kind: 'likedTogether'; noteIds: string[]; favourite: Favourite }
  // Several members with the same code like the pick.
  | { kind: 'likeMinded'; noteIds: string[] }
  // The last resort, which claims nothing about the member.
  | { kind: 'notes'; noteIds: string[] };

export interface PickedPerfume {
  perfumeId: string;
  evidence: Evidence;
}
