import { RECOMMENDATION_COUNT } from '../../../../shared/limits';
import type { Catalogue } from '../model';
import { liked } from '../opinions';
import type { Taste } from '../taste';
import { atMost, type Rule, varietyRules } from './rules';

const MOST_OF_A_GENDER = 4;
const DISCOVERIES = { min: 2, max: 3 };

/** -1 for masculine, 0 for shared and 1 for feminine, whether stated or guessed. */
function genderOf({ genders }: Catalogue, perfume: number): number {
  return Math.floor((3 * genders.bands[perfume]) / genders.shares.length) - 1;
}

/** A gender may fill a set only if over a third of what the member likes is of it. */
function genderRules(catalogue: Catalogue, taste: Taste): Rule[] {
  const likes = [...liked(taste.opinions).keys()];
  return [-1, 1]
    .map(gender => (perfume: number) => genderOf(catalogue, perfume) === gender)
    .filter(isOfGender => likes.filter(isOfGender).length <= likes.length / 3)
    .map(isOfGender => atMost(MOST_OF_A_GENDER, isOfGender));
}

/** The rules of a member's set, firmest first. */
export function memberRules(catalogue: Catalogue, taste: Taste): Rule[] {
  return [
    perfume => !taste.shelved.has(perfume),
    ...varietyRules(catalogue, taste.owned),
    ...genderRules(catalogue, taste),
    atMost(DISCOVERIES.max, perfume => perfume >= catalogue.wellKnownCount),
    atMost(RECOMMENDATION_COUNT - DISCOVERIES.min, perfume => perfume < catalogue.wellKnownCount),
  ];
}
