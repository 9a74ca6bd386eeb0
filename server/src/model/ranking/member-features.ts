import type { ScentCode } from '../../../../shared/taste';
import { mapRow, type Row } from '../math/sparse';
import type { Model } from '../model';
import { brandOpinions, favourable } from '../opinions';
import { closeness, forSome, habit, linkedTo, perGroup, sharedTerms } from './features';
import { type Feature, perPerfume } from './search';
import type { FeatureName } from './weights';

const LOYALTY = 25;

function perBrand({ brands, brandSizes }: Model, values: Row): Feature {
  const table = new Float32Array(brandSizes.length);
  values.forEach((value, brand) => (table[brand] = value));
  return perGroup(brands, table);
}

/** Liking a brand is shared out among its other perfumes, so it says less of a large house. */
function loyalties({ brands, brandSizes }: Model, opinions: Row, chosenBrands: Row): Row {
  const unmet = brandSizes.slice();
  opinions.forEach((_, perfume) => unmet[brands[perfume]]--);
  return mapRow(chosenBrands, (opinion, brand) =>
    Math.log1p((LOYALTY * opinion) / (unmet[brand] + 1)),
  );
}

export function smellFeatures({ scents, notes }: Model, opinions: Row) {
  return { scent: closeness(scents, opinions), notes: sharedTerms(notes, opinions) };
}

/** All that the ranker knows of how a perfume suits a member. */
export function memberFeatures(
  model: Model,
  code: ScentCode | null,
  opinions: Row,
): Record<FeatureName, Feature> {
  const chosen = favourable(opinions);
  const chosenBrands = brandOpinions(model, opinions);

  return {
    ...smellFeatures(model, opinions),
    sameBrand: perBrand(model, loyalties(model, opinions, chosenBrands)),
    gender: habit(model.genders, chosen),
    era: habit(model.eras, chosen),
    fame: perPerfume(model.fame),
    likes: perPerfume(model.likes),
    reach: habit(model.reach, chosen),
    triedTogether: forSome(linkedTo(model.triedTogether, chosen)),
    likedTogether: forSome(linkedTo(model.likedTogether, chosen)),
    brandsTogether: perBrand(
      model,
      linkedTo(model.brandsTogether, mapRow(chosenBrands, Math.sqrt)),
    ),
    audience: closeness(model.audiences, chosen),
    likeMinded: forSome((code && model.likedByCode.get(code)) ?? new Map()),
  };
}
