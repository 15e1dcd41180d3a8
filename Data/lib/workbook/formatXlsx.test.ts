import { strFromU8, unzipSync } from 'fflate';

import { START_TIME } from '../../test/factories';
import { runToCompletion } from '../batchJob';
import { formatXlsx } from './formatXlsx';
import { createSheets } from './worksheet';
import { STYLE_INDEXES } from './xlsxParts';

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

function formatPartXml(path, rows, kind) {
  return strFromU8(unzipSync(formatArchive(rows, kind))[path]);
}

function formatSheetXml(rows, kind) {
  return formatPartXml('xl/worksheets/sheet1.xml', rows, kind);
}

it.each([
  ['=1+1', '=1+1'],
  ['</t>&', '&#60;/t&#62;&#38;'],
  ['A\u001dB', 'A_x001D_B'],
  ['_x0041_', '_x005F_x0041_'],
  ['Café 寿司', 'Café 寿司'],
])('stores %j as text', (value, expectedXml) => {
  expect(formatPartXml('xl/sharedStrings.xml', [value, value])).toContain(
    `<si><t>Code</t></si><si><t>${expectedXml}</t></si></sst>`,
  );
});

it.each(['0123', '=1+1'])('gives %j the Text style', value => {
  expect(formatSheetXml([value])).toContain(
    `<c r="A2" s="${STYLE_INDEXES.text}" t="s"><v>1</v></c>`,
  );
});

it.each([null, ''])('omits a cell that holds %j', value => {
  expect(formatSheetXml([value])).toContain('<row r="2"></row>');
});

it('compresses only the sheets that would exceed the byte budget', () => {
  const sheets = ['A', 'B'].flatMap(name =>
    createSheets(name, Array(1000).fill(name), createColumns()),
  );
  const archive = Buffer.concat(runToCompletion(formatXlsx(sheets, 2, 60_000)));
  expect(archive.toString('latin1').match(/<row r="1001">/g)).toHaveLength(1);
  expect(archive.length).toBeLessThan(75_000);
  expect(unzipSync(new Uint8Array(archive))).toEqual(
    unzipSync(
      new Uint8Array(Buffer.concat(runToCompletion(formatXlsx(sheets, 2)))),
    ),
  );
});

it('reports progress that rises to 1', () => {
  const sheets = ['A', 'B'].flatMap(name =>
    createSheets(name, Array(300).fill(name), createColumns()),
  );
  const steps = [...formatXlsx(sheets, 2)];
  expect(steps).toEqual([...steps].sort((first, second) => first - second));
  expect(steps.at(-1)).toBe(1);
});

it.each([
  [0, 0],
  [1900, 1],
  [59_000, 59],
])(
  'stores the local time %d ms after 09:30 as second %d',
  (offsetMs, expectedSecond) => {
    const [, serialDate] = /<row r="2">.*<v>(.*?)</.exec(
      formatSheetXml([START_TIME + offsetMs], 'time'),
    );
    expect(Math.floor((serialDate % 1) * 86_400) - 9.5 * 3600).toBe(
      expectedSecond,
    );
  },
);

it('numbers rows consecutively across batches', () => {
  const rows = Array.from({ length: 2500 }, (_, index) => index + 2);
  const cells = [
    ...formatSheetXml(rows).matchAll(/<row r="(\d+)"><c r="A\1"><v>/g),
  ];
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
