import type { Choice } from '../../shared/enums';
import { MAX_AXIS_SCORE } from '../../shared/taste';

/** Returns the 16 taste-test answers that produce the four axis `scores`. */
export const buildAnswers = (scores: number[]): Choice[] =>
  Array.from({ length: MAX_AXIS_SCORE }).flatMap((_, round) =>
    scores.map(score => (score > round ? 'B' : 'A')),
  );
