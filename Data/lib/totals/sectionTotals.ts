import { weakMapMemoize } from 'reselect';

import {
  findLocationGroups,
  groupByLocation,
  type PageGroup,
} from '../locations/groupByLocation';
import { getLocationKey } from '../locations/locationKey';
import { sortNaturally } from '../locations/sortNaturally';
import type { Pages } from '../pages';
import type { CountRecord, Location } from '../schema';
import type { Catalog } from '../valuation/catalog';
import { findProduct } from '../valuation/findProduct';
import { matchPage } from '../valuation/matchPage';
import { tryAddWholeUnits } from '../valuation/wholeUnitSum';
import {
  accumulateEntry,
  createTotalsAccumulator,
  getAccumulatedTotals,
  sumTotals,
  type Totals,
} from './totals';

export interface SectionTotals extends Location, Totals {}

type Group = PageGroup<CountRecord>;

// Groups are memoized per page, so after a scan only one page is priced again.
const calculateGroupTotals = weakMapMemoize(
  (catalog: Catalog, { page, rowIndexes }: Group) => {
    const itemIndexes = matchPage(catalog, page);
    const accumulator = createTotalsAccumulator();
    const { wholeUnitSum } = accumulator;
    const { items } = catalog;
    rowIndexes.forEach(rowIndex => {
      const { code, quantity } = page[rowIndex] as CountRecord;
      const itemIndex = itemIndexes[rowIndex] ?? null;
      // Most entries are whole units of a listed item, which need no `Product`.
      const item = itemIndex !== null && items[itemIndex];
      if (
        item &&
        tryAddWholeUnits(
          wholeUnitSum,
          catalog,
          item.unitPrice,
          item.unitCost,
          quantity,
        )
      ) {
        return;
      }
      const product = findProduct(catalog, code, itemIndex);
      accumulateEntry(accumulator, catalog, product, quantity);
    });
    return getAccumulatedTotals(accumulator);
  },
);

export function calculateSectionTotals(
  pages: Pages<CountRecord>,
  catalog: Catalog,
  location: Location,
): Totals {
  return sumGroupTotals(catalog, findLocationGroups(pages, location));
}

/** Returns one row per area and section, in natural order. */
export function listSectionTotals(
  pages: Pages<CountRecord>,
  catalog: Catalog,
): SectionTotals[] {
  const groupsByKey = new Map<string, [Group, ...Group[]]>();
  for (const page of pages) {
    groupByLocation(page).forEach((group, key) => {
      const groups = groupsByKey.get(key);
      if (groups) groups.push(group);
      else groupsByKey.set(key, [group]);
    });
  }
  const sections = Array.from(groupsByKey.values(), groups => ({
    ...sumGroupTotals(catalog, groups),
    area: groups[0].area,
    section: groups[0].section,
  }));
  return sortNaturally(sections, getLocationKey);
}

function sumGroupTotals(catalog: Catalog, groups: Group[]): Totals {
  return sumTotals(groups.map(group => calculateGroupTotals(catalog, group)));
}
