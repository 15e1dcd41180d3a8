import { createEntry, createItem, START_TIME } from '../../test/factories';
import { createTestSource, exportSheets } from '../exports/test/readOutputs';

const OATS = createItem({
  department: 'Grocery',
  unit: 'kg',
  unitCost: 1454,
  onHandQuantity: 2500,
});

function exportWorkbook(dataset) {
  return exportSheets(createTestSource(dataset));
}

it('has no empty sheet', () => {
  expect(Object.keys(exportWorkbook())).toEqual([
    'Summary',
    'Departments',
    'Areas',
    'Sections',
    'Items',
    'Entries',
  ]);
});

it('writes codes as text and figures as numbers', () => {
  const { Items } = exportWorkbook({
    entries: [createEntry({ quantity: 2400 })],
    items: [OATS],
  });
  expect(Items).toEqual([
    {
      Code: '012345678905',
      Description: 'Rolled Oats',
      Department: 'Grocery',
      Unit: 'kg',
      Quantity: 2400,
      'Unit price': 2.5,
      'Value at retail': 6000,
      'Unit cost': 0.1454,
      'Value at cost': 348.96,
    },
  ]);
});

it('values a price line and an added item', () => {
  const { Entries } = exportWorkbook({
    entries: ['D5@2.00', '999'].map(code => createEntry({ code, quantity: 3 })),
    pricing: {
      departments: [{ number: 5, name: 'Candy', marginBasisPoints: 4000 }],
      addedItems: [{ code: '999', description: 'Jam', unitPrice: 30_000 }],
    },
  });
  expect(Entries).toMatchObject([
    { Description: 'Candy at 2.00', 'Value at retail': 6, 'Unit cost': 1.2 },
    { Description: 'Jam', 'Value at retail': 9 },
  ]);
});

it('lists the variance of counted items and of departments counted in full', () => {
  const { Variance } = exportWorkbook({
    entries: [createEntry({ quantity: 2400 })],
    items: [
      OATS,
      { ...OATS, code: 'RICE', onHandQuantity: 2 },
      { ...OATS, code: 'MILK', department: 'Dairy' },
    ],
    countedDepartments: ['Grocery'],
  });
  expect(Variance).toMatchObject([
    {
      Code: OATS.code,
      Difference: -100,
      'Difference at retail': -250,
      'Difference at cost': -14.54,
    },
    { Code: 'RICE', 'Counted quantity': 0, Difference: -2 },
  ]);
});

it('lists where the items with no price were counted', () => {
  const entries = ['S1', 'S2', 'S2'].map(section =>
    createEntry({ code: '999', section }),
  );
  expect(exportWorkbook({ entries })['No price']).toMatchObject([
    { Code: '999', Quantity: 3, 'Counted in': 'A1/S1, A1/S2' },
  ]);
});

describe('a count that the trial truncated', () => {
  const dataset = { items: [OATS], omittedEntryCount: 4 };

  it('says so in its first row', () => {
    expect(exportWorkbook(dataset).Summary[0]['Inventory report']).toMatch(
      /^Trial: this is not the whole count/,
    );
  });

  it('has no variance', () => {
    expect(exportWorkbook(dataset)).not.toHaveProperty('Variance');
  });
});

it('names who counted each entry and section', () => {
  const { Entries, Sections } = exportWorkbook({
    entries: [1, 2, 1].map(quantity => createEntry({ quantity })),
    getCounterName: record => `Phone ${record.quantity}`,
  });
  expect([...Entries, ...Sections].map(row => row['Counted by'])).toEqual([
    'Phone 1',
    'Phone 2',
    'Phone 1',
    'Phone 1, Phone 2',
  ]);
});

it("lists the leader's adjustments", () => {
  const adjustments = [
    {
      area: 'A1',
      section: 'S1',
      code: '0123',
      change: 'Removed',
      reason: 'Display only',
      createdAt: START_TIME,
    },
  ];
  expect(exportWorkbook({ adjustments }).Corrections).toMatchObject([
    {
      Section: 'S1',
      Code: '0123',
      Correction: 'Removed',
      Reason: 'Display only',
    },
  ]);
});
