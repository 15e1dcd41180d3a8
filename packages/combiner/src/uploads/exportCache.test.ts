import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { createExport, createRecord, encodeJson } from '../../test/factories';
import { createTemporaryDirectory } from '../../test/temporaryDirectory';
import { readExportCache, writeExportCache } from './exportCache';
import { parseExport } from './parseUpload';

const RECORDS = [
  createRecord('007', 5, { quantity: 1.125 }),
  createRecord('é"倉', 5),
  createRecord('X', 1, { section: 's1' }),
  createRecord('X', 9, { area: 'A2', quantity: 0 }),
  createRecord('X', 7),
];

async function createCache(mode = 'detailed') {
  const cachePath = path.join(createTemporaryDirectory(), 'cache', 'export.gz');
  const bytes = encodeJson(createExport('d1', 10, RECORDS, mode));
  await writeExportCache(cachePath, bytes, parseExport(bytes));
  return { cachePath, bytes };
}

it.each(['detailed', 'summarized'])(
  'restores a %s export as it was parsed',
  async mode => {
    const { cachePath, bytes } = await createCache(mode);
    expect(await readExportCache(cachePath, bytes)).toEqual(parseExport(bytes));
  },
);

it('ignores the cache of an export that was edited since', async () => {
  const { cachePath, bytes } = await createCache();
  const editedBytes = Buffer.from(bytes.toString().replace('1.125', '2.125'));
  expect(await readExportCache(cachePath, editedBytes)).toBeUndefined();
});

it('ignores a truncated cache', async () => {
  const { cachePath, bytes } = await createCache();
  writeFileSync(cachePath, readFileSync(cachePath).subarray(0, -1));
  expect(await readExportCache(cachePath, bytes)).toBeUndefined();
});

it('ignores a missing cache', async () => {
  const { cachePath, bytes } = await createCache();
  expect(await readExportCache(`${cachePath}.other`, bytes)).toBeUndefined();
});
