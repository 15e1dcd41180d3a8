import { gzipSync } from 'node:zlib';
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

it.each([400_000, 600_000])(
  'compresses only what would exceed a budget of %d bytes',
  byteBudget => {
    const sheets = ['A', 'B'].flatMap(name =>
      createSheets(name, Array(10_000).fill(name), createColumns()),
    );
    const formatBytes = budget =>
      new Uint8Array(
        Buffer.concat(runToCompletion(formatXlsx(sheets, 2, budget))),
      );
    const readParts = bytes =>
      Object.values(unzipSync(bytes)).map(part => strFromU8(part));
    const archive = formatBytes(byteBudget);
    expect(archive.length / byteBudget).toBeGreaterThan(0.8);
    expect(archive.length / byteBudget).toBeLessThan(1.15);
    expect(readParts(archive)).toEqual(readParts(formatBytes(0)));
  },
);

it('records the CRC and size of a part', () => {
  const archive = formatArchive(Array(500).fill('Café'));
  const part = unzipSync(archive)['xl/worksheets/sheet1.xml'];
  // A gzip file ends with both values. They are at offsets 16 and 24 of a central header of 46 bytes.
  const offset = archive.lastIndexOf('xl/worksheets/sheet1.xml') - 46;
  const trailer = gzipSync(part).subarray(-8);
  expect([
    archive.readUInt32LE(offset + 16),
    archive.readUInt32LE(offset + 24),
  ]).toEqual([trailer.readUInt32LE(0), trailer.readUInt32LE(4)]);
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
