import { createLines, importCsv } from './test/importCsv';

function createRows(priceEnding) {
  return createLines(10, index => `A${index},Tea,${index + 1}${priceEnding}`);
}

describe('integer prices that end in 9', () => {
  it('do not load until the user decides', () => {
    expect(importCsv(createRows('49'))).toMatchObject({
      items: [],
      missingChoice: 'decimalSeparator',
      blockingReason: expect.stringContaining(
        '"149" on line 1 can be a whole price or a price in cents',
      ),
    });
  });

  it('load as whole prices once a decimal separator is chosen', () => {
    expect(
      importCsv(createRows('49'), { decimalSeparator: '.' }).prices.A0,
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
