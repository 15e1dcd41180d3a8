import { stripLeadingZeros } from './digits';

it.each([
  ['001020', '1020'],
  ['000', '0'],
])('strips the leading zeros of %s to %s', (digits, expectedDigits) => {
  expect(stripLeadingZeros(digits)).toBe(expectedDigits);
});
