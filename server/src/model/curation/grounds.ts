import { NOTE_FAMILIES } from '../../../../shared/enums';
import { type AxisScores, scentCodeOf, topFamiliesOf } from '../../../../shared/taste';
import { type Evidence, type Favourite, POLES } from '../evidence';
import { dot, vectorOf } from '../math/embedding';
import { rankBy } from '../math/numbers';
import { rowOf } from '../math/sparse';
import type { Model } from '../model';
import { leansOf } from '../ranking/answers';
import { brandOpinions } from '../opinions';
import { type Taste, weighNotes } from '../taste';

/** How far toward a pole a perfume, and a note, must lie to be called so. */
const CLEAR_LEAN = { perfume: 0.15, note: 0.18 };
/** The cosine from which two scents are alike enough to be compared. */
const ALIKE = 0.75;
const FAVOURITES_COMPARED = 5;
/** Keeps a set of colognes from saying "lemon" twelve times. */
const WEAR_PER_MENTION = 0.2;

/** Something true that raised a perfume's score, and how telling it is, from about 0 to 1. */
export interface Ground {
  evidence: Evidence;
  strength: number;
}

interface Subject {
  model: Model;
  taste: Taste;
  perfume: number;
  /** The ids of the perfume's two weightiest notes that pass a test. */
  notesThat(test?: (note: number) => boolean): string[];
}

function* answerGrounds(
  { model, perfume, notesThat }: Subject,
  scores: AxisScores,
): Iterable<Ground> {
  for (const [axis, lean] of leansOf(scores).entries()) {
    const side = Math.sign(lean);
    const place = side * vectorOf(model.axes, perfume)[axis];
    if (place > CLEAR_LEAN.perfume) {
      const pole = POLES[axis][side > 0 ? 1 : 0];
      const noteIds = notesThat(note => {
        const places = vectorOf(model.noteAxes, note);
        // Leather and smoke are far from sweet, yet nobody calls them clean.
        const isMisnamed = pole === 'clean' && places[0] > CLEAR_LEAN.note / 2;
        return side * places[axis] > CLEAR_LEAN.note && !isMisnamed;
      });
      yield {
        evidence: { kind: 'answer', noteIds, pole },
        strength: 0.4 + 0.3 * place * Math.abs(lean),
      };
    }
  }
  const family = NOTE_FAMILIES[model.leadFamilies[perfume]];
  if (topFamiliesOf(scores).includes(family)) {
    const noteIds = notesThat(note => model.noteFamilies.get(model.notes.terms[note]) === family);
    yield { evidence: { kind: 'family', noteIds, family }, strength: 0.5 };
  }
  if (model.likedByCode.get(scentCodeOf(scores))?.has(perfume)) {
    yield { evidence: { kind: 'likeMinded', noteIds: notesThat() }, strength: 0.6 };
  }
}

function* favouriteGrounds(
  { model, taste, perfume, notesThat }: Subject,
  other: number,
): Iterable<Ground> {
  const favourite: Favourite = {
    perfumeId: model.ids[other],
    relation: taste.owned.has(other) ? 'owned' : 'rated',
  };
  const likeness = dot(model.scents, perfume, vectorOf(model.scents, other));
  if (likeness > ALIKE) {
    const itsNotes = rowOf(model.notes.byPerfume, other);
    const weightOf = (note: number) => taste.noteProfile.get(note) ?? 0;
    const noteIds = notesThat(note => itsNotes.has(note) && weightOf(note) > 0);
    const [addedNoteId = null] = notesThat(note => !itsNotes.has(note) && weightOf(note) >= 0);
    yield {
      evidence: { kind: 'sharedNotes', noteIds, favourite, addedNoteId },
      strength: likeness,
    };
  }
  if (
    model.brands[other] === model.brands[perfume] &&
    brandOpinions(model, taste.opinions).has(model.brands[other])
  ) {
    yield { evidence: { kind: 'sameBrand', noteIds: notesThat(), favourite }, strength: 0.7 };
  }
  if (rowOf(model.likedTogether, other).has(perfume)) {
    yield { evidence: { kind: 'likedTogether', noteIds: notesThat(), favourite }, strength: 0.8 };
  }
}

/** All that can truly be said for recommending a perfume. The last is only what it smells of. */
export function groundsFor(
  model: Model,
  taste: Taste,
  perfume: number,
  given: Evidence[],
): Ground[] {
  const mentions = (note: number) =>
    given.filter(({ noteIds }) => noteIds.includes(model.notes.terms[note])).length;
  const notes = rankBy(
    weighNotes(model, taste, perfume),
    ([note, weight]) => weight - WEAR_PER_MENTION * mentions(note),
  ).map(([note]) => note);
  const subject: Subject = {
    model,
    taste,
    perfume,
    notesThat: (test = () => true) =>
      notes
        .filter(test)
        .slice(0, 2)
        .map(note => model.notes.terms[note]),
  };
  const scent = vectorOf(model.scents, perfume);
  const closest = rankBy(taste.favourites, other => dot(model.scents, other, scent)).slice(
    0,
    FAVOURITES_COMPARED,
  );
  const grounds: Ground[] = [
    ...(taste.axisScores ? answerGrounds(subject, taste.axisScores) : []),
    ...closest.flatMap(other => [...favouriteGrounds(subject, other)]),
    { evidence: { kind: 'notes', noteIds: subject.notesThat() }, strength: -2 },
  ];
  return grounds.filter(({ evidence }) => evidence.noteIds.length > 0);
}
