import fc from 'fast-check';

import { getAmountDigits } from './money';
import { formatPlainAmount } from './plainFormat';

it.each([
  [24_900_000n, 2, '2.49'],
  [-500_000n, 2, '-0.05'],
  [0n, 2, '0.00'],
  [24_950_000n, 2, '2.50'],
  [24_950_000n, 3, '2.495'],
  [24_900_000n, 0, '2.00'],
  [10n ** 20n + 100_000n, 2, '10000000000000.01'],
])('formats %d with %d decimals as %s', (amount, decimals, expectedText) => {
  expect(formatPlainAmount(amount, decimals)).toBe(expectedText);
});

it('formats whole cents of any size as getAmountDigits does', () => {
  const cents = fc.oneof(
    fc.bigInt(-(2n ** 33n), 2n ** 33n),
    fc.bigInt(-(2n ** 70n), 2n ** 70n),
  );
  fc.assert(
    fc.property(cents, fc.constantFrom(0, 2, 3), (centCount, decimals) => {
      const amount = centCount * 100_000n;
      const { sign, integerDigits, fractionDigits } = getAmountDigits(
        amount,
        2,
        decimals,
      );
      expect(formatPlainAmount(amount, decimals)).toBe(
        `${sign}${integerDigits}.${fractionDigits}`,
      );
    }),
  );
});
