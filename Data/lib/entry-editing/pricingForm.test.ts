import { createItem, createTestCatalog } from '../../test/factories';
import { englishLocalizer } from '../i18n/englishLocalizer';
import { findProduct } from '../valuation/findProduct';
import {
  createPricingForm,
  getPricingKind,
  parsePricingForm,
  suggestDepartments,
} from './pricingForm';

const FORMAT = { decimalSeparator: '.', currencyDecimals: 2 };
const HAM_LABEL = '212345006498';
const catalog = createTestCatalog(
  [
    createItem({ code: 'BEANS', department: 'Canned' }),
    createItem({
      code: '212345000007',
      alternateCodes: ['HAM'],
      unitPrice: undefined,
    }),
  ],
  {
    labelPatterns: ['2IIIIIXWWWWC'],
    departments: [{ number: 5, name: 'Candy' }],
    addedItems: [{ code: 'HAM', description: '', unitPrice: 100_000 }],
  },
);

function createForm(code) {
  return createPricingForm(
    findProduct(catalog, code),
    catalog,
    englishLocalizer,
  );
}

function parseChanges(code, changes) {
  return parsePricingForm(
    { ...createForm(code), ...changes },
    code,
    catalog,
    FORMAT,
  );
}

it.each([
  ['BEANS', null],
  ['D5@2.49', 'priceLine'],
  ['999', 'addedItem'],
  ['HAM', 'missingPrice'],
])('gives %s the pricing kind %s', (code, expectedKind) => {
  expect(getPricingKind(catalog, code)).toBe(expectedKind);
});

describe('a price line', () => {
  it.each([
    [{ price: '3,5' }, 'D7@3.50'],
    [{ department: 'candy ' }, 'D5@2.49'],
    [{ department: '012' }, 'D12@2.49'],
  ])('applies %j as the code %s', (changes, expectedCode) => {
    expect(parseChanges('D7@2.49', changes).code).toBe(expectedCode);
  });

  it.each([
    ['price', '', 'Enter a price, such as 2.49'],
    ['price', '2.495', 'Enter a price, such as 2.49'],
    ['department', '', "Enter the department's number"],
    ['department', 'Canned', "Enter the department's number"],
  ])('rejects the %s "%s"', (field, text, expectedMessage) => {
    const { code, errors } = parseChanges('D7@2.49', { [field]: text });
    expect(englishLocalizer.formatText(errors[field])).toMatch(expectedMessage);
    expect(code).toBe('D7@2.49');
  });
});

describe('an unknown item', () => {
  it.each([
    ['5', 'Candy'],
    ['CANNED', 'Canned'],
    ['Gifts', 'Gifts'],
    [' ', undefined],
  ])('stores the department "%s" as %s', (department, expectedDepartment) => {
    expect(
      parseChanges('999', { description: ' Gum', price: '0.99', department })
        .addedItem,
    ).toEqual({
      code: '999',
      description: 'Gum',
      unitPrice: 9900,
      department: expectedDepartment,
    });
  });

  it('takes a description with no price', () => {
    expect(parseChanges('999', { description: 'Gum' }).addedItem).toEqual({
      code: '999',
      description: 'Gum',
    });
  });

  it.each([{ price: 'two' }, { description: 'x'.repeat(201) }])(
    'adds no item for an invalid field',
    changes => {
      expect(parseChanges('999', changes).addedItem).toBeNull();
    },
  );
});

describe('a weight label of a master item with an added price', () => {
  it("shows the item's price", () => {
    expect(createForm(HAM_LABEL).price).toBe('10.00');
  });

  it('replaces the price that was added under another code', () => {
    expect(parseChanges(HAM_LABEL, { price: '12' }).addedItem).toMatchObject({
      code: 'HAM',
      unitPrice: 120_000,
    });
  });
});

it.each([
  ['addedItem', 'can', ['Candy', 'Canned']],
  ['priceLine', 'can', ['Candy']],
  ['priceLine', '5', ['Candy']],
  ['addedItem', 'candy', []],
  ['addedItem', '', []],
])(
  'suggests for the %s department "%s" the names %j',
  (kind, text, expectedNames) => {
    expect(suggestDepartments(catalog, kind, text)).toEqual(expectedNames);
  },
);
