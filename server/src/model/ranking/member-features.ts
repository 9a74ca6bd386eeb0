import type { ScentCode } from '../../../../shared/taste';
import { mapRow, type Row } from '../math/sparse';
import type { Model } from '../model';
import { brandOpinions, favourable } from '../opinions';
import { closeness, habit, linkedTo, sharedTerms } from './features';
import { type Feature, table } from './search';
import type { FeatureName } from './weights';

const LOYALTY = 25;
const PERFUME_LINK_GAIN = 100;
const BRAND_LINK_GAIN = 100;

/** Liking a brand is shared out among its other perfumes, so it says less of a large house. */
function sameBrand({ brands, brandSizes }: Model, opinions: Row, chosenBrands: Row): Feature {
  const unmet = brandSizes.slice();
  opinions.forEach((_, perfume) => unmet[brands[perfume]]--);
  const values = new Float32Array(brandSizes.length);
  for (const [brand, opinion] of chosenBrands) {
    values[brand] = Math.log1p((LOYALTY * opinion ** 1) / (unmet[brand] + 1));
  }
  return table(values, brands);
}

function likeMinded({ ids, likedByCode }: Model, code: ScentCode | null): Feature {
  const values = new Float32Array(ids.length);
  if (code) {
    likedByCode.get(code)?.forEach((lift, perfume) => (values[perfume] = lift));
  }
  return table(values);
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
    sameBrand: sameBrand(model, opinions, chosenBrands),
    gender: habit(model.genders, chosen),
    era: habit(model.eras, chosen),
    fame: table(model.fame),
    likes: table(model.likes),
    reach: habit(model.reach, chosen),
    triedTogether: table(linkedTo(model.triedTogether, chosen, PERFUME_LINK_GAIN)),
    likedTogether: table(linkedTo(model.likedTogether, chosen, PERFUME_LINK_GAIN)),
    brandsTogether: table(
      linkedTo(model.brandsTogether, mapRow(chosenBrands, Math.sqrt), BRAND_LINK_GAIN),
      model.brands,
    ),
    audience: closeness(model.audiences, chosen),
    likeMinded: likeMinded(model, code),
  };
}
