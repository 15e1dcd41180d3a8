import fc from 'fast-check';
import Papa from 'papaparse';

import { runToCompletion } from '../batchJob';
import { formatXlsx } from '../workbook/formatXlsx';
import { createSheets } from '../workbook/worksheet';
import {
  fillBytes,
  fillLines,
  getOpenQuestion,
  SQUARE_HEADER,
} from './test/fillExport';

it('extends a row that ends before the quantity', () => {
  expect(fillLines([SQUARE_HEADER, 'Oats,OATS'])[1]).toBe('Oats,OATS,,,7');
});

it('changes no character outside the quantity cell', () => {
  const cell = fc.string({
    unit: fc.constantFrom('a', '=', '茶', ' ', ',', ';', '"', '\n', '\r\n'),
  });
  const syntax = fc.record({
    delimiter: fc.constantFrom(',', ';', '\t', '|'),
    newline: fc.constantFrom('\n', '\r\n'),
    quotes: fc.constantFrom(false, [true, true, false, true]),
  });
  fc.assert(
    fc.property(
      cell,
      cell,
      syntax,
      fc.constantFrom('', '\uFEFF'),
      (name, note, config, bom) => {
        const formatFile = (...rows) =>
          bom +
          Papa.unparse(
            [['Item Name', 'SKU', 'New Quantity', 'Note'], ...rows],
            config,
          ) +
          config.newline;
        const text = formatFile(
          [note, 'RICE', '', name],
          [name, 'OATS', '3', note],
        );
        expect(fillBytes(text).toString()).toBe(
          formatFile([name, 'OATS', '7', note]),
        );
      },
    ),
  );
});

describe('a file that is not UTF-8', () => {
  const encodeFile = quantity =>
    Buffer.from(`${SQUARE_HEADER}\nMüsli,OATS,,3,${quantity}\n`, 'latin1');

  it('asks for the encoding', () => {
    expect(getOpenQuestion(encodeFile(''))[0]).toBe('encoding');
  });

  it('is written in that encoding', () => {
    expect(fillBytes(encodeFile(''), { encoding: 'windows-1252' })).toEqual(
      encodeFile('7'),
    );
  });
});

describe('a workbook', () => {
  function formatArchive(rowsBySheetName) {
    const columns = SQUARE_HEADER.split(',').map((header, index) => ({
      header,
      kind: 'text',
      getValue: row => row[index] ?? null,
    }));
    const sheets = Object.entries(rowsBySheetName).flatMap(([name, row]) =>
      createSheets(name, [row], columns),
    );
    return Buffer.concat(runToCompletion(formatXlsx(sheets, 2)));
  }

  it.each([
    ['Oats, rolled', '"Oats, rolled"'],
    ['=1+1', `"'=1+1"`],
  ])('is written back as CSV, with %j as text', (name, expectedCell) => {
    const bytes = formatArchive({ Items: [name, 'OATS', '', -3] });
    expect(fillBytes(bytes).toString()).toBe(
      `${SQUARE_HEADER}\r\n${expectedCell},OATS,,-3,7\r\n`,
    );
  });

  it('asks which of several sheets to fill in', () => {
    const bytes = formatArchive({
      North: ['Oats', 'OATS', '', 1],
      South: ['Oats', 'OATS', '', 2],
    });
    expect(getOpenQuestion(bytes)).toEqual(['sheet', 'North', 'South']);
    expect(fillBytes(bytes, { sheet: '1' }).toString()).toContain('OATS,,2,7');
  });
});
