import { createItem, createTestCatalog } from '../../test/factories';
import { findMasterItem } from './findMasterItem';

function findCode(masterCodes, scannedCode, options = {}) {
  const catalog = createTestCatalog(
    masterCodes.map(code => createItem({ code })),
    options,
  );
  return findMasterItem(catalog, scannedCode)?.code;
}

it.each([
  ['a dropped leading zero', '12345678905', '012345678905'],
  ['an added leading zero', '0012345678905', '012345678905'],
  ['padding to 18 digits', '000000012345678905', '012345678905'],
  ['letter case', 'Sku-7b', 'SKU-7B'],
  ['a scanned UPC-E', '042100005264', '04252614'],
  ['a listed UPC-E', '04252614', '042100005264'],
  ['a UPC-E listed without its zero', '4252614', '0042100005264'],
  ['a UPC-E scanned without its zero', '042100005264', '4252614'],
  ['a GS1 element string', '012345678905', '010001234567890517280101'],
  ['a bracketed element string', '012345678905', '(01)00012345678905(10)L7'],
  ['a symbology identifier', '012345678905', ']C10100012345678905'],
  [
    'a GS1 Digital Link',
    '012345678905',
    'https://example.com/p/01/012345678905/10/L7?x=1',
  ],
  ['a listed element string', '(01)00012345678905', '012345678905'],
  [
    'a Digital Link to a listed UPC-E',
    '04252614',
    'https://example.com/01/00042100005264',
  ],
])('ignores %s', (_difference, masterCode, scannedCode) => {
  expect(findCode([masterCode, '555'], scannedCode)).toBe(masterCode);
});

it('prefers the exact match', () => {
  expect(findCode(['12345678905', '012345678905'], '012345678905')).toBe(
    '012345678905',
  );
});

it.each([
  [['12345678905', '0012345678905'], '012345678905'],
  [['sku-a', 'Sku-A'], 'SKU-A'],
])(
  'finds nothing when both of %j match loosely',
  (masterCodes, scannedCode) => {
    expect(findCode(masterCodes, scannedCode)).toBeUndefined();
  },
);

it('does not read a GTIN with a wrong check digit out of an element string', () => {
  expect(findCode(['012345678906'], '0100012345678906')).toBeUndefined();
});

it('does not expand 7 digits whose check digit is wrong for a UPC-E', () => {
  expect(findCode(['042100005265'], '4252615')).toBeUndefined();
});

describe('check digits', () => {
  const options = { omitsCheckDigits: true };

  it.each([
    ['0001234567890', '012345678905'],
    ['0004210000526', '04252614'],
    ['0425261', '042100005264'],
    ['0001234567890', '0100012345678905'],
  ])(
    'finds %s for %s when the master omits them',
    (masterCode, scannedCode) => {
      expect(findCode([masterCode], scannedCode, options)).toBe(masterCode);
    },
  );

  it.each([
    ['0001234567890', '012345678905'],
    ['0004210000526', '04252614'],
  ])(
    'does not find %s for %s when the master has them',
    (masterCode, scannedCode) => {
      expect(findCode([masterCode], scannedCode)).toBeUndefined();
    },
  );

  it('keeps a last digit that is not a valid check digit', () => {
    expect(
      findCode(['0001234567890'], '012345678906', options),
    ).toBeUndefined();
  });

  it('finds nothing for a short code with two loose matches at one price', () => {
    expect(findCode(['04011', '004011'], '4011', options)).toBeUndefined();
  });

  it('keeps the last digit of a code shorter than a GTIN', () => {
    expect(findCode(['401'], '4015', options)).toBeUndefined();
  });
});

describe('scale labels', () => {
  const PRICE_LABEL = '212345006498';
  const labelPatterns = ['2IIIIIXPPPPC'];

  function findLabelItem(item, scannedCode, options = {}) {
    return findMasterItem(
      createTestCatalog([createItem(item)], { labelPatterns, ...options }),
      scannedCode,
    );
  }

  it.each(['212345000007', '212345000000', '0021234500000'])(
    'finds the item listed as %s',
    code => {
      expect(findLabelItem({ code }, PRICE_LABEL)).toMatchObject({ code });
    },
  );

  it('reads a label that the scanner sends as EAN-13', () => {
    expect(
      findLabelItem({ code: '212345000007' }, `0${PRICE_LABEL}`).code,
    ).toBe('212345000007');
  });

  it('reads a label of the second pattern', () => {
    const item = findLabelItem({ code: '212345000007' }, PRICE_LABEL, {
      labelPatterns: ['28IIIIXWWWWWC', ...labelPatterns],
    });
    expect(item.code).toBe('212345000007');
  });

  it("prefers an item listed under the whole code to the label's item", () => {
    expect(
      findCode(['212345000007', `0${PRICE_LABEL}`], PRICE_LABEL, {
        labelPatterns,
      }),
    ).toBe(`0${PRICE_LABEL}`);
  });

  it('rejects a label with a wrong check digit', () => {
    expect(
      findLabelItem({ code: '212345000007' }, '212345006499'),
    ).toBeUndefined();
  });

  it('reads no label without a pattern', () => {
    expect(
      findLabelItem({ code: '212345000007' }, PRICE_LABEL, {
        labelPatterns: [],
      }),
    ).toBeUndefined();
  });
});

describe('a barcode listed both with and without its check digit', () => {
  function findWithPrices(fullCodePrice, shortCodePrice) {
    const catalog = createTestCatalog(
      [
        createItem({ code: '0012345678905', unitPrice: fullCodePrice }),
        createItem({ code: '0001234567890', unitPrice: shortCodePrice }),
      ],
      { omitsCheckDigits: true },
    );
    return findMasterItem(catalog, '012345678905');
  }

  it('matches the row without it when the prices are equal', () => {
    expect(findWithPrices(250, 250).code).toBe('0001234567890');
  });

  it('matches nothing when the prices differ', () => {
    expect(findWithPrices(250, 299)).toBeUndefined();
  });
});
