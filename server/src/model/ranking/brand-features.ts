import { mapRow, type Row, toDense } from '../math/sparse';
import type { Catalogue, Community } from '../model';
import { brandOpinions, favourable } from '../opinions';
import { linkedTo } from './features';
import type { Scorer } from './search';

const LOYALTY_GAIN = 1000;
const LOYALTY_EXPONENT = 0.7;
const BRAND_SIZE_EXPONENT = 0.25;

function createBrandScorer({ brands, brandSizes }: Catalogue, brandValues: Row): Scorer {
  const values = toDense(brandValues, brandSizes.length);
  return (scores, weight) => {
    for (let perfume = 0, end = scores.length; perfume < end; perfume++) {
      scores[perfume] += weight * values[brands[perfume]];
    }
  };
}

/** The smoothed fraction of a member's favourable `opinions` that repeat a brand. */
function computeRepeatRate({ brands }: Catalogue, opinions: Row): number {
  const chosenBrands = [...favourable(opinions).keys()].map(perfume => brands[perfume]);
  const repeatCount = chosenBrands.length - new Set(chosenBrands).size;
  return (repeatCount + 1) / (chosenBrands.length + 1);
}

/** The opinion of a brand is divided among its remaining perfumes, so a large brand gains less. */
function scoreChosenBrands(model: Catalogue, opinions: Row, chosenBrands: Row): Row {
  const repeatRate = computeRepeatRate(model, opinions);
  const remainingCounts = model.brandSizes.slice();
  opinions.forEach((_, perfume) => remainingCounts[model.brands[perfume]]--);
  return mapRow(chosenBrands, (opinion, brand) => {
    const loyalty = LOYALTY_GAIN * (repeatRate * opinion) ** LOYALTY_EXPONENT;
    return Math.log1p(loyalty / (remainingCounts[brand] + 1));
  });
}

/** Omits `chosenBrands`, whose links to each other would count the same evidence twice. */
function scoreLinkedBrands(
  { brandsTogether, brandSizes }: Catalogue & Community,
  chosenBrands: Row,
): Row {
  const unweightedBrands = mapRow(chosenBrands, () => 1);
  return mapRow(linkedTo(brandsTogether, unweightedBrands), (strength, brand) =>
    chosenBrands.has(brand) ? 0 : strength / brandSizes[brand] ** BRAND_SIZE_EXPONENT,
  );
}

export function buildBrandFeatures(model: Catalogue & Community, opinions: Row) {
  const chosenBrands = brandOpinions(model, opinions);
  return {
    sameBrand: createBrandScorer(model, scoreChosenBrands(model, opinions, chosenBrands)),
    brandsTogether: createBrandScorer(model, scoreLinkedBrands(model, chosenBrands)),
  };
}
