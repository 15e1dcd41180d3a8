import { parseTypedNumber } from './parseTypedNumber';

it.each([
  ['4011', '.', 4011],
  ['12,5', '.', 12.5],
  ['.5', ',', 0.5],
  ['0,125', '.', 0.125],
  ['1.010', '.', 1.01],
  ['1,010', '.', null],
  ['1.010', ',', null],
  ['1.2345', '.', null],
  ['-4', '.', null],
  ['1e3', '.', null],
  ['', '.', null],
])(
  'reads %j with the decimal separator %j as %j',
  (text, decimalSeparator, expected) => {
    expect(parseTypedNumber(text, decimalSeparator)).toBe(expected);
  },
);
