import path from 'node:path';
import { RECOMMENDATION_COUNT } from '../../shared/limits';
import { NOTES } from '../../server/src/catalogue/notes/resolve-note';
import type { CataloguePerfume, Member } from '../../server/src/model/inputs';
import { findNearestPerfumes } from '../../server/src/model/nearest';
import { pickPerfumes } from '../../server/src/model/pick';
import { buildTaste } from '../../server/src/model/taste';
import { trainModel } from '../../server/src/model/train';
import { readPerfumes } from './files';
import { brandMates, createItemKnnPeer, createTfIdfPeer } from './peers';
import { readSplits, type Split } from './ratings';
import { mean } from './statistics';

type Hits = Record<'ours' | 'tfIdf' | 'itemKnn', number>;

const getLikedIds = ({ history: { rated4 = [], rated5 = [] } }: Member) => [...rated4, ...rated5];
const getRatedIds = ({ history }: Member) => Object.values(history).flat();

function evaluateSplit(perfumes: CataloguePerfume[], { cases, members }: Split) {
  const model = trainModel({ notes: NOTES, perfumes, members: members.values() });
  const rankByTfIdf = createTfIdfPeer(model, perfumes);
  const rankByItemKnn = createItemKnnPeer(model, [...members.values()].map(getRatedIds));

  return cases.map(({ member: memberId, perfumeId }) => {
    const member = members.get(memberId) ?? { axisScores: null, history: {} };
    const taste = buildTaste(model, member);
    const countHit = (ids: string[]) =>
      Number(ids.slice(0, RECOMMENDATION_COUNT).includes(perfumeId));
    const findNearestIds = (excluded: Set<number>) =>
      findNearestPerfumes(model, { ...taste, excluded });
    const countHitsByMethod = (nearestIds: string[], excluded: Set<number>): Hits => ({
      ours: countHit(nearestIds),
      tfIdf: countHit(rankByTfIdf(getLikedIds(member), excluded)),
      itemKnn: countHit(rankByItemKnn(getRatedIds(member), excluded)),
    });
    const knownBrandPerfumes = new Set(brandMates(model, taste.excluded));
    const isNewBrand = [...knownBrandPerfumes].every(perfume => model.ids[perfume] !== perfumeId);
    const candidateIds = findNearestIds(taste.excluded);
    const served = pickPerfumes(model, taste, candidateIds);
    return {
      anyBrand: countHitsByMethod(candidateIds, taste.excluded),
      newBrand: isNewBrand
        ? countHitsByMethod(findNearestIds(knownBrandPerfumes), knownBrandPerfumes)
        : null,
      served: countHit(served.map(pick => pick.perfumeId)),
    };
  });
}

function hitRates(outcomes: Hits[]): Hits {
  const rate = (method: keyof Hits) => mean(outcomes.map(hits => hits[method]));
  return { ours: rate('ours'), tfIdf: rate('tfIdf'), itemKnn: rate('itemKnn') };
}

/** How often a like that training never saw comes back in the top twelve. */
export async function evaluateMembers(folder: string) {
  const perfumes = await readPerfumes(path.join(folder, 'perfumes.csv'));
  const outcomes = readSplits(folder).flatMap(split => evaluateSplit(perfumes, split));
  return {
    hitRate: hitRates(outcomes.map(({ anyBrand }) => anyBrand)),
    newBrandHitRate: hitRates(outcomes.flatMap(({ newBrand }) => newBrand ?? [])),
    servedHitRate: mean(outcomes.map(({ served }) => served)),
  };
}
