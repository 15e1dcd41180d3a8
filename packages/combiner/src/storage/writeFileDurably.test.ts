import fs from 'node:fs/promises';
import path from 'node:path';

import { createTemporaryDirectory } from '../../test/temporaryDirectory';
import { writeFileDurably } from './writeFileDurably';

const { writeFile } = fs;

let filePath;
beforeEach(async () => {
  filePath = path.join(createTemporaryDirectory(), 'count.json');
  await writeFile(filePath, 'old');
});
afterEach(() => jest.restoreAllMocks());

it('flushes the content to disk', async () => {
  const writeFileSpy = jest.spyOn(fs, 'writeFile');
  await writeFileDurably(filePath, 'new');
  expect(writeFileSpy).toHaveBeenCalledWith(expect.any(String), 'new', {
    flush: true,
  });
});

it('keeps the old content after a partial write', async () => {
  jest.spyOn(fs, 'writeFile').mockImplementation(async targetPath => {
    await writeFile(targetPath, 'n');
    throw new Error('ENOSPC');
  });
  await expect(writeFileDurably(filePath, 'new')).rejects.toThrow('ENOSPC');
  expect(await fs.readFile(filePath, 'utf8')).toBe('old');
});
