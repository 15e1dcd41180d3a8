import { createEntry } from '../../test/factories';
import { getRejectionText } from '../exports/test/readOutputs';
import {
  BARCODE,
  DATASET,
  draftFile,
  fillLines,
  FIRST_TWO_COLUMNS,
  getOpenQuestion,
  SQUARE_HEADER,
} from './test/fillExport';

it.each([
  ['Square', SQUARE_HEADER, 'Oats,OATS,,3,', 'Oats,OATS,,3,7'],
  ['Square', SQUARE_HEADER, `Oats,,${BARCODE},3,`, `Oats,,${BARCODE},3,7`],
  [
    'Shopify',
    'Handle,SKU,Location,On hand (current),On hand (new)',
    "oats,'OATS,Shop,3,",
    "oats,'OATS,Shop,3,7",
  ],
  [
    'Shopify',
    'Handle,SKU,Location,Available,On hand',
    'oats,OATS,Shop,3,3',
    'oats,OATS,Shop,3,7',
  ],
  [
    'Loyverse',
    'SKU,Barcode,In stock [Shop],Low stock [Shop]',
    '10001,12345678905,3.000,2',
    '10001,12345678905,7,2',
  ],
])(
  'recognizes %s in %s, and fills in %s',
  (system, header, row, expectedRow) => {
    expect(draftFile(`${header}\n${row}`).facts[0].value).toBe(system);
    expect(fillLines([header, row])).toEqual([header, expectedRow]);
  },
);

it('omits an uncounted row', () => {
  expect(
    fillLines([SQUARE_HEADER, 'Rice,RICE,,9,', 'Oats,OATS,,3,']),
  ).toHaveLength(2);
});

it('never zeroes a row that the master lacks', () => {
  const lines = [SQUARE_HEADER, 'Rice,RICE,,9,', 'Tea,TEA,,3,'];
  expect(fillLines(lines, {}, { countedDepartments: [''] })).toEqual([
    SQUARE_HEADER,
    'Rice,RICE,,9,0',
  ]);
});

it("adds the counts of a row's two codes with no master", () => {
  const entries = [...DATASET.entries, createEntry({ code: 'oats' })];
  const [, row] = fillLines(
    [SQUARE_HEADER, `Oats,OATS,${BARCODE},3,`],
    {},
    { entries, items: [] },
  );
  expect(row).toMatch(/,8$/);
});

it('lists a counted item that has no row', () => {
  expect(
    draftFile(`${SQUARE_HEADER}\nRice,RICE,,9,`).file.unmatchedLines,
  ).toEqual([{ code: BARCODE, description: 'Rolled Oats', quantity: 7 }]);
});

it.each([
  ['two rows of one item', `Oats,OATS,,3,\nOld oats,,${BARCODE},1,`],
  ['a row with the codes of two items', `Oats,RICE,${BARCODE},3,`],
])('omits and lists %s', (_title, rows) => {
  expect(
    draftFile(`${SQUARE_HEADER}\n${rows}`, {}, { countedDepartments: [''] })
      .file,
  ).toMatchObject({
    rowCount: 0,
    ambiguousLines: [{ code: BARCODE }],
    unmatchedLines: [],
  });
});

describe.each([
  [
    'a column',
    ['SKU,In stock [North],In stock [South]', 'OATS,1,2'],
    {},
    'OATS,1,7',
  ],
  [
    'a row',
    ['Handle,SKU,Location,On hand', 'oats,OATS,North,1', 'oats,OATS,South,2'],
    {},
    'oats,OATS,South,7',
  ],
  [
    'a row of an unknown layout',
    ['Code,Stock,Store', 'OATS,1,North', 'OATS,2,South'],
    FIRST_TWO_COLUMNS,
    'OATS,7,South',
  ],
])('a file with %s per location', (_title, lines, selections, expectedRow) => {
  it('asks which was counted', () => {
    expect(getOpenQuestion(lines.join('\n'), selections)).toEqual([
      'location',
      'North',
      'South',
    ]);
  });

  it('fills in only that one', () => {
    expect(fillLines(lines, { ...selections, location: 'South' })).toEqual([
      lines[0],
      expectedRow,
    ]);
  });
});

describe('an unknown layout', () => {
  const text = 'Stock list\n\nArtikel;Bestand;Name\nOATS;3;Hafer';

  it('asks for the code column', () => {
    expect(getOpenQuestion(text)).toEqual([
      'codeColumn',
      'Artikel',
      'Bestand',
      'Name',
    ]);
  });

  it('asks for the quantity column among the others', () => {
    expect(
      getOpenQuestion(text, { codeColumn: '0', quantityColumn: '0' }),
    ).toEqual(['quantityColumn', 'Bestand', 'Name']);
  });

  it('does not copy a first row of data as the header', () => {
    expect(fillLines(['RICE;9 kg', 'OATS;3'], FIRST_TWO_COLUMNS)).toEqual([
      'OATS;7',
    ]);
  });

  it('keeps a header that has an unnamed column', () => {
    const header = 'Code,Stock,,Name';
    expect(fillLines([header, 'OATS,3,kg,Oats'], FIRST_TWO_COLUMNS)).toEqual([
      header,
      'OATS,7,kg,Oats',
    ]);
  });

  it('takes a location column as shelves when no code repeats', () => {
    expect(
      getOpenQuestion(
        'Code,Stock,Location\nOATS,1,A1\nRICE,2,B4',
        FIRST_TWO_COLUMNS,
      ),
    ).toBeNull();
  });

  it('quotes a decimal comma between commas', () => {
    const entries = [createEntry({ quantity: 1.5 })];
    expect(
      fillLines(
        ['Code,Stock', 'OATS,3'],
        { ...FIRST_TWO_COLUMNS, decimalSeparator: ',' },
        { entries },
      )[1],
    ).toBe('OATS,"1,5"');
  });
});

it.each([
  ['an empty file', '', {}, /^This file has no table/],
  [
    'a shifted row',
    'SKU,Name,In stock [Shop]\nOATS,Oats, rolled,3',
    {},
    /^Line 2 has a stray quote or more cells/,
  ],
  [
    'a count that the trial truncated',
    SQUARE_HEADER,
    { omittedEntryCount: 1 },
    /^The trial exports only/,
  ],
])('rejects %s', (_title, text, dataset, expectedText) => {
  expect(getRejectionText(() => draftFile(text, {}, dataset))).toMatch(
    expectedText,
  );
});
