import {
  createEntry,
  createItem,
  createTestCatalog,
} from '../../test/factories';
import { runToCompletion } from '../batchJob';
import { countItems } from './countItems';
import { calculateRows } from './test/calculateRows';
import {
  calculateVarianceRows,
  compareItemCounts,
  sumVarianceRows,
} from './variance';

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

  it('values a price label at its price, not at its rounded weight', () => {
    const item = createItem({
      code: '212345000000',
      unitPrice: 109_900,
      onHandQuantity: 0,
    });
    const entries = [createEntry({ code: '212345000749' })];
    expect(
      calculateRows([item], entries, { labelPatterns: ['2IIIIIPPPPPP'] }),
    ).toMatchObject([
      { quantityDifference: 0.682, retailDifference: 74_900_000n },
    ]);
  });

  it('counts the omitted entries by reason', () => {
    const catalog = createTestCatalog([OATS, createItem({ code: '4011' })]);
    const entries = ['999', '999', '4011', 'D5@2.49'].map(code =>
      createEntry({ code }),
    );
    const counts = runToCompletion(countItems([entries], catalog));
    expect(
      runToCompletion(compareItemCounts(counts, catalog, [])).omitted,
    ).toEqual({
      priceLineEntryCount: 1,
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

it('takes no item as missing in a department that has price lines', () => {
  const catalog = createTestCatalog([OATS], {
    departments: [{ number: 5, name: 'grocery' }],
  });
  const pages = [[createEntry({ code: 'D5@2.50' })]];
  expect(
    runToCompletion(calculateVarianceRows(pages, catalog, ['Grocery'])),
  ).toEqual([]);
});

describe('packs', () => {
  const entries = [
    createEntry({ code: 'PACK', quantity: 120 }),
    createEntry({ code: 'CARTON', quantity: 30 }),
  ];

  function createItems(packQuantity, cartonQuantity) {
    return [
      createItem({ code: 'PACK', onHandQuantity: packQuantity }),
      createItem({
        code: 'CARTON',
        pack: { baseCode: 'PACK', size: 10 },
        onHandQuantity: cartonQuantity,
      }),
    ];
  }

  it.each([
    [420, undefined],
    [420, 0],
    [20, 40],
    [undefined, 42],
  ])(
    'matches 120 packs and 30 cartons with a book of %s packs and %s cartons',
    (packQuantity, cartonQuantity) => {
      const items = createItems(packQuantity, cartonQuantity);
      expect(
        calculateRows(items, entries, { departments: [''] }),
      ).toMatchObject([
        { item: { code: 'PACK', onHandQuantity: 420 }, quantityDifference: 0 },
      ]);
    },
  );

  it('lists uncounted cartons once, under their base item', () => {
    expect(
      calculateRows(createItems(20, 40), [], { departments: [''] }),
    ).toMatchObject([{ quantityDifference: -420 }]);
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
