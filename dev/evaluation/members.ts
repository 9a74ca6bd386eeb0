import path from 'node:path';
import { RECOMMENDATION_COUNT } from '../../shared/limits';
import { NOTES } from '../../server/src/catalogue/notes/resolve-note';
import type { CataloguePerfume, Member } from '../../server/src/model/inputs';
import { nearestPerfumes } from '../../server/src/model/nearest';
import { pickPerfumes } from '../../server/src/model/pick';
import { tasteOf } from '../../server/src/model/taste';
import { trainModel } from '../../server/src/model/train';
import { readPerfumes } from './files';
import { brandMates, itemKnn, tfIdf } from './peers';
import { readSplits, type Split } from './ratings';
import { mean } from './statistics';

type Hits = Record<'ours' | 'tfIdf' | 'itemKnn', number>;

const likesOf = ({ history: { rated4 = [], rated5 = [] } }: Member) => [...rated4, ...rated5];

function tryCases(perfumes: CataloguePerfume[], { cases, members }: Split) {
  const model = trainModel({ notes: NOTES, perfumes, members: members.values() });
  const byTerms = tfIdf(model, perfumes);
  const byNeighbours = itemKnn(model, [...members.values()].map(likesOf));

  return cases.map(({ member: memberId, perfumeId }) => {
    const member = members.get(memberId) ?? { axisScores: null, history: {} };
    const taste = tasteOf(model, member);
    const hit = (ids: string[]) => Number(ids.slice(0, RECOMMENDATION_COUNT).includes(perfumeId));
    const hitsWithout = (excluded: Set<number>): Hits => ({
      ours: hit(nearestPerfumes(model, { ...taste, excluded })),
      tfIdf: hit(byTerms(likesOf(member), excluded)),
      itemKnn: hit(byNeighbours(likesOf(member), excluded)),
    });
    const ofKnownBrands = brandMates(model, taste.excluded);
    const isNewBrand = ofKnownBrands.every(perfume => model.ids[perfume] !== perfumeId);
    const served = pickPerfumes(model, taste, nearestPerfumes(model, taste));
    return {
      anyBrand: hitsWithout(taste.excluded),
      newBrand: isNewBrand ? hitsWithout(new Set(ofKnownBrands)) : null,
      served: hit(served.map(pick => pick.perfumeId)),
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
  const outcomes = readSplits(folder).flatMap(split => tryCases(perfumes, split));
  return {
    hitRate: hitRates(outcomes.map(({ anyBrand }) => anyBrand)),
    newBrandHitRate: hitRates(outcomes.flatMap(({ newBrand }) => newBrand ?? [])),
    servedHitRate: mean(outcomes.map(({ served }) => served)),
  };
}
