import { importCsv } from '../test/importCsv';

function importCodes(lines, options) {
  return importCsv(lines, options).items.map(
    ({ code, alternateCodes = [] }) => [code, ...alternateCodes],
  );
}

describe('the codes of an item', () => {
  it('come from every barcode and SKU column', () => {
    expect(
      importCodes(['SKU,UPC,EAN,Name,Price', 'A1,012345678905,96385074,Tea,1']),
    ).toEqual([['012345678905', '96385074', 'A1']]);
  });

  it('include the barcode when the SKU is chosen as the code', () => {
    expect(
      importCodes(['SKU,UPC,Name,Price', 'A1,96385074,Tea,1'], {
        columns: { code: 0 },
      }),
    ).toEqual([['A1', '96385074']]);
  });

  it('include valid barcodes under an unknown name', () => {
    expect(
      importCodes(['Code,Name,Price,Scanner', '3,Tea,1,96385074']),
    ).toEqual([['3', '96385074']]);
  });

  it.each([
    ['UPC,Alt UPC', '96385074,012345678905', ['96385074', '012345678905']],
    ['SKU,Shelf EAN', 'A1,96385074', ['A1', '96385074']],
    ['SKU,Primary UPC', 'A1,96385074', ['96385074', 'A1']],
    ['SKU,Case UPC,Scanner', 'A1,10012345678902,96385074', ['A1', '96385074']],
  ])(
    'include the barcodes of one unit under %s',
    (names, cells, expectedCodes) => {
      expect(importCodes([`${names},Name,Price`, `${cells},Tea,1`])).toEqual([
        expectedCodes,
      ]);
    },
  );

  it('come from one column when the second code is none', () => {
    expect(
      importCodes(['SKU,UPC,Name,Price', 'A1,96385074,Tea,1'], {
        columns: { fallbackCode: null },
      }),
    ).toEqual([['96385074']]);
  });

  it.each([
    ['SKU', "'96385074"],
    ['SKU', '0'],
    ['SKU', 'N/A'],
    ['Product ID', '4011'],
    ['Pack barcode', '4006381333931'],
    ['Parent EAN', '4006381333931'],
    ['ITF', '10012345678902'],
    ['Barcode count', '2'],
    ['Barcode on label', 'Yes'],
    ['Case barcode', '10012345678902'],
  ])('exclude the %s %j', (name, value) => {
    expect(
      importCodes([`UPC,${name},Name,Price`, `96385074,${value},Tea,1`]),
    ).toEqual([['96385074']]);
  });

  it('exclude a destroyed second code, which is listed', () => {
    expect(
      importCsv('UPC,SKU,Name,Price\n96385074,1.2E+11,Tea,1'),
    ).toMatchObject({
      loadedCount: 1,
      ignoredValues: [{ line: 2, reason: expect.stringContaining('1.2E+11') }],
    });
  });
});

describe('a cell', () => {
  it.each([',', '; ', '|', ' ', ' / ', '\n'])(
    'with barcodes separated by %j gives each',
    separator => {
      expect(
        importCodes([
          'Barcode,Name,Price',
          `"012345678905${separator}96385074",Tea,1`,
        ]),
      ).toEqual([['012345678905', '96385074']]);
    },
  );

  it.each(['AB 100', '10/20', 'M4,5'])(
    'with the item number %j is one code',
    code => {
      expect(importCodes(['SKU,Name,Price', `"${code}",Bolt,1`])).toEqual([
        [code],
      ]);
    },
  );

  it('with more than 1,000 barcodes rejects its row', () => {
    const cell = Array.from(
      { length: 1001 },
      (_, index) => 10_000_000 + index,
    ).join(' ');
    expect(
      importCsv(['UPC,Name,Price', `${cell},Tea,1`]).rejectedRows[0].reason,
    ).toBe('The item has more than 1,000 codes');
  });
});

describe('the main code', () => {
  const HEADER = 'Code,Name,Price';

  it.each([
    ["'012345678905", '012345678905'],
    ['="012345678905"', '012345678905'],
    ['"=""012345678905"""', '012345678905'],
    ['\u200b012345678905\u00a0', '012345678905'],
    ['４００６３８１３３３９３１', '4006381333931'],
    ['4006381333931.0', '4006381333931'],
    ['4.006.381.333.931', '4006381333931'],
    ['4011.0', '4011'],
    ['4011.00', '4011.00'],
    ['100.200.300', '100.200.300'],
    ['1E10', '1E10'],
  ])('reads %j as %s', (cell, expectedCode) => {
    expect(importCsv([HEADER, `${cell},Milk,1`]).items[0].code).toBe(
      expectedCode,
    );
  });

  it.each(['1.23457E+11', '"1,23457E+11"', '4e+12'])(
    'rejects %s as destroyed',
    cell => {
      expect(
        importCsv([HEADER, `${cell},Milk,1`]).rejectedRows[0].reason,
      ).toContain('spreadsheet has destroyed the digits');
    },
  );

  it('rejects a code that is too long to scan', () => {
    expect(
      importCsv([HEADER, `${'A'.repeat(65)},Milk,1`]).rejectedRows[0].reason,
    ).toContain('longer than 64');
  });

  it('keeps the last row of a duplicate code', () => {
    expect(importCsv('1,Old,1\n1,New,2')).toMatchObject({
      items: [{ code: '1', description: 'New', unitPrice: 20_000 }],
      duplicateCount: 1,
    });
  });

  it('lists only the duplicates that change the price', () => {
    const { ignoredValues } = importCsv(
      '1,Glue,2\n1,Glue,2\n1,Glue case,21.60',
    );
    expect(ignoredValues).toEqual([
      {
        line: 3,
        reason: 'Code 1 is listed again, so its price is 21.60 and not 2.00',
      },
    ]);
  });
});
