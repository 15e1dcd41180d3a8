import { sumDepartmentTotals } from './departmentCosts';
import { createEmptyTotals } from './totals';

describe('sumDepartmentTotals', () => {
  it.each(['amountCents', 'costCents', 'uncostedEntryCount'])(
    'sums %s',
    fieldName => {
      const rows = [2, 3].map(value => ({
        ...createEmptyTotals(),
        costCents: 0,
        uncostedEntryCount: 0,
        [fieldName]: value,
      }));
      expect(sumDepartmentTotals(rows)[fieldName]).toBe(5);
    },
  );
});
