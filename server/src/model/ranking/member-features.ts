import type { ScentCode } from '../../../../shared/taste';
import type { Row } from '../math/sparse';
import type { Catalogue, Community } from '../model';
import { favourable } from '../opinions';
import { buildBrandFeatures } from './brand-features';
import {
  createCosineFeature,
  createLiftFeature,
  createTermFeature,
  forSome,
  linkedTo,
} from './features';
import type { Feature } from './search';
import type { MemberFeatureName } from './weights';

/** The ranker's features for a member with this `code` and these `opinions`. */
export function buildMemberFeatures(
  model: Catalogue & Community,
  code: ScentCode | null,
  opinions: Row,
): Record<MemberFeatureName, Feature> {
  const chosen = favourable(opinions);
  return {
    scent: createCosineFeature(model.scents, opinions),
    notes: createTermFeature(model.notes, opinions),
    ...buildBrandFeatures(model, opinions),
    gender: createLiftFeature(model.genders, chosen),
    era: createLiftFeature(model.eras, chosen),
    reach: createLiftFeature(model.reach, chosen),
    triedTogether: forSome(linkedTo(model.triedTogether, chosen)),
    likedTogether: forSome(linkedTo(model.likedTogether, chosen)),
    audience: createCosineFeature(model.audiences, chosen),
    likeMinded: forSome((code && model.likedByCode.get(code)) ?? new Map()),
  };
}
