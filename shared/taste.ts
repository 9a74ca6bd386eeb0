import { type Choice, NOTE_FAMILIES, type NoteFamily } from './enums';

/** a: Fresh/Warm, b: Light/Deep, c: Clean/Sweet, d: Quiet/Bold. */
export const AXES = ['a', 'b', 'c', 'd'] as const;
export type Axis = (typeof AXES)[number];

export const MAX_AXIS_SCORE = 4;
export type AxisScores = Record<Axis, number>;
export type ScentCode = `${'F' | 'W'}${'L' | 'D'}${'C' | 'S'}${'Q' | 'B'}`;

const SECOND_LETTER_FROM = 2;

/** Where each family lies on the axes, from -1 (first letter) to 1 (second letter). */
export const FAMILY_POSITIONS: Record<NoteFamily, Record<Axis, number>> = {
  citrus: { a: -1, b: -0.8, c: -0.2, d: 0.2 },
  floral: { a: -0.4, b: -0.1, c: 0.7, d: 0.1 },
  woody: { a: 0.2, b: 0.8, c: -0.5, d: -0.3 },
  amber: { a: 1, b: 0.6, c: 0.5, d: 0.1 },
  fresh: { a: -0.9, b: -0.5, c: -0.7, d: 0 },
  gourmand: { a: 0.5, b: 0, c: 1, d: 0.1 },
  green: { a: -0.7, b: 0.2, c: -0.8, d: 0.1 },
  leather: { a: 0.4, b: 0.9, c: -0.5, d: 0.7 },
  musk: { a: 0.1, b: -0.5, c: 0, d: -1 },
  spicy: { a: 0.7, b: 0.1, c: -0.2, d: 0.7 },
};

/** Question n scores axis (n - 1) mod 4, and only B scores. */
export function scoreAnswers(answers: readonly Choice[]): AxisScores {
  const score = (axisIndex: number) =>
    answers.filter((choice, index) => choice === 'B' && index % AXES.length === axisIndex).length;
  return { a: score(0), b: score(1), c: score(2), d: score(3) };
}

export function scentCodeOf({ a, b, c, d }: AxisScores): ScentCode {
  const letter = <First, Second>(score: number, first: First, second: Second) =>
    score < SECOND_LETTER_FROM ? first : second;
  return `${letter(a, 'F', 'W')}${letter(b, 'L', 'D')}${letter(c, 'C', 'S')}${letter(d, 'Q', 'B')}`;
}

/** A score as a pull from -1 to 1, whose sign always agrees with the code's letter. */
export function axisLean(score: number): number {
  return score < SECOND_LETTER_FROM
    ? score / SECOND_LETTER_FROM - 1
    : (score - 1) / (MAX_AXIS_SCORE - 1);
}

export function topFamiliesOf(scores: AxisScores): NoteFamily[] {
  const affinity = (family: NoteFamily) => {
    const position = FAMILY_POSITIONS[family];
    const agreement = AXES.reduce((sum, axis) => sum + position[axis] * axisLean(scores[axis]), 0);
    return agreement / Math.hypot(...Object.values(position));
  };
  return [...NOTE_FAMILIES].sort((one, other) => affinity(other) - affinity(one)).slice(0, 3);
}
