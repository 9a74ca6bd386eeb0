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

// class-transformer recurses without a limit, and calls whatever a value names as its constructor.
function refuseUnsafeShape(value: unknown, depth = 1): void {
  if (typeof value !== 'object' || value === null) {
    return;
  }
  if (depth > MAX_NESTING) {
    throw new ApiError('bad_request', `Nest values at most ${MAX_NESTING} deep.`);
  }
  if (Object.hasOwn(value, 'constructor')) {
    throw new ApiError('bad_request', 'No field may be named "constructor".');
  }
  Object.values(value).forEach(inner => refuseUnsafeShape(inner, depth + 1));
}

/** Checks every `@Body()` and `@Query()` against the payload class that it is typed with. */
@Injectable()
export class PayloadPipe implements PipeTransform {
  transform(value: unknown, { type, metatype }: ArgumentMetadata): unknown {
    if ((type !== 'body' && type !== 'query') || !metatype) {
      return value;
    }
    const input = value ?? {};
    if (Array.isArray(input)) {
      throw new ApiError('bad_request', 'Send a JSON object.');
    }
    refuseUnsafeShape(input);
    const { payload, problems } = checkPayload(metatype, { ...input });
    if (Object.keys(problems).length > 0) {
      throw new InvalidFieldsError(problems);
    }
    return payload;
  }
}

export const IdParam = (name = 'id') =>
  Param(name, { transform: (id: string) => orNotFound(isId(id) && id.toLowerCase(), 'id') });
