import { englishLocalizer } from '../i18n/englishLocalizer';
import { describeQuantityError, parseQuantity } from './quantity';

const RULES = {
  minQty: 1,
  maxQty: 100,
  allowDecimalQuantities: false,
  groupingSeparator: ',',
};
const DECIMAL_RULES = { ...RULES, allowDecimalQuantities: true };

it.each([
  ['1', 1],
  ['100', 100],
  [' 007 ', 7],
  ['12*8+3', 99],
  ['3+12*8', 99],
  ['2*3*4', 24],
  ['12 * 8 - 3', 93],
])('evaluates "%s" to %d', (text, quantity) => {
  expect(parseQuantity(text, RULES)).toEqual({ quantity });
});

it.each(['', '-3', '1e1', '0x10', '1 2', '3*', '*3', 'abc', '1..5'])(
  'rejects the malformed text "%s"',
  text => {
    expect(parseQuantity(text, RULES).error.cause).toBe('malformed');
  },
);

it.each(['0', '101', '11*10', '2*2-5'])(
  'rejects %s, which is outside the limits',
  text => {
    expect(parseQuantity(text, RULES).error.cause).toBe('outOfRange');
  },
);

it('accepts zero when minQty is 0', () => {
  expect(parseQuantity('0', { ...RULES, minQty: 0 })).toEqual({ quantity: 0 });
});

it.each([
  ['101', 'Quantity must be between 1 and 100'],
  ['00000017', 'Quantity must be between 1 and 100. That was a barcode.'],
  ['SKU-4471B', 'Quantity must be between 1 and 100. That was a barcode.'],
  [
    '1.5',
    'Quantity must be between 1 and 100. A fraction needs decimal quantities, which are off in Settings.',
  ],
])('explains the rejection of %s', (text, expectedMessage) => {
  const { error } = parseQuantity(text, RULES);
  expect(englishLocalizer.formatText(describeQuantityError(error))).toBe(
    expectedMessage,
  );
});

describe('with decimal quantities', () => {
  it.each([
    ['12.5', 12.5],
    ['4,2', 4.2],
    ['0.4', 0.4],
    ['.5', 0.5],
    ['0.1+0.2', 0.3],
    ['3*2,7', 8.1],
    ['0,125', 0.125],
    ['1,0100', 1.01],
  ])('evaluates %s to %d', (text, quantity) => {
    expect(parseQuantity(text, DECIMAL_RULES)).toEqual({ quantity });
  });

  it.each([
    ['1.2345', 'tooManyDecimals'],
    ['0.125*0.5', 'tooManyDecimals'],
    ['0.0', 'outOfRange'],
    ['100.001', 'outOfRange'],
  ])('rejects %s as %s', (text, expectedCause) => {
    expect(parseQuantity(text, DECIMAL_RULES).error.cause).toBe(expectedCause);
  });

  it('applies a minQty above 1 to a fraction', () => {
    expect(
      parseQuantity('1.5', { ...DECIMAL_RULES, minQty: 2 }).error.cause,
    ).toBe('outOfRange');
  });

  it.each([
    ['1,010', ',', { error: { cause: 'grouping' } }],
    ['2*1,010', ',', { error: { cause: 'grouping' } }],
    ['1.010', '.', { error: { cause: 'grouping' } }],
    ['1.010', ',', { quantity: 1.01 }],
    ['1,010', '.', { quantity: 1.01 }],
    ['1.010', '\u202f', { quantity: 1.01 }],
  ])(
    'reads %s where "%s" groups thousands as %j',
    (text, groupingSeparator, expectedResult) => {
      expect(
        parseQuantity(text, { ...DECIMAL_RULES, groupingSeparator }),
      ).toMatchObject(expectedResult);
    },
  );
});
