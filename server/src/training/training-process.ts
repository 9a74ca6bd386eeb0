import { runCommand } from '../commands/run-command';
import { train } from './train';

// The entry of the child process that `Trainer` starts.

// stdin closes when the parent process exits, even on SIGKILL.
process.stdin.on('close', () => process.exit(1));
process.stdin.resume().unref();

const [source, now] = process.argv.slice(2);
runCommand(database =>
  train(database, source === 'members' ? source : 'catalogue', new Date(now), 'if due'),
);
