import { MINUTE, SECOND } from '../shared/durations';
import type { Language } from '../shared/enums';
import { ERROR_STATUS, type ErrorBody } from '../shared/responses/common';
import { ApiError } from './apiError';

const TIMEOUT = 15 * SECOND;
const FILE_TIMEOUT = 2 * MINUTE;

export interface ApiRequest {
  method: 'GET' | 'POST' | 'PUT' | 'DELETE';
  path: string;
  /** Lists are sent comma-separated, and empty values are left out. */
  query?: object;
  /** Sent as JSON, or as multipart if it is `FormData`. */
  body?: object;
  /** The answer is a file, which may take longer. */
  isDownload?: boolean;
}

/** Sends one request. Every failure is an `ApiError`. */
export type Transport = <Answer>(request: ApiRequest, accessToken?: string) => Promise<Answer>;

function queryString(query: object = {}): string {
  const pairs = Object.entries(query)
    .map(([name, value]): [string, string] => [name, String(value ?? '')])
    .filter(([, value]) => value !== '');
  return pairs.length > 0 ? `?${new URLSearchParams(pairs)}` : '';
}

async function answerOf<Answer>(response: Response): Promise<Answer> {
  const isJson = response.headers.get('Content-Type')?.includes('json');
  const answer = isJson ? await response.json() : undefined;
  if (response.ok) {
    return answer;
  }
  // A proxy in front of the API may answer with an error page of its own.
  const refusal: ErrorBody | undefined = answer;
  throw refusal && refusal.code in ERROR_STATUS
    ? new ApiError(refusal.code, refusal)
    : new ApiError('unavailable');
}

export function createTransport(apiUrl: string, language: () => Language): Transport {
  return async ({ method, path, query, body, isDownload }, accessToken) => {
    const isUpload = body instanceof FormData;
    const deadline = new AbortController();
    const timer = setTimeout(
      () => deadline.abort(),
      isUpload || isDownload ? FILE_TIMEOUT : TIMEOUT,
    );
    try {
      const response = await fetch(apiUrl + path + queryString(query), {
        method,
        headers: {
          'Accept-Language': language(),
          ...(accessToken && { Authorization: `Bearer ${accessToken}` }),
          ...(body && !isUpload && { 'Content-Type': 'application/json' }),
        },
        body: isUpload ? body : JSON.stringify(body),
        signal: deadline.signal,
      });
      return await answerOf(response);
    } catch (error) {
      throw error instanceof ApiError
        ? error
        : new ApiError(deadline.signal.aborted ? 'timeout' : 'unreachable');
    } finally {
      clearTimeout(timer);
    }
  };
}
