import type { ErrorBody, ErrorCode } from '../shared/responses/common';

/** What the API answered, or why no answer came. */
export type FailureCode = ErrorCode | 'unreachable' | 'timeout';

export class ApiError extends Error {
  constructor(
    readonly code: FailureCode,
    readonly details: Pick<ErrorBody, 'fields' | 'retryAfterSeconds'> = {},
  ) {
    super(code);
  }
}

export function failedWith(error: unknown, code: FailureCode): boolean {
  return error instanceof ApiError && error.code === code;
}
