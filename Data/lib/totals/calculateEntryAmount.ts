import type { CountRecord, MasterItem } from '../schema';

/** Returns the entry's value in cents, or null when its item is unknown. */
export function calculateEntryAmount(
  entry: Pick<CountRecord, 'quantity'>,
  item: MasterItem | undefined,
): number | null {
  // Adding 0 turns the -0 of a zero quantity at a negative price into 0.
  return item ? entry.quantity * item.priceCents + 0 : null;
}
