import { createXlsx } from '../../../test/createXlsx';
import { createItemMaster } from './masterImport';
import { SAMPLE_ROW_COUNT } from './table';
import { createLines, importBytes } from './test/importCsv';

const HEADER = ['SKU', 'Name', 'Price', 'Stock'];
const DRINKS = [['Drinks, January'], HEADER, ['T1', 'Tea', 2.5, 3]];
const JAM_ROW = ['J1', 'Jam', 1.5, 8];

function importSheets(pantryRows, drinksRows = DRINKS, columns = {}) {
  return importBytes(createXlsx({ Drinks: drinksRows, Pantry: pantryRows }), {
    sheetIndexes: [0, 1],
    columns,
  });
}

it.each([
  ['the same header', [HEADER, JAM_ROW]],
  [
    'its columns in another order',
    [[...HEADER].reverse(), [...JAM_ROW].reverse()],
  ],
  [
    'other names for the columns',
    [['Item code', 'Title', 'Retail price', 'Qty'], JAM_ROW],
  ],
  [
    'other names, and a second price and stock',
    [
      [
        'SKU',
        'Name',
        'List price',
        'Selling price',
        'Qty available',
        'Qty on hand',
      ],
      ['J1', 'Jam', 1.8, 1.5, 6, 8],
    ],
  ],
  [
    'a table that starts in column B',
    [
      ['', ...HEADER],
      ['', ...JAM_ROW],
    ],
  ],
  ['no header', [JAM_ROW]],
])('loads a second sheet with %s as a department', (_name, rows) => {
  expect(importSheets(rows).items).toEqual([
    {
      code: 'T1',
      description: 'Tea',
      unitPrice: 25_000,
      department: 'Drinks',
      onHandQuantity: 3,
    },
    {
      code: 'J1',
      description: 'Jam',
      unitPrice: 15_000,
      department: 'Pantry',
      onHandQuantity: 8,
    },
  ]);
});

it('loads sheets of which none has a header', () => {
  expect(importSheets([JAM_ROW], [DRINKS[0], DRINKS[2]]).prices).toEqual({
    T1: 250,
    J1: 150,
  });
});

it("aligns the stores' stock columns by name", () => {
  const bytes = createXlsx({
    Drinks: [
      ['SKU', 'Price', 'In stock [A]', 'In stock [B]'],
      ['T1', 2.5, 3, 30],
    ],
    Pantry: [
      ['SKU', 'Price', 'In stock [B]', 'In stock [A]'],
      ['J1', 1.5, 80, 8],
    ],
  });
  const { items } = importBytes(bytes, {
    sheetIndexes: [0, 1],
    columns: { onHand: 2 },
  });
  expect(items.map(item => item.onHandQuantity)).toEqual([3, 8]);
});

it("does not choose between a sheet's two equally ranked prices", () => {
  const { prices, rejectedRows } = importSheets(
    [
      ['SKU', 'Name', 'Price 2026', 'Price 2027'],
      ['J1', 'Jam', 1.1, 1.5],
    ],
    DRINKS,
    { price: 2 },
  );
  expect(prices).toEqual({ T1: 250 });
  expect(rejectedRows).toEqual([
    { line: 2, reason: 'Pantry: The price is empty' },
  ]);
});

it("ignores a sheet's price column of zeros", () => {
  const { prices } = importSheets([
    ['SKU', 'Name', 'Retail price', 'Unit price'],
    ['J1', 'Jam', 0, 1.5],
  ]);
  expect(prices).toEqual({ T1: 250, J1: 150 });
});

it("joins a sheet's only stock column under a longer name", () => {
  const { items } = importSheets([
    ['SKU', 'Name', 'Price', 'Stock North'],
    JAM_ROW,
  ]);
  expect(items.map(item => item.onHandQuantity)).toEqual([3, 8]);
});

describe('sheets that would each use another column for a field', () => {
  const STOCK_NAMES = ['Stock North', 'Stock South'];
  const COST_NAMES = ['Last cost', 'Average cost'];

  function createRows(code, names) {
    const numberNames = ['Price', ...names];
    return [
      ['SKU', 'Name', ...numberNames],
      [code, 'Item', ...numberNames.map((_, index) => index + 2.5)],
    ];
  }

  function importColumns(drinksNames, pantryNames, columns) {
    return importSheets(
      createRows('J1', pantryNames),
      createRows('T1', drinksNames),
      columns,
    );
  }

  it.each([
    ['onHand', ['Stock'], STOCK_NAMES],
    ['onHand', STOCK_NAMES, ['Stock']],
    ['onHand', ['Stock'], ['In stock [A]', 'In stock [B]']],
    ['onHand', ['Qty'], ['On hand', 'Qty']],
    ['cost', ['Cost'], COST_NAMES],
    ['price', ['Sale price'], ['Retail price']],
  ])('asks for %s between %j and %j', (field, drinksNames, pantryNames) => {
    expect(importColumns(drinksNames, pantryNames).missingChoice).toBe(field);
  });

  it('asks for the stock when the earlier sheet has a Qty that is always 1', () => {
    const rows = createLines(20, index => [index, 'Tea', 2.5, 1]);
    const header = ['SKU', 'Name', 'Price', 'Qty'];
    expect(
      importSheets([HEADER, JAM_ROW, ['J2', 'Jam', 1.5, 9]], [header, ...rows]),
    ).toMatchObject({ missingChoice: 'onHand' });
  });

  it('asks also when the other sheet starts after the sample', () => {
    const rows = createLines(SAMPLE_ROW_COUNT, index => [index, 'Tea', 2.5, 3]);
    expect(
      importSheets(createRows('J1', STOCK_NAMES), [HEADER, ...rows]),
    ).toMatchObject({ missingChoice: 'onHand' });
  });

  it.each([
    ['onHand', 'Stock', STOCK_NAMES, 'on-hand quantity'],
    ['cost', 'Cost', COST_NAMES, 'cost'],
  ])(
    'lists a row whose %s is outside the chosen column',
    (field, name, pantryNames, label) => {
      const columns = { [field]: 3 };
      expect(importColumns([name], pantryNames, columns).ignoredValues).toEqual(
        [
          {
            line: 2,
            reason: `Pantry: The ${label} "3.5" is not in the chosen column, so the item has none`,
          },
        ],
      );
    },
  );

  it('loads a sheet with no stock column without a question or a row to check', () => {
    expect(importColumns(['Stock'], [])).toMatchObject({
      loadedCount: 2,
      ignoredValues: [],
    });
  });
});

it("does not list an empty cell of the chosen store's stock", () => {
  const header = ['SKU', 'Name', 'Price', 'Stock North', 'Stock South'];
  const { ignoredValues } = importSheets(
    [header, ['J1', 'Jam', 1.5, '', 80]],
    [header, ['T1', 'Tea', 2.5, 3, 30]],
    { onHand: 3 },
  );
  expect(ignoredValues).toEqual([]);
});

describe('a code that two sheets list', () => {
  it('reopens the choice of sheets when its prices differ', () => {
    expect(
      importSheets(
        [HEADER, ['T1', 'Tea', 1.99, 0]],
        [HEADER, ['T1', 'Tea', 2.5, 0]],
      ),
    ).toMatchObject({
      missingChoice: 'sheetIndexes',
      blockingReason:
        'Code T1 is 2.50 on Drinks and 1.99 on Pantry. Choose the sheet with the current prices, or correct the file.',
    });
  });

  it.each([
    ['the same', 2.5],
    ['no earlier', 0],
  ])('loads with %s price', (_title, earlierPrice) => {
    expect(
      importSheets(
        [HEADER, ['T1', 'Tea', 2.5, 0]],
        [HEADER, ['T1', 'Tea', earlierPrice, 0], JAM_ROW],
      ).prices,
    ).toEqual({ T1: 250, J1: 150 });
  });
});

it('keeps the last price of a code that one sheet repeats', () => {
  expect(
    importSheets([HEADER, ['J1', 'Jam', 1.5, 0], ['J1', 'Jam', 1.75, 0]])
      .prices,
  ).toEqual({ T1: 250, J1: 175 });
});

it("prefers a department column to the sheet's name", () => {
  const { items } = importSheets([
    [...HEADER, 'Department'],
    [...JAM_ROW, 'Spreads'],
  ]);
  expect(items.map(item => item.department)).toEqual(['Drinks', 'Spreads']);
});

it('gives the master departments', () => {
  const { metadata } = createItemMaster(
    importSheets([JAM_ROW]),
    'items.xlsx',
    0,
  );
  expect(metadata.hasDepartments).toBe(true);
});

it('lists a rejected row with its sheet and its line there', () => {
  expect(importSheets([HEADER, ['J1', 'Jam']]).rejectedRows).toEqual([
    { line: 2, reason: 'Pantry: The price is empty' },
  ]);
});
