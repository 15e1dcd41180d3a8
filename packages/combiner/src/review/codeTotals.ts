import { weakMapMemoize } from 'reselect';

import type { CountRecord } from '@shelftally/data/schema';
import { roundQuantity } from '@shelftally/data/valuation/money';

import { getPageFigures } from './pageFigures';
import type { ProductRow } from './ProductTable';
import type { Review } from './review';

/** The sum of one code's entries, with the location and time of one of them. */
export interface CodeTotals extends CountRecord {
  entryCount: number;
}

interface CodeSums {
  /** Each is indexed by `ProductRow.index`. */
  quantities: Float64Array;
  entryCounts: Int32Array;
  firstRecords: (CountRecord | undefined)[];
}

const sumByCode = weakMapMemoize((review: Review): CodeSums => {
  // This fills the product table, so it precedes the allocation.
  const indexedPages = review.count.pages.map(page => ({
    page,
    figures: getPageFigures(review, page),
  }));
  const codeCount = review.productTable.rows.length;
  const quantities = new Float64Array(codeCount);
  const entryCounts = new Int32Array(codeCount);
  const firstRecords = new Array<CountRecord | undefined>(codeCount);
  for (const { page, figures } of indexedPages) {
    figures.productIndexes.forEach((index, recordIndex) => {
      const entryCount = entryCounts[index] ?? 0;
      if (entryCount === 0) firstRecords[index] = page[recordIndex];
      entryCounts[index] = entryCount + 1;
      quantities[index] =
        (quantities[index] ?? 0) + (figures.quantities[recordIndex] ?? 0);
    });
  }
  return { quantities, entryCounts, firstRecords };
});

/** Returns one row for each counted code that `isIncluded` accepts. */
export function listCodeTotals(
  review: Review,
  isIncluded: (row: ProductRow) => boolean,
): CodeTotals[] {
  const { quantities, entryCounts, firstRecords } = sumByCode(review);
  const codeTotals: CodeTotals[] = [];
  for (const row of review.productTable.rows) {
    const record = firstRecords[row.index];
    if (!record || !isIncluded(row)) continue;
    const { area, section, code, createdAt } = record;
    const quantity = roundQuantity(quantities[row.index] ?? 0);
    codeTotals.push({
      area,
      section,
      code,
      createdAt,
      quantity,
      entryCount: entryCounts[row.index] ?? 0,
    });
  }
  return codeTotals;
}

/** Returns one record for each distinct price line. */
export function listPriceLines(review: Review): CodeTotals[] {
  return listCodeTotals(
    review,
    ({ product }) => product.source === 'priceLine',
  );
}
