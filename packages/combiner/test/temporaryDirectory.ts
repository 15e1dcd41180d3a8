import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const directories = [];

afterAll(() => {
  for (const directory of directories) rmSync(directory, { recursive: true });
});

export function createTemporaryDirectory() {
  const directory = mkdtempSync(path.join(tmpdir(), 'combiner-test-'));
  directories.push(directory);
  return directory;
}
