import {
  createEntry,
  createItem,
  createTestCatalog,
} from '../../test/factories';
import { formatCsvAmount } from '../exports/csv';
import { calculateTotals } from '../totals/totals';
import { getStockUnits, valueEntry } from './valueEntry';

function valueAsText(catalog, code, quantity) {
  const { retailAmount, costAmount } = valueEntry(catalog, { code, quantity });
  return {
    retail: formatCsvAmount(retailAmount, catalog),
    cost: formatCsvAmount(costAmount, catalog),
  };
}

function valueItem(overrides, quantity, options) {
  const item = createItem(overrides);
  return valueAsText(createTestCatalog([item], options), item.code, quantity);
}

it.each([
  [2400, 1454, '348.96'],
  [5000, 40, '20.00'],
])(
  'values %i units with unitCost %i at %s',
  (quantity, unitCost, expectedCost) => {
    expect(valueItem({ unitCost }, quantity).cost).toBe(expectedCost);
  },
);

it('gives 5000 single scans the cost of one entry of 5000', () => {
  const catalog = createTestCatalog([createItem({ unitCost: 40 })]);
  expect(
    calculateTotals(Array(5000).fill(createEntry()), catalog).costAmount,
  ).toBe(valueEntry(catalog, createEntry({ quantity: 5000 })).costAmount);
});

it.each([
  [2, '31.20'],
  [3, '30.00'],
])(
  'rounds a selling price to %i currency decimals before multiplying',
  (currencyDecimals, expectedAmount) => {
    expect(
      valueItem({ unitPrice: 1250 }, 240, { currencyDecimals }).retail,
    ).toBe(expectedAmount);
  },
);

it.each([
  [24_900, '3.74'],
  [-24_900, '-3.74'],
])(
  'rounds 1.5 units at unitPrice %i away from zero',
  (unitPrice, expectedAmount) => {
    expect(valueItem({ unitPrice }, 1.5).retail).toBe(expectedAmount);
  },
);

it('gives an item with no price a cost and no retail amount', () => {
  expect(valueItem({ unitPrice: undefined, unitCost: 10_000 }, 2)).toEqual({
    retail: '',
    cost: '2.00',
  });
});

describe('with a department margin', () => {
  const departments = [{ number: 5, name: 'Candy', marginBasisPoints: 3350 }];

  it('derives the cost of a price line', () => {
    expect(
      valueAsText(createTestCatalog([], { departments }), 'D5@2.49', 1000),
    ).toEqual({ retail: '2490.00', cost: '1655.85' });
  });

  it("prefers an item's own cost", () => {
    expect(
      valueItem({ department: 'Candy', unitCost: 10_000 }, 2, { departments })
        .cost,
    ).toBe('2.00');
  });
});

it('counts a pack as units of its base item', () => {
  const baseItem = createItem({ code: 'PACK' });
  const catalog = createTestCatalog([
    baseItem,
    createItem({ code: 'CARTON', pack: { baseCode: 'PACK', size: 10 } }),
  ]);
  expect(
    getStockUnits(
      catalog,
      valueEntry(catalog, { code: 'CARTON', quantity: 30 }),
    ),
  ).toEqual({ item: baseItem, unitCount: 300 });
});
