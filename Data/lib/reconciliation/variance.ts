import type { BatchJob } from '../batchJob';
import { getItem } from '../item-master/masterIndex';
import type { Pages } from '../pages';
import type { CountRecord } from '../schema';
import type { Catalog } from '../valuation/catalog';
import { createItemProduct } from '../valuation/findProduct';
import { type Amount, roundQuantity } from '../valuation/money';
import { valueProduct, valueUnits } from '../valuation/valueEntry';
import { countItems, type ItemCounts } from './countItems';
import { findOnHandItem, type OnHandItem } from './onHandItems';

export interface VarianceRow {
  item: OnHandItem;
  /** 0 for an uncounted item. */
  entryCount: number;
  /** In the master's units: fractional, and not rounded, for goods sold by weight. */
  countedQuantity: number;
  /** Counted minus on-hand: negative for a shortage. */
  quantityDifference: number;
  /** `quantityDifference` at the master's price. Null when the item has none. */
  retailDifference: Amount | null;
}

export interface OmittedEntryCounts {
  /** Entries in no row, because their code has no master item. */
  unknownEntryCount: number;
  /** Entries in no row, because their item has no on-hand quantity. */
  noOnHandEntryCount: number;
  /** Entries in no row, because they are price lines. */
  priceLineEntryCount: number;
}

interface Variance {
  /** In the master's order. */
  rows: VarianceRow[];
  omitted: OmittedEntryCounts;
}

interface VarianceTotals {
  quantityDifference: number;
  /** The sum of the negative retail differences. */
  shortageAmount: Amount;
  overageAmount: Amount;
}

/** Returns the rows of `compareItemCounts` for `pages`. */
export function* calculateVarianceRows(
  pages: Pages<CountRecord>,
  catalog: Catalog,
  departments: readonly string[],
): BatchJob<VarianceRow[]> {
  const counts = yield* countItems(pages, catalog);
  return (yield* compareItemCounts(counts, catalog, departments)).rows;
}

/** Compares each counted item, and each uncounted item of `departments`, with its on-hand quantity. */
export function* compareItemCounts(
  counts: ItemCounts,
  catalog: Catalog,
  departments: readonly string[],
): BatchJob<Variance> {
  const { entryCounts, unitCounts, unknownEntryCount, priceLineEntryCount } =
    counts;
  const completeDepartments = new Set(
    departments.filter(name => !counts.priceLineDepartments.has(name)),
  );
  const hasCompleteDepartments = completeDepartments.size > 0;
  const rows: VarianceRow[] = [];
  let noOnHandEntryCount = 0;
  let itemIndex = 0;
  for (const page of catalog.master.pages) {
    for (const end = itemIndex + page.length; itemIndex < end; itemIndex++) {
      const entryCount = entryCounts[itemIndex] ?? 0;
      if (entryCount === 0 && !hasCompleteDepartments) continue;
      const item = findOnHandItem(catalog, getItem(catalog, itemIndex));
      if (!item) {
        noOnHandEntryCount += entryCount;
      } else if (
        entryCount > 0 ||
        completeDepartments.has(item.department ?? '')
      ) {
        rows.push(
          createVarianceRow(
            catalog,
            item,
            entryCount,
            unitCounts[itemIndex] ?? 0,
          ),
        );
      }
    }
    yield 0;
  }
  return {
    rows,
    omitted: { unknownEntryCount, noOnHandEntryCount, priceLineEntryCount },
  };
}

export function sumVarianceRows(rows: readonly VarianceRow[]): VarianceTotals {
  let quantityDifference = 0;
  let shortageAmount = 0n;
  let overageAmount = 0n;
  rows.forEach(row => {
    const amount = row.retailDifference ?? 0n;
    quantityDifference += row.quantityDifference;
    if (amount < 0n) shortageAmount += amount;
    else overageAmount += amount;
  });
  return {
    quantityDifference: roundQuantity(quantityDifference),
    shortageAmount,
    overageAmount,
  };
}

/** Returns the row's difference at cost, or null when the item has no cost. */
export function calculateCostDifference(
  catalog: Catalog,
  { item, quantityDifference }: VarianceRow,
): Amount | null {
  return valueProduct(
    catalog,
    createItemProduct(catalog, item),
    quantityDifference,
  ).costAmount;
}

export function createVarianceRow(
  catalog: Catalog,
  item: OnHandItem,
  entryCount: number,
  countedQuantity: number,
): VarianceRow {
  const unitCount = countedQuantity - item.onHandQuantity;
  return {
    item,
    entryCount,
    countedQuantity,
    quantityDifference: roundQuantity(unitCount),
    retailDifference: valueUnits(
      catalog,
      createItemProduct(catalog, item),
      unitCount,
    ),
  };
}
