import { importCsv } from '../test/importCsv';

function importStock(price, quantities, options) {
  return importCsv(
    [
      'SKU;Name;Price;Stock',
      ...quantities.map((text, index) => `A${index};Milk;${price};${text}`),
    ],
    options,
  );
}

describe('a stock column', () => {
  it.each([
    ['2,49', ['12.000', '0.250'], 12],
    ['2,49', ['12,000', '5,000'], 12],
    ['2,49', ['1.200', '0,5'], 1200],
    ['2.49', ['12.000', '5.000'], 12],
    ['2.49', ['1,200', '5'], 1200],
  ])(
    'beside the price %s reads %j from %d',
    (price, quantities, expectedQuantity) => {
      expect(importStock(price, quantities).items[0].onHandQuantity).toBe(
        expectedQuantity,
      );
    },
  );

  it.each([
    ['2,49', ['12.000', '5.000']],
    ['2,49', ['1.250', '5']],
    ['2.49', ['12,000', '5,000']],
    ['2', ['12,000']],
    ['2,49', [...Array(20).fill('12.000'), '0,5']],
    ['2,49', [...Array(1500).fill('0'), '12.000']],
  ])('needs a separator of its own in case %#', (price, quantities) => {
    expect(importStock(price, quantities)).toMatchObject({
      items: [],
      missingChoice: 'quantitySeparator',
    });
  });

  it('is decided by a row after the sample', () => {
    const { items } = importStock('2,49', [
      ...Array(1500).fill('5'),
      '12.000',
      '0.250',
    ]);
    expect(items[1500].onHandQuantity).toBe(12);
  });

  it('is not decided by the answer about the prices', () => {
    expect(
      importStock('1.990', ['12.000'], { decimalSeparator: ',' })
        .blockingReason,
    ).toContain('The quantity "12.000" on line 2');
  });

  it.each([
    ['.', 12],
    [',', 12_000],
  ])(
    'with quantitySeparator %j holds %d, and changes no price',
    (quantitySeparator, onHandQuantity) => {
      expect(
        importStock('2,49', ['12.000'], { quantitySeparator }).items,
      ).toMatchObject([{ unitPrice: 24_900, onHandQuantity }]);
    },
  );
});

describe('the pack size 10.000', () => {
  const CSV =
    'SKU,Name,Price,Base item,Pack size\n1,Can,1,,\n2,Tray,9,1,10.000';

  it('is ten in a comma-separated file', () => {
    expect(importCsv(CSV).items[1].pack.size).toBe(10);
  });

  it.each([CSV.replaceAll(',', ';'), CSV.replace('9', '"9,50"')])(
    'is questioned in %j',
    csv => {
      expect(importCsv(csv).missingChoice).toBe('quantitySeparator');
    },
  );
});
