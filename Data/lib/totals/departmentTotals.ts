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

/** Returns the departments in natural order, then the two unnamed groups. */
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
  const namedRows = [...departments.values()].filter(row => row.department);
  const unnamedRows = [departments.get(''), departments.get(null)].filter(
    row => row !== undefined,
  );
  return [...sortNaturally(namedRows, getDepartmentName), ...unnamedRows];
}

export function getDepartmentName({
  department,
}: Pick<DepartmentTotals, 'department'>): string {
  if (department === null) return 'Unknown items';
  return department === '' ? 'No department' : department;
}
