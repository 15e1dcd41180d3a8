import { cpSync, mkdirSync, readdirSync, writeFileSync } from 'node:fs';
import fs from 'node:fs/promises';
import path from 'node:path';

import {
  createExport,
  createRecord,
  createUpload,
  encodeJson,
} from '../../../test/factories';
import { createTemporaryDirectory } from '../../../test/temporaryDirectory';
import { getReview } from '../../review/review';
import { getSummary } from '../../review/summary';
import { CountStore } from '../CountStore';

const X = createRecord('X', 60, { quantity: 1 });
const Y = createRecord('Y', 5, { quantity: 10, section: 'S2' });

afterEach(() => jest.restoreAllMocks());

function createDirectory(exports, excludedIndexes = []) {
  const directory = createTemporaryDirectory();
  mkdirSync(path.join(directory, 'uploads'));
  for (const [index, exportArguments] of exports.entries()) {
    writeFileSync(
      path.join(directory, 'uploads', `${index}.json`),
      encodeJson(createExport(...exportArguments)),
    );
  }
  const manifest = {
    formatVersion: 1,
    devices: ['d1', 'd2'].map(deviceId => ({ deviceId, name: deviceId })),
    excludedIds: excludedIndexes.map(
      index => createUpload(...exports[index]).id,
    ),
    decisions: [],
    labelPatterns: [],
  };
  writeFileSync(path.join(directory, 'count.json'), encodeJson(manifest));
  return directory;
}

async function readSummary(directory) {
  const store = await CountStore.open(directory);
  await store.close();
  return getSummary(getReview(store.state));
}

it.each([
  ['entries before a gap', [['d1', 70, [createRecord('W', -2000), X]]], [], 2],
  [
    'two counts of a device',
    [
      ['d1', 10, [Y]],
      ['d1', 70, [X]],
    ],
    [],
    11,
  ],
  [
    'two paddings of a section name',
    [
      ['d1', 70, [X]],
      ['d2', 70, [{ ...Y, section: 'S01' }]],
    ],
    [],
    11,
  ],
  [
    'a clock that was set back',
    [
      ['d1', 61, [X]],
      ['d1', 10, [X, Y]],
    ],
    [],
    11,
  ],
  [
    'a newer summary',
    [
      ['d1', 10, [Y]],
      ['d1', 70, [Y, X], 'summarized'],
    ],
    [],
    10,
  ],
  [
    'a summary that overlaps only in time',
    [
      ['d1', 65, [createRecord('X', 50)], 'summarized'],
      ['d1', 70, [X]],
    ],
    [],
    1,
  ],
  [
    'an excluded latest upload',
    [
      ['d1', 10, [Y]],
      ['d1', 70, [Y, X]],
    ],
    [1],
    10,
  ],
  [
    'an excluded count',
    [
      ['d1', 10, [Y]],
      ['d1', 70, [X]],
    ],
    [1],
    10,
  ],
  [
    'an excluded device that was never accepted',
    [
      ['d1', 70, [X]],
      ['d3', 10, [Y]],
    ],
    [1],
    1,
  ],
])(
  'keeps the total and the files, and asks nothing, for %s',
  async (_description, exports, excludedIndexes, quantity) => {
    const directory = createDirectory(exports, excludedIndexes);
    const expectedSummary = { isExportable: true, totals: { quantity } };
    expect(await readSummary(directory)).toMatchObject(expectedSummary);
    expect(await readSummary(directory)).toMatchObject(expectedSummary);
    expect(readdirSync(path.join(directory, 'uploads'))).toHaveLength(
      exports.length,
    );
  },
);

/** Fails the write with `failingIndex` and all later ones, as a stop or a full disk does. */
function failWritesFrom(failingIndex) {
  let callIndex = 0;
  for (const name of ['mkdir', 'writeFile', 'rename', 'open']) {
    const call = fs[name];
    jest.spyOn(fs, name).mockImplementation(async (filePath, ...rest) => {
      if (callIndex++ < failingIndex) return call(filePath, ...rest);
      if (name === 'writeFile') await call(filePath, '');
      throw new Error('ENOSPC');
    });
  }
}

it('loses nothing when any write of the migration fails', async () => {
  let failureCount = 0;
  for (let hasFailed = true; hasFailed; failureCount++) {
    const directory = createDirectory([
      ['d1', 62, [Y, { ...X, section: 'S8' }]],
      ['d1', 63, [{ ...X, section: 'S8' }]],
    ]);
    cpSync(
      path.join(__dirname, '../../../test/fixtures/version-1'),
      directory,
      { recursive: true },
    );
    failWritesFrom(failureCount);
    const [{ status }] = await Promise.allSettled([readSummary(directory)]);
    hasFailed = status === 'rejected';
    jest.restoreAllMocks();
    expect(await readSummary(directory)).toMatchObject({
      isExportable: true,
      totals: { quantity: 8, retailAmount: 224_900_000n },
    });
  }
  expect(failureCount).toBeGreaterThan(9);
});
