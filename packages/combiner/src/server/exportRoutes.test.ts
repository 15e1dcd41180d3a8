import { strFromU8, unzipSync } from 'fflate';

import { createRecord } from '../../test/factories';
import { startTestCombiner } from '../../test/testCombiner';
import { startCountedVisit } from '../../test/testVisit';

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

async function downloadWorkbookXml({ requestApi } = combiner) {
  const response = await requestApi('exports/workbook');
  const parts = unzipSync(new Uint8Array(await response.arrayBuffer()));
  return Object.values(parts)
    .map(bytes => strFromU8(bytes))
    .join('');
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

it.each([
  'exports/csv/detailed',
  'exports/workbook',
  'report',
  'pos/code-list',
])('rejects %s while a conflict is undecided', async apiPath => {
  await combiner.sendAcceptedUpload('d3', 10, [createRecord(CODE, 3)]);
  expect((await combiner.requestApi(apiPath)).status).toBe(400);
});

it('names the value that does not fit an ASC file', async () => {
  await combiner.sendAcceptedUpload('d3', 10, [
    createRecord(CODE, 3, { area: 'BACKROOM' }),
  ]);
  expect((await combiner.getJson('exports/asc/detailed')).message).toMatch(
    'area "BACKROOM"',
  );
});

it('names the area of a summarized export in the workbook', async () => {
  await combiner.sendAcceptedUpload(
    'd3',
    10,
    [createRecord('OTHER', 3)],
    'summarized',
  );
  expect(await downloadWorkbookXml()).toContain('<t>No section</t>');
});

it('names who counted in the workbook', async () => {
  expect(await downloadWorkbookXml()).toContain('<t>Phone d2</t>');
});

it("applies and lists the leader's adjustment in the workbook", async () => {
  const visit = await startCountedVisit();
  await visit.adjustEntry(CODE, '4');
  const xml = await downloadWorkbookXml(visit);
  expect(xml).toContain('<t>Recounted</t>');
  expect(xml).not.toContain('<v>4011</v>');
});

describe('the report', () => {
  async function getReportHtml({ requestApi } = combiner) {
    return (await requestApi('report')).text();
  }

  it('names the visit as the store by default', async () => {
    expect(await getReportHtml(await startCountedVisit())).toContain(
      '<dd>monday</dd>',
    );
  });

  it('has the saved details', async () => {
    await combiner.putChange('report-settings', { storeName: 'Corner Shop' });
    expect(await getReportHtml()).toContain('<dd>Corner Shop</dd>');
  });

  it('may be framed only by the page, and runs no script', async () => {
    const { headers } = await combiner.requestApi('report');
    expect(headers.get('Content-Security-Policy')).toBe(
      "default-src 'none'; style-src 'unsafe-inline'; frame-ancestors 'self'",
    );
  });
});

it("fills in a POS's export", async () => {
  const header = 'SKU,In stock [North],In stock [South]';
  const response = await combiner.postFile(
    'pos/filled-export?location=South',
    `${header}\n${CODE},1,2\n`,
  );
  const { file } = await response.json();
  expect(atob(file.base64Content)).toBe(`${header}\n${CODE},1,5\n`);
});

it('names both counters of a section whose counts are added', async () => {
  await combiner.sendAcceptedUpload('d3', 10, [createRecord(CODE, 3)]);
  const [{ id, sides }] = await combiner.listRows('undecided-conflicts');
  await combiner.putChange('decisions', {
    conflictId: id,
    keptSideIds: sides.map(side => side.id),
  });
  const xml = await downloadWorkbookXml();
  expect(xml).toContain('<t>Phone d1</t>');
  expect(xml).toContain('<t>Phone d3</t>');
});
