import { strFromU8, unzipSync } from 'fflate';

import { createRecord, createRecords } from '../../test/factories';
import { startTestCombiner } from '../../test/testCombiner';
import { sumQuantities } from '../collections';

const CODE = '012345678905';

let combiner;
beforeEach(async () => {
  combiner = await startTestCombiner();
  await combiner.postMaster(`code,description,price\n${CODE},Oats,2.50`);
  await combiner.sendAcceptedUpload('d1', 10, [
    createRecord(CODE, 2, { quantity: 4 }),
  ]);
  await combiner.sendAcceptedUpload('d2', 10, [
    createRecord(CODE, 1, { section: 'S2' }),
  ]);
});

async function downloadSheetXml(sheetNumber) {
  const response = await combiner.requestApi('exports/workbook');
  const parts = unzipSync(new Uint8Array(await response.arrayBuffer()));
  return strFromU8(parts[`xl/worksheets/sheet${sheetNumber}.xml`]);
}

it.each([
  [
    'csv/detailed',
    [
      'area,section,code,description,quantity,price,amount,timestamp',
      'A1,S2,012345678905,Oats,1,2.50,2.50,2027-01-15T09:31:00-05:00',
      'A1,S1,012345678905,Oats,4,2.50,10.00,2027-01-15T09:32:00-05:00',
    ],
  ],
  [
    'csv/summarized',
    [
      'code,description,quantity,price,amount',
      '012345678905,Oats,5,2.50,12.50',
    ],
  ],
  [
    'asc/detailed',
    [
      'A1    S2    012345678905        00000001',
      'A1    S1    012345678905        00000004',
    ],
  ],
  ['asc/summarized', ['            012345678905        00000005']],
])('downloads %s', async (exportPath, expectedLines) => {
  const response = await combiner.requestApi(`exports/${exportPath}`);
  expect(await response.text()).toBe(`${expectedLines.join('\r\n')}\r\n`);
});

it('names a download as the app does', async () => {
  const { headers } = await combiner.requestApi('exports/csv/summarized');
  expect(headers.get('Content-Disposition')).toMatch(
    /^attachment; filename="inventory_\d{8}_\d{4}_summarized\.csv"$/,
  );
});

it.each(['exports/csv/detailed', 'exports/workbook', 'report'])(
  'rejects %s while a conflict is undecided',
  async apiPath => {
    await combiner.sendAcceptedUpload('d3', 10, [createRecord(CODE, 3)]);
    expect((await combiner.requestApi(apiPath)).status).toBe(400);
  },
);

it('names the value that does not fit an ASC file', async () => {
  await combiner.sendAcceptedUpload('d3', 10, [
    createRecord(CODE, 3, { area: 'BACKROOM' }),
  ]);
  expect((await combiner.getJson('exports/asc/detailed')).message).toMatch(
    'area "BACKROOM"',
  );
});

it("bounds the report's table without changing its sum", async () => {
  const records = createRecords(60).map(record => ({
    ...record,
    area: record.code,
  }));
  await combiner.sendAcceptedUpload('d3', 90, records);
  const { areas } = await combiner.getJson('report');
  expect([areas.length, areas.at(-1).name, sumQuantities(areas)]).toEqual([
    22,
    '40 others',
    65,
  ]);
});

it('names the area of a summarized export in the workbook', async () => {
  await combiner.sendAcceptedUpload(
    'd3',
    10,
    [createRecord(CODE, 3)],
    'summarized',
  );
  expect(await downloadSheetXml(1)).toContain('<t>No section</t>');
});

describe("the workbook's entries", () => {
  let sheetXml;
  beforeEach(async () => {
    sheetXml = await downloadSheetXml(4);
  });

  it('have codes as text', () => {
    expect(sheetXml).toContain(
      `<c r="C2" s="2" t="inlineStr"><is><t>${CODE}</t>`,
    );
  });

  it('have amounts as numbers', () => {
    expect(sheetXml).toContain('<c r="G3" s="3"><v>10</v>');
  });

  it('have local times', () => {
    const serialDate = Number(/r="H2"[^>]*><v>(.*?)</.exec(sheetXml)[1]);
    expect((serialDate % 1) * 24 * 60).toBeCloseTo(9 * 60 + 31);
  });
});
