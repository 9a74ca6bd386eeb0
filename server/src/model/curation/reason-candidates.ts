import { NOTE_FAMILIES } from '../../../../shared/enums';
import { type AxisScores, scentCodeOf } from '../../../../shared/taste';
import { type Evidence, type Favourite, POLES } from '../evidence';
import { dot, vectorOf } from '../math/embedding';
import { rankBy } from '../math/numbers';
import { hasEntry, rowOf, strongest } from '../math/sparse';
import type { Model } from '../model';
import { brandOpinions } from '../opinions';
import { leansOf } from '../ranking/answers';
import { type Taste, weighNotes } from '../taste';

/** The minimum axis value, toward a pole, for a perfume or a note to be described by that pole. */
const MIN_LEAN = { perfume: 0.15, note: 0.18 };
/** Leather and smoke are not sweet, but are not "clean" either, so that pole limits warmth. */
const MAX_CLEAN_WARMTH = { perfume: 0.3, note: 0.09 };
/** The minimum cosine between the scents of a pick and of a favourite that it is compared to. */
const MIN_SCENT_SIMILARITY = { sharedNotes: 0.75, similarScent: 0.9 };
const COMPARED_FAVOURITE_COUNT = 5;
/** Only this many of a pick's highest-weighted notes may be cited as what it adds. */
const MAIN_NOTE_COUNT = 2;
/** Subtracted from a note's weight for each earlier reason in the set that names it. */
const MENTION_PENALTY = 0.2;
/** The strength of a `notes` reason, which only lists notes and so ranks below the other kinds. */
const FALLBACK_STRENGTH = -2;

/** Evidence that raised a perfume's score, with its explanatory strength, from about 0 to 1. */
export interface ReasonCandidate {
  evidence: Evidence;
  strength: number;
}

interface PickContext {
  model: Model;
  taste: Taste;
  perfume: number;
  /** The ids of the two highest-ranked notes of `perfume` that satisfy `predicate`. */
  selectNoteIds(predicate?: (note: number) => boolean): string[];
}

function hasLean(vector: Float32Array, axis: number, sign: number, kind: 'perfume' | 'note') {
  const [warmth] = vector;
  const isCleanPole = sign < 0 && POLES[axis][0] === 'clean';
  return sign * vector[axis] > MIN_LEAN[kind] && !(isCleanPole && warmth > MAX_CLEAN_WARMTH[kind]);
}

function* generateAnswerCandidates(
  { model, taste, perfume, selectNoteIds }: PickContext,
  scores: AxisScores,
): Iterable<ReasonCandidate> {
  const coordinates = vectorOf(model.axes, perfume);
  for (const [axis, lean] of leansOf(scores).entries()) {
    const sign = Math.sign(lean);
    if (hasLean(coordinates, axis, sign, 'perfume')) {
      const noteIds = selectNoteIds(note =>
        hasLean(vectorOf(model.noteAxes, note), axis, sign, 'note'),
      );
      yield {
        evidence: { kind: 'answer', noteIds, pole: POLES[axis][sign > 0 ? 1 : 0] },
        strength: 0.4 + 0.3 * coordinates[axis] * lean,
      };
    }
  }
  const family = NOTE_FAMILIES[model.leadFamilies[perfume]];
  if (taste.topFamilies.includes(family)) {
    const noteIds = selectNoteIds(note => {
      const noteId = model.notes.terms[note];
      // A note named after its family would give "leather scents: leather".
      return model.noteFamilies.get(noteId) === family && !noteId.startsWith(family);
    });
    yield { evidence: { kind: 'family', noteIds, family }, strength: 0.5 };
  }
  if (model.likedByCode.get(scentCodeOf(scores))?.has(perfume)) {
    yield { evidence: { kind: 'likeMinded', noteIds: selectNoteIds() }, strength: 0.6 };
  }
}

/** A main note of `perfume` that `favourite` lacks and that the member does not dislike. */
function findAddedNoteId({ model: { notes }, taste, perfume }: PickContext, favourite: number) {
  const mainNotes = strongest(rowOf(notes.byPerfume, perfume), MAIN_NOTE_COUNT);
  const addedNote = [...mainNotes.keys()].find(
    note => !hasEntry(notes.byPerfume, favourite, note) && (taste.noteProfile.get(note) ?? 0) >= 0,
  );
  return addedNote === undefined ? null : notes.terms[addedNote];
}

function* generateFavouriteCandidates(
  context: PickContext,
  other: number,
): Iterable<ReasonCandidate> {
  const { model, taste, perfume, selectNoteIds } = context;
  const favourite: Favourite = {
    perfumeId: model.ids[other],
    relation: taste.owned.has(other) ? 'owned' : 'rated',
  };
  const similarity = dot(model.scents, perfume, vectorOf(model.scents, other));
  if (similarity > MIN_SCENT_SIMILARITY.sharedNotes) {
    const noteIds = selectNoteIds(
      note =>
        hasEntry(model.notes.byPerfume, other, note) && (taste.noteProfile.get(note) ?? 0) > 0,
    );
    const addedNoteId = findAddedNoteId(context, other);
    yield {
      evidence: { kind: 'sharedNotes', noteIds, favourite, addedNoteId },
      strength: similarity,
    };
  }
  if (similarity > MIN_SCENT_SIMILARITY.similarScent) {
    yield {
      evidence: { kind: 'similarScent', noteIds: selectNoteIds(), favourite },
      strength: 0.85 * similarity,
    };
  }
  const brand = model.brands[perfume];
  if (model.brands[other] === brand && brandOpinions(model, taste.opinions).has(brand)) {
    yield { evidence: { kind: 'sameBrand', noteIds: selectNoteIds(), favourite }, strength: 0.7 };
  }
  if (hasEntry(model.likedTogether, other, perfume)) {
    yield {
      evidence: { kind: 'likedTogether', noteIds: selectNoteIds(), favourite },
      strength: 0.8,
    };
  }
}

/** The notes of `perfume`, by their weight in `taste` plus their weight in the perfume itself. */
function rankNotes(
  model: Model,
  taste: Taste,
  perfume: number,
  earlierReasons: Evidence[],
): number[] {
  const tasteWeights = weighNotes(model, taste, perfume);
  const countMentions = (note: number) =>
    earlierReasons.filter(({ noteIds }) => noteIds.includes(model.notes.terms[note])).length;
  return rankBy(
    rowOf(model.notes.byPerfume, perfume),
    ([note, weight]) =>
      weight + (tasteWeights.get(note) ?? 0) - MENTION_PENALTY * countMentions(note),
  ).map(([note]) => note);
}

/** All true reasons for recommending `perfume`, given the `earlierReasons` of its set. */
export function listReasonCandidates(
  model: Model,
  taste: Taste,
  perfume: number,
  earlierReasons: Evidence[],
): ReasonCandidate[] {
  const notes = rankNotes(model, taste, perfume, earlierReasons);
  const context: PickContext = {
    model,
    taste,
    perfume,
    selectNoteIds: (predicate = () => true) =>
      notes
        .filter(predicate)
        .slice(0, 2)
        .map(note => model.notes.terms[note]),
  };
  const scent = vectorOf(model.scents, perfume);
  const favourites = rankBy(taste.favourites, other => dot(model.scents, other, scent));
  const candidates: ReasonCandidate[] = [
    ...(taste.axisScores ? generateAnswerCandidates(context, taste.axisScores) : []),
    ...favourites
      .slice(0, COMPARED_FAVOURITE_COUNT)
      .flatMap(other => [...generateFavouriteCandidates(context, other)]),
    { evidence: { kind: 'notes', noteIds: context.selectNoteIds() }, strength: FALLBACK_STRENGTH },
  ];
  return candidates.filter(({ evidence }) => evidence.noteIds.length > 0);
}
