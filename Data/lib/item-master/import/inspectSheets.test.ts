import { createXlsx } from '../../../test/createXlsx';
import { createItemMaster } from './masterImport';
import { importBytes } from './test/importCsv';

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
