import { setTimeout as pause } from 'node:timers/promises';
import { SECOND } from '../../shared/durations';

/** Repeats an assertion until it holds, for what a server does in its own time. */
export async function eventually(assertion) {
  const deadline = Date.now() + 100 * SECOND;
  for (;;) {
    try {
      return await assertion();
    } catch (error) {
      if (Date.now() > deadline) {
        throw error;
      }
      await pause(25);
    }
  }
}
