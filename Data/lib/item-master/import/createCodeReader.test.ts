import { importCsv } from './test/importCsv';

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
