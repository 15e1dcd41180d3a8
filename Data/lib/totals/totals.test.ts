import { createEmptyTotals, getPricedAmount, sumTotals } from './totals';

it.each(Object.entries(createEmptyTotals()))('sums %s', (fieldName, zero) => {
  const convertValue = typeof zero === 'bigint' ? BigInt : Number;
  const subtotals = [2, 3].map(value => ({
    ...createEmptyTotals(),
    [fieldName]: convertValue(value),
  }));
  expect(sumTotals(subtotals)).toEqual({
    ...createEmptyTotals(),
    [fieldName]: convertValue(5),
  });
});

it('has an amount of 0 when there are no entries', () => {
  expect(getPricedAmount(createEmptyTotals())).toBe(0n);
});
