import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

function check(files) {
  const folder = mkdtempSync(path.join(tmpdir(), 'scentiform-build-'));
  for (const [name, content] of Object.entries(files)) {
    writeFileSync(path.join(folder, name), content);
  }
  const command = ['-r', './dev/register.js', 'dev/check-builds.ts', folder];
  const { status, stderr } = spawnSync(process.execPath, command, { encoding: 'utf8' });
  rmSync(folder, { recursive: true });
  return { status, stderr };
}

const bundleOf = (source, bytes = 1) => ({
  'ios.js': ';'.repeat(bytes),
  'ios.js.map': JSON.stringify({ sources: [path.resolve('index.js'), path.resolve(source)] }),
});

test('a build of product code and libraries passes', () => {
  expect(check(bundleOf('node_modules/library/dev/index.js', 3_999_999)).status).toBe(0);
});

test.each([
  ['contains dev/mailbox.ts', bundleOf('dev/mailbox.ts')],
  ['contains test/helpers.ts', bundleOf('test/helpers.ts')],
  ['contains shared/taste.spec.ts', bundleOf('shared/taste.spec.ts')],
  ['must be under 4000000 bytes', bundleOf('App.tsx', 4_000_000)],
  ['holds no build', {}],
])('a build fails with "%s"', (problem, files) => {
  expect(check(files)).toEqual({ status: 1, stderr: expect.stringContaining(problem) });
});
