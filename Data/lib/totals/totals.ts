import type { CountRecord } from '../schema';
import type { Catalog } from '../valuation/catalog';
import { type Amount, roundQuantity } from '../valuation/money';
import { type EntryValue, valueEntry } from '../valuation/valueEntry';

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

export function calculateTotals(
  records: readonly CountRecord[],
  catalog: Catalog,
): Totals {
  const totals = createEmptyTotals();
  records.forEach(record =>
    addToTotals(totals, record.quantity, valueEntry(catalog, record)),
  );
  return totals;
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
