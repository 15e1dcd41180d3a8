import fs from 'node:fs/promises';
import path from 'node:path';

import {
  createExport,
  createRecord,
  createRecords,
  encodeJson,
} from '../../test/factories';
import { startTestCombiner } from '../../test/testCombiner';

const { writeFile } = fs;

let combiner;
beforeEach(async () => {
  combiner = await startTestCombiner();
  await combiner.sendAcceptedUpload('d1', 1, createRecords(1));
});
afterEach(() => jest.restoreAllMocks());

function sendRecords(recordCount) {
  return combiner.sendUpload('d1', recordCount, createRecords(recordCount));
}

async function restartCombiner() {
  await combiner.stop();
  combiner = await startTestCombiner({ directory: combiner.directory });
}

function getUploadPath(fileName) {
  return path.join(combiner.directory, 'uploads', fileName);
}

it('keeps its visitId after a restart', async () => {
  const { visitId } = await (await sendRecords(2)).json();
  await restartCombiner();
  expect(await (await sendRecords(3)).json()).toMatchObject({ visitId });
});

it('counts a file that was copied into the directory', async () => {
  await writeFile(
    getUploadPath('copied.json'),
    encodeJson(createExport('d1', 9, createRecords(9))),
  );
  await restartCombiner();
  expect((await combiner.getJson('overview')).totals.quantity).toBe(9);
});

it('keeps a chosen late upload through a restart', async () => {
  const edit = [createRecord('C0', 0, { quantity: 40 })];
  for (const recordCount of [3, 4, 5]) await sendRecords(recordCount);
  await combiner.sendUpload('d1', 2, edit);
  await combiner.postFile(
    'uploads',
    encodeJson(createExport('d1', 2, createRecords(2))),
  );
  const [{ id }] = await combiner.listRows('questions');
  await combiner.putChange('answers', { questionIds: [id], isKept: false });
  await restartCombiner();
  expect(await combiner.getJson('overview')).toMatchObject({
    isExportable: true,
    totals: { quantity: 40 },
  });
});

describe('after many uploads of a count', () => {
  const DROPPED_RECORD = createRecord('X', 1, { section: 'S2' });
  beforeEach(async () => {
    await combiner.sendUpload('d1', 2, [...createRecords(1), DROPPED_RECORD]);
    for (const recordCount of [3, 4, 5, 6]) await sendRecords(recordCount);
    await restartCombiner();
  });

  it('keeps three files', () => {
    expect(combiner.listUploadFiles()).toHaveLength(3);
  });

  it('reads one of them at a restart', async () => {
    const readFileSpy = jest.spyOn(fs, 'readFile');
    await restartCombiner();
    expect(
      readFileSpy.mock.calls.filter(([filePath]) =>
        filePath.startsWith(getUploadPath('')),
      ),
    ).toHaveLength(1);
  });

  it('lists a section that only a deleted file held', async () => {
    expect(await combiner.listRows('dropped-sections')).toMatchObject([
      { section: 'S2' },
    ]);
  });

  it('recognizes an old upload by a dropped record', async () => {
    await combiner.postFile(
      'uploads',
      encodeJson(createExport('d1', 1, [DROPPED_RECORD])),
    );
    expect(await combiner.getJson('overview')).toMatchObject({
      isExportable: true,
      totals: { quantity: 6 },
    });
  });
});

it('reports a missing latest upload through restarts, and counts the one before it', async () => {
  const earlierNames = combiner.listUploadFiles();
  await sendRecords(2);
  await fs.rm(
    getUploadPath(
      combiner.listUploadFiles().find(name => !earlierNames.includes(name)),
    ),
  );
  await restartCombiner();
  await combiner.putChange('devices', { deviceId: 'd1', name: 'Front' });
  await restartCombiner();
  expect(await combiner.getJson('overview')).toMatchObject({
    blockers: { damagedFileCount: 1 },
    totals: { quantity: 1 },
  });
});

describe.each(['uploads', 'count.json', ''])(
  'after a failed write to a path with "%s"',
  pathPart => {
    const FAILURE = {
      isExportable: false,
      failedSaves: [{ deviceName: 'Phone d1' }],
      totals: { quantity: 1 },
    };
    beforeEach(async () => {
      jest.spyOn(console, 'error').mockImplementation(() => {});
      jest
        .spyOn(fs, 'writeFile')
        .mockImplementation((filePath, ...rest) =>
          filePath.includes(pathPart)
            ? Promise.reject(new Error('ENOSPC'))
            : writeFile(filePath, ...rest),
        );
      await sendRecords(5);
      jest.restoreAllMocks();
    });

    it('names the device and blocks exports, also after a restart', async () => {
      expect(await combiner.getJson('overview')).toMatchObject(FAILURE);
      await restartCombiner();
      expect(await combiner.getJson('overview')).toMatchObject(FAILURE);
    });

    it('is complete again after a newer upload, but not after an older one', async () => {
      await sendRecords(4);
      expect((await combiner.getJson('overview')).isExportable).toBe(false);
      await sendRecords(6);
      expect((await combiner.getJson('overview')).isExportable).toBe(true);
    });
  },
);
