import { createItem, createTestCatalog } from '../../test/factories';
import { calculateCheckDigit } from '../codes/gtin';
import { englishLocalizer } from '../i18n/englishLocalizer';
import { describeProduct } from './describeProduct';
import { findProduct } from './findProduct';
import { formatPriceLineCode } from './priceLine';
import { valueEntry } from './valueEntry';

describe('a price line', () => {
  it('is priced with no master', () => {
    expect(findProduct(createTestCatalog(), 'D5@2.49').unitPrice).toBe(24_900);
  });

  it('is not the master item that has its code', () => {
    const catalog = createTestCatalog([createItem({ code: 'D5@2.49' })]);
    expect(findProduct(catalog, 'D5@2.49').source).toBe('priceLine');
  });

  it("joins the master's department of the same name", () => {
    const catalog = createTestCatalog([createItem({ department: 'Candy' })], {
      departments: [{ number: 5, name: 'CANDY' }],
    });
    expect(findProduct(catalog, 'D5@2.49').department).toBe('Candy');
  });

  it.each([
    ['Candy at 2.49', [{ number: 5, name: 'Candy' }]],
    ['Department 5 at 2.49', []],
    ['Department 86 at 2.49', [{ number: 5, name: '86' }]],
  ])('reads as %s', (expectedText, departments) => {
    const product = findProduct(
      createTestCatalog([], { departments }),
      'D5@2.49',
    );
    expect(englishLocalizer.formatText(describeProduct(product))).toBe(
      expectedText,
    );
  });

  it.each([
    [24_900, 'D5@2.49'],
    [2_500_000, 'D5@250.00'],
    [1250, 'D5@0.125'],
  ])('encodes unitPrice %i as %s', (unitPrice, expectedCode) => {
    expect(formatPriceLineCode({ departmentNumber: 5, unitPrice })).toBe(
      expectedCode,
    );
  });
});

describe('an added item', () => {
  const CODE = '042100005264';
  const addedItems = [{ code: CODE, description: 'Gum', unitPrice: 9900 }];

  it.each([CODE, `0${CODE}`, '04252614'])('prices the code form %s', code => {
    expect(
      findProduct(createTestCatalog([], { addedItems }), code).unitPrice,
    ).toBe(9900);
  });

  it.each([
    [5, []],
    ['Candy', [{ number: 5, name: 'Candy' }]],
  ])(
    'joins the price lines of department %s by its number',
    (expectedDepartment, departments) => {
      const catalog = createTestCatalog([], {
        departments,
        addedItems: [{ ...addedItems[0], department: '5' }],
      });
      expect(findProduct(catalog, CODE).department).toBe(expectedDepartment);
    },
  );

  it('yields to the master', () => {
    const catalog = createTestCatalog(
      [createItem({ code: CODE, unitPrice: 12_000 })],
      { addedItems },
    );
    expect(findProduct(catalog, CODE).unitPrice).toBe(12_000);
  });

  it('supplies a price that the master lacks', () => {
    const catalog = createTestCatalog(
      [createItem({ code: CODE, unitPrice: undefined })],
      { addedItems },
    );
    expect(findProduct(catalog, CODE).unitPrice).toBe(9900);
  });
});

describe('a price added to a master item', () => {
  const item = createItem({
    code: '212345000007',
    alternateCodes: ['HAM'],
    unitPrice: undefined,
  });
  const catalog = createTestCatalog([item], {
    labelPatterns: ['2IIIIIXWWWWC'],
    addedItems: [{ code: 'HAM', description: '', unitPrice: 100_000 }],
  });

  it.each([
    ['another code of the item', item.code, 100_000],
    ['its weight label', '212345006498', 64_900],
  ])('applies to %s', (_title, code, expectedPrice) => {
    expect(findProduct(catalog, code).unitPrice).toBe(expectedPrice);
  });
});

describe('a scale label', () => {
  const LABEL = `21234500649${calculateCheckDigit('21234500649')}`;

  function createLabelCatalog(itemOverrides, options) {
    return createTestCatalog(
      [createItem({ code: '212345000007', ...itemOverrides })],
      { labelPatterns: ['2IIIIIXPPPPC'], ...options },
    );
  }

  it.each([
    [2, 64_900],
    [0, 6_490_000],
  ])(
    'holds its price in the minor units of %i decimals',
    (currencyDecimals, expectedPrice) => {
      expect(
        findProduct(createLabelCatalog({}, { currencyDecimals }), LABEL)
          .unitPrice,
      ).toBe(expectedPrice);
    },
  );

  it("prices a weight at the item's price", () => {
    const catalog = createLabelCatalog(
      { unitPrice: 50_000 },
      { labelPatterns: ['2IIIIIWWWWWC'] },
    );
    expect(findProduct(catalog, LABEL).unitPrice).toBe(32_500);
  });

  it('has the cost of its share of a unit', () => {
    const catalog = createLabelCatalog({
      unitPrice: 129_800,
      unitCost: 80_000,
    });
    expect(valueEntry(catalog, { code: LABEL, quantity: 1 }).costAmount).toBe(
      40_000_000n,
    );
  });

  it("has the item's price when its value is 0", () => {
    expect(
      findProduct(
        createLabelCatalog({ code: '212345000000', unitPrice: 129_900 }),
        '212345000007',
      ).unitPrice,
    ).toBe(129_900);
  });

  it('is one unit of an item whose price is 0', () => {
    expect(
      findProduct(createLabelCatalog({ unitPrice: 0 }), LABEL).unitCount,
    ).toBe(1);
  });
});
