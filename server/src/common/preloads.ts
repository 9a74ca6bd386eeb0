import { parseArgs } from 'node:util';

/** Node's `--require` options, which a thread or child process needs to load our files as we do. */
export function preloads(): string[] {
  const { values } = parseArgs({
    args: process.execArgv,
    options: { require: { type: 'string', short: 'r', multiple: true } },
    strict: false,
  });
  return (values.require ?? []).map(file => `--require=${file}`);
}
