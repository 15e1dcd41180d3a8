import { findLocationRows } from '../locations/groupByLocation';
import type { Page } from '../pages';
import type { CountRecord, Location } from '../schema';
import type { Catalog } from '../valuation/catalog';
import {
  calculateTotals,
  createEmptyTotals,
  sumTotals,
  type Totals,
} from './totals';

type RunningTotalsCalculator = (page: Page<CountRecord>) => Totals;

/**
 * Creates a function that totals a page's entries at `location`. When the page
 * only appends to that of the previous call, it values only the new entries.
 */
export function createRunningTotalsCalculator(
  catalog: Catalog,
  location: Location,
): RunningTotalsCalculator {
  let previousPage: Page<CountRecord> = [];
  let totals = createEmptyTotals();
  return page => {
    const isAppended = previousPage.every((row, index) => row === page[index]);
    const newRows = page.slice(isAppended ? previousPage.length : 0);
    const newTotals = calculateTotals(
      findLocationRows([newRows], location),
      catalog,
    );
    totals = isAppended ? sumTotals([totals, newTotals]) : newTotals;
    previousPage = page;
    return totals;
  };
}
