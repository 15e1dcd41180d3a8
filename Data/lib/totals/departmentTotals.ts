import { sortNaturally } from '../locations/sortNaturally';
import type { Pages } from '../pages';
import type { CountRecord } from '../schema';
import type { Catalog } from '../valuation/catalog';
import type { DepartmentKey } from '../valuation/findProduct';
import { valueEntry } from '../valuation/valueEntry';
import { addToTotals, createEmptyTotals, type Totals } from './totals';

export interface DepartmentTotals extends Totals {
  department: DepartmentKey;
}

/** Returns one row per department, in the order of `sortDepartments`. */
export function listDepartmentTotals(
  pages: Pages<CountRecord>,
  catalog: Catalog,
): DepartmentTotals[] {
  const departments = new Map<DepartmentKey, DepartmentTotals>();
  for (const page of pages) {
    page.forEach(record => {
      const value = valueEntry(catalog, record);
      const { department } = value.product;
      let totals = departments.get(department);
      if (!totals) {
        totals = { ...createEmptyTotals(), department };
        departments.set(department, totals);
      }
      addToTotals(totals, record.quantity, value);
    });
  }
  return sortDepartments([...departments.values()]);
}

/** Sorts naturally, with the items of no department and then the unknown items last. */
export function sortDepartments<
  Row extends Pick<DepartmentTotals, 'department'>,
>(rows: Row[]): Row[] {
  return [
    ...sortNaturally(
      rows.filter(({ department }) => department !== '' && department !== null),
      ({ department }) => String(department),
    ),
    ...rows.filter(({ department }) => department === ''),
    ...rows.filter(({ department }) => department === null),
  ];
}
