import { type BatchJob, runToCompletion } from '../batchJob';
import type { Pages } from '../pages';
import type { CountRecord } from '../schema';
import type { Catalog } from '../valuation/catalog';
import {
  createItemProduct,
  type DepartmentKey,
  findProduct,
  type Product,
} from '../valuation/findProduct';
import { type Amount, roundQuantity } from '../valuation/money';
import {
  getStockUnits,
  valueProduct,
  valueUnits,
} from '../valuation/valueEntry';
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

interface CountedVariance extends OmittedEntryCounts {
  rowsByItem: Map<OnHandItem, VarianceRow>;
  /** An uncounted item of these departments may be among their price lines. */
  priceLineDepartments: Set<DepartmentKey>;
}

interface VarianceTotals {
  quantityDifference: number;
  /** The sum of the negative retail differences. */
  shortageAmount: Amount;
  overageAmount: Amount;
}

/** Compares each counted item with its on-hand quantity. */
export function calculateCountedVariance(
  pages: Pages<CountRecord>,
  catalog: Catalog,
): CountedVariance {
  return runToCompletion(compareCountedItems(pages, catalog));
}

/** `calculateCountedVariance` and `listVarianceRows`, as a job. */
export function* calculateVarianceRows(
  pages: Pages<CountRecord>,
  catalog: Catalog,
  departments: readonly string[],
): BatchJob<VarianceRow[]> {
  const variance = yield* compareCountedItems(pages, catalog);
  return yield* collectRows(variance, catalog, departments);
}

/** Returns the counted rows and the uncounted items of `departments`, unsorted. */
export function listVarianceRows(
  variance: CountedVariance,
  catalog: Catalog,
  departments: readonly string[],
): VarianceRow[] {
  return runToCompletion(collectRows(variance, catalog, departments));
}

function* compareCountedItems(
  pages: Pages<CountRecord>,
  catalog: Catalog,
): BatchJob<CountedVariance> {
  const variance: CountedVariance = {
    rowsByItem: new Map(),
    unknownEntryCount: 0,
    noOnHandEntryCount: 0,
    priceLineEntryCount: 0,
    priceLineDepartments: new Set(),
  };
  for (const page of pages) {
    page.forEach(record => addToVariance(variance, catalog, record));
    yield 0;
  }
  return variance;
}

function addToVariance(
  variance: CountedVariance,
  catalog: Catalog,
  { code, quantity }: CountRecord,
): void {
  const product = findProduct(catalog, code);
  const units = getStockUnits(catalog, {
    product,
    unitCount: quantity * product.unitCount,
  });
  const item = units && findOnHandItem(catalog, units.item);
  if (item) {
    const row = variance.rowsByItem.get(item);
    variance.rowsByItem.set(
      item,
      createVarianceRow(
        catalog,
        item,
        (row?.entryCount ?? 0) + 1,
        (row?.countedQuantity ?? 0) + units.unitCount,
        product.source === 'master' && product.item === item
          ? product
          : undefined,
      ),
    );
  } else if (product.source === 'priceLine') {
    variance.priceLineEntryCount += 1;
    variance.priceLineDepartments.add(product.department);
  } else if (product.source === 'unknown' || product.source === 'addedItem') {
    variance.unknownEntryCount += 1;
  } else {
    variance.noOnHandEntryCount += 1;
  }
}

function* collectRows(
  { rowsByItem, priceLineDepartments }: CountedVariance,
  catalog: Catalog,
  departments: readonly string[],
): BatchJob<VarianceRow[]> {
  const rows = Array.from(rowsByItem.values());
  const departmentSet = new Set(
    departments.filter(name => !priceLineDepartments.has(name)),
  );
  if (departmentSet.size === 0) return rows;

  for (const page of catalog.master.pages) {
    page.forEach(masterItem => {
      if (!departmentSet.has(masterItem.department ?? '')) return;
      const item = findOnHandItem(catalog, masterItem);
      if (item && !rowsByItem.has(item)) {
        rows.push(createVarianceRow(catalog, item, 0, 0));
      }
    });
    yield 0;
  }
  return rows;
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
  itemProduct: Product = createItemProduct(catalog, item),
): VarianceRow {
  const unitCount = countedQuantity - item.onHandQuantity;
  return {
    item,
    entryCount,
    countedQuantity,
    quantityDifference: roundQuantity(unitCount),
    retailDifference: valueUnits(catalog, itemProduct, unitCount),
  };
}
