import { IsOptional } from 'class-validator';
import { type Choice, CHOICES, type Shelf, SHELVES } from '../enums';
import { QUESTION_COUNT } from '../limits';
import { ListOf, OneOf } from '../validation/rules';

export class TasteTestPayload {
  @OneOf(CHOICES, { each: true })
  @ListOf({ min: QUESTION_COUNT, max: QUESTION_COUNT })
  answers!: Choice[];
}

export class ShelfPayload {
  @OneOf(SHELVES)
  shelf!: Shelf;
}

export class ShelfQuery {
  @IsOptional()
  @OneOf(SHELVES)
  shelf?: Shelf;
}
