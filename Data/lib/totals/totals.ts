import type { CountRecord } from '../schema';
import type { Catalog } from '../valuation/catalog';
import { findProduct, type Product } from '../valuation/findProduct';
import {
  type Amount,
  convertToAmount,
  roundQuantity,
} from '../valuation/money';
import { type EntryValue, valueProduct } from '../valuation/valueEntry';
import {
  createWholeUnitSum,
  tryAddWholeUnits,
  type WholeUnitSum,
} from '../valuation/wholeUnitSum';

export interface Totals {
  entryCount: number;
  quantity: number;
  retailAmount: Amount;
  costAmount: Amount;
  /** Entries with no price, which add nothing to `retailAmount`. */
  unpricedEntryCount: number;
  /** Entries with no cost, which add nothing to `costAmount`. */
  uncostedEntryCount: number;
}

export function createEmptyTotals(): Totals {
  return {
    entryCount: 0,
    quantity: 0,
    retailAmount: 0n,
    costAmount: 0n,
    unpricedEntryCount: 0,
    uncostedEntryCount: 0,
  };
}

/** Adds one entry to `totals`, in place. */
export function addToTotals(
  totals: Totals,
  quantity: number,
  { retailAmount, costAmount }: EntryValue,
): void {
  totals.entryCount += 1;
  totals.quantity = roundQuantity(totals.quantity + quantity);
  if (retailAmount === null) totals.unpricedEntryCount += 1;
  else totals.retailAmount += retailAmount;
  if (costAmount === null) totals.uncostedEntryCount += 1;
  else totals.costAmount += costAmount;
}

/** Totals many entries faster than `addToTotals`, with the same result. */
export interface TotalsAccumulator {
  wholeUnitSum: WholeUnitSum;
  otherTotals: Totals;
}

export function createTotalsAccumulator(): TotalsAccumulator {
  return {
    wholeUnitSum: createWholeUnitSum(),
    otherTotals: createEmptyTotals(),
  };
}

export function accumulateEntry(
  accumulator: TotalsAccumulator,
  catalog: Catalog,
  product: Product,
  quantity: number,
): void {
  if (
    product.unitCount === 1 &&
    tryAddWholeUnits(
      accumulator.wholeUnitSum,
      catalog,
      product.unitPrice ?? undefined,
      product.item?.unitCost,
      quantity,
    )
  ) {
    return;
  }
  addToTotals(
    accumulator.otherTotals,
    quantity,
    valueProduct(catalog, product, quantity),
  );
}

export function getAccumulatedTotals({
  wholeUnitSum,
  otherTotals,
}: TotalsAccumulator): Totals {
  const { entryCount, uncostedEntryCount, quantity, retail, cost } =
    wholeUnitSum;
  return sumTotals([
    otherTotals,
    {
      entryCount,
      quantity,
      retailAmount: convertToAmount(retail),
      costAmount: convertToAmount(cost),
      unpricedEntryCount: 0,
      uncostedEntryCount,
    },
  ]);
}

export function calculateTotals(
  records: readonly CountRecord[],
  catalog: Catalog,
): Totals {
  const accumulator = createTotalsAccumulator();
  records.forEach(({ code, quantity }) =>
    accumulateEntry(accumulator, catalog, findProduct(catalog, code), quantity),
  );
  return getAccumulatedTotals(accumulator);
}

export function sumTotals(subtotals: readonly Totals[]): Totals {
  const sum = createEmptyTotals();
  for (const subtotal of subtotals) {
    sum.entryCount += subtotal.entryCount;
    sum.quantity = roundQuantity(sum.quantity + subtotal.quantity);
    sum.retailAmount += subtotal.retailAmount;
    sum.costAmount += subtotal.costAmount;
    sum.unpricedEntryCount += subtotal.unpricedEntryCount;
    sum.uncostedEntryCount += subtotal.uncostedEntryCount;
  }
  return sum;
}

/** Returns the retail amount, or null when there are only unpriced entries. */
export function getPricedAmount(totals: Totals): Amount | null {
  const { entryCount, unpricedEntryCount, retailAmount } = totals;
  return entryCount > 0 && unpricedEntryCount === entryCount
    ? null
    : retailAmount;
}

/** Returns the cost, or null when no entry has one. */
export function getKnownCost(totals: Totals): Amount | null {
  return totals.uncostedEntryCount === totals.entryCount
    ? null
    : totals.costAmount;
}
