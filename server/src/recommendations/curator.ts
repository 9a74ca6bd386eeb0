import { firstValueFrom, from, throwError, timeout } from 'rxjs';
import { SECOND } from '../../../shared/durations';
import { RECOMMENDATION_COUNT } from '../../../shared/limits';
import type { PickedPerfume } from '../model/evidence';
import type { PickRequest } from './model-thread';
import type { ServingModel } from './serving-model';

const TIMEOUT = 3 * SECOND;

/** Picks twelve perfumes from the candidates, each with the evidence for it. */
export abstract class Curator {
  abstract pick(request: PickRequest, model: ServingModel): Promise<PickedPerfume[]>;
}

export const trainedCurator: Curator = { pick: (request, model) => model.ask('pick', request) };

const createTimeoutError = () => new Error(`Curator.pick timed out after ${TIMEOUT} ms.`);

/** Returns the picks that `curator` adds to `request.kept`. Throws on a timeout or invalid picks. */
export async function requestPicks(curator: Curator, request: PickRequest, model: ServingModel) {
  const picks = await firstValueFrom(
    from(curator.pick(request, model)).pipe(
      timeout({ first: TIMEOUT, with: () => throwError(createTimeoutError) }),
    ),
  );
  const keptIds = request.kept.map(pick => pick.perfumeId);
  const allowedIds = new Set([...keptIds, ...request.candidateIds]);
  const validIds = new Set(picks.map(pick => pick.perfumeId).filter(id => allowedIds.has(id)));
  const expectedCount = Math.min(allowedIds.size, RECOMMENDATION_COUNT);
  if (validIds.size < picks.length || validIds.size < expectedCount) {
    throw new Error(
      `Curator.pick returned ${picks.length} picks with ${validIds.size} distinct valid ids, ` +
        `expected ${expectedCount}.`,
    );
  }
  return picks.filter(pick => !keptIds.includes(pick.perfumeId));
}
