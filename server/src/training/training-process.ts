import { runCommand } from '../commands/run-command';
import { train } from './train';

// The entry of the child process that `Trainer` starts.
const [source, now] = process.argv.slice(2);
runCommand(database =>
  train(database, source === 'members' ? source : 'catalogue', new Date(now), 'if due'),
);
