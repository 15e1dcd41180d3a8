import { strFromU8, unzipSync } from 'fflate';

import { runToCompletion } from '@shelftally/data/batchJob';

import { createSheets, formatXlsx } from './formatXlsx';

const COLUMNS = [
  { header: 'Code', width: 20, style: 'text', getValue: row => row },
];

function formatSheetXml(rows) {
  const archive = runToCompletion(
    formatXlsx(createSheets('Codes', rows, COLUMNS)),
  );
  return strFromU8(unzipSync(archive)['xl/worksheets/sheet1.xml']);
}

it.each([
  ['=1+1', '=1+1'],
  ['</t>&', '&#60;/t&#62;&#38;'],
  ['A\u001dB', 'A_x001D_B'],
  ['_x0041_', '_x005F_x0041_'],
  ['Café 寿司', 'Café 寿司'],
])('stores %j as text', (value, expectedXml) => {
  expect(formatSheetXml([value])).toContain(
    `t="inlineStr"><is><t>${expectedXml}</t>`,
  );
});

it('numbers rows consecutively across batches', () => {
  const rows = Array.from({ length: 2500 }, (_, index) => index + 2);
  const cells = [...formatSheetXml(rows).matchAll(/r="A(\d+)"[^>]*><v>/g)];
  expect(cells.map(([, rowNumber]) => Number(rowNumber))).toEqual(rows);
});

it("continues on a second sheet past Excel's row limit", () => {
  const sheets = createSheets('Codes', Array(1_048_576).fill('X'), COLUMNS);
  expect(sheets.map(sheet => sheet.name)).toEqual(['Codes', 'Codes 2']);
});
