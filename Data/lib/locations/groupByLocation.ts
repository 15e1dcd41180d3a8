import { weakMapMemoize } from 'reselect';

import type { Page, Pages } from '../pages';
import type { Location } from '../schema';
import { getLocationKey } from './locationKey';

export interface LocationGroup<Row> extends Location {
  rows: Row[];
}

/** The rows that one page has at a location. */
export interface PageGroup<Row> extends LocationGroup<Row> {
  page: Page<Row>;
  /** The index of each row in `page`. */
  rowIndexes: number[];
}

type LocationGroups<Row> = ReadonlyMap<string, PageGroup<Row>>;

/** Groups a page's rows by `getLocationKey`. The result is memoized per page. */
export const groupByLocation = weakMapMemoize(createGroups);

function createGroups<Row extends Location>(
  page: Page<Row>,
): LocationGroups<Row> {
  const groups = new Map<string, PageGroup<Row>>();
  let group: PageGroup<Row> | undefined;
  page.forEach((row, rowIndex) => {
    const { area, section } = row;
    // Consecutive rows nearly always share a location, and so share its key.
    if (group?.area !== area || group.section !== section) {
      const key = getLocationKey(row);
      group = groups.get(key) ?? {
        area,
        section,
        rows: [],
        page,
        rowIndexes: [],
      };
      groups.set(key, group);
    }
    group.rows.push(row);
    group.rowIndexes.push(rowIndex);
  });
  return groups;
}

/** Returns the group of each page that has rows at `location`, oldest first. */
export function findLocationGroups<Row extends Location>(
  pages: Pages<Row>,
  location: Location,
): PageGroup<Row>[] {
  const key = getLocationKey(location);
  const groups: PageGroup<Row>[] = [];
  pages.forEach(page => {
    const group = groupByLocation(page).get(key);
    if (group) groups.push(group);
  });
  return groups;
}

/** Returns the rows at `location`, oldest first. */
export function findLocationRows<Row extends Location>(
  pages: Pages<Row>,
  location: Location,
): Row[] {
  return findLocationGroups(pages, location).flatMap(group => group.rows);
}
