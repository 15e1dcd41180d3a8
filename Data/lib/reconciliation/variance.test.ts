import {
  createEntry,
  createItem,
  createTestCatalog,
} from '../../test/factories';
import { calculateRows } from './test/calculateRows';
import { calculateCountedVariance, sumVarianceRows } from './variance';

const OATS = createItem({ department: 'Grocery', onHandQuantity: 10 });

describe('counted items', () => {
  it('subtracts the on-hand quantity, in units and at retail', () => {
    expect(calculateRows([OATS], [createEntry({ quantity: 4 })])).toMatchObject(
      [{ quantityDifference: -6, retailDifference: -150_000_000n }],
    );
  });

  it('sums the scanned forms of one item into one row', () => {
    const entries = ['012345678905', '12345678905', '0012345678905'].map(code =>
      createEntry({ code, quantity: 2 }),
    );
    expect(calculateRows([OATS], entries)).toMatchObject([
      { item: OATS, entryCount: 3, countedQuantity: 6 },
    ]);
  });

  it.each([
    ['2IIIIIXPPPPC', -1.001, -130_000_000n],
    ['2IIIIIXWWWWC', -0.702, -91_200_000n],
  ])(
    'converts a %s label to the units of its item',
    (pattern, quantityDifference, retailDifference) => {
      const item = createItem({
        code: '212345000007',
        unitPrice: 129_900,
        onHandQuantity: 2,
      });
      const entries = [createEntry({ code: '212345006498', quantity: 2 })];
      expect(
        calculateRows([item], entries, { labelPatterns: [pattern] }),
      ).toMatchObject([{ item, quantityDifference, retailDifference }]);
    },
  );

  it('counts the omitted entries by reason', () => {
    const catalog = createTestCatalog([OATS, createItem({ code: '4011' })]);
    const entries = ['999', '999', '4011'].map(code => createEntry({ code }));
    expect(calculateCountedVariance([entries], catalog)).toEqual({
      rowsByItem: new Map(),
      unknownEntryCount: 2,
      noOnHandEntryCount: 1,
    });
  });
});

describe('uncounted items', () => {
  const items = [
    OATS,
    { ...OATS, code: 'RICE' },
    { ...OATS, code: 'SALT', onHandQuantity: undefined },
    { ...OATS, code: 'MILK', department: 'Dairy' },
    { ...OATS, code: 'BAG', department: undefined },
  ];

  it.each([
    [[], []],
    [['Grocery'], ['RICE']],
    [['Dairy'], ['MILK']],
    [[''], ['BAG']],
  ])('adds for the departments %j the codes %j', (departments, codes) => {
    const rows = calculateRows(items, [createEntry()], { departments });
    expect(rows.map(row => row.item.code)).toEqual([OATS.code, ...codes]);
  });
});

describe('sumVarianceRows', () => {
  it('sums shortages and overages separately', () => {
    const rows = calculateRows(
      [OATS, { ...OATS, code: 'RICE', onHandQuantity: -1 }],
      [createEntry(), createEntry({ code: 'RICE' })],
    );
    expect(sumVarianceRows(rows)).toEqual({
      quantityDifference: -7,
      shortageAmount: -225_000_000n,
      overageAmount: 50_000_000n,
    });
  });
});
