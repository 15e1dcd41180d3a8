import type { Catalog } from './catalog';
import type { Product } from './findProduct';
import type { Price } from './money';

/** Half of the safe range, so that each term, the difference of two such sums, is exact too. */
const MAX_SUM = 2 ** 52;

/**
 * The sum of entries that need no rounding, which is nearly all of them. It is
 * held in numbers, because bigints would take a third of the time of Totals.
 */
export interface WholeUnitSum {
  entryCount: number;
  uncostedEntryCount: number;
  quantity: number;
  retail: Price;
  cost: Price;
}

export function createWholeUnitSum(): WholeUnitSum {
  return {
    entryCount: 0,
    uncostedEntryCount: 0,
    quantity: 0,
    retail: 0,
    cost: 0,
  };
}

/** Adds an entry to `sum`, in place. Returns false, and adds nothing, when it needs `valueProduct`. */
export function tryAddWholeUnits(
  sum: WholeUnitSum,
  catalog: Catalog,
  { item, unitPrice, unitCount }: Product,
  quantity: number,
): boolean {
  if (unitPrice === null || unitCount !== 1 || quantity % 1 !== 0) return false;
  const unitCost = item?.unitCost;
  if (unitCost === undefined && catalog.marginsByDepartmentName.size > 0) {
    return false;
  }

  const retail = sum.retail + unitPrice * quantity;
  const cost = sum.cost + (unitCost ?? 0) * quantity;
  if (Math.abs(retail) + Math.abs(cost) >= MAX_SUM) return false;

  sum.entryCount += 1;
  if (unitCost === undefined) sum.uncostedEntryCount += 1;
  sum.quantity += quantity;
  sum.retail = retail;
  sum.cost = cost;
  return true;
}
