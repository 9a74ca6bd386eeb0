import type { ErrorBody, ErrorCode } from '../../../shared/responses/common';

export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly details: Pick<ErrorBody, 'fields' | 'retryAfterSeconds'> = {},
  ) {
    super(message);
  }
}

export const refusedField = (code: ErrorCode, field: string, message: string) =>
  new ApiError(code, message, { fields: { [field]: message } });

export const signInRequired = () => new ApiError('unauthorized', 'Sign in to continue.');
export const testRequired = () => new ApiError('test_required', 'Take the taste test first.');

export function orNotFound<Found>(found: Found | null | undefined | false, what: string): Found {
  if (!found) {
    throw new ApiError('not_found', `This ${what} does not exist.`);
  }
  return found;
}
