import { weakMapMemoize } from 'reselect';

import type { Page } from '@shelftally/data/pages';
import type { CountRecord } from '@shelftally/data/schema';
import {
  calculateTotals,
  sumTotals,
  type Totals,
} from '@shelftally/data/totals/totals';
import type { Catalog } from '@shelftally/data/valuation/catalog';
import { findProduct } from '@shelftally/data/valuation/findProduct';

import { listDepartmentSubtotals } from './departmentSubtotals';
import { getAmountRank, indexPage, type PageIndex } from './pageIndex';
import type { ProductTable } from './ProductTable';
import type { Review } from './review';

/** All that the lists need from a page, so that only a changed page is read again. */
export interface PageFigures extends PageIndex {
  totals: Totals;
}

export function getPageFigures(
  { productTable, catalog }: Review,
  page: Page<CountRecord>,
): PageFigures {
  return calculatePageFigures(productTable, catalog, page);
}

/** Applies the margins and the added items, without reading the other records again. */
const calculatePageFigures = weakMapMemoize(
  (
    productTable: ProductTable,
    catalog: Catalog,
    page: Page<CountRecord>,
  ): PageFigures => {
    const pageIndex = indexPage(productTable, page);
    const { pricedTotals, unpricedRecords } = pageIndex;
    return {
      ...pageIndex,
      totals: sumTotals(
        hasMargins(catalog)
          ? listDepartmentSubtotals(productTable, catalog, [page])
          : [pricedTotals, calculateTotals(unpricedRecords, catalog)],
      ),
      maxAmountRank: unpricedRecords.reduce(
        (maxRank, { code, quantity }) =>
          Math.max(
            maxRank,
            getAmountRank(findProduct(catalog, code), quantity),
          ),
        pageIndex.maxAmountRank,
      ),
    };
  },
);

function hasMargins({ marginsByDepartmentName }: Catalog): boolean {
  return [...marginsByDepartmentName.values()].some(
    margin => margin !== undefined,
  );
}
