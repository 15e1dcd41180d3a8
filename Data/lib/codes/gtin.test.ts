import { calculateCheckDigit } from './gtin';

it.each([
  ['an EAN-8', '9638507', '4'],
  ['a UPC-A', '01234567890', '5'],
  ['an EAN-13', '400638133393', '1'],
  ['digits whose weighted sum is a multiple of 10', '01234567895', '0'],
])('calculates the check digit of %s', (_title, digits, expectedDigit) => {
  expect(calculateCheckDigit(digits)).toBe(expectedDigit);
});
