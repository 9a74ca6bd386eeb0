import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const MAX_SCRIPT_BYTES = 4_000_000;
const UNSHIPPED = /^(dev|test)\/|\.(test|spec)\.tsx?$/;

function sourcesOf(script: string): string[] {
  const map: { sources: string[] } = JSON.parse(readFileSync(`${script}.map`, 'utf8'));
  return map.sources.map(source => path.relative('.', path.resolve(path.dirname(script), source)));
}

function problemsIn(folder: string): string[] {
  const files = readdirSync(folder, { recursive: true, encoding: 'utf8' });
  const scripts = files.filter(file => file.endsWith('.js')).map(file => path.join(folder, file));
  if (scripts.length === 0) {
    return [`${folder} holds no build`];
  }
  // tsc copies imported JSON without a source map, so a build's own paths count too.
  const unshipped = [...files, ...scripts.flatMap(sourcesOf)].filter(file => UNSHIPPED.test(file));
  const oversized = scripts.filter(script => statSync(script).size >= MAX_SCRIPT_BYTES);
  return [
    ...unshipped.map(file => `${folder} contains ${file}`),
    ...oversized.map(script => `${script} must be under ${MAX_SCRIPT_BYTES} bytes`),
  ];
}

for (const problem of process.argv.slice(2).flatMap(problemsIn)) {
  console.error(problem);
  process.exitCode = 1;
}
