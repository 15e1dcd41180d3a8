import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { readEnvironment } from './readEnvironment';

let envFilePath;

beforeEach(() => {
  envFilePath = path.join(
    mkdtempSync(path.join(tmpdir(), 'shelftally-')),
    '.env',
  );
});
afterEach(() => rmSync(path.dirname(envFilePath), { recursive: true }));

it('returns the process variables when the file does not exist', () => {
  expect(readEnvironment(envFilePath).PATH).toBe(process.env.PATH);
});

it('prefers a process variable to the file', () => {
  writeFileSync(envFilePath, 'PATH=from-file');
  expect(readEnvironment(envFilePath).PATH).toBe(process.env.PATH);
});

it('reads a file with a BOM, CRLF line endings and quotes', () => {
  writeFileSync(envFilePath, '\uFEFFFIRST=1\r\n# Comment\r\nSECOND="2"\r\n');
  const { FIRST, SECOND } = readEnvironment(envFilePath);
  expect([FIRST, SECOND]).toEqual(['1', '2']);
});
