import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';

/** Runs one of our TypeScript entry points in a process of its own. */
export function runProgram(entry: string, { args = [], env = {} } = {}) {
  const { PATH, HOME, PGUSER, PGPASSWORD } = process.env;
  const child = spawn(process.execPath, ['-r', './dev/register.js', entry, ...args], {
    cwd: join(__dirname, '../..'),
    env: { PATH, HOME, PGUSER, PGPASSWORD, ...env },
  });
  let output = '';
  child.stdout.on('data', chunk => (output += chunk));
  child.stderr.on('data', chunk => (output += chunk));
  const ended = once(child, 'close').then(([exitCode]) => ({ exitCode, output }));

  return {
    ended,
    async printed(text: string) {
      const endedEarly = ended.then(() =>
        Promise.reject(new Error(`Ended before "${text}":\n${output}`)),
      );
      endedEarly.catch(() => {});
      while (!output.includes(text)) {
        await Promise.race([once(child.stdout, 'data'), endedEarly]);
      }
    },
    stop(signal = 'SIGTERM') {
      child.kill(signal);
      return ended;
    },
  };
}
