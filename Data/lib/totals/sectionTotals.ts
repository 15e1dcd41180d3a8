import type { Catalog } from '../item-master/catalog';
import {
  findLocationGroups,
  groupByLocation,
  type LocationGroup,
} from '../locations/groupByLocation';
import { getLocationKey } from '../locations/locationKey';
import { sortNaturally } from '../locations/sortNaturally';
import { memoizeByReference } from '../memoizeByReference';
import type { Pages } from '../pages';
import type { CountRecord, Location } from '../schema';
import { calculateTotals, sumTotals, type Totals } from './totals';

export interface SectionTotals extends Location, Totals {}

// Groups are memoized per page, so after a scan only one page is priced again.
const getGroupCalculator = memoizeByReference((catalog: Catalog) =>
  memoizeByReference((group: LocationGroup<CountRecord>) =>
    calculateTotals(group.rows, catalog),
  ),
);

export function calculateSectionTotals(
  pages: Pages<CountRecord>,
  catalog: Catalog,
  location: Location,
): Totals {
  const calculateGroupTotals = getGroupCalculator(catalog);
  return sumTotals(
    findLocationGroups(pages, location).map(calculateGroupTotals),
  );
}

/** Returns one row per area and section, in natural order. */
export function listSectionTotals(
  pages: Pages<CountRecord>,
  catalog: Catalog,
): SectionTotals[] {
  const calculateGroupTotals = getGroupCalculator(catalog);
  const sections = new Map<string, SectionTotals>();
  for (const page of pages) {
    for (const [key, group] of groupByLocation(page)) {
      const earlierTotals = sections.get(key);
      const groupTotals = calculateGroupTotals(group);
      sections.set(
        key,
        earlierTotals
          ? { ...earlierTotals, ...sumTotals([earlierTotals, groupTotals]) }
          : { area: group.area, section: group.section, ...groupTotals },
      );
    }
  }
  return sortNaturally(sections.values(), getLocationKey);
}
