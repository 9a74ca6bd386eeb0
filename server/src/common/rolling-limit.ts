import { MINUTE, SECOND } from '../../../shared/durations';
import { ApiError } from './api-error';

export interface RollingLimit {
  count: number;
  window: number;
  code: 'rate_limited' | 'daily_limit';
  message: string;
}

export function refusalFor(
  { code, message }: Pick<RollingLimit, 'code' | 'message'>,
  wait: number,
) {
  const minutes = Math.max(1, Math.ceil(wait / MINUTE));
  return new ApiError(code, `${message} Try again in ${minutes} minute${minutes > 1 ? 's' : ''}.`, {
    retryAfterSeconds: Math.ceil(wait / SECOND),
  });
}

/** Throws, with how long to wait, when one more event now would pass the limit. */
export function enforceLimit(limit: RollingLimit, events: { createdAt: Date }[], now: Date): void {
  const newestFirst = events.map(event => event.createdAt.getTime()).sort((a, b) => b - a);
  const wait = (newestFirst.at(limit.count - 1) ?? -Infinity) + limit.window - now.getTime();
  if (wait > 0) {
    throw refusalFor(limit, wait);
  }
}
