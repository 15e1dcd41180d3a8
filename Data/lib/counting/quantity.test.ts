import { parseQuantity } from './quantity';

const LIMITS = { minQty: 1, maxQty: 100 };

it.each([
  ['1', 1],
  ['100', 100],
  [' 007 ', 7],
  ['12*8+3', 99],
  ['3+12*8', 99],
  ['2*3*4', 24],
  ['12 * 8 - 3', 93],
])('evaluates "%s" to %d', (text, expectedQuantity) => {
  expect(parseQuantity(text, LIMITS)).toBe(expectedQuantity);
});

it.each(['', '-3', '1.5', '1e1', '0x10', '1 2', '3*', '*3', 'abc'])(
  'rejects the malformed text "%s"',
  text => {
    expect(parseQuantity(text, LIMITS)).toBeNull();
  },
);

it.each(['0', '101', '11*10', '2*2-5'])(
  'rejects %s, which is outside the limits',
  text => {
    expect(parseQuantity(text, LIMITS)).toBeNull();
  },
);

it('rejects a zero-padded barcode whose value is within the limits', () => {
  expect(parseQuantity('00000017', LIMITS)).toBeNull();
});

it('accepts zero when minQty is 0', () => {
  expect(parseQuantity('0', { minQty: 0, maxQty: 100 })).toBe(0);
});
