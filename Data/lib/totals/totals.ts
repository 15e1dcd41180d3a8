import type { Catalog } from '../item-master/catalog';
import { findMasterItem } from '../item-master/findMasterItem';
import type { CountRecord, MasterItem } from '../schema';
import { calculateEntryAmount } from './calculateEntryAmount';

export interface Totals {
  entryCount: number;
  quantity: number;
  amountCents: number;
  /** Entries with no master item, which add nothing to `amountCents`. */
  unpricedEntryCount: number;
}

export function createEmptyTotals(): Totals {
  return { entryCount: 0, quantity: 0, amountCents: 0, unpricedEntryCount: 0 };
}

/** Adds one record to `totals`, in place. */
export function addToTotals(
  totals: Totals,
  record: CountRecord,
  item: MasterItem | undefined,
): void {
  const amountCents = calculateEntryAmount(record, item);
  totals.entryCount += 1;
  totals.quantity += record.quantity;
  if (amountCents === null) totals.unpricedEntryCount += 1;
  else totals.amountCents += amountCents;
}

export function calculateTotals(
  records: readonly CountRecord[],
  catalog: Catalog,
): Totals {
  const totals = createEmptyTotals();
  for (const record of records) {
    addToTotals(totals, record, findMasterItem(catalog, record.code));
  }
  return totals;
}

export function sumTotals(subtotals: readonly Totals[]): Totals {
  const sum = createEmptyTotals();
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
