import type { Catalog } from '../item-master/catalog';
import { findMasterItem } from '../item-master/findMasterItem';
import type { Pages } from '../pages';
import type { CountRecord, MasterItem } from '../schema';
import { calculateEntryAmount } from '../totals/calculateEntryAmount';
import {
  isOnHandItem,
  listOnHandDepartments,
  type OnHandItem,
} from './onHandItems';

export interface VarianceRow {
  item: OnHandItem;
  /** 0 for an uncounted item. */
  entryCount: number;
  /** In the master's units: fractional, and not rounded, after a scale label. */
  countedQuantity: number;
  /** Counted minus on-hand: negative for a shortage. */
  quantityDifference: number;
  /** `quantityDifference` at the master's price. */
  retailDifferenceCents: number;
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
  shortageCents: number;
  overageCents: number;
}

/** Compares each counted item with its on-hand quantity. */
export function calculateCountedVariance(
  pages: Pages<CountRecord>,
  catalog: Catalog,
): CountedVariance {
  const rowsByItem = new Map<MasterItem, VarianceRow>();
  let unknownEntryCount = 0;
  let noOnHandEntryCount = 0;

  function addRecord({ code, quantity }: CountRecord): void {
    const match = findMasterItem(catalog, code);
    const label = match?.label;
    const item = label ? label.item : match;
    if (!item) {
      unknownEntryCount += 1;
    } else if (!isOnHandItem(item)) {
      noOnHandEntryCount += 1;
    } else {
      const unitCount = label ? quantity * label.unitCount : quantity;
      const row = rowsByItem.get(item);
      rowsByItem.set(
        item,
        row
          ? createVarianceRow(
              item,
              row.entryCount + 1,
              row.countedQuantity + unitCount,
            )
          : createVarianceRow(item, 1, unitCount),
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
      if (!rowsByItem.has(item)) rows.push(createVarianceRow(item, 0, 0));
    });
  }
  return rows;
}

export function sumVarianceRows(rows: readonly VarianceRow[]): VarianceTotals {
  let quantityDifference = 0;
  let shortageCents = 0;
  let overageCents = 0;
  rows.forEach(row => {
    const cents = row.retailDifferenceCents;
    quantityDifference += row.quantityDifference;
    if (cents < 0) shortageCents += cents;
    else overageCents += cents;
  });
  return {
    quantityDifference: roundQuantity(quantityDifference),
    shortageCents,
    overageCents,
  };
}

/** Returns the row's difference at cost in cents, or null when the item has no cost. */
export function calculateCostDifference(row: VarianceRow): number | null {
  const { costCents } = row.item;
  return costCents === undefined
    ? null
    : roundToInteger(row.quantityDifference * costCents);
}

export function createVarianceRow(
  item: OnHandItem,
  entryCount: number,
  countedQuantity: number,
): VarianceRow {
  const quantity = countedQuantity - item.onHandQuantity;
  const cents = calculateEntryAmount({ quantity }, item) ?? 0;
  // Few items are sold by weight, and rounding every row is slow with no JIT.
  const isInteger = Number.isInteger(quantity);
  return {
    item,
    entryCount,
    countedQuantity,
    quantityDifference: isInteger ? quantity : roundQuantity(quantity),
    retailDifferenceCents: isInteger ? cents : roundToInteger(cents),
  };
}

/** Rounds to thousandths, the precision of a scale label. */
export function roundQuantity(quantity: number): number {
  return roundToInteger(quantity * 1000) / 1000;
}

/** Rounds half away from zero, so a shortage mirrors an overage. Never returns -0. */
function roundToInteger(value: number): number {
  return Math.sign(value) * Math.round(Math.abs(value)) + 0;
}
