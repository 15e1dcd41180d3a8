import { createLines, importCsv } from '../test/importCsv';

function createRows(priceEnding) {
  return createLines(10, index => `A${index},Tea,${index + 1}${priceEnding}`);
}

describe('integer prices that end in 9', () => {
  it('do not load until the user decides', () => {
    expect(importCsv(createRows('49'))).toMatchObject({
      items: [],
      missingChoice: 'hasCentPrices',
      blockingReason: expect.stringContaining(
        '"149" on line 1 can be a whole price or a price in cents',
      ),
    });
  });

  it('load as whole prices when the user says so', () => {
    expect(
      importCsv(createRows('49'), { hasCentPrices: false }).prices.A0,
    ).toBe(14900);
  });

  it('load as whole prices beside a price with decimals', () => {
    expect(importCsv([...createRows('49'), 'B,Bag,2.50']).prices.A0).toBe(
      14900,
    );
  });
});

describe('other integer prices', () => {
  it('load as whole prices', () => {
    expect(importCsv(createRows('80')).prices.A0).toBe(18000);
  });
});

describe('"These are cents"', () => {
  const CENTS = { hasCentPrices: true };

  it.each([
    ['1,Tea,250', true],
    ['1,Tea,2.50', false],
    ['1,Tea,25.00', false],
  ])('for %j has the availability %s', (csv, isOffered) => {
    expect(importCsv(csv).fileOptionNames.includes('hasCentPrices')).toBe(
      isOffered,
    );
  });

  it('is asked for a column that is named so', () => {
    expect(
      importCsv('UPC,Name,price_cents\n1,Tea,250', { columns: { price: 2 } })
        .missingChoice,
    ).toBe('hasCentPrices');
  });

  it('converts the price, and not the stock', () => {
    expect(
      importCsv('Code,Name,Price,Stock\n1,Tea,249,7', CENTS).items,
    ).toMatchObject([{ unitPrice: 24_900, onHandQuantity: 7 }]);
  });

  it.each([
    [true, 13_500],
    [false, 135_000],
  ])(
    'with three decimals and isChosen %s gives the price %d',
    (isChosen, expectedPrice) => {
      const currency = { decimals: 3, isChosen };
      expect(
        importCsv('1,Tea,1350', CENTS, { currency }).items[0].unitPrice,
      ).toBe(expectedPrice);
    },
  );

  it('rejects a late price that has decimals', () => {
    const rows = createLines(1500, index => `A${index},Tea,250`);
    expect(importCsv([...rows, 'B,Jam,2.49'], CENTS).rejectedRows).toEqual([
      { line: 1501, reason: 'The price "2.49" is not a whole number of cents' },
    ]);
  });

  it('loads nothing from a file of decimal prices', () => {
    expect(importCsv('1,Tea,2.49', CENTS).blockingReason).toContain(
      'cannot be cents',
    );
  });
});
