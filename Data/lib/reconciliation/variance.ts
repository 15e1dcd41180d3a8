import type { Pages } from '../pages';
import type { CountRecord, MasterItem } from '../schema';
import type { Catalog } from '../valuation/catalog';
import { createItemProduct } from '../valuation/findProduct';
import { type Amount, roundQuantity } from '../valuation/money';
import {
  calculateRetailAmount,
  getStockUnits,
  valueEntry,
  valueProduct,
} from '../valuation/valueEntry';
import {
  isOnHandItem,
  listOnHandDepartments,
  type OnHandItem,
} from './onHandItems';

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

interface CountedVariance {
  rowsByItem: ReadonlyMap<MasterItem, VarianceRow>;
  /** Entries in no row, because their code has no master item. */
  unknownEntryCount: number;
  /** Entries in no row, because their item has no on-hand quantity. */
  noOnHandEntryCount: number;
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
  const rowsByItem = new Map<MasterItem, VarianceRow>();
  let unknownEntryCount = 0;
  let noOnHandEntryCount = 0;

  function addRecord(record: CountRecord): void {
    const units = getStockUnits(catalog, valueEntry(catalog, record));
    if (!units) {
      unknownEntryCount += 1;
    } else if (!isOnHandItem(units.item)) {
      noOnHandEntryCount += 1;
    } else {
      const { entryCount = 0, countedQuantity = 0 } =
        rowsByItem.get(units.item) ?? {};
      rowsByItem.set(
        units.item,
        createVarianceRow(
          catalog,
          units.item,
          entryCount + 1,
          countedQuantity + units.unitCount,
        ),
      );
    }
  }

  for (const page of pages) page.forEach(addRecord);
  return { rowsByItem, unknownEntryCount, noOnHandEntryCount };
}

/** Returns the counted rows and the uncounted items of `departments`, unsorted. */
export function listVarianceRows(
  { rowsByItem }: CountedVariance,
  catalog: Catalog,
  departments: readonly string[],
): VarianceRow[] {
  const rows = [...rowsByItem.values()];
  if (departments.length === 0) return rows;

  const departmentSet = new Set(departments);
  for (const { department, items } of listOnHandDepartments(catalog.master)) {
    if (!departmentSet.has(department)) continue;
    items.forEach(item => {
      if (!rowsByItem.has(item)) {
        rows.push(createVarianceRow(catalog, item, 0, 0));
      }
    });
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
): VarianceRow {
  const quantityDifference = roundQuantity(
    countedQuantity - item.onHandQuantity,
  );
  const retailDifference = calculateRetailAmount(
    catalog,
    createItemProduct(catalog, item),
    quantityDifference,
  );
  return {
    item,
    entryCount,
    countedQuantity,
    quantityDifference,
    retailDifference,
  };
}
