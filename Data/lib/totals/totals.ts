import type { Catalog } from '../item-master/catalog';
import { findMasterItem } from '../item-master/findMasterItem';
import type { CountRecord } from '../schema';
import { calculateEntryAmount } from './calculateEntryAmount';

export interface Totals {
  entryCount: number;
  quantity: number;
  amountCents: number;
  /** Entries with no master item, which add nothing to `amountCents`. */
  unpricedEntryCount: number;
}

export function calculateTotals(
  records: readonly CountRecord[],
  catalog: Catalog,
): Totals {
  let quantity = 0;
  let amountCents = 0;
  let unpricedEntryCount = 0;
  for (const record of records) {
    const item = findMasterItem(catalog, record.code);
    const entryAmountCents = calculateEntryAmount(record, item);
    quantity += record.quantity;
    if (entryAmountCents === null) unpricedEntryCount += 1;
    else amountCents += entryAmountCents;
  }
  return {
    entryCount: records.length,
    quantity,
    amountCents,
    unpricedEntryCount,
  };
}

export function sumTotals(subtotals: readonly Totals[]): Totals {
  const sum = {
    entryCount: 0,
    quantity: 0,
    amountCents: 0,
    unpricedEntryCount: 0,
  };
  for (const subtotal of subtotals) {
    sum.entryCount += subtotal.entryCount;
    sum.quantity += subtotal.quantity;
    sum.amountCents += subtotal.amountCents;
    sum.unpricedEntryCount += subtotal.unpricedEntryCount;
  }
  return sum;
}

/** Returns the amount in cents, or null when there are only unpriced entries. */
export function getPricedAmount(totals: Totals): number | null {
  const { entryCount, unpricedEntryCount, amountCents } = totals;
  return entryCount > 0 && unpricedEntryCount === entryCount
    ? null
    : amountCents;
}
