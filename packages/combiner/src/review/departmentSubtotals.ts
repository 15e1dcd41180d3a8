import { weakMapMemoize } from 'reselect';

import type { Page, Pages } from '@shelftally/data/pages';
import type { CountRecord } from '@shelftally/data/schema';
import {
  type DepartmentTotals,
  listDepartmentTotals,
} from '@shelftally/data/totals/departmentTotals';
import {
  accumulateEntry,
  createTotalsAccumulator,
  getAccumulatedTotals,
  type TotalsAccumulator,
} from '@shelftally/data/totals/totals';
import type { Catalog } from '@shelftally/data/valuation/catalog';
import { getDepartmentKey } from '@shelftally/data/valuation/findProduct';
import { subtractMargin } from '@shelftally/data/valuation/valueEntry';

import { indexPage } from './pageIndex';
import type { ProductGroup, ProductTable } from './ProductTable';

/**
 * Returns rows that add up to the totals of `pages`; a department can have several.
 * For a new `catalog`, only the unpriced records are read again.
 */
export function listDepartmentSubtotals(
  productTable: ProductTable,
  catalog: Catalog,
  pages: Pages<CountRecord>,
): DepartmentTotals[] {
  return [
    ...sumPricedEntries(productTable, ...pages).map(row =>
      applyDepartmentList(catalog, row),
    ),
    ...listDepartmentTotals(
      pages.map(page => indexPage(productTable, page).unpricedRecords),
      catalog,
    ),
  ];
}

/** Returns one row for each `ProductGroup`. */
const sumPricedEntries = weakMapMemoize(
  (
    productTable: ProductTable,
    ...pages: Page<CountRecord>[]
  ): DepartmentTotals[] => {
    const accumulators = new Map<ProductGroup, TotalsAccumulator>();
    for (const page of pages) {
      const { productIndexes, quantities } = indexPage(productTable, page);
      productIndexes.forEach((productIndex, recordIndex) => {
        const row = productTable.rows[productIndex];
        if (!row?.isPriced) return;
        let accumulator = accumulators.get(row.group);
        if (!accumulator) {
          accumulator = createTotalsAccumulator();
          accumulators.set(row.group, accumulator);
        }
        accumulateEntry(
          accumulator,
          productTable.catalog,
          row.product,
          quantities[recordIndex] ?? 0,
        );
      });
    }
    return Array.from(accumulators, ([{ department }, accumulator]) => ({
      department,
      ...getAccumulatedTotals(accumulator),
    }));
  },
);

/** Names the department of price lines, and derives a missing cost from its margin. */
function applyDepartmentList(
  catalog: Catalog,
  row: DepartmentTotals,
): DepartmentTotals {
  const department =
    typeof row.department === 'number'
      ? getDepartmentKey(catalog, row.department)
      : row.department;
  const costAmount =
    row.uncostedEntryCount > 0
      ? subtractMargin(catalog, { department }, row.retailAmount)
      : null;
  if (costAmount !== null) {
    return { ...row, department, costAmount, uncostedEntryCount: 0 };
  }
  return department === row.department ? row : { ...row, department };
}
