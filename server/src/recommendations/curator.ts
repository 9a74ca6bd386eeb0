import { firstValueFrom, from, timeout } from 'rxjs';
import { SECOND } from '../../../shared/durations';
import { RECOMMENDATION_COUNT } from '../../../shared/limits';
import type { PickedPerfume } from '../model/evidence';
import type { PickRequest } from './model-thread';
import type { ServingModel } from './serving-model';

const TIME_OUT = 3 * SECOND;

/** Picks twelve perfumes from the candidates, each with the evidence for it. */
export abstract class Curator {
  abstract pick(request: PickRequest, model: ServingModel): Promise<PickedPerfume[]>;
}

export const trainedCurator: Curator = { pick: (request, model) => model.ask('pick', request) };

/** The picks that a curator adds to the kept ones. Throws if it is slow or its answer is bad. */
export async function askCurator(curator: Curator, request: PickRequest, model: ServingModel) {
  const answer = await firstValueFrom(from(curator.pick(request, model)).pipe(timeout(TIME_OUT)));
  const keptIds = request.kept.map(pick => pick.perfumeId);
  const offered = new Set([...keptIds, ...request.candidateIds]);
  const picked = new Set(answer.map(pick => pick.perfumeId).filter(id => offered.has(id)));
  if (picked.size < answer.length || picked.size < Math.min(offered.size, RECOMMENDATION_COUNT)) {
    throw new Error('The answer has unknown, repeated or too few perfumes.');
  }
  return answer.filter(pick => !keptIds.includes(pick.perfumeId));
}
