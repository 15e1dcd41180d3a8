import { importCsv } from './test/importCsv';

function importPrices(delimiter, prices, options) {
  return importCsv(
    prices.map((price, index) => [index, 'Milk', `"${price}"`].join(delimiter)),
    options,
  );
}

describe('the decimal separator', () => {
  it.each([
    [';', ['1.234', '2,49'], 123400],
    [';', ['1.234', '2.49'], 123.4],
    [',', ['1,234', '2,49'], 123.4],
    ['\t', ['1,234', '1,234,567'], 123400],
    ['\t', ['1.234', '0.123'], 123.4],
  ])(
    'follows other rows with delimiter %j and prices %j',
    (delimiter, prices, expectedPrice) => {
      expect(importPrices(delimiter, prices).prices[0]).toBe(expectedPrice);
    },
  );

  it.each([
    [',', ['1,280', '980']],
    [';', ['1.280', '980']],
  ])('follows delimiter %j for the whole prices %j', (delimiter, prices) => {
    expect(importPrices(delimiter, prices).prices[0]).toBe(128000);
  });

  it.each([
    [',', ['1.234', '2.345']],
    [',', ['1,234', '2,345']],
    [',', ['1.990', '990']],
    [';', ['1.234', '2.345']],
    [';', ['1,234', '2,345']],
    ['\t', ['1,280', '980']],
    [';', ['1.234', '2.49', '2,49']],
  ])('must be chosen with delimiter %j and prices %j', (delimiter, prices) => {
    expect(importPrices(delimiter, prices)).toMatchObject({
      items: [],
      choices: { decimalSeparator: null },
      blockingReason: expect.stringContaining(`"${prices[0]}" on line 1`),
    });
  });

  it('is not decided by one row among many ambiguous ones', () => {
    const prices = [...Array(50).fill('1.990'), '12.5'];
    expect(importPrices(';', prices).choices.decimalSeparator).toBeNull();
  });

  it('is decided by rows at the end of a long file', () => {
    const prices = ['1.234', ...Array(5000).fill('5'), '2,49'];
    expect(importPrices('\t', prices).prices[0]).toBe(123400);
  });

  it('is not taken from the cost column for ambiguous prices', () => {
    expect(
      importCsv('Code|Name|Price|Cost\n1|Milk|1.990|1672.27').choices
        .decimalSeparator,
    ).toBeNull();
  });

  it('is taken from the cost column when prices are whole', () => {
    expect(
      importCsv('Code|Name|Price|Cost\n1|Milk|5|3,25').items[0].unitCost,
    ).toBe(32_500);
  });

  it.each([
    ['.', 123.4],
    [',', 123400],
  ])('can be overridden with %j', (decimalSeparator, expectedPrice) => {
    expect(importPrices(';', ['1.234'], { decimalSeparator }).prices[0]).toBe(
      expectedPrice,
    );
  });

  it('rejects a price that contradicts it', () => {
    expect(importPrices(';', ['2,49', '3,10', '4.99']).rejectedRows).toEqual([
      {
        line: 3,
        reason: `The price "4.99" does not fit the file's decimal comma`,
      },
    ]);
  });
});

describe('unquoted decimal commas throughout a comma file', () => {
  it.each([
    ['no header', '1,Milk,2,49\n2,Tea,3,10'],
    ['a header', 'Code,Name,Price\n1,Milk,2,49\n2,Tea,3,10'],
    ['an empty last column', 'Code,Name,Price,Qty\n1,Milk,2,49,\n2,Tea,3,10,'],
  ])('block a file with %s', (_name, csv) => {
    expect(importCsv(csv)).toMatchObject({
      items: [],
      blockingReason: expect.stringContaining('one price or two columns'),
    });
  });

  it('are two columns once the point is chosen', () => {
    expect(
      importCsv('1,Milk,198,24', { decimalSeparator: '.' }).prices,
    ).toEqual({ 1: 19800 });
  });

  it('are not suspected when the header names both columns', () => {
    expect(importCsv('Code,Name,Price,Qty\n1,Milk,198,24').prices).toEqual({
      1: 19800,
    });
  });
});
