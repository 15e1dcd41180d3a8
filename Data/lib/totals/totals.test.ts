import { createEmptyTotals, getPricedAmount, sumTotals } from './totals';

it.each(Object.keys(createEmptyTotals()))('sums %s', fieldName => {
  const subtotals = [2, 3].map(value => ({
    ...createEmptyTotals(),
    [fieldName]: value,
  }));
  expect(sumTotals(subtotals)).toEqual({
    ...createEmptyTotals(),
    [fieldName]: 5,
  });
});

it('has an amount of 0 when there are no entries', () => {
  expect(getPricedAmount(createEmptyTotals())).toBe(0);
});
