import { AXES, type AxisScores, MAX_AXIS_SCORE } from '../../shared/taste';
import type { Model } from '../../server/src/model/model';
import { findNearestPerfumes } from '../../server/src/model/nearest';
import { pickPerfumes } from '../../server/src/model/pick';
import { buildTaste } from '../../server/src/model/taste';
import { mean } from './statistics';

/** For a perfume's id, how warm, deep, sweet and bold people find it. */
export type Votes = Map<string, number[]>;

const ENDS = [0, MAX_AXIS_SCORE];
const EXTREMES = ENDS.flatMap(a =>
  ENDS.flatMap(b => ENDS.flatMap(c => ENDS.map(d => ({ a, b, c, d })))),
);

/** How far apart the sets of newcomers with the 16 extreme answers are. */
export function checkExtremes(model: Model, votes: Votes) {
  const setFor = (axisScores: AxisScores) => {
    const taste = buildTaste(model, { axisScores, history: {} });
    return pickPerfumes(model, taste, findNearestPerfumes(model, taste)).map(
      pick => pick.perfumeId,
    );
  };
  const flips = AXES.flatMap((axis, index) => {
    const meanVote = (scores: AxisScores) =>
      mean(setFor(scores).flatMap(id => votes.get(id)?.[index] ?? []));
    return EXTREMES.filter(scores => scores[axis] === 0).map(
      scores => meanVote({ ...scores, [axis]: MAX_AXIS_SCORE }) - meanVote(scores),
    );
  });
  const sets = EXTREMES.map(setFor);
  return {
    rightFlips: flips.filter(move => move > 0).length,
    distinct: new Set(sets.flat()).size,
    sharedByOpposites: sets[0].filter(id => sets[sets.length - 1].includes(id)).length,
  };
}
