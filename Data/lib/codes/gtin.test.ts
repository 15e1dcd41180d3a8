import fc from 'fast-check';

import { calculateCheckDigit, isValidGtinNumber } from './gtin';

it.each([
  ['an EAN-8', '9638507', '4'],
  ['a UPC-A', '01234567890', '5'],
  ['an EAN-13', '400638133393', '1'],
  ['digits whose weighted sum is a multiple of 10', '01234567895', '0'],
])('calculates the check digit of %s', (_title, digits, expectedDigit) => {
  expect(calculateCheckDigit(digits)).toBe(expectedDigit);
});

it('checks a value as it checks its digits', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 0, max: 1e13 }),
      fc.nat(9),
      (prefix, offset) => {
        const value =
          prefix * 10 +
          ((Number(calculateCheckDigit(String(prefix))) + offset) % 10);
        expect(isValidGtinNumber(value)).toBe(offset === 0);
      },
    ),
  );
});
