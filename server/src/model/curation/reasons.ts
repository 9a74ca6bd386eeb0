import type { Evidence } from '../evidence';
import { rankBy, sum } from '../math/numbers';
import type { ReasonCandidate } from './reason-candidates';

/** What a reason loses for each earlier one in the set, by how much of it it repeats. */
const ECHO = { kind: 0.03, subject: 0.2, sentence: 10 };
const PER_NOTE_NAMED = 0.1;

function subjectOf(evidence: Evidence): string {
  if ('favourite' in evidence) {
    return evidence.favourite.perfumeId;
  }
  return evidence.kind === 'answer' ? evidence.pole : evidence.kind;
}

function echo(one: Evidence, other: Evidence): number {
  if (one.kind !== other.kind) {
    return 0;
  }
  if (subjectOf(one) !== subjectOf(other)) {
    return ECHO.kind;
  }
  return one.noteIds.join() === other.noteIds.join() ? ECHO.sentence : ECHO.subject;
}

/** The strongest of `candidates`, after a penalty for repeating `earlierReasons`. */
export function chooseEvidence(
  candidates: ReasonCandidate[],
  earlierReasons: Evidence[],
): Evidence {
  const [best] = rankBy(
    candidates,
    ({ evidence, strength }) =>
      strength +
      PER_NOTE_NAMED * evidence.noteIds.length -
      sum(earlierReasons.map(other => echo(evidence, other))),
  );
  return best.evidence;
}
