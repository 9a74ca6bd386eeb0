import { timeoutManager } from '@tanstack/react-query';

const timers = [];

timeoutManager.setTimeoutProvider({
  setTimeout: (run, delay) => {
    timers.push(setTimeout(run, delay).unref());
    return timers.at(-1);
  },
  clearTimeout,
  setInterval,
  clearInterval,
});

/** As when the app is killed. Otherwise its last save would land in the next launch. */
export const stopCacheTimers = () => timers.splice(0).forEach(clearTimeout);
