import { strFromU8, unzipSync } from 'fflate';

import { START_TIME } from '../../test/factories';
import { runToCompletion } from '../batchJob';
import { formatXlsx } from './formatXlsx';
import { createSheets } from './worksheet';

function createColumns(kind = 'text') {
  return [{ header: 'Code', kind, getValue: row => row }];
}

function formatArchive(rows, kind) {
  return Buffer.concat(
    runToCompletion(
      formatXlsx(createSheets('Codes', rows, createColumns(kind)), 2),
    ),
  );
}

function formatSheetXml(rows, kind) {
  return strFromU8(
    unzipSync(formatArchive(rows, kind))['xl/worksheets/sheet1.xml'],
  );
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

it('stores a time as local time', () => {
  const [, serialDate] = /<v>(.*?)</.exec(formatSheetXml([START_TIME], 'time'));
  expect((serialDate % 1) * 24).toBeCloseTo(9.5);
});

it('numbers rows consecutively across batches', () => {
  const rows = Array.from({ length: 2500 }, (_, index) => index + 2);
  const cells = [...formatSheetXml(rows).matchAll(/r="A(\d+)"[^>]*><v>/g)];
  expect(cells.map(([, rowNumber]) => Number(rowNumber))).toEqual(rows);
});

it("continues on a second sheet past Excel's row limit", () => {
  const sheets = createSheets(
    'Codes',
    Array(1_048_576).fill('X'),
    createColumns(),
  );
  expect(sheets.map(sheet => sheet.name)).toEqual(['Codes', 'Codes 2']);
});

it('gives the local and the central ZIP headers the same flags', () => {
  const text = formatArchive(['X']).toString('latin1');
  const listFlags = (signature, offset) =>
    text
      .split(signature)
      .slice(1)
      .map(header => header.charCodeAt(offset));
  expect(listFlags('PK\x01\x02', 4)).toEqual(listFlags('PK\x03\x04', 2));
});
