import { createEntries, createTestCatalog } from '../../test/factories';
import { createRunningTotalsCalculator } from './runningTotals';

const [first, second] = createEntries(2, { quantity: 2 });

it.each([
  ['an appended entry', [first, second], 4],
  [
    'an entry appended at another location',
    [first, { ...second, section: 'S2' }],
    2,
  ],
  ['an edited entry', [{ ...first, quantity: 7 }], 7],
  ['a removed entry', [], 0],
])('follows %s', (_title, nextPage, expectedQuantity) => {
  const calculateRunningTotals = createRunningTotalsCalculator(
    createTestCatalog(),
    first,
  );
  calculateRunningTotals([first]);
  expect(calculateRunningTotals(nextPage).quantity).toBe(expectedQuantity);
});
