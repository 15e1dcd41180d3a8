import { weakMapMemoize } from 'reselect';

import {
  findLocationGroups,
  groupByLocation,
  type LocationGroup,
} from '../locations/groupByLocation';
import { getLocationKey } from '../locations/locationKey';
import { sortNaturally } from '../locations/sortNaturally';
import type { Pages } from '../pages';
import type { CountRecord, Location } from '../schema';
import type { Catalog } from '../valuation/catalog';
import { calculateTotals, sumTotals, type Totals } from './totals';

export interface SectionTotals extends Location, Totals {}

// Groups are memoized per page, so after a scan only one page is priced again.
const calculateGroupTotals = weakMapMemoize(
  (catalog: Catalog, group: LocationGroup<CountRecord>) =>
    calculateTotals(group.rows, catalog),
);

export function calculateSectionTotals(
  pages: Pages<CountRecord>,
  catalog: Catalog,
  location: Location,
): Totals {
  return sumTotals(
    findLocationGroups(pages, location).map(group =>
      calculateGroupTotals(catalog, group),
    ),
  );
}

/** Returns one row per area and section, in natural order. */
export function listSectionTotals(
  pages: Pages<CountRecord>,
  catalog: Catalog,
): SectionTotals[] {
  const sections = new Map<string, SectionTotals>();
  for (const page of pages) {
    for (const [key, group] of groupByLocation(page)) {
      const earlierTotals = sections.get(key);
      const groupTotals = calculateGroupTotals(catalog, group);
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
