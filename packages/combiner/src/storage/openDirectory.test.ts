import { cpSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { createTemporaryDirectory } from '../../test/temporaryDirectory';
import { startTestCombiner } from '../../test/testCombiner';

// Release 2.0.0 wrote this directory. Never regenerate it.
const FIXTURE = path.join(__dirname, '../../test/fixtures/version-2');

function readManifest(directory) {
  return JSON.parse(readFileSync(path.join(directory, 'count.json'), 'utf8'));
}

describe('a version 2 directory', () => {
  let combiner;
  beforeEach(async () => {
    const directory = createTemporaryDirectory();
    cpSync(FIXTURE, directory, { recursive: true });
    combiner = await startTestCombiner({ directory });
  });

  it('keeps its totals, and asks nothing', async () => {
    expect(await combiner.getJson('overview')).toMatchObject({
      isExportable: true,
      totals: {
        quantity: 41.5,
        retailAmount: 1_422_600_000n,
        costAmount: 878_300_000n,
      },
    });
  });

  it('keeps its section marks and its dropped section', async () => {
    const [{ sections }] = (await combiner.getJson('views/board')).areas;
    expect(sections.slice(0, 4).map(({ status }) => status)).toEqual([
      'verified',
      'counted',
      'empty',
      'recount',
    ]);
    expect(await combiner.listRows('dropped-sections')).toMatchObject([
      { section: 'S7', quantity: 9 },
    ]);
  });

  it('loses no field when its manifest is written again', async () => {
    const response = await combiner.putChange('cost-sharing', {
      sharesCosts: true,
    });
    expect(response.status).toBe(200);
    expect(readManifest(combiner.directory)).toMatchObject(
      readManifest(FIXTURE),
    );
  });
});
