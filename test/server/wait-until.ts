import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND } from '../../shared/durations';

const TIMEOUT = 100 * SECOND;
const POLL_INTERVAL_MS = 25;

/** Polls `assertion` until it passes. Rethrows its last error after `TIMEOUT`. */
export async function waitUntil(assertion) {
  const deadline = Date.now() + TIMEOUT;
  for (;;) {
    try {
      return await assertion();
    } catch (error) {
      if (Date.now() > deadline) {
        throw error;
      }
      await sleep(POLL_INTERVAL_MS);
    }
  }
}
