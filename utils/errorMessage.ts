import { i18n } from '../locales/i18n';
import { ApiError } from '../services/apiError';
import { HOUR, MINUTE, SECOND } from '../shared/durations';

function waitOf(milliseconds: number): string {
  const inUnits = (unit: number) => ({ count: Math.ceil(milliseconds / unit) });
  if (milliseconds < MINUTE) {
    return i18n.t('errors.wait.seconds', inUnits(SECOND));
  }
  return milliseconds < HOUR
    ? i18n.t('errors.wait.minutes', inUnits(MINUTE))
    : i18n.t('errors.wait.hours', inUnits(HOUR));
}

/** Says what went wrong and what to do next, in the app's language. */
export function errorMessage(error: unknown): string {
  if (!(error instanceof ApiError)) {
    return i18n.t('errors.internal');
  }
  const { retryAfterSeconds = 60 } = error.details;
  return i18n.t(`errors.${error.code}`, { wait: waitOf(retryAfterSeconds * SECOND) });
}
