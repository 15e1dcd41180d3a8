import { cpSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { englishLocalizer } from '@shelftally/data/i18n/englishLocalizer';

import { createRecord } from '../../test/factories';
import { createTemporaryDirectory } from '../../test/temporaryDirectory';
import { startTestCombiner } from '../../test/testCombiner';
import { getErrorMessage } from '../errors';

function copyFixture(files = {}) {
  const directory = createTemporaryDirectory();
  cpSync(path.join(__dirname, '../../test/fixtures/version-1'), directory, {
    recursive: true,
  });
  for (const [filePath, content] of Object.entries(files)) {
    writeFileSync(path.join(directory, filePath), content);
  }
  return directory;
}

it('opens a version 1 directory with its decision, exclusion, master and label pattern', async () => {
  const combiner = await startTestCombiner({ directory: copyFixture() });
  const response = await combiner.requestApi('exports/csv/summarized');
  expect((await response.text()).split('\r\n')).toEqual([
    'code,description,quantity,price,amount',
    '212345007495,Ham,1,7.49,7.49',
    '012345678905,Oats,6,2.50,15.00',
    '',
  ]);
});

it('restores the count after a restart', async () => {
  const combiner = await startTestCombiner();
  await combiner.postMaster('code,description,price\n4011,Bananas,0.50');
  await combiner.sendAcceptedUpload('d1', 10, [
    createRecord('4011', 1, { quantity: 3 }),
  ]);
  await combiner.stop();
  const restarted = await startTestCombiner({ directory: combiner.directory });
  expect(await restarted.getJson('overview')).toMatchObject({
    isExportable: true,
    totals: { retailAmount: 15_000_000n },
  });
});

it.each([
  ['a newer format version', '{"formatVersion":3}', 'has format version 3'],
  ['a damaged count.json', '{"formatVersion":1,', 'The uploads are kept'],
])(
  'rejects %s and leaves the directory unchanged',
  async (_description, content, expectedMessage) => {
    const directory = copyFixture({ 'count.json': content });
    expect(
      await startTestCombiner({ directory }).catch(getErrorMessage),
    ).toMatch(expectedMessage);
    expect(readFileSync(path.join(directory, 'count.json'), 'utf8')).toBe(
      content,
    );
    expect(readdirSync(directory)).toEqual([
      'count.json',
      'master.json',
      'uploads',
    ]);
  },
);

it('ignores the temporary file of an interrupted write', async () => {
  const combiner = await startTestCombiner({
    directory: copyFixture({ 'uploads/partial.json.tmp': '{' }),
  });
  expect(await combiner.listRows('damaged-files')).toEqual([]);
});

describe('a damaged upload file', () => {
  let combiner;
  beforeEach(async () => {
    combiner = await startTestCombiner({
      directory: copyFixture({ 'uploads/damaged.json': '{"deviceId":' }),
    });
  });

  it('is listed with its reason', async () => {
    const [{ fileName, reason }] = await combiner.listRows('damaged-files');
    expect(fileName).toBe('damaged.json');
    expect(englishLocalizer.formatText(reason)).toMatch(
      'Not a Shelftally JSON export',
    );
  });

  it('blocks exports until it is excluded', async () => {
    expect((await combiner.getJson('overview')).isExportable).toBe(false);
    await combiner.putChange('exclusions', {
      kind: 'file',
      id: 'damaged.json',
      isExcluded: true,
    });
    expect((await combiner.getJson('overview')).isExportable).toBe(true);
  });
});

it('caches only the latest upload of a count', async () => {
  const combiner = await startTestCombiner();
  for (const minute of [10, 30, 20]) {
    await combiner.sendUpload('d1', minute, [createRecord('4011', 1)]);
  }
  expect(readdirSync(path.join(combiner.directory, 'cache'))).toHaveLength(1);
});

it('stores an upload whose cache file cannot be written', async () => {
  const combiner = await startTestCombiner();
  writeFileSync(path.join(combiner.directory, 'cache'), '');
  const response = await combiner.sendUpload('d1', 10, [
    createRecord('4011', 1),
  ]);
  expect(response.status).toBe(200);
});
