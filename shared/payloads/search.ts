import { IsOptional } from 'class-validator';
import { GENDER_LEANS, type GenderLean, type Mood, MOODS } from '../enums';
import { MAX_FILTER_VALUES, SEARCH_TEXT_LENGTH } from '../limits';
import { All, FromText, Id, ListOf, OneOf, TextOf, YesOrNo } from '../validation/rules';

const FLAGS = new Map([
  ['true', true],
  ['false', false],
  ['', false],
]);

const OptionalList = () =>
  All(
    IsOptional(),
    FromText(text =>
      text
        .split(',')
        .map(value => value.trim())
        .filter(Boolean),
    ),
    ListOf({ min: 0, max: MAX_FILTER_VALUES }),
  );

/** Search's filter, as a query string or as stored in a banner. */
export class PerfumeFilter {
  @IsOptional()
  @TextOf(SEARCH_TEXT_LENGTH)
  q?: string;

  @Id({ each: true })
  @OptionalList()
  brandIds?: string[];

  @TextOf(SEARCH_TEXT_LENGTH, { each: true })
  @OptionalList()
  notes?: string[];

  @OneOf(MOODS, { each: true })
  @OptionalList()
  moods?: Mood[];

  @IsOptional()
  @FromText(text => text || undefined)
  @OneOf(GENDER_LEANS)
  genderLean?: GenderLean;

  /** True includes discontinued perfumes. */
  @IsOptional()
  @FromText(text => FLAGS.get(text) ?? text)
  @YesOrNo()
  discontinued?: boolean;
}

/** Finds brands or notes by text for a picker, or by id to name the chips of a stored filter. */
export class LookupQuery {
  @IsOptional()
  @TextOf(SEARCH_TEXT_LENGTH)
  q?: string;

  @TextOf(SEARCH_TEXT_LENGTH, { each: true })
  @OptionalList()
  ids?: string[];
}
