import { weakMapMemoize } from 'reselect';

import { formatLocation } from '@shelftally/data/locations/locationKey';
import { sortNaturally } from '@shelftally/data/locations/sortNaturally';
import { getNameKey, getSectionKey } from '@shelftally/data/plan/sectionKey';
import type { Location } from '@shelftally/data/schema';
import type { SectionTotals } from '@shelftally/data/totals/sectionTotals';
import { sumTotals, type Totals } from '@shelftally/data/totals/totals';

import type { AdjustedDeviceSection } from '../adjustments/applyAdjustments';
import { groupRows } from '../collections';
import { getPageFigures } from './pageFigures';
import type { Review } from './review';

export interface AreaTotals extends Totals {
  /** Empty for the records of summarized files. */
  area: string;
  sectionCount: number;
}

/** A section of the total. It has several counts when the leader added them. */
export interface CountedSection {
  totals: SectionTotals;
  deviceSections: AdjustedDeviceSection[];
}

/** Returns the sections in natural order, keyed by `getSectionKey`. */
export const indexSections = weakMapMemoize(
  (review: Review): ReadonlyMap<string, CountedSection> => {
    const countsByKey = groupRows(review.count.deviceSections, getSectionKey);
    return new Map(
      sortNaturally(countsByKey, ([key]) => key).map(
        ([key, deviceSections]) => {
          const [{ area, section }] = deviceSections;
          const totals = sumTotals(
            deviceSections.map(
              ({ rows }) => getPageFigures(review, rows).totals,
            ),
          );
          return [
            key,
            { totals: { area, section, ...totals }, deviceSections },
          ];
        },
      ),
    );
  },
);

export function listDeviceSections(
  review: Review,
  location: Location,
): AdjustedDeviceSection[] {
  return (
    indexSections(review).get(getSectionKey(location))?.deviceSections ?? []
  );
}

export function listSections(review: Review): SectionTotals[] {
  return Array.from(indexSections(review).values(), ({ totals }) => totals);
}

export function searchSections(review: Review, query: string): SectionTotals[] {
  const upperCaseQuery = query.trim().toUpperCase();
  return listSections(review).filter(section =>
    formatLocation(section).toUpperCase().includes(upperCaseQuery),
  );
}

export function listAreas(review: Review): AreaTotals[] {
  const sectionsByArea = groupRows(listSections(review), ({ area }) =>
    getNameKey(area),
  );
  return Array.from(sectionsByArea.values(), sections => ({
    area: sections[0].area,
    sectionCount: sections.filter(({ section }) => section !== '').length,
    ...sumTotals(sections),
  }));
}
