import { importCsv } from '../test/importCsv';

function importPrices(delimiter, prices, options, currency) {
  return importCsv(
    prices.map((price, index) => [index, 'Milk', `"${price}"`].join(delimiter)),
    options,
    { currency },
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

  it('is a point for "1,280" beside 980 in a comma-separated file', () => {
    expect(importPrices(',', ['1,280', '980']).prices[0]).toBe(128000);
  });

  it.each([
    [',', ['1.234', '2.345']],
    [',', ['1,234', '2,345']],
    [',', ['1.990', '990']],
    [',', ['1,350', '18']],
    [';', ['1.280', '980']],
    [';', ['1.234', '2.345']],
    [';', ['1,234', '2,345']],
    ['\t', ['1,280', '980']],
    [';', ['1.234', '2.49', '2,49']],
  ])('must be chosen with delimiter %j and prices %j', (delimiter, prices) => {
    expect(importPrices(delimiter, prices)).toMatchObject({
      items: [],
      missingChoice: 'decimalSeparator',
      blockingReason: expect.stringContaining(`"${prices[0]}" on line 1`),
    });
  });

  it('is not decided by one row among many ambiguous ones', () => {
    const prices = [...Array(50).fill('1.990'), '12.5'];
    expect(importPrices(';', prices).missingChoice).toBe('decimalSeparator');
  });

  it('is decided by rows at the end of a long file', () => {
    const prices = ['1.234', ...Array(5000).fill('5'), '2,49'];
    expect(importPrices('\t', prices).prices[0]).toBe(123400);
  });

  it.each([
    [['2.49'], 249],
    [['2,49'], 249],
    [['1.234', '2,49'], 123400],
  ])(
    'is decided by %j after thousands of whole prices',
    (latePrices, expectedPrice) => {
      const prices = [...Array(3000).fill('5'), ...latePrices];
      expect(importPrices('\t', prices).prices[3000]).toBe(expectedPrice);
    },
  );

  it('must be chosen for an ambiguous price after thousands of whole ones', () => {
    const prices = [...Array(3000).fill('5'), '1.234'];
    expect(importPrices('\t', prices).missingChoice).toBe('decimalSeparator');
  });

  it('is not taken from the cost column for ambiguous prices', () => {
    expect(
      importCsv('Code|Name|Price|Cost\n1|Milk|1.990|1672.27').missingChoice,
    ).toBe('decimalSeparator');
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

describe('the currency', () => {
  describe.each([true, false])(
    'with three decimals and isChosen %s',
    isChosen => {
      const currency = { decimals: 3, isChosen };

      it.each([
        [';', ['1.350', '18']],
        [',', ['1,350', '18']],
        [';', [...Array(200).fill('0,750'), '1.350']],
      ])('never reads thousands unasked, in case %#', (delimiter, prices) => {
        expect(
          importPrices(delimiter, prices, {}, currency).missingChoice,
        ).toBe('decimalSeparator');
      });

      it('reads decimals that another price proves', () => {
        expect(
          importPrices(';', ['1.350', '0.075'], {}, currency).prices,
        ).toEqual({ 0: 135, 1: 7.5 });
      });
    },
  );

  it('with no decimals reads thousands when it was chosen', () => {
    expect(
      importPrices(';', ['1.280', '980'], {}, { decimals: 0, isChosen: true })
        .prices[0],
    ).toBe(128000);
  });

  it('suppresses no question when it was guessed', () => {
    expect(
      importPrices(';', ['1.280', '980'], {}, { decimals: 0, isChosen: false })
        .missingChoice,
    ).toBe('decimalSeparator');
  });

  it('rounds no price', () => {
    expect(
      importPrices(',', ['2.49'], {}, { decimals: 0, isChosen: false })
        .prices[0],
    ).toBe(249);
  });
});
