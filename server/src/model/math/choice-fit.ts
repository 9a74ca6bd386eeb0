import { Matrix, solve } from 'ml-matrix';
import { dot, type Embedding } from './embedding';
import { sum } from './numbers';

const MOST_STEPS = 15;
const SHORTEST_STEP = 0.2;
const PENALTY = 1;
const LONGEST_STEP = 1;

/** One choice among options that are described by features. The first option was chosen. */
export interface Choice {
  options: Embedding;
  /** How many options each stands for, since most are only sampled. */
  counts: number[];
}

function chancesOf({ options, counts }: Choice, weights: Float32Array): number[] {
  const scores = counts.map((_, option) => dot(options, option, weights));
  const best = Math.max(...scores);
  const odds = scores.map((score, option) => counts[option] * Math.exp(score - best));
  const total = sum(odds);
  return odds.map(odd => odd / total);
}

function addChoice(
  choice: Choice,
  weights: Float32Array,
  slope: Float64Array,
  curvature: Float64Array,
): void {
  const { size, values } = choice.options;
  const chances = chancesOf(choice, weights);
  for (let one = 0; one < size; one++) {
    let expected = 0;
    for (let option = 0; option < chances.length; option++) {
      expected += chances[option] * values[option * size + one];
    }
    slope[one] += values[one] - expected;
    for (let option = 0; option < chances.length; option++) {
      const spread = chances[option] * (values[option * size + one] - expected);
      for (let other = 0; other < size; other++) {
        curvature[one * size + other] += spread * values[option * size + other];
      }
    }
  }
}

function newtonStep(choices: Choice[], weights: Float32Array): number[] {
  const size = weights.length;
  const slope = Float64Array.from(weights, weight => -PENALTY * weight);
  const curvature = new Float64Array(Matrix.eye(size, size, PENALTY).to1DArray());
  choices.forEach(choice => addChoice(choice, weights, slope, curvature));
  return solve(Matrix.from1DArray(size, size, curvature), Matrix.columnVector(slope)).to1DArray();
}

/** The weights under which the choices are likeliest: a conditional logit, by Newton's method. */
export function fitChoices(choices: Choice[], start: Float32Array): Float32Array {
  let weights = start;
  let length = Infinity;
  for (let count = 0; count < MOST_STEPS && length > SHORTEST_STEP; count++) {
    const step = newtonStep(choices, weights);
    length = Math.hypot(...step);
    const damping = Math.min(1, LONGEST_STEP / length);
    weights = weights.map((weight, feature) => weight + damping * step[feature]);
  }
  return weights;
}
