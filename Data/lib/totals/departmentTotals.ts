import { sortNaturally } from '../locations/sortNaturally';
import type { Pages } from '../pages';
import type { CountRecord } from '../schema';
import type { Catalog } from '../valuation/catalog';
import { type DepartmentKey, findProduct } from '../valuation/findProduct';
import { matchPage } from '../valuation/matchPage';
import {
  accumulateEntry,
  createTotalsAccumulator,
  getAccumulatedTotals,
  type Totals,
  type TotalsAccumulator,
} from './totals';

export interface DepartmentTotals extends Totals {
  department: DepartmentKey;
}

/** Returns one row per department, in the order of `sortDepartments`. */
export function listDepartmentTotals(
  pages: Pages<CountRecord>,
  catalog: Catalog,
): DepartmentTotals[] {
  const accumulators = new Map<DepartmentKey, TotalsAccumulator>();
  for (const page of pages) {
    const itemIndexes = matchPage(catalog, page);
    page.forEach(({ code, quantity }, rowIndex) => {
      const product = findProduct(catalog, code, itemIndexes[rowIndex]);
      let accumulator = accumulators.get(product.department);
      if (!accumulator) {
        accumulator = createTotalsAccumulator();
        accumulators.set(product.department, accumulator);
      }
      accumulateEntry(accumulator, catalog, product, quantity);
    });
  }
  return sortDepartments(
    Array.from(accumulators, ([department, accumulator]) => ({
      ...getAccumulatedTotals(accumulator),
      department,
    })),
  );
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
