import type { Catalog } from '../item-master/catalog';
import { findMasterItem } from '../item-master/findMasterItem';
import { sortNaturally } from '../locations/sortNaturally';
import type { Pages } from '../pages';
import type { CountRecord } from '../schema';
import { addToTotals, createEmptyTotals, type Totals } from './totals';

export interface DepartmentTotals extends Totals {
  /** Empty for items with no department; null for codes with no item. */
  department: string | null;
  costCents: number;
  /** Entries with no known cost, which add nothing to `costCents`. */
  uncostedEntryCount: number;
}

/** Returns one row per department, in the order of `sortDepartments`. */
export function listDepartmentTotals(
  pages: Pages<CountRecord>,
  catalog: Catalog,
): DepartmentTotals[] {
  const departments = new Map<string | null, DepartmentTotals>();
  for (const page of pages) {
    for (const record of page) {
      const item = findMasterItem(catalog, record.code);
      const department = item ? (item.department ?? '') : null;
      let totals = departments.get(department);
      if (!totals) {
        totals = {
          ...createEmptyTotals(),
          department,
          costCents: 0,
          uncostedEntryCount: 0,
        };
        departments.set(department, totals);
      }
      addToTotals(totals, record, item);
      if (item?.costCents === undefined) totals.uncostedEntryCount += 1;
      else totals.costCents += record.quantity * item.costCents;
    }
  }
  return sortDepartments([...departments.values()]);
}

/** Returns the named departments in natural order, then the two unnamed groups. */
export function sortDepartments<
  Row extends Pick<DepartmentTotals, 'department'>,
>(rows: Row[]): Row[] {
  const sortedRows = sortNaturally(rows, getDepartmentName);
  return [
    ...sortedRows.filter(row => row.department),
    ...sortedRows.filter(row => !row.department),
  ];
}

export function getDepartmentName({
  department,
}: Pick<DepartmentTotals, 'department'>): string {
  if (department === null) return 'Unknown items';
  return department === '' ? 'No department' : department;
}
