import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';

/** Gives a suite a function that writes a file into a folder of its own, and returns the path. */
export function scratchFilesForSuite() {
  let folder: string;
  let count = 0;
  beforeAll(() => {
    folder = mkdtempSync(join(tmpdir(), 'scentiform-files-'));
  });
  afterAll(() => rmSync(folder, { recursive: true }));

  return (content: string | Buffer, name = `file-${++count}.csv`) => {
    const path = join(folder, name);
    mkdirSync(dirname(path), { recursive: true });
    writeFileSync(path, content);
    return path;
  };
}
