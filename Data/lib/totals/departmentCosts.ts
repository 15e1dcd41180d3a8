import type { DepartmentTotals } from './departmentTotals';
import { sumTotals } from './totals';

export type CostedTotals = Omit<DepartmentTotals, 'department'>;

export function sumDepartmentTotals(
  rows: readonly DepartmentTotals[],
): CostedTotals {
  const sum = { ...sumTotals(rows), costCents: 0, uncostedEntryCount: 0 };
  for (const row of rows) {
    sum.costCents += row.costCents;
    sum.uncostedEntryCount += row.uncostedEntryCount;
  }
  return sum;
}

/** Returns the cost in cents, or null when no entry has a cost. */
export function getKnownCost(totals: CostedTotals): number | null {
  return totals.uncostedEntryCount === totals.entryCount
    ? null
    : totals.costCents;
}
