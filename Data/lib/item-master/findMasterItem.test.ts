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
  ["a scanner's prefix", '4006381333931', ']E04006381333931'],
  ["a scanner's prefix on a SKU", 'AB-100', ']C0ab-100'],
  ['a 2-digit add-on after a UPC-A', '012345678905', '01234567890507'],
  ['a 5-digit add-on after a UPC-A', '12345678905', '01234567890500511'],
  ['a 2-digit add-on after an EAN-13', '4006381333931', '400638133393107'],
  ['a prefix and an add-on', '9780306406157', ']E3978030640615751299'],
  ['a listed ISBN-10', '0306406152', '9780306406157'],
  ['a listed ISBN-10 and an add-on', '0306406152', '978030640615751299'],
  ['a listed ISBN-10 without its zero', '306406152', '9780306406157'],
  ['a listed ISBN-10 that ends in X', '080442957x', '9780804429573'],
  ['a typed ISBN-10', '9780804429573', '080442957X'],
  ['hyphens in an ISBN-10', '0-306-40615-2', '9780306406157'],
  ['hyphens in an ISBN-13', '978-0306406157', '9780306406157'],
  ['a 4-4-2 NDC', '01234567890', '312345678906'],
  ['a 5-3-2 NDC', '12345067890', '312345678906'],
  ['a 5-4-1 NDC', '12345678900', '312345678906'],
  ['hyphens in an NDC', '12345-0678-90', '0100312345678906'],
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
  [['12345067890', '12345678900'], '312345678906'],
])(
  'finds nothing when both of %j match loosely',
  (masterCodes, scannedCode) => {
    expect(findCode(masterCodes, scannedCode)).toBeUndefined();
  },
);

it.each([
  ['an add-on after a wrong check digit', '012345678906', '01234567890607'],
  ['an add-on of 3 digits', '4006381333931', '4006381333931123'],
  ['the start of a padded item number', '406', '00000000040612'],
  ['an ISBN-10 with a wrong check digit', '9780306406157', '0306406153'],
  ['a 979 ISBN, which has no ISBN-10', '0306406152', '9790306406156'],
  ['a short item number inside a drug UPC', '4011', '300000040113'],
])('finds nothing for %s', (_title, masterCode, scannedCode) => {
  expect(findCode([masterCode], scannedCode)).toBeUndefined();
});

it('prefers an item listed with its add-on', () => {
  expect(findCode(['012345678905', '1234567890507'], '01234567890507')).toBe(
    '1234567890507',
  );
});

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
