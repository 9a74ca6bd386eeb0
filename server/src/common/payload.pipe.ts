import { type ArgumentMetadata, Injectable, Param, type PipeTransform } from '@nestjs/common';
import { checkPayload } from '../../../shared/validation/check-payload';
import { isId, type Problem } from '../../../shared/validation/rules';
import { ApiError, orNotFound } from './api-error';

const MAX_NESTING = 4;

export class InvalidFieldsError extends Error {
  constructor(readonly problems: Record<string, Problem>) {
    super(`Invalid: ${Object.keys(problems).join(', ')}.`);
  }
}

const nestsDeeperThan = (levels: number, value: unknown): boolean =>
  typeof value === 'object' &&
  value !== null &&
  (levels === 0 || Object.values(value).some(inner => nestsDeeperThan(levels - 1, inner)));

/** Checks every `@Body()` and `@Query()` against the payload class that it is typed with. */
@Injectable()
export class PayloadPipe implements PipeTransform {
  transform(value: unknown, { type, metatype }: ArgumentMetadata): unknown {
    if ((type !== 'body' && type !== 'query') || !metatype) {
      return value;
    }
    const input = value ?? {};
    if (Array.isArray(input) || nestsDeeperThan(MAX_NESTING, input)) {
      throw new ApiError('bad_request', `Send a JSON object, nested at most ${MAX_NESTING} deep.`);
    }
    const { payload, problems } = checkPayload(metatype, { ...input });
    if (Object.keys(problems).length > 0) {
      throw new InvalidFieldsError(problems);
    }
    return payload;
  }
}

export const IdParam = (name = 'id') =>
  Param(name, { transform: (id: string) => orNotFound(isId(id) && id.toLowerCase(), 'id') });
