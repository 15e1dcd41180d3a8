import { mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const directories = [];

afterAll(() => {
  for (const directory of directories) rmSync(directory, { recursive: true });
});

/** Each has a parent of its own, since a visit reads the visits beside it. */
export function createTemporaryDirectory() {
  const parentDirectory = mkdtempSync(path.join(tmpdir(), 'combiner-test-'));
  directories.push(parentDirectory);
  const directory = path.join(parentDirectory, 'directory');
  mkdirSync(directory);
  return directory;
}
