import { createEntry } from '../../test/factories';
import { getThrownText } from '../../test/getThrownText';
import { getRejectionText } from '../exports/test/readOutputs';
import {
  BARCODE,
  COUNTED_IN_FULL,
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
    'REF,Nombre,Codigo de barras,En inventario [Centro]',
    `10001,Avena,${BARCODE},3.000`,
    `10001,Avena,${BARCODE},7`,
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
  expect(fillLines(lines, {}, COUNTED_IN_FULL)).toEqual([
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
    draftFile(`${SQUARE_HEADER}\n${rows}`, {}, COUNTED_IN_FULL).file,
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
    'location',
    'OATS,1,7',
  ],
  [
    'a row',
    ['Handle,SKU,Location,On hand', 'oats,OATS,North,1', 'oats,OATS,South,2'],
    {},
    'location',
    'oats,OATS,South,7',
  ],
  [
    'a row of an unknown layout',
    ['Code,Stock,Store', 'OATS,1,North', 'OATS,2,South'],
    FIRST_TWO_COLUMNS,
    'store',
    'OATS,7,South',
  ],
  [
    'a row of a German layout',
    ['Artikel,Bestand,Filiale', 'OATS,1,North', 'OATS,2,South'],
    FIRST_TWO_COLUMNS,
    'store',
    'OATS,7,South',
  ],
  [
    'other items',
    ['Code,Stock,Store name', 'RICE,1,North', 'OATS,2,South'],
    FIRST_TWO_COLUMNS,
    'store',
    'OATS,7,South',
  ],
])(
  'a file with %s per location',
  (_title, lines, selections, questionName, expectedRow) => {
    it('asks which was counted', () => {
      const [name, ...labels] = getOpenQuestion(lines.join('\n'), selections);
      expect([name, ...labels.slice(-2)]).toEqual([
        questionName,
        'North',
        'South',
      ]);
    });

    it('fills in only that one', () => {
      expect(
        fillLines(
          lines,
          { ...selections, [questionName]: 'South' },
          COUNTED_IN_FULL,
        ),
      ).toEqual([lines[0], expectedRow]);
    });
  },
);

it.each([
  [
    'Handle,SKU,Location,On hand (current),On hand (new)',
    'rice,RICE,Shop,not stocked,',
  ],
  ['SKU,Name,Track stock,In stock [Shop]', 'RICE,Rice,N,'],
  ['SKU,Name,Track stock,In stock [Shop]', 'TEA,Tea,N,\nRICE,,,'],
])('does not zero untracked stock under %s: %j', (header, rows) => {
  expect(
    draftFile(`${header}\n${rows}`, {}, COUNTED_IN_FULL).file,
  ).toMatchObject({ rowCount: 0, orphanedLines: [] });
});

it("rejects Shopify's export of available quantities", () => {
  expect(
    getThrownText(() =>
      draftFile('Handle,SKU,HS Code,COO,Shop\noats,OATS,,,3'),
    ),
  ).toContain('"All states"');
});

it("fills in Shopify's export of all states", () => {
  expect(
    draftFile('Handle,SKU,HS Code,COO,Location,On hand\noats,OATS,,,Shop,3')
      .file,
  ).toMatchObject({ rowCount: 1 });
});

it('omits and lists a fraction for Shopify', () => {
  const entries = [createEntry({ quantity: 1.5 })];
  expect(
    draftFile('Handle,SKU,Location,On hand\noats,OATS,Shop,3', {}, { entries })
      .file,
  ).toMatchObject({ rowCount: 0, fractionalLines: [{ quantity: 1.5 }] });
});

describe('a Loyverse item with several rows', () => {
  const header = 'Handle,SKU,Name,SKU of included item,In stock [Shop]';
  const variantLines = [header, 'grain,RICE,Grain,,9', 'grain,OATS,,,3'];

  it('omits and lists a variant whose named row is not written', () => {
    expect(draftFile(variantLines.join('\n')).file).toMatchObject({
      rowCount: 0,
      orphanedLines: [{ code: BARCODE, quantity: 7 }],
    });
  });

  it('writes a variant after its named row', () => {
    expect(fillLines(variantLines, {}, COUNTED_IN_FULL)).toEqual([
      header,
      'grain,RICE,Grain,,0',
      'grain,OATS,,,7',
    ]);
  });

  it('keeps every component of a composite item that it writes', () => {
    expect(
      fillLines([
        header,
        'mix,OATS,Mix,101,3',
        ',,,102,',
        'set,,Set,105,',
        ',,,106,',
        'box,RICE,Box,103,9',
        ',,,104,',
      ]),
    ).toEqual([header, 'mix,OATS,Mix,101,7', ',,,102,']);
  });
});

it.each([
  ['an empty file', '', {}, /^This file has no table/],
  [
    'a price list',
    'Code,Description,Price\nOATS,Oats,2.50',
    {},
    /^This file has no table/,
  ],
  [
    "Shopify's product export",
    'Handle,Title,Variant SKU,Variant Inventory Qty\noats,Oats,OATS,3',
    {},
    /^This is Shopify's product export/,
  ],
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
