export interface Page<Item> {
  items: Item[];
  nextPage: number | null;
}

/** Every error that the API answers with, and its HTTP status. */
export const ERROR_STATUS = {
  bad_request: 400,
  unauthorized: 401,
  wrong_code: 401,
  forbidden: 403,
  nickname_required: 403,
  own_post: 403,
  not_found: 404,
  nickname_taken: 409,
  test_required: 409,
  already_reviewed: 409,
  already_reported: 409,
  conflict: 409,
  too_large: 413,
  invalid_fields: 422,
  invalid_image: 422,
  rate_limited: 429,
  daily_limit: 429,
  internal: 500,
  unavailable: 503,
  mail_unavailable: 503,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUS;

export interface ErrorBody {
  code: ErrorCode;
  message: string;
  /** With a 422, in the request's language. */
  fields?: Record<string, string>;
  /** With a 429. */
  retryAfterSeconds?: number;
}
