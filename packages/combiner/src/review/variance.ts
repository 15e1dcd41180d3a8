import { weakMapMemoize } from 'reselect';

import { runToCompletion } from '@shelftally/data/batchJob';
import { searchMasterItems } from '@shelftally/data/item-master/searchMasterItems';
import type { OnHandItem } from '@shelftally/data/reconciliation/onHandItems';
import {
  calculateCostDifference,
  calculateCountedVariance,
  createVarianceRow,
  listVarianceRows,
  sumVarianceRows,
  type VarianceRow,
} from '@shelftally/data/reconciliation/variance';
import { takeLargestDifferences } from '@shelftally/data/reconciliation/varianceOrder';
import type { Amount } from '@shelftally/data/valuation/money';

import type { RowList } from '../server/listQuery';
import { listPriceLines, sumByCode } from './codeTotals';
import type { Review } from './review';

export interface ItemVarianceRow extends VarianceRow {
  costDifference: Amount | null;
}

export type VarianceSummary = ReturnType<typeof sumVarianceRows> & {
  itemCount: number;
  /** Entries of price lines, unknown codes and items with no on-hand quantity. */
  omittedEntryCount: number;
};

/** Gives the rows of `calculateCountedVariance` from sums by code, without reading each entry again. */
const calculateVariance = weakMapMemoize((review: Review) => {
  const { catalog, productTable, visit } = review;
  const { unitCounts, entryCounts, omittedEntryCount } = sumByItem(review);
  const rowsByItem = new Map<OnHandItem, VarianceRow>();
  productTable.onHandItems.forEach((item, index) => {
    const entryCount = entryCounts[index];
    if (entryCount) {
      rowsByItem.set(
        item,
        createVarianceRow(catalog, item, entryCount, unitCounts[index] ?? 0),
      );
    }
  });
  const rows = listVarianceRows(
    {
      ...calculateCountedVariance([listPriceLines(review)], catalog),
      rowsByItem,
    },
    catalog,
    visit.countedDepartments,
  );
  return { rows, omittedEntryCount };
});

interface ItemSums {
  /** Each is indexed as `ProductTable.onHandItems` is. */
  unitCounts: Float64Array;
  entryCounts: Int32Array;
  omittedEntryCount: number;
}

function sumByItem(review: Review): ItemSums {
  const codeSums = sumByCode(review);
  const { rows, onHandItems } = review.productTable;
  const unitCounts = new Float64Array(onHandItems.length);
  const entryCounts = new Int32Array(onHandItems.length);
  let omittedEntryCount = 0;
  for (const { index, stock } of rows) {
    const entryCount = codeSums.entryCounts[index] ?? 0;
    if (stock) {
      const { itemIndex, unitCount } = stock;
      unitCounts[itemIndex] =
        (unitCounts[itemIndex] ?? 0) +
        (codeSums.quantities[index] ?? 0) * unitCount;
      entryCounts[itemIndex] = (entryCounts[itemIndex] ?? 0) + entryCount;
    } else {
      omittedEntryCount += entryCount;
    }
  }
  return { unitCounts, entryCounts, omittedEntryCount };
}

export function getVarianceSummary(review: Review): VarianceSummary {
  const { rows, omittedEntryCount } = calculateVariance(review);
  return {
    ...sumVarianceRows(rows),
    itemCount: rows.length,
    omittedEntryCount,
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
