import { weakMapMemoize } from 'reselect';

import type { Page } from '@shelftally/data/pages';
import type { CountRecord } from '@shelftally/data/schema';
import {
  accumulateEntry,
  createTotalsAccumulator,
  getAccumulatedTotals,
  type Totals,
} from '@shelftally/data/totals/totals';
import type { Product } from '@shelftally/data/valuation/findProduct';

import type { ProductTable } from './ProductTable';

/** What the master alone decides about a page. It outlives a change to the departments or the added items. */
export interface PageIndex {
  /** The `ProductRow.index` of each record. */
  productIndexes: Int32Array;
  quantities: Float64Array;
  /** Of the records that are not in `unpricedRecords`, without margins. */
  pricedTotals: Totals;
  /** The records that an added item can price. */
  unpricedRecords: CountRecord[];
  maxQuantity: number;
  maxAmountRank: number;
  firstCountedAt: number;
  lastCountedAt: number;
}

export const indexPage = weakMapMemoize(
  (productTable: ProductTable, page: Page<CountRecord>): PageIndex => {
    const productIndexes = new Int32Array(page.length);
    const quantities = new Float64Array(page.length);
    const accumulator = createTotalsAccumulator();
    const unpricedRecords: CountRecord[] = [];
    let maxQuantity = 0;
    let maxAmountRank = 0;
    let firstCountedAt = Infinity;
    let lastCountedAt = -Infinity;
    let recordIndex = 0;
    for (const record of page) {
      const { quantity, createdAt } = record;
      const { index, code, product, isPriced } = productTable.getRow(
        record.code,
      );
      // The text is equal. Sharing one string frees over a quarter of a record's memory.
      record.code = code;
      productIndexes[recordIndex] = index;
      quantities[recordIndex++] = quantity;
      maxQuantity = Math.max(maxQuantity, quantity);
      firstCountedAt = Math.min(firstCountedAt, createdAt);
      lastCountedAt = Math.max(lastCountedAt, createdAt);
      if (isPriced) {
        accumulateEntry(accumulator, productTable.catalog, product, quantity);
        maxAmountRank = Math.max(
          maxAmountRank,
          getAmountRank(product, quantity),
        );
      } else {
        unpricedRecords.push(record);
      }
    }
    return {
      productIndexes,
      quantities,
      pricedTotals: getAccumulatedTotals(accumulator),
      unpricedRecords,
      maxQuantity,
      maxAmountRank,
      firstCountedAt,
      lastCountedAt,
    };
  },
);

/** A sort key that orders entries by absolute retail amount, without a bigint for each. */
export function getAmountRank(
  { unitPrice }: Product,
  quantity: number,
): number {
  return Math.abs((unitPrice ?? 0) * quantity);
}
