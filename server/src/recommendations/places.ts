import { RECOMMENDATION_COUNT } from '../../../shared/limits';
import type { PickedPerfume } from '../model/evidence';
import type { Member, Signal } from '../model/inputs';

/** One of a set's places. It remembers the dismissed pick that it held, in case of an undo. */
export interface Place extends PickedPerfume {
  dismissed?: PickedPerfume;
}

const JUDGED: Signal[] = ['dismissed', 'rated1', 'rated2', 'rated3', 'rated4', 'rated5'];

const gave = ({ history }: Member, signals: Signal[], { perfumeId }: { perfumeId: string }) =>
  signals.some(signal => history[signal]?.includes(perfumeId));

/** A pick falls once it is reviewed or dismissed, or the rating that its reason cites is gone. */
function stands(member: Member, pick: PickedPerfume): boolean {
  const cited = 'favourite' in pick.evidence ? pick.evidence.favourite : undefined;
  return (
    !gave(member, JUDGED, pick) &&
    (cited?.relation !== 'rated' || gave(member, ['rated4', 'rated5'], cited))
  );
}

export const standingPicks = (member: Member, places: Place[]): PickedPerfume[] =>
  places.filter(place => stands(member, place));

export const withUndoneDismissals = (member: Member, places: Place[]): Place[] =>
  places.map(place =>
    place.dismissed && !gave(member, ['dismissed'], place.dismissed) ? place.dismissed : place,
  );

/** Puts new picks in the places of the fallen ones, and any others at the end. */
export function refilled(member: Member, places: Place[], added: PickedPerfume[]): Place[] {
  const unplaced = [...added];
  const filled = places.map(place => {
    const successor = stands(member, place) ? undefined : unplaced.shift();
    return successor && gave(member, ['dismissed'], place)
      ? { ...successor, dismissed: { perfumeId: place.perfumeId, evidence: place.evidence } }
      : (successor ?? place);
  });
  return [...filled, ...unplaced].slice(0, RECOMMENDATION_COUNT);
}
