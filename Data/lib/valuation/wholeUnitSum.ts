import type { Catalog } from './catalog';
import { type Price, roundPrice } from './money';

/** Half of the safe range, so that each term, the difference of two such sums, is exact too. */
const MAX_SUM = 2 ** 52;
const MIN_SUM = -MAX_SUM;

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
  unitPrice: Price | undefined,
  unitCost: Price | undefined,
  quantity: number,
): boolean {
  if (unitPrice === undefined || quantity % 1 !== 0) return false;
  if (unitPrice !== roundPrice(unitPrice, catalog.currencyDecimals)) {
    return false;
  }
  if (unitCost === undefined && catalog.marginsByDepartmentName.size > 0) {
    return false;
  }

  const retail = sum.retail + unitPrice * quantity;
  const cost = sum.cost + (unitCost ?? 0) * quantity;
  if (retail >= MAX_SUM || retail <= MIN_SUM) return false;
  if (cost >= MAX_SUM || cost <= MIN_SUM) return false;

  sum.entryCount += 1;
  if (unitCost === undefined) sum.uncostedEntryCount += 1;
  sum.quantity += quantity;
  sum.retail = retail;
  sum.cost = cost;
  return true;
}
