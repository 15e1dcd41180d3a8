import { weakMapMemoize } from 'reselect';

import { runToCompletion } from '@shelftally/data/batchJob';
import { searchMasterItems } from '@shelftally/data/item-master/searchMasterItems';
import { countItems } from '@shelftally/data/reconciliation/countItems';
import {
  calculateCostDifference,
  compareItemCounts,
  sumVarianceRows,
  type VarianceRow,
} from '@shelftally/data/reconciliation/variance';
import { takeLargestDifferences } from '@shelftally/data/reconciliation/varianceOrder';
import type { Amount } from '@shelftally/data/valuation/money';

import type { RowList } from '../server/listQuery';
import { listCodeTotals } from './codeTotals';
import type { Review } from './review';

export interface ItemVarianceRow extends VarianceRow {
  costDifference: Amount | null;
}

export type VarianceSummary = ReturnType<typeof sumVarianceRows> & {
  itemCount: number;
  /** Entries of price lines, unknown codes and items with no on-hand quantity. */
  omittedEntryCount: number;
};

/** Starts from the sums by code, so that it does not match each entry again. */
const calculateVariance = weakMapMemoize((review: Review) => {
  const { catalog, visit } = review;
  const codeTotals = listCodeTotals(review, () => true);
  const counts = runToCompletion(countItems([codeTotals], catalog));
  return runToCompletion(
    compareItemCounts(counts, catalog, visit.countedDepartments),
  );
});

export function getVarianceSummary(review: Review): VarianceSummary {
  const { rows, omitted } = calculateVariance(review);
  return {
    ...sumVarianceRows(rows),
    itemCount: rows.length,
    omittedEntryCount:
      omitted.unknownEntryCount +
      omitted.noOnHandEntryCount +
      omitted.priceLineEntryCount,
  };
}

/** Returns the items that match `query`, or all, with the largest difference first. */
export function searchVariance(
  review: Review,
  query: string,
): RowList<ItemVarianceRow> {
  const { catalog } = review;
  let { rows } = calculateVariance(review);
  if (query.trim() !== '') {
    const matchingCodes = new Set(
      runToCompletion(searchMasterItems(catalog, query)).map(
        ({ code }) => code,
      ),
    );
    rows = rows.filter(row => matchingCodes.has(row.item.code));
  }
  return {
    length: rows.length,
    slice: (start, end = rows.length) =>
      takeLargestDifferences(rows, end)
        .slice(start)
        .map(row => ({
          ...row,
          costDifference: calculateCostDifference(catalog, row),
        })),
  };
}
